import { uprightTurn } from "../../utils/formats/orientation";

/** A canvas with the picture of `canvas`, which is in an EXIF `orientation`, set upright. */
export function uprightCanvas(canvas, orientation) {
  const { isMirrored, degrees } = uprightTurn(orientation);
  if (!isMirrored && !degrees) return canvas;
  const { width, height } = canvas;
  const upright =
    degrees % 180
      ? new OffscreenCanvas(height, width)
      : new OffscreenCanvas(width, height);
  const context = upright.getContext("2d", { willReadFrequently: true });
  context.translate(upright.width / 2, upright.height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.scale(isMirrored ? -1 : 1, 1);
  context.drawImage(canvas, -width / 2, -height / 2);
  return upright;
}
