import { inflate } from "pako";
import { textAt, viewOf } from "./bytes";

export const isPng = (bytes) => textAt(bytes, 0, 4) === "\x89PNG";

/** The body of each kind of chunk, by name. */
export function pngChunks(bytes) {
  const view = viewOf(bytes);
  const chunks = new Map();
  for (let at = 8; at + 12 <= bytes.length && !chunks.has("IEND");) {
    const end = at + 8 + view.getUint32(at);
    chunks.set(textAt(bytes, at + 4, 4), bytes.subarray(at + 8, end));
    at = end + 4;
  }
  return chunks;
}

/** The ICC profile; empty where there is none. */
export function pngProfile(bytes) {
  const chunk = pngChunks(bytes).get("iCCP");
  // After its name and the compression's number.
  return chunk
    ? inflate(chunk.subarray(chunk.indexOf(0) + 2))
    : new Uint8Array();
}
