import { useEffect, useRef, useState } from "react";
import { isLowOnSpace } from "../services/faults";
import { lightTap } from "../services/haptics";
import { freeOrientation, holdOrientation } from "../services/screen";
import { queueVideo } from "../stores/captureQueue";
import { describePress } from "../stores/captures";
import { attempt, showNotice } from "../stores/messages";
import { UserError } from "../utils/errors";

const STOP_AGAIN_MS = 500;
const STOP_TRIES = 30;

/** One recording. `stop` insists, since iOS ignores a stop that comes before it has begun. */
function startTake(feed) {
  let timer;
  let giveUp;
  const silence = new Promise((_, reject) => {
    giveUp = reject;
  });
  const take = {
    video: Promise.race([feed.record(), silence]).finally(() =>
      clearInterval(timer),
    ),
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

async function recordAndQueue(take, press) {
  holdOrientation().catch(() => {});
  await attempt("The video could not be recorded", async () => {
    queueVideo(press, await take.video);
    if (!take.wasStopped)
      showNotice(
        isLowOnSpace()
          ? "Recording stopped: not enough space."
          : "The camera ended the recording.",
      );
  });
  freeOrientation().catch(() => {});
}

/** `startedAt` is null unless a recording runs. It stops, and is kept, when the screen leaves the front. */
export default function useVideoRecording({
  feedRef,
  session,
  orientation,
  isInFront,
  run,
}) {
  const take = useRef(null);
  const [startedAt, setStartedAt] = useState(null);

  useEffect(() => {
    if (!isInFront) take.current?.stop();
  }, [isInFront]);

  function toggle() {
    lightTap();
    if (take.current) return take.current.stop();
    return run(
      async () => {
        take.current = startTake(feedRef.current);
        setStartedAt(Date.now());
        await recordAndQueue(
          take.current,
          describePress(session.getState().alignment, orientation),
        );
        take.current = null;
        setStartedAt(null);
      },
      () => take.current?.stop(),
    );
  }

  return { startedAt, toggle };
}
