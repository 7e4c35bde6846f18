import { explainedError } from "../../utils/errors";
import { shrunkTo } from "../../utils/geometry/framing";
import { thumbnailFrom } from "../encoding/encoder";
import { joinChunks } from "./videoChunks.web";

const VIDEO_SIDE = 1440;
const FRAMES_PER_SECOND = 30;
// About as much as a reload can cost.
const CHUNK_MS = 250;

/** Hands `onData` what is recorded as it comes, until a stop or a fault. */
function recordStream(stream, stopped, onData) {
  const recorder = new MediaRecorder(stream);
  return new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => data.size > 0 && onData(data);
    recorder.onstop = resolve;
    recorder.start(CHUNK_MS);
    if (stopped.aborted) recorder.stop();
    stopped.onabort = () => recorder.stop();
  });
}

/** Records what `cropNow` cuts from the video element, with any `microphone`, until `stopped` aborts. */
export async function recordVideo(
  element,
  { cropNow, microphone, stopped, onChunk },
) {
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
  const chunks = [];
  try {
    paint();
    const head = { size, thumb: thumbnailFrom(canvas) };
    const startedAt = Date.now();
    await recordStream(stream, stopped, (blob) => {
      const durationMs = Date.now() - startedAt;
      chunks.push({ blob, durationMs, ...(chunks.length === 0 && head) });
      onChunk(chunks.at(-1));
    });
  } finally {
    clearInterval(painter);
    stream.getTracks().forEach((track) => track.stop());
  }
  if (chunks.length === 0)
    throw explainedError("The recording ended before its first frame.");
  return joinChunks(chunks);
}
