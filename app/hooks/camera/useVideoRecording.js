import { useCallback, useRef, useState } from "react";
import { lightTap } from "../../services/haptics";
import { openJournal } from "../../services/camera/recordingJournal";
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
    const journal = openJournal(pending);
    const recording = startRecording(feedRef.current, journal.add);
    running.current = recording;
    setStartedAt(Date.now());
    recording.video
      .then(
        (video) => queueVideo(pending, video),
        () => false,
      )
      .then(journal.close);
    await recording.video.finally(() => {
      running.current = null;
      setStartedAt(null);
    });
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
