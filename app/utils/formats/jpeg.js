import { concatBytes, piecesOf, textAt, textBytes, uint16 } from "./bytes";
import { MAX_EXPANSION } from "./expansion";

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const FRAMES = [0xc0, 0xc1, 0xc2, 0xc3, 0xc9, 0xca, 0xcb];
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP2 = 0xe2;
const PROFILE_LABEL = "ICC_PROFILE\0";
// After the marker, the length, the label, the part's number and the count of parts.
const PROFILE_PART_AT = 18;
const MAX_PROFILE_PART = 65519;

export const JPEG_START = [0xff, 0xd8];
export const JPEG_END = [0xff, END_OF_IMAGE];

export const isJpeg = (bytes) => textAt(bytes, 0, 2) === "\xff\xd8";

/** The marker segments up to and including the first scan's header. */
export function headerSegments(bytes) {
  const segments = [];
  let start = bytes.indexOf(0xff, 2);
  while (start >= 0 && start + 4 <= bytes.length) {
    const marker = bytes[start + 1];
    const isPadding = marker === 0xff || marker === 0;
    const end = isPadding
      ? start + 1
      : start + 2 + (bytes[start + 2] << 8) + bytes[start + 3];
    if (!isPadding) segments.push({ marker, start, end });
    if (marker === START_OF_SCAN) break;
    start = bytes.indexOf(0xff, end);
  }
  return segments;
}

/** Where the last such marker starts; negative if there is none. */
function lastMarker(bytes, marker) {
  let at = bytes.lastIndexOf(marker);
  while (at > 0 && bytes[at - 1] !== 0xff)
    at = bytes.lastIndexOf(marker, at - 1);
  return at - 1;
}

/** Decoders paint a cut-off JPEG grey and say nothing. Data after the end is fine. */
export function isWholeJpeg(bytes) {
  const scan = headerSegments(bytes).at(-1);
  return (
    scan?.marker === START_OF_SCAN &&
    lastMarker(bytes, END_OF_IMAGE) >= scan.end
  );
}

/** Whether a JPEG with no end marker may lack nothing else. Only decoding can tell for sure. */
export function endsInLastScan(bytes) {
  if (headerSegments(bytes).at(-1)?.marker !== START_OF_SCAN) return false;
  const scan = lastMarker(bytes, START_OF_SCAN);
  const [lastCoefficient, bits] = bytes.subarray(scan + bytes[scan + 3]);
  // What a download that stopped leaves in a file of full length.
  const isUnfilled = bytes.subarray(-64).every((byte) => byte === 0);
  return lastCoefficient === 63 && (bits & 15) === 0 && !isUnfilled;
}

/** The segment that gives the size, the precision and the components. */
export const frameOf = (bytes) =>
  headerSegments(bytes).find(({ marker }) => FRAMES.includes(marker));

/** The name of its coding, if that is one that many decoders lack. */
export function rareJpegCoding(bytes) {
  const { marker, start } = frameOf(bytes) ?? {};
  if (marker === 0xc3) return "lossless";
  if (marker >= 0xc9) return "arithmetic-coded";
  return bytes[start + 4] === 12 ? "12-bit" : null;
}

/** The most pixels that a file of this length can hold. */
export const maxJpegPixels = (bytes) =>
  rareJpegCoding(bytes) === "arithmetic-coded"
    ? Infinity
    : bytes.length * MAX_EXPANSION.JPEG;

export const segment = (marker, body) =>
  concatBytes([[0xff, marker, ...uint16(body.length + 2)], body]);

/** A segment's bytes. The scan's run to the end of the file. */
const bytesOf = (bytes, { marker, start, end }) =>
  bytes.subarray(start, marker === START_OF_SCAN ? bytes.length : end);

const isMetadata = ({ marker }) => marker === APP0 || marker === APP1;

const isProfilePart = (bytes, { marker, start }) =>
  marker === APP2 &&
  textAt(bytes, start + 4, PROFILE_LABEL.length) === PROFILE_LABEL;

/** The parts that follow the start marker, but for JFIF, EXIF and XMP. */
export const partsWithoutMetadata = (bytes) =>
  headerSegments(bytes)
    .filter((each) => !isMetadata(each))
    .map((each) => bytesOf(bytes, each));

/** The same picture with `exif` in place of its metadata; its colour profile stays. */
export const withExif = (bytes, exif) =>
  concatBytes([
    JPEG_START,
    segment(APP1, exif),
    ...partsWithoutMetadata(bytes),
  ]);

/** The ICC profile; empty where there is none. */
export const jpegProfile = (bytes) =>
  concatBytes(
    headerSegments(bytes)
      .filter((each) => isProfilePart(bytes, each))
      .map(({ start, end }) => bytes.subarray(start + PROFILE_PART_AT, end)),
  );

const profileSegments = (profile) =>
  piecesOf(profile, MAX_PROFILE_PART).map((part, index, { length }) =>
    segment(
      APP2,
      concatBytes([textBytes(PROFILE_LABEL), [index + 1, length], part]),
    ),
  );

/** The same picture with the ICC `profile` in place of its own. */
export function withProfile(bytes, profile) {
  const segmentsWhere = (isWanted) =>
    headerSegments(bytes)
      .filter(isWanted)
      .map((each) => bytesOf(bytes, each));
  return concatBytes([
    JPEG_START,
    // JFIF and EXIF have to stay first.
    ...segmentsWhere(isMetadata),
    ...profileSegments(profile),
    ...segmentsWhere(
      (each) => !isMetadata(each) && !isProfilePart(bytes, each),
    ),
  ]);
}
