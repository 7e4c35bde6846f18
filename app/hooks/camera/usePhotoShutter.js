import {
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { lightTap } from "../../services/haptics";
import { withJobsHeld } from "../../stores/backgroundQueue";
import { queuePhoto } from "../../stores/library/captureQueue";
import { createPendingCapture } from "../../stores/library/captures";
import { matchCapture } from "../../stores/library/matching";
import { withErrorDialog } from "../../stores/messages";
import { abortable } from "../../utils/abort";
import { UserError } from "../../utils/errors";
import { withTimeout } from "../../utils/timeout";

const GRAB_TIMEOUT_MS = 10000;

/** iOS refuses every later picture while one is unanswered, so such a camera is restarted. */
function answerOf(grabbing, restart) {
  const timeoutError = new UserError(
    "The camera did not answer",
    "No photo was taken. The camera has been restarted.",
  );
  return withTimeout(GRAB_TIMEOUT_MS, grabbing, timeoutError).catch((error) => {
    if (error === timeoutError) restart();
    throw error;
  });
}

/**
 * `shoot` grabs a picture and hands it to the queue, while `flash` darkens the viewfinder.
 * `grabGrey` is the feed's. It is no task, so the shutter stays free.
 */
export default function usePhotoShutter({
  feedRef,
  session,
  orientation,
  locationTracker,
  startTask,
  restart,
}) {
  const flash = useSharedValue(0);

  function blink() {
    lightTap();
    flash.set(
      withSequence(
        withTiming(0.8, { duration: 30 }),
        withTiming(0, { duration: 130 }),
      ),
    );
  }

  async function takePhoto() {
    const pending = createPendingCapture(
      session.getState().alignment,
      orientation,
    );
    const grabbing = answerOf(
      feedRef.current.grab({ onExposing: blink }),
      restart,
    );
    const location = locationTracker?.locate() ?? null;
    queuePhoto(pending, await grabbing, location);
    // Its turn comes once the shot is stored. If it fails, Compare tries again and tells.
    matchCapture(pending).catch(() => {});
  }

  // By then a shot or a recording may be running on a new feed.
  const restartIfIdle = () => startTask("restart", async () => restart());

  return {
    flash,
    shoot: () =>
      startTask("photo", () =>
        withErrorDialog("No photo was taken", () => withJobsHeld(takePhoto)),
      ),
    // A camera cannot be stopped, but whoever cancels need not wait for it.
    grabGrey: (maxSide, { signal } = {}) =>
      abortable(
        answerOf(feedRef.current.grabGrey(maxSide, { signal }), restartIfIdle),
        signal,
      ),
  };
}
