import { useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import CameraControls from "../components/camera/CameraControls";
import StayAwake from "../components/camera/StayAwake";
import ToolStrip from "../components/camera/ToolStrip";
import Viewfinder from "../components/camera/Viewfinder";
import useAlignSession from "../hooks/camera/useAlignSession";
import useCamera from "../hooks/camera/useCamera";
import useOverlayPicture from "../hooks/camera/useOverlayPicture";
import { sensorOrientation } from "../services/camera/screenOrientation";
import { recordOf } from "../stores/library/records";
import { cameraLayout } from "../utils/geometry/layout";
import { trimmedOverlayOf } from "../utils/library/projectRecord";
import styles from "./CameraScreen.styles";

export default function CameraScreen({ route }) {
  const { projectId } = route.params;
  const [overlay] = useState(() =>
    trimmedOverlayOf(recordOf(projectId).project),
  );
  const session = useAlignSession(projectId);

  const screen = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const width = screen.width - left - right;
  const height = screen.height - top - bottom;
  const orientation = sensorOrientation(screen);
  const { frame, isBeside, columns, panel } = useMemo(
    () => cameraLayout({ width, height }, orientation),
    [width, height, orientation],
  );

  const camera = useCamera(session, orientation);
  const picture = useOverlayPicture(session, overlay);
  const scene = { session, frame, overlay };
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  const [showsTools, setShowsTools] = useState(false);
  function toggleTools() {
    if (session.getState().fine) session.toggleFine();
    setShowsTools((shows) => !shows);
  }

  // One tree for both orientations, so that turning the phone keeps the camera running.
  return (
    <View style={[styles.screen, safeArea, isBeside && styles.wide]}>
      {camera.feed.status === "ready" && <StayAwake />}
      <ToolStrip
        projectId={projectId}
        session={session}
        columns={columns}
        zoomInfo={camera.zoomInfo}
        isOpen={showsTools}
        onToggle={toggleTools}
        disabled={camera.feed.isStopped}
      />
      <View style={styles.centred}>
        <Viewfinder camera={camera} overlayFile={picture.file} {...scene} />
      </View>
      <View style={[styles.centred, !isBeside && styles.rest]}>
        <CameraControls
          projectId={projectId}
          camera={camera}
          panel={panel}
          showsTools={showsTools}
          disabled={camera.feed.isStopped}
          isDrawingOutline={picture.isDrawingOutline}
          {...scene}
        />
      </View>
    </View>
  );
}
