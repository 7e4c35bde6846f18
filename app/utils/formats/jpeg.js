import { concatBytes, textAt, textBytes, uint16 } from "./bytes";

const JPEG_START = [0xff, 0xd8];
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP2 = 0xe2;
const PROFILE_LABEL = "ICC_PROFILE\0";
// After the marker, the length, the label, the part's number and the count of parts.
const PROFILE_PART_AT = 18;
const MAX_PROFILE_PART = 65519;

export const isJpeg = (bytes) => textAt(bytes, 0, 2) === "\xff\xd8";

/** The marker segments up to and including the first scan's header. */
function headerSegments(bytes) {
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

/** Decoders paint a cut-off JPEG grey and say nothing. Data after the end is fine. */
export function isWholeJpeg(bytes) {
  const scan = headerSegments(bytes).at(-1);
  if (scan?.marker !== START_OF_SCAN) return false;
  let at = bytes.lastIndexOf(END_OF_IMAGE);
  while (at > scan.end && bytes[at - 1] !== 0xff)
    at = bytes.lastIndexOf(END_OF_IMAGE, at - 1);
  return at > scan.end;
}

const segment = (marker, body) =>
  concatBytes([[0xff, marker, ...uint16(body.length + 2)], body]);

/** A segment's bytes. The scan's run to the end of the file. */
const bytesOf = (bytes, { marker, start, end }) =>
  bytes.subarray(start, marker === START_OF_SCAN ? bytes.length : end);

const isMetadata = ({ marker }) => marker === APP0 || marker === APP1;

const isProfilePart = (bytes, { marker, start }) =>
  marker === APP2 &&
  textAt(bytes, start + 4, PROFILE_LABEL.length) === PROFILE_LABEL;

/** The same picture with `exif` in place of its metadata; its colour profile stays. */
export function withExif(bytes, exif) {
  const kept = headerSegments(bytes)
    .filter((each) => !isMetadata(each))
    .map((each) => bytesOf(bytes, each));
  return concatBytes([JPEG_START, segment(APP1, exif), ...kept]);
}

/** The ICC profile; empty where there is none. */
export const jpegProfile = (bytes) =>
  concatBytes(
    headerSegments(bytes)
      .filter((each) => isProfilePart(bytes, each))
      .map(({ start, end }) => bytes.subarray(start + PROFILE_PART_AT, end)),
  );

function profileSegments(profile) {
  const count = Math.ceil(profile.length / MAX_PROFILE_PART);
  return Array.from({ length: count }, (_, part) =>
    segment(
      APP2,
      concatBytes([
        textBytes(PROFILE_LABEL),
        [part + 1, count],
        profile.subarray(
          part * MAX_PROFILE_PART,
          (part + 1) * MAX_PROFILE_PART,
        ),
      ]),
    ),
  );
}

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
