import { useKeepAwake } from "expo-keep-awake";
import { useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import CameraControls from "../components/CameraControls";
import ToolStrip from "../components/ToolStrip";
import Viewfinder from "../components/Viewfinder";
import useAlignSession from "../hooks/useAlignSession";
import useCamera from "../hooks/useCamera";
import { sensorOrientation } from "../services/screen";
import { recordOf } from "../stores/records";
import { orientationOf } from "../utils/alignment";
import { viewfinderFrame } from "../utils/layout";
import { overlayOf } from "../utils/records";
import styles from "./CameraScreen.styles";

function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export default function CameraScreen({ route }) {
  const { projectId } = route.params;
  const [overlay] = useState(() => overlayOf(recordOf(projectId).project));
  const session = useAlignSession(projectId);

  const screen = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const width = screen.width - left - right;
  const height = screen.height - top - bottom;
  const orientation = sensorOrientation(screen);
  const frame = useMemo(
    () => viewfinderFrame({ width, height }, orientation),
    [width, height, orientation],
  );
  const isWide = orientationOf({ width, height }) === "landscape";

  const camera = useCamera(session, orientation);
  const scene = { session, frame, overlay };
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  // One tree for both orientations, so that turning the phone keeps the camera running.
  return (
    <View style={[styles.screen, safeArea, isWide && styles.wide]}>
      {camera.feed.status === "ready" && <StayAwake />}
      <ToolStrip session={session} upright={isWide} />
      <View style={styles.finder}>
        <Viewfinder camera={camera} {...scene} />
      </View>
      <CameraControls
        projectId={projectId}
        camera={camera}
        beside={isWide}
        {...scene}
      />
    </View>
  );
}
