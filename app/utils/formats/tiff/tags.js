import { decode } from "tiff";
import { textAt, viewOf } from "../bytes";

const LAST_PICTURE_TAG = 532;
const ICC_PROFILE = 34675;

export const isLittleEndian = (bytes) => textAt(bytes, 0, 2) === "II";

/**
 * The tags of one directory of a TIFF, or of EXIF data. The library would copy
 * Photoshop's layers byte by byte and trip over a stale EXIF pointer, so while it
 * reads, tags that say nothing of the picture are given a type that it skips.
 */
export function readTags(bytes, index = 0) {
  const view = viewOf(bytes);
  const wordAt = (at) => view.getUint16(at, isLittleEndian(bytes));
  const start = view.getUint32(4, isLittleEndian(bytes)) + 2;
  const end = start + wordAt(start - 2) * 12;
  const entries = Uint8Array.from(bytes.subarray(start, end));
  try {
    for (let at = start; at < end; at += 12)
      if (wordAt(at) > LAST_PICTURE_TAG && wordAt(at) !== ICC_PROFILE)
        view.setUint16(at + 2, 0);
    return decode(bytes, { pages: [index], ignoreImageData: true })[0];
  } finally {
    bytes.set(entries, start);
  }
}

/** EXIF data that cannot be read counts as upright, as it does in every viewer. */
export function exifOrientation(exif) {
  try {
    const start = textAt(exif, 0, 4) === "Exif" ? 6 : 0;
    return readTags(exif.subarray(start)).orientation ?? 1;
  } catch {
    return 1;
  }
}
