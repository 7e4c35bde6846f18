import { useEffect } from "react";
import {
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { isBlinking, isHidden } from "../../stores/camera/overlayDisplay";
import { withBlink } from "../ui/useBlink";

// An overlay fainter than this is shown for a moment when something changes it.
const FAINT = 0.1;
const GLIMPSE = { level: 0.5, ms: 1500 };

function levelOf(state) {
  if (isHidden(state)) return 0;
  return isBlinking(state) ? "blink" : state.alignment.opacity / 100;
}

/** The overlay's opacity on screen, from 0 to 1, as a shared value. */
export default function useOverlayOpacity(session) {
  const opacity = useSharedValue(session.getState().alignment.opacity / 100);
  useEffect(
    () =>
      session.live.subscribe((now, before) => {
        const level = levelOf(now);
        if (now.lastChange !== before.lastChange && level < FAINT) {
          opacity.set(GLIMPSE.level);
          opacity.set(
            withDelay(GLIMPSE.ms, withTiming(level), ReduceMotion.Never),
          );
        } else if (level !== levelOf(before) || now.display !== before.display)
          opacity.set(level === "blink" ? withBlink() : level);
      }),
    [session, opacity],
  );
  return opacity;
}
