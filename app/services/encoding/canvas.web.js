import { shrunkTo } from "../../utils/geometry/framing";

// Down to this scale a linear filter reads every pixel, and is far quicker.
const LINEAR_DOWN_TO = 0.7;

/** Frees a canvas's pixels, which the collector is slow to notice. */
export function emptyCanvas(canvas) {
  canvas.width = canvas.height = 0;
}

/** A 2D context with the picture drawn upright on it, at most `maxSide` on its long side. */
export function drawWithin(picture, maxSide, background) {
  const { width, height } = shrunkTo(picture, maxSide);
  const context = new OffscreenCanvas(width, height).getContext("2d", {
    willReadFrequently: true,
  });
  if (background) {
    context.fillStyle = background;
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality =
    width < picture.width * LINEAR_DOWN_TO ? "high" : "low";
  context.drawImage(picture, 0, 0, width, height);
  return context;
}

export async function decodeWithin(blob, maxSide, background) {
  const whole = await createImageBitmap(blob);
  const context = drawWithin(whole, maxSide, background);
  whole.close();
  return context;
}
