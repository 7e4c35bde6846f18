import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { isOnTap } from "../../stores/lastTap";
import { fractionsOf, onStage, paneAtPoint } from "../../utils/compare/panes";
import { isZoomed, zoomBy } from "../../utils/compare/zoom";
import { motionSince, takeGrip } from "../../utils/geometry/grip";
import { distance, IDENTITY } from "../../utils/geometry/matrix";
import { DRAG_SLOP, TREMBLE } from "../../utils/touchSlop";
import useGuardedTap from "../ui/useGuardedTap";

const TAP_MS = 250;
const DOUBLE_TAP = { ms: 450, reach: 40, zoom: 4 };

export function zoomInPanes(zoom, { from, to, factor }, panes) {
  "worklet";
  const pane = paneAtPoint(panes, from);
  return zoomBy(zoom, {
    from: fractionsOf(pane, from),
    to: fractionsOf(pane, to),
    factor,
  });
}

// `lone` is a finger that has had no other beside it: where and when it landed, and its `reach` from there.
function stageGesture(
  { grip, isDragging, lone, lastTap, guardedTap },
  { panes, zoom, drag, isCrowded },
) {
  const stageMiddle = panes.place.left + panes.size.width / 2;

  function placed(touches) {
    "worklet";
    return touches.map((touch) => onStage(panes, touch));
  }

  function release(how) {
    "worklet";
    if (isDragging.get()) drag.end(how);
    isDragging.set(false);
    lone.set(null);
  }

  function follow(touches) {
    "worklet";
    const finger = lone.get();
    if (finger) {
      const hasPhoneTurned = Math.abs(finger.stageMiddle - stageMiddle) > 1;
      if (isCrowded.get() || hasPhoneTurned) {
        grip.set(null);
        return release("cancelled");
      }
      const reach = Math.max(finger.reach, distance(finger, touches[0]));
      lone.set({ ...finger, reach });
      if (reach <= TREMBLE) return;
    }
    if (isDragging.get()) return drag.move(touches[0]);
    const held = grip.get();
    const motion = held && motionSince(held, touches);
    if (motion) zoom.set(zoomInPanes(held.start, motion, panes));
  }

  function countTap(point) {
    "worklet";
    const first = lastTap.get();
    const isSecond =
      first !== null &&
      Date.now() - first.time < DOUBLE_TAP.ms &&
      distance(first, point) < DOUBLE_TAP.reach;
    lastTap.set(isSecond ? null : point);
    if (!isSecond) return;
    const motion = { from: point, to: point, factor: DOUBLE_TAP.zoom };
    zoom.set(
      withTiming(
        isZoomed(zoom.get()) ? IDENTITY : zoomInPanes(IDENTITY, motion, panes),
      ),
    );
  }

  function lift(finger) {
    "worklet";
    const { isGuarded, reach, time } = finger;
    if (isGuarded && reach < DRAG_SLOP) return release("cancelled");
    const isTap = reach < drag.tapReach && Date.now() - time < TAP_MS;
    release(isTap || reach <= TREMBLE ? "rested" : "dragged");
    if (isTap) countTap(finger);
  }

  return Gesture.Manual()
    .withTestId("compare-stage")
    .onTouchesDown(({ allTouches }) => {
      "worklet";
      const touches = placed(allTouches);
      release("cancelled");
      if (touches.length === 1) {
        const { x, y, absoluteX, absoluteY } = touches[0];
        const isGuarded = isOnTap(guardedTap.get(), absoluteX, absoluteY);
        lone.set({ x, y, time: Date.now(), reach: 0, isGuarded, stageMiddle });
        isDragging.set(drag.begin({ x, y }));
      }
      grip.set(takeGrip(grip.get(), touches, zoom.get()));
    })
    .onTouchesMove(({ allTouches }) => {
      "worklet";
      follow(placed(allTouches));
    })
    .onTouchesUp(({ allTouches, changedTouches }, manager) => {
      "worklet";
      const staying = placed(allTouches).filter(
        (touch) => !changedTouches.some((lifted) => lifted.id === touch.id),
      );
      // A fast swipe ends beyond its last move.
      follow(placed(changedTouches).concat(staying));
      grip.set(takeGrip(grip.get(), staying, zoom.get()));
      if (staying.length > 0) return;
      if (lone.get()) lift(lone.get());
      manager.end();
    })
    .onTouchesCancelled((_, manager) => {
      "worklet";
      release("cancelled");
      grip.set(null);
      manager.end();
    });
}

/**
 * Pinch, pan and double tap, which set `zoom`. A lone finger is offered to `drag` first, whose
 * worklets are `begin(point)`, true to take it, `move(point)` and `end(how)`. It ends "dragged",
 * "rested" if it only trembled or tapped within `drag.tapReach`, or "cancelled" by a second finger.
 */
export default function useStageGesture({ panes, zoom, drag, isCrowded }) {
  const grip = useSharedValue(null);
  const isDragging = useSharedValue(false);
  const lone = useSharedValue(null);
  const lastTap = useSharedValue(null);
  const guardedTap = useGuardedTap();
  return useMemo(
    () =>
      stageGesture(
        { grip, isDragging, lone, lastTap, guardedTap },
        { panes, zoom, drag, isCrowded },
      ),
    [grip, isDragging, lone, lastTap, guardedTap, panes, zoom, drag, isCrowded],
  );
}
