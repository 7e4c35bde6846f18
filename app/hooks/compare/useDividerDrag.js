import { useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { TOUCH } from "../../theme";
import { isZoomed } from "../../utils/compare/zoom";
import { clamp } from "../../utils/numbers";

// A tap that rolls this far still counts towards a double tap.
const TAP_REACH = 6;

function dividerDrag({ split, zoom, before }, width, isShown, onSettle) {
  function move(point) {
    "worklet";
    split.set(clamp(point.x / width, 0, 1));
  }
  function begin(point) {
    "worklet";
    const isOnDivider = Math.abs(point.x - split.get() * width) < TOUCH * 0.75;
    if (!isShown || (isZoomed(zoom.get()) && !isOnDivider)) return false;
    before.set(split.get());
    move(point);
    return true;
  }
  function end(how) {
    "worklet";
    if (how === "cancelled") split.set(before.get());
    scheduleOnRN(onSettle, Math.round(split.get() * 100));
  }
  return { begin, move, end, tapReach: TAP_REACH };
}

/** The divider follows a finger anywhere in the room. Zoomed in, a finger beside it pans. */
export default function useDividerDrag({
  split,
  zoom,
  width,
  isShown,
  onSettle,
}) {
  const before = useSharedValue(0);
  return useMemo(
    () => dividerDrag({ split, zoom, before }, width, isShown, onSettle),
    [split, zoom, before, width, isShown, onSettle],
  );
}
