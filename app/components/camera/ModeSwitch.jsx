import { View } from "react-native";
import { useStore } from "zustand";
import { withHaptic } from "../../services/haptics";
import CameraButton from "./CameraButton";
import ControlText from "./ControlText";
import styles from "./ModeSwitch.styles";
import { describeZoom } from "./toolWords";

function Segment({ session, mode, word, detail, ...props }) {
  const isChosen = useStore(session, (state) => state.mode === mode);
  const text = [styles.text, isChosen && styles.chosenText];
  return (
    <CameraButton
      testID={`mode-${mode}`}
      role="radio"
      label={detail ? `${word}, zoom ${detail}` : word}
      aria-checked={isChosen}
      slotStyle={styles.slot}
      style={styles.target}
      onPress={withHaptic(() => session.setMode(mode))}
      {...props}
    >
      <View style={[styles.segment, isChosen && styles.chosen]}>
        <ControlText style={text}>{word}</ControlText>
        {detail && (
          <ControlText allowFontScaling={false} style={styles.detail}>
            {detail}
          </ControlText>
        )}
      </View>
    </CameraButton>
  );
}

/** What gestures move. The camera's side shows how far it has zoomed. */
export default function ModeSwitch({ zoomInfo, ...shared }) {
  const zoom = useStore(shared.session, (state) => state.alignment.cameraZoom);
  return (
    <View role="radiogroup" aria-label="What gestures move" style={styles.row}>
      <View style={styles.track} />
      <Segment mode="overlay" word="Overlay" {...shared} />
      <Segment
        mode="camera"
        word="Camera"
        detail={describeZoom(zoom, zoomInfo)}
        {...shared}
      />
    </View>
  );
}
