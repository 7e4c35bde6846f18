import { useEffect } from "react";
import { watchWheel } from "../../services/pointer";
import { applyMotion, targetOf } from "./useOverlayGesture";

// One notch of a wheel is about 100 pixels: 5%, or 1°.
const SCALE_PER_PIXEL = 0.0005;
const DEGREES_PER_PIXEL = 0.01;
// Turns of the wheel closer than this are one step of Undo.
const PAUSE_MS = 500;

/** The wheel pinches about the pointer, and turns with Shift. */
export default function useOverlayWheel(viewRef, session, frame, photo) {
  useEffect(() => {
    let lastAt = 0;
    return watchWheel(viewRef.current, ({ at, pixels, turning }) => {
      const target = targetOf(session.getState());
      const motion = {
        from: at,
        to: at,
        factor: turning ? 1 : Math.exp(-pixels * SCALE_PER_PIXEL),
        turnDeg: turning ? pixels * DEGREES_PER_PIXEL : 0,
      };
      session.edit(
        (alignment) => applyMotion(target, alignment, motion, frame, photo),
        Date.now() - lastAt > PAUSE_MS,
      );
      lastAt = Date.now();
    });
  }, [viewRef, session, frame, photo]);
}
