import { throwIfAborted } from "../../utils/abort";
import { shrunkTo } from "../../utils/geometry/framing";
import { greyFromRgba } from "../../utils/grey";
import { runInBackground } from "../background/runInBackground";

/** Whether the frame's first plane is the video's brightness, pixel for pixel as it is shown. */
const hasUprightLuma = ({ format, rotation, flip, visibleRect }, video) =>
  ["I420", "NV12"].includes(format) &&
  rotation === 0 &&
  !flip &&
  visibleRect.width === video.videoWidth &&
  visibleRect.height === video.videoHeight;

function drawnGrey(video, crop, size) {
  const context = new OffscreenCanvas(size.width, size.height).getContext("2d");
  const { originX, originY, width, height } = crop;
  context.imageSmoothingQuality = "high";
  context.drawImage(
    video,
    originX,
    originY,
    width,
    height,
    0,
    0,
    size.width,
    size.height,
  );
  return greyFromRgba(context.getImageData(0, 0, size.width, size.height));
}

/**
 * The `crop` of what a video element shows, in grey. Drawing it, however small, first turns
 * the whole frame into RGBA, so it is read from the camera's own memory where that can be done.
 */
export async function greyOfVideo(video, crop, maxSide, { signal } = {}) {
  throwIfAborted(signal);
  const size = shrunkTo(crop, maxSide);
  const frame = window.VideoFrame && new VideoFrame(video);
  try {
    return frame && hasUprightLuma(frame, video)
      ? await runInBackground("shrinkLuma", { frame, crop, size }, { signal })
      : drawnGrey(video, crop, size);
  } finally {
    frame?.close();
  }
}
