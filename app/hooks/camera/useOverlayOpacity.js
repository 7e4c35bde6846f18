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

const blink = () =>
  withSequence(
    ReduceMotion.Never,
    withTiming(0, FADE),
    withRepeat(withTiming(1, FADE), -1, true, undefined, ReduceMotion.Never),
  );

function levelOf({ alignment, hidden, held, blinking }) {
  if (hidden || held) return 0;
  return blinking ? "blink" : alignment.opacity / 100;
}

/** The overlay's opacity on screen, from 0 to 1, as a shared value. */
export default function useOverlayOpacity(session) {
  const opacity = useSharedValue(session.getState().alignment.opacity / 100);
  useEffect(
    () =>
      session.subscribe((now, before) => {
        const level = levelOf(now);
        if (level !== levelOf(before))
          opacity.set(level === "blink" ? blink() : level);
      }),
    [session, opacity],
  );
  return opacity;
}
