// Reads a `crop` of what a video element shows. Drawing it, however small, turns the whole
// frame into RGBA, and Chromium keeps 500 MB of those. So the camera's own planes are read
// where they can be.
import { throwIfAborted } from "../../utils/abort";
import { shrunkTo } from "../../utils/geometry/framing";
import { greyFromRgba } from "../../utils/grey";
import { runInBackground } from "../background/runInBackground";
import { emptyCanvas } from "../encoding/canvas.web";

/** The video's frame if it is YUV and known to lie as it is shown, or null. The caller closes it. */
function uprightYuvFrame(video) {
  if (!window.VideoFrame) return null;
  const frame = new VideoFrame(video);
  const { format, rotation, flip, visibleRect } = frame;
  if (
    ["I420", "NV12"].includes(format) &&
    rotation === 0 &&
    !flip &&
    visibleRect.width === video.videoWidth &&
    visibleRect.height === video.videoHeight
  )
    return frame;
  frame.close();
  return null;
}

function drawCrop(video, { originX, originY, width, height }, size) {
  const context = new OffscreenCanvas(size.width, size.height).getContext(
    "2d",
    { alpha: false },
  );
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
  return context;
}

function drawnBitmap(video, crop) {
  // Drawn, since a bitmap taken from the video may keep its turn as a tag only.
  const { canvas } = drawCrop(video, crop, crop);
  const bitmap = canvas.transferToImageBitmap();
  emptyCanvas(canvas);
  return bitmap;
}

/** `{ frame, crop }`, or else `{ bitmap }`. */
export function shotOfVideo(video, crop) {
  const frame = uprightYuvFrame(video);
  return frame ? { frame, crop } : { bitmap: drawnBitmap(video, crop) };
}

export async function greyOfVideo(video, crop, maxSide, { signal } = {}) {
  throwIfAborted(signal);
  const size = shrunkTo(crop, maxSide);
  const frame = uprightYuvFrame(video);
  if (!frame)
    return greyFromRgba(
      drawCrop(video, crop, size).getImageData(0, 0, size.width, size.height),
    );
  return runInBackground(
    "shrinkLuma",
    { frame, crop, size },
    { signal },
  ).finally(() => frame.close());
}
