import { compose } from "../geometry/matrix";
import { layOutPanes } from "./panes";

const LONG_SIDE_PIXELS = 2560;

/** What the stage shows at this `zoom`, at the size of an export: its panes in points, and a side for each. */
export function compositeOf(pair, { zoom, arrangement, pixelRatio }) {
  const long = LONG_SIDE_PIXELS / pixelRatio;
  // Stacked, upright pictures would make a strip that only a phone's screen suits.
  const { width, height } = pair.then.size;
  const isStrip = arrangement === "stacked" && height > width;
  const panes = layOutPanes(
    pair,
    { width: long, height: long },
    isStrip ? "abreast" : arrangement,
  );
  const seen = (name) => ({
    file: pair[name].file,
    matrix: compose(pair[name].matrix, zoom),
    size: {
      width: Math.round(panes[name].width * pixelRatio),
      height: Math.round(panes[name].height * pixelRatio),
    },
  });
  return { panes, then: seen("then"), now: seen("now") };
}
