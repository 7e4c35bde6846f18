import { useEffect, useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { TOUCH } from "../../theme";
import { distance, invert, transformPoint } from "../../utils/geometry/matrix";
import { moveCorner } from "../../utils/geometry/trimCorners";
import { extendTrail, isDeliberate, startTrail } from "../../utils/touchSlop";

/** Not in the room, which moves under the finger when the phone is turned. */
function onScreen({ absoluteX, absoluteY }) {
  "worklet";
  return { x: absoluteX, y: absoluteY };
}

function cornerGesture({ corners, hold, onSettle }, toRoom) {
  const fromRoom = invert(toRoom);

  function grab(touch) {
    "worklet";
    const places = corners.get().map((each) => transformPoint(toRoom, each));
    const gaps = places.map((place) => distance(place, touch));
    const index = gaps.indexOf(Math.min(...gaps));
    if (gaps[index] > TOUCH) return;
    const trail = startTrail(onScreen(touch));
    hold.set({ id: touch.id, index, place: places[index], trail });
  }

  /** Whether the finger that holds a corner is among the `touches`. */
  function follow(touches, isLifted) {
    "worklet";
    const held = hold.get();
    const touch = held && touches.find(({ id }) => id === held.id);
    if (!touch) return false;
    const trail = extendTrail(held.trail, onScreen(touch));
    const isMoving = held.isMoving || isDeliberate(trail, isLifted);
    hold.set({ ...held, trail, isMoving });
    if (!isMoving) return true;
    const goal = { x: held.place.x + trail.dx, y: held.place.y + trail.dy };
    corners.set(
      moveCorner(corners.get(), held.index, transformPoint(fromRoom, goal)),
    );
    return true;
  }

  function release() {
    "worklet";
    hold.set(null);
    scheduleOnRN(onSettle, corners.get());
  }

  return Gesture.Manual()
    .withTestId("trim-room")
    .onTouchesDown(({ changedTouches }) => {
      "worklet";
      changedTouches.forEach((touch) => hold.get() || grab(touch));
    })
    .onTouchesMove(({ allTouches }) => {
      "worklet";
      follow(allTouches, false);
    })
    .onTouchesUp(({ allTouches, changedTouches }, manager) => {
      "worklet";
      // A fast drag ends beyond its last move.
      if (follow(changedTouches, true)) release();
      const isLifted = ({ id }) =>
        changedTouches.some((each) => each.id === id);
      if (allTouches.every(isLifted)) manager.end();
    })
    .onTouchesCancelled((_, manager) => {
      "worklet";
      release();
      manager.end();
    });
}

/**
 * A finger takes the corner nearest to it, and carries it from where it lies; other fingers
 * do nothing meanwhile. `toRoom` carries fractions of the photo to the view with the gesture.
 */
export default function useCornerDrag(editing, toRoom, disabled) {
  const { corners, hold, onSettle } = editing;
  // A new layout takes the corner from under the finger, so it stays where it was.
  useEffect(() => {
    if (!hold.get()) return;
    hold.set(null);
    onSettle(corners.get());
  }, [corners, hold, onSettle, toRoom]);
  return useMemo(
    () => cornerGesture({ corners, hold, onSettle }, toRoom).enabled(!disabled),
    [corners, hold, onSettle, toRoom, disabled],
  );
}
