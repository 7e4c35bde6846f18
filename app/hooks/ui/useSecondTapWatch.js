import { useRef } from "react";
import { isSecondTap } from "../../stores/lastTap";
import { DRAG_SLOP } from "../../utils/touchSlop";

/**
 * For a control that takes both taps and drags. Tell it where a finger lands, moves and lifts;
 * `isIgnored()` then holds for a double tap's second touch, until that turns into a drag.
 */
export default function useSecondTapWatch() {
  const start = useRef(null);
  return {
    isIgnored: () => start.current !== null,
    land({ pageX, pageY }) {
      start.current = isSecondTap({ pageX, pageY }) ? { pageX, pageY } : null;
    },
    move({ pageX, pageY }) {
      const from = start.current;
      if (
        from &&
        Math.hypot(pageX - from.pageX, pageY - from.pageY) > DRAG_SLOP
      )
        start.current = null;
    },
    // The next landing goes unheard if another finger is down by then.
    lift() {
      start.current = null;
    },
  };
}
