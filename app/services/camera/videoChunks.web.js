import fixWebmDuration from "fix-webm-duration";
import { promisifyRequest } from "idb-keyval";

/** Chunks are stored under [name, index]. No listing of files meets such a key. */
export const chunkKeys = (name, lastName = name) =>
  IDBKeyRange.bound([name, 0], [lastName, Infinity]);

export async function readChunks(store, name) {
  const chunks = await store("readonly", (entries) =>
    promisifyRequest(entries.getAll(chunkKeys(name))),
  );
  // Nothing after a gap would play.
  return chunks.filter(({ index }, at) => index === at);
}

export const videoExtension = ({ type }) =>
  type.includes("mp4") ? "mp4" : "webm";

/**
 * One video from a recording's chunks, or from any first few of them. Each has
 * `blob` and the `durationMs` so far; the first has `size` and `thumb` too.
 */
export async function joinChunks(chunks) {
  const [
    {
      blob: { type },
      size,
      thumb,
    },
  ] = chunks;
  const { durationMs } = chunks.at(-1);
  const joined = new Blob(
    chunks.map(({ blob }) => blob),
    { type },
  );
  const extension = videoExtension(joined);
  // A WebM that is written as it goes has no length in its header.
  const blob =
    extension === "mp4"
      ? joined
      : await fixWebmDuration(joined, durationMs, { logger: false });
  return {
    file: { blob },
    extension,
    durationMs,
    ...size,
    thumb: await thumb,
  };
}
