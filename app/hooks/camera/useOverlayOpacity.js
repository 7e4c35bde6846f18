import { useEffect } from "react";
import { useSharedValue } from "react-native-reanimated";
import { withBlink } from "../ui/useBlink";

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
          opacity.set(level === "blink" ? withBlink() : level);
      }),
    [session, opacity],
  );
  return opacity;
}
