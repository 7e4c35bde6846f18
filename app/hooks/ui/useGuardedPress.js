import { useRef } from "react";
import { acceptPress } from "../../stores/lastTap";

/** Press handlers under which one act of the hand has one effect. */
export default function useGuardedPress({ onPress, onLongPress, repeatable }) {
  const wasHeld = useRef(false);
  function longPress(event) {
    wasHeld.current = true;
    onLongPress(event);
  }
  return {
    onPress(event) {
      if (acceptPress(event?.nativeEvent, repeatable)) onPress?.(event);
    },
    onLongPress: onLongPress && longPress,
    onTouchStart: () => (wasHeld.current = false),
    // A browser would click whatever the long press has brought under the finger.
    onTouchEnd(event) {
      if (wasHeld.current && event.cancelable) event.preventDefault();
    },
  };
}
