// The rule for double taps: a tap guards its own spot for a moment, so that a
// second one neither repeats it nor lands on whatever the first has brought there.
import { create } from "zustand";

export const DOUBLE_TAP_MS = 350;
/** How far a second tap strays. The middle of a neighbouring control lies beyond it. */
export const DOUBLE_TAP_SLOP = 40;

/** `tap` is `{ x, y, repeatable }` while a second one may follow, else null. */
export const useLastTap = create(() => ({ tap: null }));

export function forgetTap(tap) {
  if (useLastTap.getState().tap === tap) useLastTap.setState({ tap: null });
}

/** Notes a press at a point of the page, and says whether it counts. */
export function acceptPress({ pageX: x, pageY: y } = {}, repeatable) {
  // A press by keyboard or screen reader has no spot.
  if (!x && !y) return true;
  const { tap } = useLastTap.getState();
  // A busy phone can pick the second tap's target before DoubleTapGuard is drawn.
  if (
    tap?.repeatable === false &&
    Math.hypot(x - tap.x, y - tap.y) < DOUBLE_TAP_SLOP
  )
    return false;
  useLastTap.setState({ tap: { x, y, repeatable } });
  return true;
}
