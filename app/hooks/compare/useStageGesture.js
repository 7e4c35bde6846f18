import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { isOnTap } from "../../stores/lastTap";
import { fractionsOf, paneAtPoint } from "../../utils/compare/panes";
import { isZoomed, zoomBy } from "../../utils/compare/zoom";
import { motionSince, takeGrip } from "../../utils/geometry/grip";
import { distance, IDENTITY } from "../../utils/geometry/matrix";
import useGuardedTap from "../ui/useGuardedTap";

const TAP = { ms: 250, reach: 6 };
const DOUBLE_TAP = { ms: 450, reach: 40, zoom: 4 };

function isWithin(limit, earlier, point) {
  "worklet";
  return (
    earlier !== null &&
    Date.now() - earlier.time < limit.ms &&
    distance(earlier, point) < limit.reach
  );
}

export function zoomInPanes(zoom, { from, to, factor }, panes) {
  "worklet";
  const pane = paneAtPoint(panes, from);
  return zoomBy(zoom, {
    from: fractionsOf(pane, from),
    to: fractionsOf(pane, to),
    factor,
  });
}

function stageGesture(
  { grip, isDragging, tap, lastTap, guardedTap },
  panes,
  zoom,
  drag,
) {
  function follow(touches) {
    "worklet";
    if (!isWithin(TAP, tap.get(), touches[0])) tap.set(null);
    if (isDragging.get()) return drag.move(touches[0]);
    const held = grip.get();
    const motion = held && !tap.get() && motionSince(held, touches);
    if (motion) zoom.set(zoomInPanes(held.start, motion, panes));
  }

  function release(how) {
    "worklet";
    if (isDragging.get()) drag.end(how);
    isDragging.set(false);
    tap.set(null);
  }

  function countTap(point) {
    "worklet";
    const isSecond = isWithin(DOUBLE_TAP, lastTap.get(), point);
    lastTap.set(isSecond ? null : point);
    if (!isSecond) return;
    const motion = { from: point, to: point, factor: DOUBLE_TAP.zoom };
    zoom.set(
      withTiming(
        isZoomed(zoom.get()) ? IDENTITY : zoomInPanes(IDENTITY, motion, panes),
      ),
    );
  }

  return Gesture.Manual()
    .withTestId("compare-stage")
    .onTouchesDown(({ allTouches }, manager) => {
      "worklet";
      if (allTouches.length === 1) {
        const { x, y, absoluteX, absoluteY } = allTouches[0];
        const isGuarded = isOnTap(guardedTap.get(), absoluteX, absoluteY);
        tap.set({ x, y, time: Date.now(), isGuarded });
        isDragging.set(drag.begin({ x, y }));
      } else release(tap.get() ? "cancelled" : "dragged");
      grip.set(takeGrip(grip.get(), allTouches, zoom.get()));
    })
    .onTouchesMove(({ allTouches }) => {
      "worklet";
      follow(allTouches);
    })
    .onTouchesUp(({ allTouches, changedTouches }, manager) => {
      "worklet";
      const staying = allTouches.filter(
        (touch) => !changedTouches.some((lifted) => lifted.id === touch.id),
      );
      // A fast swipe ends beyond its last move.
      follow(changedTouches.concat(staying));
      grip.set(takeGrip(grip.get(), staying, zoom.get()));
      if (staying.length > 0) return;
      const tapped = tap.get();
      if (tapped?.isGuarded) release("cancelled");
      else {
        release(tapped ? "tapped" : "dragged");
        if (tapped) countTap(tapped);
      }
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
 * Pinch, pan and double tap, which set `zoom`. A single finger is offered to `drag`
 * first, whose worklets are `begin(point)`, true to take it, `move(point)` and
 * `end("dragged" | "tapped" | "cancelled")`.
 */
export default function useStageGesture(panes, zoom, drag) {
  const grip = useSharedValue(null);
  const isDragging = useSharedValue(false);
  const tap = useSharedValue(null);
  const lastTap = useSharedValue(null);
  const guardedTap = useGuardedTap();
  return useMemo(
    () =>
      stageGesture(
        { grip, isDragging, tap, lastTap, guardedTap },
        panes,
        zoom,
        drag,
      ),
    [grip, isDragging, tap, lastTap, guardedTap, panes, zoom, drag],
  );
}
