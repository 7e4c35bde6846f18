import { Text, View } from "react-native";
import useOpenCapture from "../../hooks/projects/useOpenCapture";
import styles from "./LastShot.styles";
import Tappable from "../ui/Touchable";
import Thumbnail from "../projects/CaptureThumbnail";

export function ShotToast({ capture }) {
  const action = capture.kind === "photo" ? "Compare" : "Play";
  return (
    <Tappable
      testID="capture-toast"
      label={`Saved. ${action}`}
      aria-live="polite"
      style={styles.toast}
      onPress={useOpenCapture(capture)}
    >
      <Thumbnail capture={capture} style={styles.small} />
      <View>
        <Text style={styles.saved} allowFontScaling={false}>
          Saved
        </Text>
        <Text style={styles.action} allowFontScaling={false}>
          {action}
        </Text>
      </View>
    </Tappable>
  );
}

export default function LastShot({ capture }) {
  return (
    <Tappable
      label={`Open the last ${capture.kind}`}
      onPress={useOpenCapture(capture)}
    >
      <Thumbnail capture={capture} style={styles.thumbnail} />
    </Tappable>
  );
}
