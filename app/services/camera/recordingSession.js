import { UserError } from "../../utils/errors";
import { unlockOrientation, lockOrientation } from "./screenOrientation";

const STOP_AGAIN_MS = 500;
const STOP_TRIES = 30;

/**
 * Starts one recording on a feed, with the screen's orientation held until it ends.
 * `stop` insists, since iOS ignores a stop that comes before it has begun.
 */
export function startRecording(feed, onChunk) {
  let timer;
  let giveUp;
  const stopTimeout = new Promise((_, reject) => {
    giveUp = reject;
  });
  lockOrientation().catch(() => {});
  const recording = {
    wasStopped: false,
    video: Promise.race([feed.record(onChunk), stopTimeout]).finally(() => {
      clearInterval(timer);
      unlockOrientation().catch(() => {});
    }),
    stop() {
      if (recording.wasStopped) return;
      recording.wasStopped = true;
      let tries = 0;
      feed.stop();
      timer = setInterval(() => {
        if (++tries < STOP_TRIES) feed.stop();
        else
          giveUp(
            new UserError(
              "The camera did not answer",
              "The video could not be finished.",
            ),
          );
      }, STOP_AGAIN_MS);
    },
  };
  return recording;
}
