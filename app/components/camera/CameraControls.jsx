import { View } from "react-native";
import { useStore } from "zustand";
import useGuide from "../../hooks/camera/useGuide";
import useSnap from "../../hooks/camera/useSnap";
import styles from "./CameraControls.styles";
import { FineMove, FineScale, FineTurn } from "./FineAdjust";
import ModeSwitch from "./ModeSwitch";
import OpacityControl from "./OpacityControl";
import OverlayAids from "./OverlayAids";
import OverlayTools from "./OverlayTools";
import ShutterRow from "./ShutterRow";
import StatusLine from "./StatusLine";

function Pair({ left, right, isEven }) {
  return (
    <View style={styles.pair}>
      <View style={styles.share}>{left}</View>
      {right && (
        <View style={isEven ? styles.share : styles.aside}>{right}</View>
      )}
    </View>
  );
}

/**
 * The panel below or beside the viewfinder. The tools and Fine adjust take turns in
 * its deck, whose room is fixed, so that the frame, the opacity and the shutter never shift.
 */
export default function CameraControls({
  projectId,
  camera,
  panel,
  showsTools,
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
  const isStatusShared = showsTools && !isNarrow;

  const status = (
    <StatusLine
      projectId={projectId}
      camera={camera}
      snap={snap}
      isDrawingOutline={isDrawingOutline}
      showsTools={showsTools}
      isCentred={!isStatusShared}
      {...scene}
    />
  );
  const mode = <ModeSwitch zoomInfo={camera.zoomInfo} {...control} />;
  const tools = <OverlayTools isTerse={panel.isTerse} {...control} />;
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
      <View style={{ height: panel.deckHeight }}>
        <View style={styles.status}>
          <Pair
            left={status}
            right={isStatusShared && (isFine ? turn : mode)}
          />
        </View>
        {showsTools &&
          isNarrow &&
          (isFine ? <Pair isEven left={turn} right={scale} /> : mode)}
        {showsTools && !isFine && tools}
        {isFine && <Pair left={move} right={!isNarrow && scale} />}
        {(!showsTools || panel.hasSpareRow) && (
          <OverlayAids snap={snap} guide={guide} panel={panel} {...control} />
        )}
      </View>
      <OpacityControl isStacked={panel.stacksRuler} {...control} />
      <ShutterRow
        projectId={projectId}
        camera={camera}
        panel={panel}
        onShutter={pressShutter}
      />
    </View>
  );
}
