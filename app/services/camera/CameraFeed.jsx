import { CameraView } from "expo-camera";
import pLimit from "p-limit";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { throwIfAborted } from "../../utils/abort";
import { orientationOf } from "../../utils/geometry/alignment";
import { turnToScreen } from "../../utils/geometry/framing";
import { clamp } from "../../utils/numbers";
import { MAX_PICTURES_AT_ONCE } from "./capabilities";
import { recordVideo } from "./recorder";
import { screenDegrees } from "./screenOrientation";
import { IOS_TILTS, watchAndroidTilt } from "./tilt";

/** The live picture. Its ref has `grab`, `record` and `stop`. Mount it anew to change `video`. */
export default function CameraFeed({
  ref,
  frame,
  zoom,
  video,
  muted,
  onReady,
  onFail,
}) {
  const camera = useRef(null);
  const tilt = useRef(0);
  const [inTurn] = useState(() => pLimit(MAX_PICTURES_AT_ONCE));
  const orientation = orientationOf(frame);

  useEffect(
    () =>
      watchAndroidTilt((degrees) => {
        tilt.current = degrees;
      }),
    [],
  );

  async function takePicture({ silent, signal }) {
    throwIfAborted(signal);
    const tiltDeg = tilt.current;
    const [picture, screenDeg] = await Promise.all([
      camera.current?.takePictureAsync({
        pictureRef: true,
        exif: false,
        quality: 1,
        shutterSound: !silent,
      }),
      screenDegrees(),
    ]);
    if (!picture) throw new Error("The camera gave no picture.");
    if (signal?.aborted) picture.release();
    throwIfAborted(signal);
    return {
      picture,
      orientation,
      turnDeg: turnToScreen(picture, { tiltDeg, screenDeg, orientation }),
    };
  }

  useImperativeHandle(ref, () => ({
    grab: (options = {}) => inTurn(takePicture, options),
    record: () => recordVideo(camera.current, orientation),
    stop: () => camera.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={camera}
      style={frame}
      facing="back"
      ratio="4:3"
      zoom={clamp(zoom, 0, 1)}
      mode={video ? "video" : "picture"}
      mute={muted}
      videoStabilizationMode="off"
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={(event) => {
        tilt.current = IOS_TILTS[event.orientation] ?? 0;
      }}
      onCameraReady={onReady}
      onMountError={({ message }) => onFail({ message })}
    />
  );
}
