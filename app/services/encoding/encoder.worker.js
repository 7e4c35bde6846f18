// Resizes and encodes shots and imports, off the page's thread.
import { expose } from "comlink";
import { JPEG_QUALITY, THUMBNAIL_SIDE } from "../../utils/geometry/framing";
import { decodeWithin, drawWithin } from "./canvas.web";
import { uprightCanvas } from "./uprightCanvas.web";

const JPEG = "image/jpeg";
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

expose({
  encodeShot(bitmap) {
    const canvas = canvasFrom(bitmap);
    const photo = encode(canvas, JPEG);
    thumbnail = photo
      // A new task, so that the photo is sent first.
      .then(() => new Promise((resolve) => setTimeout(resolve)))
      .then(() => encodeWithin(canvas, THUMBNAIL_SIDE, JPEG))
      .finally(() => release(canvas));
    return photo;
  },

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
