import { Text, View } from "react-native";
import useOpenCapture from "../../hooks/projects/useOpenCapture";
import CaptureThumbnail from "../projects/CaptureThumbnail";
import CameraButton from "./CameraButton";
import styles from "./LastShot.styles";

export function ShotToast({ capture, isNarrow }) {
  const action = capture.kind === "photo" ? "Compare" : "Play";
  return (
    <CameraButton
      testID="capture-toast"
      label={`Saved. ${action}`}
      aria-live="polite"
      repeatable={false}
      style={[styles.toast, isNarrow ? styles.stacked : styles.abreast]}
      onPress={useOpenCapture(capture)}
    >
      <CaptureThumbnail
        capture={capture}
        style={isNarrow ? styles.strip : styles.small}
      />
      <View style={isNarrow && styles.centred}>
        <Text style={styles.saved} allowFontScaling={false}>
          Saved
        </Text>
        <Text style={styles.action} allowFontScaling={false}>
          {action}
        </Text>
      </View>
    </CameraButton>
  );
}

export default function LastShot({ capture }) {
  return (
    <CameraButton
      label={`Open the last ${capture.kind}`}
      repeatable={false}
      onPress={useOpenCapture(capture)}
    >
      <CaptureThumbnail capture={capture} style={styles.thumbnail} />
    </CameraButton>
  );
}
