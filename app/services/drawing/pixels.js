// Work on a picture's pixels, all of it in the background. A `file` is a stored
// path or a temp file, and `options` may hold an abort `signal`.
import { runInBackground } from "../background/runInBackground";
import { readBytes, writeTempFile } from "../storage/files";

/** `{ data, width, height }`, one byte a pixel, at most `maxSide` on the long side. Only a phone takes a `crop`. */
export const readGrey = async (file, maxSide, { crop, signal } = {}) =>
  runInBackground(
    "decodeGrey",
    { bytes: await readBytes(file), maxSide, crop },
    { signal },
  );

/** A temp file from `{ data, width, height }`, whose data is RGBA and not premultiplied. */
export const writePng = async (pixels, options) =>
  writeTempFile(await runInBackground("encodePng", pixels, options), "png");
