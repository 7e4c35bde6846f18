import { View } from "react-native";
import useLastShot from "../../hooks/camera/useLastShot";
import LastShot, { ShotToast } from "./LastShot";
import RecordingTime from "./RecordingTime";
import ShutterButton from "./ShutterButton";
import styles from "./ShutterRow.styles";
import VideoSwitch from "./VideoSwitch";

export default function ShutterRow({
  session,
  projectId,
  camera,
  panel,
  onShutter,
}) {
  const { capture, isNew } = useLastShot(projectId);
  return (
    <View style={styles.row}>
      <View style={styles.wing}>
        {isNew && (
          <ShotToast
            key={capture.id}
            session={session}
            capture={capture}
            isNarrow={panel.isNarrow}
          />
        )}
        {capture && !isNew && <LastShot session={session} capture={capture} />}
      </View>
      <ShutterButton
        session={session}
        camera={camera}
        isSmall={panel.isCramped}
        onPress={onShutter}
      />
      <View style={styles.wing}>
        {camera.recordingSince === null ? (
          <VideoSwitch session={session} camera={camera} />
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
