import { View } from "react-native";
import { useStore } from "zustand";
import useGuide from "../../hooks/camera/useGuide";
import useSnap from "../../hooks/camera/useSnap";
import styles from "./CameraControls.styles";
import { FineMove, FineScale, FineTurn } from "./FineAdjust";
import ModeSwitch from "./ModeSwitch";
import OpacityControl from "./OpacityControl";
import OverlayAids, { GuideButton } from "./OverlayAids";
import ShutterRow from "./ShutterRow";
import StatusLine from "./StatusLine";

function Pair({ left, right, isEven }) {
  return (
    <View style={styles.pair}>
      <View style={styles.share}>{left}</View>
      <View style={isEven ? styles.share : styles.aside}>{right}</View>
    </View>
  );
}

/** The panel below or beside the viewfinder. Its room is fixed, so the frame never shifts. */
export default function CameraControls({
  projectId,
  camera,
  panel,
  disabled,
  isDrawingOutline,
  ...scene
}) {
  const { session } = scene;
  const { isNarrow } = panel;
  const snap = useSnap(scene, camera);
  const guide = useGuide(scene, camera);
  const isFine = useStore(session, (state) => state.fine);
  const control = { session, disabled };

  const status = (
    <StatusLine
      projectId={projectId}
      camera={camera}
      snap={snap}
      isDrawingOutline={isDrawingOutline}
      isCentred={isNarrow}
      {...scene}
    />
  );
  const mode = (
    <View style={styles.pair}>
      <View style={styles.share}>
        <ModeSwitch zoomInfo={camera.zoomInfo} {...control} />
      </View>
      {!panel.hasFiveAbreast && (
        <GuideButton
          isTile
          guide={guide}
          snap={snap}
          slotStyle={styles.guide}
          {...control}
        />
      )}
    </View>
  );
  const turn = <FineTurn disabled={disabled} {...scene} />;
  const scale = <FineScale disabled={disabled} {...scene} />;
  const move = <FineMove disabled={disabled} {...scene} />;

  function pressShutter() {
    snap.cancel();
    camera.press();
  }

  return (
    <View
      style={[
        styles.panel,
        { width: panel.width, paddingHorizontal: panel.margin },
      ]}
    >
      {isNarrow ? (
        <View>
          {status}
          {isFine ? <Pair isEven left={turn} right={scale} /> : mode}
          {isFine && move}
        </View>
      ) : (
        <View>
          <Pair left={status} right={isFine ? turn : mode} />
          {isFine && <Pair left={move} right={scale} />}
        </View>
      )}
      {(!isFine || panel.hasSpareRow) && (
        <OverlayAids snap={snap} guide={guide} panel={panel} {...control} />
      )}
      <OpacityControl isStacked={panel.stacksRuler} {...control} />
      <ShutterRow
        session={session}
        projectId={projectId}
        camera={camera}
        panel={panel}
        onShutter={pressShutter}
      />
    </View>
  );
}
