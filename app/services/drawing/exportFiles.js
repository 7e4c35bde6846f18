// The pictures that Compare shares, as temp files. `options` holds an abort `signal`.
import { throwIfAborted } from "../../utils/abort";
import { EXIF_BYTES, exifWithDateOf } from "../../utils/formats/exif";
import { withExif } from "../../utils/formats/jpeg";
import { deleteTempFile, editHeader, firstBytes } from "../storage/files";
import { warpToFile } from "./warp";

async function warpToJpeg(side, options) {
  const exif =
    side.isDated && exifWithDateOf(await firstBytes(side.file, EXIF_BYTES));
  const jpeg = await warpToFile(side, "jpg", options);
  return exif
    ? editHeader(jpeg, "jpg", (bytes) => withExif(bytes, exif))
    : jpeg;
}

/**
 * A JPEG for each of `sides`, or none if one fails or the work is cancelled.
 * One that `isDated` carries the date of its file.
 */
export async function warpAll(sides, options) {
  const results = await Promise.allSettled(
    sides.map((each) => warpToJpeg(each, options)),
  );
  const files = results.map(({ value }) => value);
  const failure = results.find(({ status }) => status === "rejected");
  if (failure || options.signal.aborted) files.forEach(deleteTempFile);
  throwIfAborted(options.signal);
  if (failure) throw failure.reason;
  return files;
}
