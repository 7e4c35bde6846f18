import { CameraView } from "expo-camera";
import pLimit from "p-limit";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { throwIfAborted } from "../../utils/abort";
import { explainedError } from "../../utils/errors";
import { orientationOf } from "../../utils/geometry/alignment";
import { turnToScreen, videoWindow } from "../../utils/geometry/framing";
import { clamp } from "../../utils/numbers";
import { MAX_PICTURES_AT_ONCE, REBINDS_VIDEO_ON_TURN } from "./capabilities";
import { recordVideo } from "./recorder";
import { screenDegrees } from "./screenOrientation";
import { createTiltTracker } from "./tilt";

/**
 * The live picture. Its ref has `grab({ silent, signal })`, `record(onChunk)` and `stop`;
 * only a browser gives chunks, or calls `onSensorSize` and `onMuted`.
 * Mount it anew to change `video`.
 */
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
  const binding = useRef({});
  const [isRunning, setRunning] = useState(false);
  const [tilt] = useState(createTiltTracker);
  const [inTurn] = useState(() => pLimit(MAX_PICTURES_AT_ONCE));
  const orientation = orientationOf(frame);

  useEffect(() => tilt.watch(), [tilt]);

  async function expose({ silent, signal }) {
    throwIfAborted(signal);
    const held = tilt.read();
    const [picture, screenDeg] = await Promise.all([
      camera.current?.takePictureAsync({
        pictureRef: true,
        exif: false,
        quality: 1,
        shutterSound: !silent,
      }),
      screenDegrees(),
    ]);
    if (!picture) throw explainedError("The camera gave no picture.");
    if (signal?.aborted) picture.release();
    throwIfAborted(signal);
    return {
      picture,
      orientation,
      turnDeg: turnToScreen(picture, { ...held, screenDeg, orientation }),
    };
  }

  function onBound() {
    binding.current.onReplaced?.();
    binding.current = { screenDeg: screenDegrees() };
    setRunning(true);
    onReady();
  }

  /** Asked at the press, since a half turn changes no size and fires no event. */
  async function rebindIfTurned() {
    if ((await screenDegrees()) === (await binding.current.screenDeg)) return;
    await new Promise((resolve, reject) => {
      binding.current.onReplaced = resolve;
      camera.current.resumePreview().catch(reject);
    });
  }

  useImperativeHandle(ref, () => ({
    grab: (options = {}) => inTurn(expose, options),
    async record() {
      if (REBINDS_VIDEO_ON_TURN) await rebindIfTurned();
      return recordVideo(camera.current, orientation);
    },
    stop: () => camera.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={camera}
      style={video ? videoWindow(frame) : frame}
      facing="back"
      ratio={video ? "16:9" : "4:3"}
      // iOS does not zoom again after it has changed to its video format.
      zoom={video && !isRunning ? 0 : clamp(zoom, 0, 1)}
      mode={video ? "video" : "picture"}
      mute={muted}
      videoStabilizationMode="off"
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={tilt.onCameraTurned}
      onCameraReady={onBound}
      onMountError={({ message }) => onFail({ message })}
    />
  );
}
