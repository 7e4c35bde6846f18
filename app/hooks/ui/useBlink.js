import { useEffect } from "react";
import {
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";

// Under one cycle a second, far below the rate that can trigger seizures. The
// user asked for this movement, so Reduce Motion does not stop it.
const FADE = { duration: 600, reduceMotion: ReduceMotion.Never };

/** An animation that swings a shared value between 0 and 1 until it is set again. */
export const withBlink = () =>
  withSequence(
    ReduceMotion.Never,
    withTiming(0, FADE),
    withRepeat(withTiming(1, FADE), -1, true, undefined, ReduceMotion.Never),
  );

/** An opacity, as a shared value, that blinks on request and is 1 otherwise. */
export default function useBlink(isBlinking) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(isBlinking ? withBlink() : 1);
  }, [opacity, isBlinking]);
  return opacity;
}
