// expo-camera's web version is small, mirrored against its photo, and cannot zoom or record.
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { explainedError, UserError } from "../../utils/errors";
import { orientationOf } from "../../utils/geometry/alignment";
import { digitalZoomInfo } from "../../utils/geometry/framing";
import { startEncoding } from "../encoding/encoder.web";
import { requireSecureContext } from "../secureContext.web";
import { CAMERA_BUSY } from "./faults";
import { recordVideo } from "./recorder.web";
import { greyOfVideo, shotOfVideo } from "./videoPixels.web";

// Ideals above any sensor's size give its largest picture. By those alone 3840 × 2160
// would beat 3264 × 2448, and the 4:3 frame would lose a quarter of the view.
const WISHES = {
  facingMode: "environment",
  width: { ideal: 8192 },
  height: { ideal: 6144 },
  aspectRatio: { ideal: 4 / 3 },
  resizeMode: "none",
};

const DISCONNECTED = "The camera was disconnected.";

async function openStream() {
  requireSecureContext();
  return navigator.mediaDevices.getUserMedia({ video: WISHES });
}

function whyNotOpened(error) {
  if (error instanceof UserError) return error.message;
  return error.name === "NotFoundError"
    ? "This device has no camera, or it is not connected."
    : CAMERA_BUSY;
}

/** Null if it is denied, or there is none. */
const openMicrophone = async () =>
  navigator.mediaDevices?.getUserMedia({ audio: true }).catch(() => null);

function release(track) {
  // Chromium keeps old tracks for a while, and this handler would keep the whole screen.
  track.onended = null;
  track.stop();
}

const pictureSize = (element) => ({
  width: element.videoWidth,
  height: element.videoHeight,
});
const cropOf = (picture, orientation, zoom) =>
  digitalZoomInfo(picture, orientation, zoom).photo;

/** Shows exactly the crop that a shot will keep. */
function previewStyle(picture, frame, zoom) {
  const crop = cropOf(picture, orientationOf(frame), zoom);
  return {
    ...picture,
    position: "absolute",
    transformOrigin: "0 0",
    transform: `scale(${frame.width / crop.width}) translate(${-crop.originX}px, ${-crop.originY}px)`,
  };
}

export default function CameraFeed({
  ref,
  frame,
  zoom,
  muted,
  onReady,
  onFail,
  onMuted,
  onSensorSize,
}) {
  const element = useRef(null);
  const recording = useRef(null);
  const latestZoom = useRef(zoom);
  const [picture, setPicture] = useState(null);
  const fail = useEffectEvent(onFail);
  const mute = useEffectEvent(onMuted);

  // Asked on entering Video mode, so that the user hears of silence before recording.
  useEffect(() => {
    if (muted) return undefined;
    let wanted = true;
    openMicrophone().then((microphone) => {
      microphone?.getTracks().forEach(release);
      if (wanted && !microphone) mute();
    });
    return () => {
      wanted = false;
    };
  }, [muted]);

  useEffect(() => {
    latestZoom.current = zoom;
  }, [zoom]);

  useEffect(() => {
    const video = element.current;
    let wanted = true;
    const opening = openStream().then(
      (stream) => {
        if (wanted) video.srcObject = stream;
        const onEnded = () => wanted && fail({ message: DISCONNECTED });
        stream.getVideoTracks()[0].onended = onEnded;
        if (!stream.active) onEnded();
        return stream.getTracks();
      },
      (error) => {
        if (wanted)
          fail({
            denied: error.name === "NotAllowedError",
            message: whyNotOpened(error),
          });
        return [];
      },
    );
    return () => {
      wanted = false;
      video.srcObject = null;
      opening.then((tracks) => tracks.forEach(release));
    };
  }, []);

  useImperativeHandle(ref, () => {
    const video = element.current;
    const cropNow = () =>
      cropOf(pictureSize(video), orientationOf(frame), latestZoom.current);
    function liveCrop() {
      // A stream that has ended still gives a picture: a black one.
      if (!video.srcObject?.active) throw explainedError(DISCONNECTED);
      return cropNow();
    }
    return {
      async grab({ onExposing } = {}) {
        const encoding = startEncoding(shotOfVideo(video, liveCrop()));
        onExposing?.();
        return { encoding };
      },
      grabGrey: async (maxSide, options) =>
        greyOfVideo(video, liveCrop(), maxSide, options),
      async record(onChunk) {
        recording.current = new AbortController();
        const stopped = recording.current.signal;
        const microphone = muted ? null : await openMicrophone();
        if (!muted && !microphone) onMuted();
        return recordVideo(video, { cropNow, microphone, stopped, onChunk });
      },
      stop: () => recording.current?.abort(),
    };
  });

  return (
    <video
      ref={element}
      autoPlay
      muted
      playsInline
      style={picture ? previewStyle(picture, frame, zoom) : frame}
      onResize={({ currentTarget }) => {
        setPicture(pictureSize(currentTarget));
        onSensorSize(pictureSize(currentTarget));
      }}
      onPlaying={onReady}
    />
  );
}
