import { useEffect, useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { ZOOM_CURVE } from "../../services/camera/capabilities";
import { isOverlaySeen } from "../../stores/camera/overlayDisplay";
import { DRAG_SLOP, isOnTap } from "../../stores/lastTap";
import { moveOverlay } from "../../utils/geometry/alignment";
import { motionSince, takeGrip } from "../../utils/geometry/grip";
import { zoomCamera } from "../../utils/geometry/cameraZoom";
import { distance } from "../../utils/geometry/matrix";
import useGuardedTap from "../ui/useGuardedTap";

/** What touches act on: "overlay", "camera", or nothing while the overlay cannot be seen. */
export const targetOf = (state) =>
  state.mode === "camera" || isOverlaySeen(state) ? state.mode : null;

export function applyMotion(target, alignment, motion, frame, photo) {
  "worklet";
  if (target === "camera")
    return zoomCamera(alignment, motion.factor, ZOOM_CURVE);
  return target === "overlay"
    ? moveOverlay(alignment, motion, frame, photo)
    : alignment;
}

// One manual gesture, since the stock pinch and rotation have dead zones and slip.
// It listens and then fails: one that activates cancels every other touch.
function touchGesture(
  { liveAlignment, grip, target, hasMoved, guardedTap, secondTap },
  frame,
  photo,
  { followTouch, setTouched },
) {
  return Gesture.Manual()
    .withTestId("viewfinder")
    .onTouchesDown((event) => {
      "worklet";
      const [{ x, y, absoluteX, absoluteY }] = event.allTouches;
      const isSecondTap =
        event.allTouches.length === 1 &&
        isOnTap(guardedTap.get(), absoluteX, absoluteY);
      secondTap.set(isSecondTap ? { x, y } : null);
      if (event.allTouches.length === event.changedTouches.length) {
        hasMoved.set(false);
        scheduleOnRN(setTouched, true);
      }
      grip.set(takeGrip(grip.get(), event.allTouches, liveAlignment.get()));
    })
    .onTouchesMove((event) => {
      "worklet";
      const from = secondTap.get();
      if (from && distance(from, event.allTouches[0]) <= DRAG_SLOP) return;
      if (from) secondTap.set(null);
      const held = grip.get();
      const motion = held && motionSince(held, event.allTouches);
      if (!motion) {
        grip.set(takeGrip(held, event.allTouches, liveAlignment.get()));
        return;
      }
      const next = applyMotion(target.get(), held.start, motion, frame, photo);
      if (next === held.start && !hasMoved.get()) return;
      liveAlignment.set(next);
      scheduleOnRN(followTouch, next, !hasMoved.get());
      hasMoved.set(true);
    })
    .onTouchesUp((event, manager) => {
      "worklet";
      // allTouches may still hold the lifted fingers.
      const staying = event.allTouches.filter(
        (touch) =>
          !event.changedTouches.some((lifted) => lifted.id === touch.id),
      );
      grip.set(takeGrip(grip.get(), staying, liveAlignment.get()));
      if (staying.length > 0) return;
      scheduleOnRN(setTouched, false);
      manager.fail();
    })
    .onTouchesCancelled((event, manager) => {
      "worklet";
      grip.set(null);
      scheduleOnRN(setTouched, false);
      manager.fail();
    });
}

/** The viewfinder's gesture, and the `liveAlignment` that it moves on the UI thread. */
export default function useOverlayGesture(session, frame, photo) {
  const liveAlignment = useSharedValue(session.getState().alignment);
  const target = useSharedValue(targetOf(session.getState()));
  const grip = useSharedValue(null);
  const hasMoved = useSharedValue(false);
  const guardedTap = useGuardedTap();
  // A double tap's second touch, which moves nothing until it turns into a drag.
  const secondTap = useSharedValue(null);

  useEffect(() => {
    // A grip is void once anything else changes under the fingers.
    grip.set(null);
    return session.subscribe((now, before) => {
      const isEdited = now.lastEdit !== before.lastEdit;
      if (!isEdited && targetOf(now) === targetOf(before)) return;
      if (isEdited) liveAlignment.set(now.alignment);
      target.set(targetOf(now));
      grip.set(null);
      hasMoved.set(false);
    });
  }, [session, frame, liveAlignment, target, grip, hasMoved]);

  const gesture = useMemo(
    () =>
      touchGesture(
        { liveAlignment, grip, target, hasMoved, guardedTap, secondTap },
        frame,
        photo,
        session,
      ),
    [
      session,
      frame,
      photo,
      liveAlignment,
      grip,
      target,
      hasMoved,
      guardedTap,
      secondTap,
    ],
  );
  return { gesture, liveAlignment };
}
