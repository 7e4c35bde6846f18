import { useRef } from "react";
import { acceptPress, isSecondTap } from "../../stores/lastTap";

/** Press handlers under which one act of the hand has one effect. */
export default function useGuardedPress({ onPress, onLongPress, repeatable }) {
  const wasHeld = useRef(false);
  // Judged as the finger lands, since it may lift after the guard's time.
  const wasSecond = useRef(false);
  function longPress(event) {
    wasHeld.current = true;
    onLongPress(event);
  }
  return {
    onPress(event) {
      if (wasSecond.current && event?.nativeEvent?.pageX) return;
      if (acceptPress(event?.nativeEvent, repeatable)) onPress?.(event);
    },
    onLongPress: onLongPress && longPress,
    onTouchStart(event) {
      wasHeld.current = false;
      wasSecond.current = isSecondTap(event?.nativeEvent);
    },
    // A browser would click whatever the long press has brought under the finger.
    onTouchEnd(event) {
      if (wasHeld.current && event.cancelable) event.preventDefault();
    },
  };
}
