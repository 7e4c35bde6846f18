import {
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { lightTap } from "../../services/haptics";
import { queuePhoto } from "../../stores/library/captureQueue";
import { describePress } from "../../stores/library/captures";
import { UserError } from "../../utils/errors";
import { within } from "../../utils/timeout";

const GRAB_PATIENCE_MS = 10000;

/** `shoot` grabs a picture and hands it to the queue; `shade` darkens the viewfinder for a moment. */
export default function usePhotoShutter({
  feedRef,
  session,
  orientation,
  locator,
  run,
  restart,
}) {
  const shade = useSharedValue(0);

  const shoot = () =>
    run("No photo was taken", async () => {
      const press = describePress(session.getState().alignment, orientation);
      const silence = new UserError(
        "The camera did not answer",
        "No photo was taken. The camera has been restarted.",
      );
      const grabbing = within(
        GRAB_PATIENCE_MS,
        feedRef.current.grab(),
        silence,
      );
      const location = locator?.locate() ?? null;
      lightTap();
      shade.set(
        withSequence(
          withTiming(0.8, { duration: 30 }),
          withTiming(0, { duration: 130 }),
        ),
      );
      const shot = await grabbing.catch((error) => {
        // iOS refuses every later shot while one is unanswered.
        if (error === silence) restart();
        throw error;
      });
      queuePhoto(press, shot, location);
    });

  return { shoot, shade };
}
