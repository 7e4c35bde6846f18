import { decode } from "tiff";
import { textAt, viewOf } from "../bytes";

const LAST_PICTURE_TAG = 532;
const ICC_PROFILE = 34675;

export const isLittleEndian = (bytes) => textAt(bytes, 0, 2) === "II";

/**
 * The tags of one directory of a TIFF, or of EXIF data. The library would copy
 * Photoshop's layers or a press's profile byte by byte, and trip over a stale EXIF
 * pointer. So while it reads, such extras get a type that it skips.
 */
export function readTags(bytes, index = 0) {
  const view = viewOf(bytes);
  const shortAt = (at) => view.getUint16(at, isLittleEndian(bytes));
  const longAt = (at) => view.getUint32(at, isLittleEndian(bytes));
  const directories = [];
  for (let next = 4; directories.length <= index;) {
    const start = longAt(next);
    if (start === 0) return undefined;
    const length = shortAt(start);
    directories.push(Array.from({ length }, (_, at) => start + 2 + at * 12));
    next = start + 2 + length * 12;
  }
  const entries = directories.flat();
  const isExtra = (at) => shortAt(at) > LAST_PICTURE_TAG;
  // The library sets aside room for as many values as an entry claims.
  const valueCount = entries.reduce(
    (sum, at) => sum + (isExtra(at) ? 0 : longAt(at + 4)),
    0,
  );
  if (valueCount > bytes.length)
    throw new RangeError("The tags claim more than the file holds.");
  const extras = entries.filter(isExtra);
  const types = extras.map((at) => view.getUint16(at + 2));
  try {
    extras.forEach((at) => view.setUint16(at + 2, 0));
    const [tags] = decode(bytes, { pages: [index], ignoreImageData: true });
    const at = directories[index].find((each) => shortAt(each) === ICC_PROFILE);
    if (at)
      tags.fields.set(
        ICC_PROFILE,
        bytes.subarray(longAt(at + 8)).subarray(0, longAt(at + 4)),
      );
    return tags;
  } finally {
    extras.forEach((at, entry) => view.setUint16(at + 2, types[entry]));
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
