import {
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { lightTap } from "../../services/haptics";
import { queuePhoto } from "../../stores/library/captureQueue";
import { createPendingCapture } from "../../stores/library/captures";
import { UserError } from "../../utils/errors";
import { withTimeout } from "../../utils/timeout";

const GRAB_TIMEOUT_MS = 10000;

/** `shoot` grabs a picture and hands it to the queue; `flash` darkens the viewfinder for a moment. */
export default function usePhotoShutter({
  feedRef,
  session,
  orientation,
  locationTracker,
  run,
  restart,
}) {
  const flash = useSharedValue(0);

  const shoot = () =>
    run("No photo was taken", async () => {
      const pending = createPendingCapture(
        session.getState().alignment,
        orientation,
      );
      const timeoutError = new UserError(
        "The camera did not answer",
        "No photo was taken. The camera has been restarted.",
      );
      const grabbing = withTimeout(
        GRAB_TIMEOUT_MS,
        feedRef.current.grab(),
        timeoutError,
      );
      const location = locationTracker?.locate() ?? null;
      lightTap();
      flash.set(
        withSequence(
          withTiming(0.8, { duration: 30 }),
          withTiming(0, { duration: 130 }),
        ),
      );
      const shot = await grabbing.catch((error) => {
        // iOS refuses every later shot while one is unanswered.
        if (error === timeoutError) restart();
        throw error;
      });
      queuePhoto(pending, shot, location);
    });

  return { shoot, flash };
}
