// Resizes and encodes shots and imports, off the page's thread.
import { expose } from "comlink";
import pLimit from "p-limit";
import { JPEG_QUALITY, THUMBNAIL_SIDE } from "../../utils/geometry/framing";
import { decodeWithin, drawWithin } from "./canvas.web";
import { uprightCanvas } from "./uprightCanvas.web";
import { bitmapOfYuv } from "./yuv.web";

const JPEG = "image/jpeg";
// So that only one shot at a time is RGBA.
const inTurn = pLimit(1);
let thumbnail;

/** Hands a bitmap's pixels to a canvas without copying them. It ignores orientation tags. */
function canvasFrom(bitmap) {
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext("bitmaprenderer").transferFromImageBitmap(bitmap);
  return canvas;
}

// The collector is slow to notice pixels, and a burst would pile them up.
function release(canvas) {
  // Given null, Chromium would fill a blank picture of the same size.
  const pixel = new OffscreenCanvas(1, 1).getContext("2d", {
    willReadFrequently: true,
  });
  canvas
    .getContext("bitmaprenderer")
    .transferFromImageBitmap(pixel.canvas.transferToImageBitmap());
}

async function encode(canvas, type) {
  const { width, height } = canvas;
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  return { file: { blob }, width, height };
}

const encodeWithin = (picture, maxSide, type) =>
  encode(drawWithin(picture, maxSide).canvas, type);

/** Gives the thumbnail, after it has handed `onPhoto` the photo. */
async function encodeWithThumbnail(pixels, onPhoto) {
  const canvas = canvasFrom(pixels.bitmap ?? (await bitmapOfYuv(pixels)));
  try {
    onPhoto(await encode(canvas, JPEG));
    // A new task, so that the photo is sent first.
    await new Promise((resolve) => setTimeout(resolve));
    return await encodeWithin(canvas, THUMBNAIL_SIDE, JPEG);
  } finally {
    release(canvas);
  }
}

expose({
  encodeShot: (pixels) =>
    new Promise((resolve, reject) => {
      thumbnail = inTurn(encodeWithThumbnail, pixels, resolve);
      thumbnail.catch(reject);
    }),

  thumbnailOfLastShot: () => thumbnail,

  encodeSmall: (bitmap, maxSide) =>
    encodeWithin(bitmap, maxSide, JPEG).finally(() => bitmap.close()),

  async encodeResized(blob, resizeOptions) {
    const canvas = canvasFrom(await createImageBitmap(blob, resizeOptions));
    return encode(canvas, JPEG).finally(() => release(canvas));
  },

  async uprightCopies(blob, [largest, ...smaller], type, orientation) {
    const context = await decodeWithin(blob, largest);
    const upright = uprightCanvas(context.canvas, orientation);
    const canvas = canvasFrom(upright.transferToImageBitmap());
    return Promise.all([
      encode(canvas, type),
      ...smaller.map((maxSide) => encodeWithin(canvas, maxSide, type)),
    ]).finally(() => release(canvas));
  },
});
