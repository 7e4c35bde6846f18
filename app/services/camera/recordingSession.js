import { UserError } from "../../utils/errors";
import { freeOrientation, holdOrientation } from "./screenOrientation";

const STOP_AGAIN_MS = 500;
const STOP_TRIES = 30;

/**
 * Starts one recording on a feed, with the screen's orientation held until it ends.
 * `stop` insists, since iOS ignores a stop that comes before it has begun.
 */
export function startTake(feed) {
  let timer;
  let giveUp;
  const silence = new Promise((_, reject) => {
    giveUp = reject;
  });
  holdOrientation().catch(() => {});
  const take = {
    wasStopped: false,
    video: Promise.race([feed.record(), silence]).finally(() => {
      clearInterval(timer);
      freeOrientation().catch(() => {});
    }),
    stop() {
      if (take.wasStopped) return;
      take.wasStopped = true;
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
  return take;
}
