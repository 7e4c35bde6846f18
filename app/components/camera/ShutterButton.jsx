import { View } from "react-native";
import styles from "./ShutterButton.styles";
import Touchable from "../ui/Touchable";

export default function ShutterButton({ camera }) {
  const isRecording = camera.recordingSince !== null;
  const videoLabel = isRecording ? "Stop recording" : "Start recording";
  return (
    <Touchable
      testID="shutter"
      label={camera.video ? videoLabel : "Take photo"}
      disabled={!camera.canPress}
      repeatable={!camera.video}
      style={styles.shutter}
      onPress={camera.press}
    >
      {camera.video && (
        <View style={[styles.dot, isRecording && styles.stop]} />
      )}
    </Touchable>
  );
}
