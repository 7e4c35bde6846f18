import { useEffect, useRef, useState } from "react";
import { isLowOnSpace } from "../../services/storage/diskSpace";
import { lightTap } from "../../services/haptics";
import { startRecording } from "../../services/camera/recordingSession";
import { queueVideo } from "../../stores/library/captureQueue";
import { createPendingCapture } from "../../stores/library/captures";
import { showNotice, withErrorDialog } from "../../stores/messages";

/** `startedAt` is null unless a recording runs. It stops, and is kept, when the screen leaves the front. */
export default function useVideoRecording({
  feedRef,
  session,
  orientation,
  isInFront,
  startTask,
}) {
  const running = useRef(null);
  const [startedAt, setStartedAt] = useState(null);

  useEffect(() => {
    if (!isInFront) running.current?.stop();
  }, [isInFront]);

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
        isLowOnSpace()
          ? "Recording stopped: not enough space."
          : "The camera ended the recording.",
      );
  }

  function toggle() {
    const stop = () => running.current?.stop();
    lightTap();
    if (running.current) stop();
    else
      startTask(
        "video",
        () => withErrorDialog("The video could not be recorded", record),
        stop,
      );
  }

  return { startedAt, toggle };
}
