// The rule for double taps: a tap guards its own spot for a moment, so that a
// second one neither repeats it nor lands on whatever the first has brought there.
// A drag is no tap, wherever it starts.
import { create } from "zustand";

export const DOUBLE_TAP_MS = 350;
/** How far a second tap strays. The middle of a neighbouring control lies beyond it. */
export const DOUBLE_TAP_SLOP = 40;

/**
 * `tap` is `{ x, y, repeatable }` while a second one may follow, else null.
 * `spot` is where the last press was, however long ago; null if it had none.
 */
export const useLastTap = create(() => ({ tap: null, spot: null }));

export const guardedTap = ({ tap }) => (tap?.repeatable === false ? tap : null);

export function forgetTap(tap) {
  if (useLastTap.getState().tap === tap) useLastTap.setState({ tap: null });
}

/** Guards even a repeatable control's spot, since something else has come over it. */
export function guardLastTap() {
  const { tap } = useLastTap.getState();
  if (tap?.repeatable)
    useLastTap.setState({ tap: { ...tap, repeatable: false } });
}

export function isOnTap(tap, x, y) {
  "worklet";
  return tap !== null && Math.hypot(x - tap.x, y - tap.y) < DOUBLE_TAP_SLOP;
}

export const isSecondTap = ({ pageX, pageY } = {}) =>
  isOnTap(guardedTap(useLastTap.getState()), pageX, pageY);

/** Notes a press at a point of the page, and says whether it counts. */
export function acceptPress(event = {}, repeatable) {
  const { pageX: x, pageY: y } = event;
  // A press by keyboard or screen reader has no spot.
  if (!x && !y) useLastTap.setState({ spot: null });
  else if (isSecondTap(event)) return false;
  else useLastTap.setState({ tap: { x, y, repeatable }, spot: { x, y } });
  return true;
}
