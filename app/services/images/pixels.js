// Work on a picture's pixels, all of it in the background. A `file` is a stored
// path or a temp file, and `options` may hold an abort `signal`.
import { runInBackground } from "../background/runInBackground";
import { readBytes, writeTempFile } from "../storage/files";

/** `{ data, width, height }`, one byte a pixel, at most `maxSide` on the long side. */
export const readGrey = async (file, maxSide, options) =>
  runInBackground(
    "decodeGrey",
    { bytes: await readBytes(file), maxSide },
    options,
  );

/** A temp file from `{ data, width, height }`, whose data is RGBA and not premultiplied. */
export const writePng = async (pixels, options) =>
  writeTempFile(await runInBackground("encodePng", pixels, options), "png");

/**
 * A temp JPEG of `size`, resampled once. `matrix` carries fractions of the picture
 * to fractions of the result, and `background` shows where it is transparent.
 */
export async function warpToJpeg(file, { matrix, size, background }, options) {
  const bytes = await readBytes(file);
  const jpeg = await runInBackground(
    "warp",
    { bytes, matrix, size, background },
    options,
  );
  return writeTempFile(jpeg, "jpg");
}
