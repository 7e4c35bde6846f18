import { View } from "react-native";
import CameraButton from "./CameraButton";
import styles from "./ShutterButton.styles";

export default function ShutterButton({ camera, isSmall, ...props }) {
  const isRecording = camera.recordingSince !== null;
  const videoLabel = isRecording ? "Stop recording" : "Start recording";
  return (
    <CameraButton
      testID="shutter"
      label={camera.video ? videoLabel : "Take photo"}
      disabled={!camera.canPress}
      repeatable={!camera.video}
      style={[styles.shutter, isSmall && styles.small]}
      {...props}
    >
      {camera.video && (
        <View style={[styles.dot, isRecording && styles.stop]} />
      )}
    </CameraButton>
  );
}
