import { useEffect, useRef } from "react";

const HOLD_MS = 350;
const REPEAT_MS = 60;

/** Props for a button that steps once on a tap and repeats when held. `step` learns if it is the first. */
export default function useRepeatingPress(step, disabled = false) {
  const timer = useRef(null);
  // A button that is disabled or gone never hears the finger lift.
  useEffect(() => () => clearInterval(timer.current), [disabled]);
  return {
    disabled,
    delayLongPress: HOLD_MS,
    onPress: () => step(true),
    onLongPress() {
      step(true);
      clearInterval(timer.current);
      timer.current = setInterval(() => step(false), REPEAT_MS);
    },
    onPressOut: () => clearInterval(timer.current),
  };
}
