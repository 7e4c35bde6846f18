import { Text, View } from "react-native";
import useOpenCapture from "../../hooks/projects/useOpenCapture";
import styles from "./LastShot.styles";
import Touchable from "../ui/Touchable";
import CaptureThumbnail from "../projects/CaptureThumbnail";

export function ShotToast({ capture }) {
  const action = capture.kind === "photo" ? "Compare" : "Play";
  return (
    <Touchable
      testID="capture-toast"
      label={`Saved. ${action}`}
      aria-live="polite"
      style={styles.toast}
      onPress={useOpenCapture(capture)}
    >
      <CaptureThumbnail capture={capture} style={styles.small} />
      <View>
        <Text style={styles.saved} allowFontScaling={false}>
          Saved
        </Text>
        <Text style={styles.action} allowFontScaling={false}>
          {action}
        </Text>
      </View>
    </Touchable>
  );
}

export default function LastShot({ capture }) {
  return (
    <Touchable
      label={`Open the last ${capture.kind}`}
      onPress={useOpenCapture(capture)}
    >
      <CaptureThumbnail capture={capture} style={styles.thumbnail} />
    </Touchable>
  );
}
