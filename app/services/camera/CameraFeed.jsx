import { CameraView } from "expo-camera";
import pLimit from "p-limit";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { throwIfAborted } from "../../utils/abort";
import { explainedError } from "../../utils/errors";
import { orientationOf } from "../../utils/geometry/alignment";
import { turnToScreen, videoWindow } from "../../utils/geometry/framing";
import { clamp } from "../../utils/numbers";
import { CAMERA_BUSY } from "./faults";
import { MAX_PICTURES_AT_ONCE, REBINDS_VIDEO_ON_TURN } from "./capabilities";
import { greyOfStill } from "./greyStill";
import { recordVideo } from "./recorder";
import { screenDegrees } from "./screenOrientation";
import { createTiltTracker } from "./tilt";

const SHOT = { pictureRef: true, exif: false, quality: 1 };
// As a file, which Android then does not decode at full size.
const SILENT_STILL = {
  skipProcessing: true,
  quality: 0.8,
  shutterSound: false,
};

/**
 * The live picture. Mount it anew to change `video`. Its ref has:
 *
 * - `grab({ onExposing })`: a shot for `encodeShot`. `onExposing` is called as the camera
 *   starts on it, which on iOS is after any picture that is under way.
 * - `grabGrey(maxSide, { signal })`: `{ data, width, height }`, one byte a pixel, of exactly
 *   the viewfinder's frame and at most `maxSide` long. It is silent and never kept.
 * - `record(onChunk)` and `stop()`.
 *
 * Only a browser gives chunks, or calls `onSensorSize` and `onMuted`.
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

  /** `hold` is how the phone and its screen were turned. */
  async function expose(options, { signal, onExposing } = {}) {
    throwIfAborted(signal);
    const held = tilt.read();
    const taking = camera.current?.takePictureAsync({ ...options });
    onExposing?.();
    const [picture, screenDeg] = await Promise.all([taking, screenDegrees()]);
    if (!picture) throw explainedError("The camera gave no picture.");
    return { picture, hold: { ...held, screenDeg, orientation } };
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
    async grab(options) {
      const { picture, hold } = await inTurn(expose, SHOT, options);
      return { picture, orientation, turnDeg: turnToScreen(picture, hold) };
    },
    async grabGrey(maxSide, options) {
      const { picture, hold } = await inTurn(expose, SILENT_STILL, options);
      return greyOfStill(picture, hold, maxSide, options);
    },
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
      onMountError={() => onFail({ message: CAMERA_BUSY })}
    />
  );
}
