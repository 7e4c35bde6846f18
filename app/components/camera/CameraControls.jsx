import { View } from "react-native";
import { useStore } from "zustand";
import useLastShot from "../../hooks/camera/useLastShot";
import { stepOpacity } from "../../stores/camera/opacity";
import styles from "./CameraControls.styles";
import { FineMove } from "./FineAdjust";
import LastShot, { ShotToast } from "./LastShot";
import OpacityRuler, { OpacityValue } from "./OpacityRuler";
import { BlinkSwitch, HideSwitch } from "./OverlaySwitches";
import Pills from "../ui/Pills";
import RecordingTime from "./RecordingTime";
import ShutterButton from "./ShutterButton";
import StatusLine from "./StatusLine";
import StepButton from "../ui/StepButton";
import VideoSwitch from "./VideoSwitch";

const MODES = [
  { value: "overlay", label: "Overlay", testID: "mode-overlay" },
  { value: "camera", label: "Camera", testID: "mode-camera" },
];

function ModeOrArrows(scene) {
  const mode = useStore(scene.session, (state) => state.mode);
  const isFine = useStore(scene.session, (state) => state.fine);
  if (isFine) return <FineMove {...scene} />;
  return (
    <Pills
      label="What gestures move"
      choices={MODES}
      value={mode}
      onChange={scene.session.getInitialState().setMode}
    />
  );
}

/** The controls below the viewfinder, or `beside` it. Their room is fixed, so the frame never shifts. */
export default function CameraControls({
  projectId,
  camera,
  beside,
  ...scene
}) {
  const { session } = scene;
  const { capture, isNew } = useLastShot(projectId);
  const toast = isNew && <ShotToast key={capture.id} capture={capture} />;
  const lastShot = capture && <LastShot capture={capture} />;
  const less = (
    <StepButton
      testID="opacity-down"
      icon="remove"
      label="Less opaque"
      onStep={() => stepOpacity(session, -1)}
    />
  );
  const more = (
    <StepButton
      testID="opacity-up"
      icon="add"
      label="More opaque"
      onStep={() => stepOpacity(session, 1)}
    />
  );

  return (
    <View style={beside ? styles.beside : styles.below}>
      {beside && <View style={styles.toastSlot}>{toast}</View>}
      <StatusLine {...scene} />
      <View>
        <OpacityValue session={session} />
        <View style={styles.row}>
          {!beside && less}
          <OpacityRuler session={session} />
          {!beside && more}
        </View>
      </View>
      <View style={styles.row}>
        <HideSwitch session={session} />
        {beside ? less : <ModeOrArrows {...scene} />}
        {beside && more}
        <BlinkSwitch session={session} />
      </View>
      {beside && <ModeOrArrows {...scene} />}
      <View style={styles.shutterRow}>
        <View style={styles.wing}>{(!beside && toast) || lastShot}</View>
        <ShutterButton camera={camera} />
        <View style={styles.wing}>
          {camera.recordingSince === null ? (
            <VideoSwitch camera={camera} />
          ) : (
            <RecordingTime since={camera.recordingSince} />
          )}
        </View>
      </View>
    </View>
  );
}
