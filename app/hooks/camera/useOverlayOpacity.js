import { useEffect } from "react";
import { useSharedValue } from "react-native-reanimated";
import { isBlinking, isHidden } from "../../stores/camera/overlayDisplay";
import { withBlink } from "../ui/useBlink";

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
        if (level !== levelOf(before))
          opacity.set(level === "blink" ? withBlink() : level);
      }),
    [session, opacity],
  );
  return opacity;
}
