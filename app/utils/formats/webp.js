import { textAt, textBytes, viewOf } from "./bytes";

const FLAGS_AT = 20;
const HAS_EXIF_OR_XMP = 0b1100;

function listChunks(bytes) {
  const chunks = [];
  for (let at = 12; at + 8 <= bytes.length;) {
    const end = at + 8 + viewOf(bytes).getUint32(at + 4, true);
    chunks.push({ name: textAt(bytes, at, 4), start: at + 8, end });
    at = end + (end % 2);
  }
  return chunks;
}

export function webpExif(bytes) {
  const chunk = listChunks(bytes).find(({ name }) => name === "EXIF");
  return chunk && bytes.subarray(chunk.start, chunk.end);
}

export function webpWithoutMetadata(bytes) {
  const copy = bytes.slice();
  copy[FLAGS_AT] &= ~HAS_EXIF_OR_XMP;
  for (const { name, start } of listChunks(bytes))
    if (name === "EXIF" || name === "XMP ")
      copy.set(textBytes("JUNK"), start - 8);
  return copy;
}
