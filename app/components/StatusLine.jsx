import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Text, View } from "react-native";
import { useStore } from "zustand";
import { isOverlaySeen } from "../stores/alignSession";
import { useMessages } from "../stores/messages";
import { TIGHT_TEXT_GROWTH } from "../theme";
import { orientationOf, suitsOtherOrientation } from "../utils/alignment";
import { durationText } from "../utils/words";
import { FineTurnAndScale } from "./FineAdjust";
import styles from "./StatusLine.styles";

function whereIsTheOverlay(state) {
  if (state.held) return "Overlay hidden while you hold";
  if (state.hidden) return "Overlay hidden. Tap the eye to show it";
  return isOverlaySeen(state)
    ? null
    : "Overlay at 0%. Slide the ruler to see it";
}

function adviceFor({ mode, blinking, alignment }, overlay, frame) {
  if (mode === "camera") return "Pinch to zoom the camera";
  if (blinking) return "Blinking: what jumps is not lined up";
  if (suitsOtherOrientation(alignment, overlay, orientationOf(frame)))
    return "Turn the phone to suit this photo";
  return "Drag, pinch and twist the old photo";
}

function RecordingTime({ since }) {
  const [now, setNow] = useState(since);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text
      role="timer"
      style={styles.timer}
      maxFontSizeMultiplier={TIGHT_TEXT_GROWTH}
    >
      ● {durationText(now - since)}
    </Text>
  );
}

/** One slot off the picture for what matters most now: a notice, a hint, or fine adjust. */
export default function StatusLine({ recordingSince, ...scene }) {
  const { session, overlay, frame } = scene;
  const isFocused = useIsFocused();
  const notice = useMessages((messages) =>
    isFocused ? messages.notice : null,
  );
  const missing = useStore(session, whereIsTheOverlay);
  const advice = useStore(session, (state) => adviceFor(state, overlay, frame));
  const isFine = useStore(session, (state) => state.fine);
  const alert = notice ?? missing;

  function content() {
    if (isFine && !alert) return <FineTurnAndScale {...scene} />;
    if (recordingSince !== null && !alert)
      return <RecordingTime since={recordingSince} />;
    return (
      <Text
        role={alert ? "alert" : undefined}
        numberOfLines={3}
        maxFontSizeMultiplier={TIGHT_TEXT_GROWTH}
        style={[styles.text, alert && styles.alert]}
      >
        {alert ?? advice}
      </Text>
    );
  }
  return <View style={styles.slot}>{content()}</View>;
}
