const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const APP0 = 0xe0;
const APP1 = 0xe1;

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

/** The same picture with `exif` in place of its metadata; its colour profile stays. */
export function withExif(bytes, exif) {
  const length = exif.length + 2;
  const parts = [
    Uint8Array.of(0xff, 0xd8, 0xff, APP1, length >> 8, length & 0xff),
    exif,
  ];
  for (const { marker, start, end } of headerSegments(bytes)) {
    if (marker === APP0 || marker === APP1) continue;
    parts.push(
      bytes.subarray(start, marker === START_OF_SCAN ? bytes.length : end),
    );
  }
  const joined = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}
