import { shrunkTo } from "../../utils/geometry/framing";
import { thumbnailFrom } from "../images/encoder";

const VIDEO_SIDE = 1440;
const FRAMES_PER_SECOND = 30;

/** Records what `cropNow` cuts from the video element until `stopped` aborts. */
export async function recordVideo(element, cropNow, stopped) {
  const microphone = await navigator.mediaDevices
    .getUserMedia({ audio: true })
    .catch(() => null);
  const size = shrunkTo(cropNow(), VIDEO_SIDE);
  const canvas = Object.assign(document.createElement("canvas"), size);
  const context = canvas.getContext("2d", { alpha: false });
  function paint() {
    const { originX, originY, width, height } = cropNow();
    context.drawImage(
      element,
      originX,
      originY,
      width,
      height,
      0,
      0,
      size.width,
      size.height,
    );
  }
  const stream = canvas.captureStream(FRAMES_PER_SECOND);
  microphone?.getTracks().forEach((track) => stream.addTrack(track));
  const painter = setInterval(paint, 1000 / FRAMES_PER_SECOND);
  try {
    paint();
    const thumb = thumbnailFrom(canvas).catch(() => null);
    const recorder = new MediaRecorder(stream);
    const startedAt = Date.now();
    const blob = await new Promise((resolve) => {
      // It fires once, with all there is, after a stop or a fault.
      recorder.ondataavailable = ({ data }) => resolve(data);
      recorder.start();
      if (stopped.aborted) recorder.stop();
      stopped.onabort = () => recorder.stop();
    });
    const durationMs = Date.now() - startedAt;
    if (blob.size === 0)
      throw new Error("The recording ended before its first frame.");
    const extension = blob.type.includes("mp4") ? "mp4" : "webm";
    return {
      file: { blob },
      extension,
      durationMs,
      ...size,
      thumb: await thumb,
    };
  } finally {
    clearInterval(painter);
    stream.getTracks().forEach((track) => track.stop());
  }
}
