import { useLayoutEffect, useRef, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { arrangementApart } from "../../utils/compare/panes";
import { carryZoom } from "../../utils/compare/zoom";
import { IDENTITY } from "../../utils/geometry/matrix";
import useBlink from "../ui/useBlink";

/**
 * How a pair is looked at, which outlasts a change of take or of fit. `view` is "slider", "side-by-side"
 * or "blink". `zoom`, `split` and `thenOpacity` are shared values, so that touches render nothing;
 * `percent` is where `split` last came to rest. `apart` is the arrangement that Side by side takes.
 */
export default function usePairViewing(pair, room, isShown) {
  const [chosenView, setView] = useState("slider");
  const view = pair.overlaps ? chosenView : "side-by-side";
  const split = useSharedValue(0.5);
  const [percent, setPercent] = useState(50);
  const thenOpacity = useBlink(view === "blink" && isShown);
  const apart = room ? arrangementApart(pair, room) : "abreast";

  const zoom = useSharedValue(IDENTITY);
  const zoomedSide = useRef(pair.then);
  useLayoutEffect(() => {
    if (zoomedSide.current === pair.then) return;
    zoom.set(carryZoom(zoom.get(), zoomedSide.current, pair.then));
    zoomedSide.current = pair.then;
  }, [zoom, pair.then]);

  return {
    view,
    setView,
    apart,
    arrangement: view === "side-by-side" ? apart : "overlaid",
    zoom,
    split,
    percent,
    setPercent,
    thenOpacity,
  };
}
