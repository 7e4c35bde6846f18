import { inflate } from "pako";
import { textAt, viewOf } from "./bytes";

export const isPng = (bytes) => textAt(bytes, 0, 4) === "\x89PNG";

/** Each chunk up to IEND, as its name and where its body lies. */
export function listPngChunks(bytes) {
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

/** The ICC profile; empty where there is none. */
export function pngProfile(bytes) {
  const chunk = pngChunks(bytes).get("iCCP");
  // After its name and the compression's number.
  return chunk
    ? inflate(chunk.subarray(chunk.indexOf(0) + 2))
    : new Uint8Array();
}
