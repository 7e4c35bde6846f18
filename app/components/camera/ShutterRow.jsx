import { View } from "react-native";
import useLastShot from "../../hooks/camera/useLastShot";
import LastShot, { ShotToast } from "./LastShot";
import RecordingTime from "./RecordingTime";
import ShutterButton from "./ShutterButton";
import styles from "./ShutterRow.styles";
import VideoSwitch from "./VideoSwitch";

export default function ShutterRow({ projectId, camera, panel, onShutter }) {
  const { capture, isNew } = useLastShot(projectId);
  return (
    <View style={styles.row}>
      <View style={styles.wing}>
        {isNew && (
          <ShotToast
            key={capture.id}

            capture={capture}
            isNarrow={panel.isNarrow}
          />
        )}
        {capture && !isNew && <LastShot capture={capture} />}
      </View>
      <ShutterButton
        camera={camera}
        isSmall={panel.isCramped}
        onPress={onShutter}
      />
      <View style={styles.wing}>
        {camera.recordingSince === null ? (
          <VideoSwitch camera={camera} />
        ) : (
          <RecordingTime
            since={camera.recordingSince}
            isFinishing={camera.isFinishing}
          />
        )}
      </View>
    </View>
  );
}
