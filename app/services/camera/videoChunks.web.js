import fixWebmDuration from "fix-webm-duration";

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
  const isMp4 = type.includes("mp4");
  // A WebM that is written as it goes has no length in its header.
  const blob = isMp4
    ? joined
    : await fixWebmDuration(joined, durationMs, { logger: false });
  return {
    file: { blob },
    extension: isMp4 ? "mp4" : "webm",
    durationMs,
    ...size,
    thumb: await thumb,
  };
}
