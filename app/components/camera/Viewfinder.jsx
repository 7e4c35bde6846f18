import { useRef } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useStore } from "zustand";
import useOverlayOpacity from "../../hooks/camera/useOverlayOpacity";
import useOverlayGesture from "../../hooks/camera/useOverlayGesture";
import useOverlayGlide from "../../hooks/camera/useOverlayGlide";
import useOverlayWheel from "../../hooks/camera/useOverlayWheel";
import CameraFeed from "../../services/camera/CameraFeed";
import { keepTouches } from "../../services/pointer";
import { showNotice } from "../../stores/messages";
import CameraProblem from "./CameraProblem";
import GridLines from "./GridLines";
import GuideArrow from "./GuideArrow";
import OverlayImage from "./OverlayImage";
import styles from "./Viewfinder.styles";

const tellOverlayIsMissing = () =>
  showNotice("The old photo could not be loaded.");

function ZoomedFeed({ session, ...props }) {
  const zoom = useStore(session.live, (state) => state.alignment.cameraZoom);
  return <CameraFeed zoom={zoom} {...props} />;
}

export default function Viewfinder({
  session,
  frame,
  overlay,
  overlayFile,
  camera,
}) {
  const { feed, feedProps, flash } = camera;
  const view = useRef(null);
  const glide = useOverlayGlide(session);
  const { gesture, liveAlignment } = useOverlayGesture(session, frame, overlay);
  const opacity = useOverlayOpacity(session);
  useOverlayWheel(view, session, frame, overlay);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flash.get() }));

  return (
    <View style={frame}>
      <View ref={view}>
        <GestureDetector gesture={gesture}>
          <View
            ref={keepTouches}
            testID="viewfinder"
            collapsable={false}
            style={[styles.frame, frame]}
          >
            {(feed.status === "starting" || feed.status === "ready") && (
              <View testID={`camera-${feed.status}`} style={styles.layer}>
                <ZoomedFeed
                  key={feed.feedKey}
                  session={session}
                  frame={frame}
                  {...feedProps}
                />
              </View>
            )}
            <OverlayImage
              overlay={overlay}
              file={overlayFile}
              frame={frame}
              liveAlignment={liveAlignment}
              glide={glide}
              opacity={opacity}
              onError={tellOverlayIsMissing}
            />
            <GridLines session={session} frame={frame} />
            <GuideArrow session={session} frame={frame} />
            <Animated.View style={[styles.layer, styles.flash, flashStyle]} />
          </View>
        </GestureDetector>
      </View>
      {feed.isStopped && <CameraProblem feed={feed} />}
    </View>
  );
}
