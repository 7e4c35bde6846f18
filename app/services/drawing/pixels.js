// Work on a picture's pixels, all of it in the background. A `file` is a stored
// path or a temp file, and `options` may hold an abort `signal`.
import { Platform } from "react-native";
import { throwIfAborted } from "../../utils/abort";
import { PAPER } from "../../utils/compare/pair";
import { copyColourProfile } from "../../utils/formats/colourProfile";
import { runInBackground } from "../background/runInBackground";
import { deleteTempFile, readBytes, writeTempFile } from "../storage/files";

// CanvasKit draws in sRGB. A phone's surface has no colour space, so the values stay the source's.
const WARP_CONVERTS_COLOUR = Platform.OS === "web";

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

/**
 * A temp JPEG of `size`, resampled once, with no metadata but its colour profile.
 * `matrix` carries fractions of the picture to fractions of the result.
 */
export async function warpToJpeg({ file, matrix, size }, options) {
  const bytes = await readBytes(file);
  const jpeg = await runInBackground(
    "warp",
    { bytes, matrix, size, background: PAPER },
    options,
  );
  return writeTempFile(
    WARP_CONVERTS_COLOUR ? jpeg : copyColourProfile(bytes, jpeg),
    "jpg",
  );
}

/** A JPEG for each of `warps`, or none if one fails or the work is cancelled. */
export async function warpAll(warps, options) {
  const results = await Promise.allSettled(
    warps.map((each) => warpToJpeg(each, options)),
  );
  const files = results.map(({ value }) => value);
  const failure = results.find(({ status }) => status === "rejected");
  if (failure || options.signal.aborted) files.forEach(deleteTempFile);
  throwIfAborted(options.signal);
  if (failure) throw failure.reason;
  return files;
}
