import { unlockOrientation, lockOrientation } from "./screenOrientation";

const STOP_AGAIN_MS = 500;
const STOP_TRIES = 30;

/**
 * Starts one recording on a feed, with the screen's orientation held until it ends.
 * `stop` insists, since iOS ignores a stop that comes before it has begun. When the
 * camera is slow to finish, `onOverdue` is called, and again at each later `stop`.
 * `video` waits however long that takes; `ended` does too, unless `giveUp` is called.
 */
export function startRecording(feed, { onChunk, onOverdue }) {
  const startedAt = Date.now();
  let lengthMs = Infinity;
  let timer;
  let tries = 0;
  let giveUp;
  const givenUp = new Promise((resolve) => {
    giveUp = resolve;
  });
  lockOrientation().catch(() => {});
  const video = feed.record(onChunk).then((recorded) => ({
    ...recorded,
    durationMs: Math.min(recorded.durationMs, lengthMs),
  }));
  const recording = {
    wasStopped: false,
    video,
    ended: Promise.race([video, givenUp]).finally(() => {
      clearInterval(timer);
      unlockOrientation().catch(() => {});
    }),
    giveUp,
    stop() {
      if (tries >= STOP_TRIES) onOverdue();
      if (recording.wasStopped) return;
      recording.wasStopped = true;
      lengthMs = Date.now() - startedAt;
      feed.stop();
      timer = setInterval(() => {
        feed.stop();
        if (++tries === STOP_TRIES) onOverdue();
      }, STOP_AGAIN_MS);
    },
  };
  return recording;
}
