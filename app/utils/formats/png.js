import CRC32 from "crc-32";
import { Inflate } from "pako";
import { concatBytes, piecesOf, textAt, viewOf } from "./bytes";

// Decoders skip any other chunk whose checksum is wrong.
const CRITICAL = ["IHDR", "PLTE", "IDAT"];
const METADATA = ["eXIf", "iTXt", "tEXt", "zTXt"];
// About what a JPEG can carry.
const MAX_PROFILE_BYTES = 15e6;

export const isPng = (bytes) => textAt(bytes, 0, 4) === "\x89PNG";

/** Each chunk up to IEND, as its name and where its body lies. */
function listPngChunks(bytes) {
  const view = viewOf(bytes);
  const chunks = [];
  for (let at = 8; at + 12 <= bytes.length && chunks.at(-1)?.name !== "IEND";) {
    const end = at + 8 + view.getUint32(at);
    chunks.push({ name: textAt(bytes, at + 4, 4), start: at + 8, end });
    at = end + 4;
  }
  return chunks;
}

/** The body of each kind of chunk, by name. */
export const pngChunks = (bytes) =>
  new Map(
    listPngChunks(bytes).map(({ name, start, end }) => [
      name,
      bytes.subarray(start, end),
    ]),
  );

/** The ICC profile; empty where there is none, or it is damaged or too large. */
export function pngProfile(bytes) {
  const chunk = pngChunks(bytes).get("iCCP") ?? new Uint8Array();
  const inflater = new Inflate();
  const parts = [];
  let length = 0;
  inflater.onData = (part) => {
    parts.push(part);
    length += part.length;
  };
  // After its name and the compression's number.
  for (const piece of piecesOf(chunk.subarray(chunk.indexOf(0) + 2), 1024))
    if (length <= MAX_PROFILE_BYTES) inflater.push(piece);
  return concatBytes(inflater.ended && !inflater.err ? parts : []);
}

/** Some decoders show a damaged PNG as far as they get, and say nothing. */
export async function isIntactPng(bytes, pause) {
  const chunks = listPngChunks(bytes);
  if (chunks.at(-1)?.name !== "IEND") return false;
  for (const { name, start, end } of chunks) {
    if (!CRITICAL.includes(name)) continue;
    let checksum = 0;
    for (const piece of piecesOf(bytes.subarray(start - 4, end))) {
      checksum = CRC32.buf(piece, checksum);
      await pause?.();
    }
    if (checksum !== viewOf(bytes).getInt32(end)) return false;
  }
  return true;
}

export const pngWithoutMetadata = (bytes) =>
  concatBytes([
    bytes.subarray(0, 8),
    ...listPngChunks(bytes)
      .filter(({ name }) => !METADATA.includes(name))
      .map(({ start, end }) => bytes.subarray(start - 8, end + 4)),
  ]);
