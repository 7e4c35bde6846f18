import { compose, scaling, translation } from "../geometry/matrix";
import { layOutPanes } from "./panes";

const LONG_SIDE = 2560;
// The paper that shows at the divider, as a share of the picture's width.
const LINE = 0.003;

/** The part of a side's `pane` between two of its columns. */
function layerOf({ file, matrix }, zoom, pane, from = 0, to = pane.width) {
  const width = to - from;
  return {
    file,
    matrix: compose(
      matrix,
      zoom,
      translation(-from / pane.width, 0),
      scaling(pane.width / width, 1),
    ),
    size: { width, height: pane.height },
    left: pane.left + from,
    top: pane.top,
  };
}

/** Then shows from the left up to `split`, and Now from there on. */
function dividedLayers(pair, zoom, panes, split) {
  const { width } = panes.size;
  const line = split > 0 && split < 1 ? LINE * width : 0;
  const edge = (side) => Math.round(split * width + (side * line) / 2);
  return [
    layerOf(pair.then, zoom, panes.then, 0, edge(-1)),
    layerOf(pair.now, zoom, panes.now, edge(1), width),
  ].filter(({ size }) => size.width > 0);
}

/**
 * What the stage shows at this `zoom`, in the pixels of an export: the size of its `sheet` of
 * paper, and `layers` that do not overlap, each a side with its `left` and `top`.
 */
export function compositeOf(pair, { zoom, arrangement, split }) {
  // Stacked, upright pictures would make a strip that only a phone's screen suits.
  const { width, height } = pair.then.size;
  const isStrip = arrangement === "stacked" && height > width;
  const panes = layOutPanes(
    pair,
    { width: LONG_SIDE, height: LONG_SIDE },
    isStrip ? "abreast" : arrangement,
  );
  return {
    sheet: panes.size,
    layers:
      arrangement === "overlaid"
        ? dividedLayers(pair, zoom, panes, split)
        : ["then", "now"].map((name) => layerOf(pair[name], zoom, panes[name])),
  };
}
