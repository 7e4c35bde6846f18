import { useEffect, useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { makeMutable } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { ZOOM_CURVE } from "../../services/camera/capabilities";
import { isOverlaySeen } from "../../stores/camera/overlayDisplay";
import { isOnTap } from "../../stores/lastTap";
import { moveOverlay } from "../../utils/geometry/alignment";
import { zoomCamera } from "../../utils/geometry/cameraZoom";
import {
  isGripMoved,
  motionSince,
  takeGrip,
  trailGrip,
} from "../../utils/geometry/grip";
import { distance } from "../../utils/geometry/matrix";
import { DRAG_SLOP } from "../../utils/touchSlop";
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

/** The shared values in which the gesture keeps its state. */
const createHand = (state) => ({
  liveAlignment: makeMutable(state.alignment),
  target: makeMutable(targetOf(state)),
  grip: makeMutable(null),
  // Where the fingers last were, for a new grip that loses none of their way.
  lastTouches: makeMutable([]),
  hasMoved: makeMutable(false),
  // A double tap's second touch, which moves nothing until it turns into a drag.
  secondTap: makeMutable(null),
});

// One manual gesture, since the stock pinch and rotation have dead zones and slip.
// It listens and then fails: one that activates cancels every other touch.
function touchGesture(
  { liveAlignment, target, grip, lastTouches, hasMoved, secondTap },
  guardedTap,
  { frame, photo },
  { followTouch, endTouch },
) {
  function regrip(touches) {
    "worklet";
    grip.set(takeGrip(grip.get(), touches, liveAlignment.get()));
    lastTouches.set(touches);
  }

  function follow(touches, isLifted) {
    "worklet";
    if (!grip.get()) regrip(lastTouches.get());
    const held = grip.get();
    const motion = held && motionSince(held, touches);
    if (!motion) return regrip(touches);
    lastTouches.set(touches);
    const isFirst = !hasMoved.get();
    if (isFirst) {
      grip.set(trailGrip(held, touches));
      if (!isGripMoved(grip.get(), isLifted)) return;
    }
    const next = applyMotion(target.get(), held.start, motion, frame, photo);
    if (isFirst && next === held.start) return;
    liveAlignment.set(next);
    scheduleOnRN(followTouch, next, isFirst);
    if (isFirst) hasMoved.set(true);
  }

  return Gesture.Manual()
    .withTestId("viewfinder")
    .onTouchesDown((event) => {
      "worklet";
      const [{ x, y, absoluteX, absoluteY }] = event.allTouches;
      const isSecondTap =
        event.allTouches.length === 1 &&
        isOnTap(guardedTap.get(), absoluteX, absoluteY);
      secondTap.set(isSecondTap ? { x, y } : null);
      if (event.allTouches.length === event.changedTouches.length)
        hasMoved.set(false);
      regrip(event.allTouches);
    })
    .onTouchesMove((event) => {
      "worklet";
      const from = secondTap.get();
      if (from && distance(from, event.allTouches[0]) <= DRAG_SLOP) return;
      if (from) secondTap.set(null);
      follow(event.allTouches, false);
    })
    .onTouchesUp((event, manager) => {
      "worklet";
      if (!hasMoved.get()) follow(lastTouches.get(), true);
      // allTouches may still hold the lifted fingers.
      const staying = event.allTouches.filter(
        (touch) =>
          !event.changedTouches.some((lifted) => lifted.id === touch.id),
      );
      regrip(staying);
      if (staying.length > 0) return;
      scheduleOnRN(endTouch);
      manager.fail();
    })
    .onTouchesCancelled((event, manager) => {
      "worklet";
      regrip([]);
      scheduleOnRN(endTouch);
      manager.fail();
    });
}

/** The viewfinder's gesture, and the `liveAlignment` that it moves on the UI thread. */
export default function useOverlayGesture(session, frame, photo) {
  const [hand] = useState(() => createHand(session.getState()));
  const guardedTap = useGuardedTap();

  useEffect(() => {
    // A grip is void once anything else changes under the fingers, and then they rest until they move.
    function letGo() {
      hand.grip.set(null);
      hand.hasMoved.set(false);
    }
    hand.lastTouches.set([]);
    letGo();
    return session.subscribe((now, before) => {
      const isEdited = now.lastEdit !== before.lastEdit;
      if (!isEdited && targetOf(now) === targetOf(before)) return;
      if (isEdited) hand.liveAlignment.set(now.alignment);
      hand.target.set(targetOf(now));
      letGo();
    });
  }, [session, frame, hand]);

  const gesture = useMemo(
    () => touchGesture(hand, guardedTap, { frame, photo }, session),
    [hand, guardedTap, frame, photo, session],
  );
  return { gesture, liveAlignment: hand.liveAlignment };
}
