import { useCallback, useRef, useState } from "react";
import { lightTap } from "../../services/haptics";
import { startRecording } from "../../services/camera/recordingSession";
import { hasRoomForVideo } from "../../services/camera/recordingSpace";
import { queueVideo } from "../../stores/library/captureQueue";
import { createPendingCapture } from "../../stores/library/captures";
import { showNotice, withErrorDialog } from "../../stores/messages";

/** `startedAt` is null unless a recording runs. However it ends, what it has is kept. */
export default function useVideoRecording({
  feedRef,
  session,
  orientation,
  startTask,
}) {
  const running = useRef(null);
  const [startedAt, setStartedAt] = useState(null);

  const stop = useCallback(() => running.current?.stop(), []);

  async function record() {
    const pending = createPendingCapture(
      session.getState().alignment,
      orientation,
    );
    const recording = startRecording(feedRef.current);
    running.current = recording;
    setStartedAt(Date.now());
    const video = await recording.video.finally(() => {
      running.current = null;
      setStartedAt(null);
    });
    queueVideo(pending, video);
    if (!recording.wasStopped)
      showNotice(
        hasRoomForVideo()
          ? "The camera ended the recording."
          : "Recording stopped: not enough space.",
      );
  }

  function toggle() {
    lightTap();
    if (running.current) stop();
    else
      startTask(
        "video",
        () => withErrorDialog("The video could not be recorded", record),
        stop,
      );
  }

  return { startedAt, toggle, stop };
}
