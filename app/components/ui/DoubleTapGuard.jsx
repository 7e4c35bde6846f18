import { useEffect } from "react";
import { shieldControls } from "../../services/tapShield";
import {
  DOUBLE_TAP_MS,
  DOUBLE_TAP_SLOP,
  forgetTap,
  useLastTap,
} from "../../stores/lastTap";

/** Keeps the last tap's time. It draws nothing, since a view over the spot would take drags too. */
export default function DoubleTapGuard() {
  const tap = useLastTap((state) => state.tap);
  // Timed from the render, so that a slow screen does not use the time up.
  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => forgetTap(tap), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  useEffect(
    () =>
      tap?.repeatable === false
        ? shieldControls(tap, DOUBLE_TAP_SLOP)
        : undefined,
    [tap],
  );
  return null;
}
