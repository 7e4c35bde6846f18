import { Text, View } from "react-native";
import { useStore } from "zustand";
import useNotice from "../../hooks/ui/useNotice";
import { isOverlaySeen } from "../../stores/camera/alignSession";
import { TIGHT_TEXT_GROWTH } from "../../theme";
import {
  orientationOf,
  suitsOtherOrientation,
} from "../../utils/geometry/alignment";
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
  return "Drag, pinch and twist to line up";
}

/** One slot off the picture for what matters most now: a notice, fine adjust, or a hint. */
export default function StatusLine(scene) {
  const { session, overlay, frame } = scene;
  const notice = useNotice();
  const missing = useStore(session, whereIsTheOverlay);
  const advice = useStore(session, (state) => adviceFor(state, overlay, frame));
  const isFine = useStore(session, (state) => state.fine);
  const alert = notice ?? missing;
  return (
    <View style={styles.slot}>
      {isFine && !alert ? (
        <FineTurnAndScale {...scene} />
      ) : (
        <Text
          role={alert ? "alert" : undefined}
          numberOfLines={3}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={TIGHT_TEXT_GROWTH}
          style={[styles.text, alert && styles.alert]}
        >
          {alert ?? advice}
        </Text>
      )}
    </View>
  );
}
