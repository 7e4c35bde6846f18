import { useEffect, useRef, useState } from "react";
import { isLowOnSpace } from "../../services/storage/diskSpace";
import { lightTap } from "../../services/haptics";
import { startTake } from "../../services/camera/recordingSession";
import { queueVideo } from "../../stores/library/captureQueue";
import { describePress } from "../../stores/library/captures";
import { showNotice } from "../../stores/messages";

/** `startedAt` is null unless a recording runs. It stops, and is kept, when the screen leaves the front. */
export default function useVideoRecording({
  feedRef,
  session,
  orientation,
  isInFront,
  run,
}) {
  const running = useRef(null);
  const [startedAt, setStartedAt] = useState(null);

  useEffect(() => {
    if (!isInFront) running.current?.stop();
  }, [isInFront]);

  async function record() {
    const press = describePress(session.getState().alignment, orientation);
    const take = startTake(feedRef.current);
    running.current = take;
    setStartedAt(Date.now());
    const video = await take.video.finally(() => {
      running.current = null;
      setStartedAt(null);
    });
    queueVideo(press, video);
    if (!take.wasStopped)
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
    else run("The video could not be recorded", record, stop);
  }

  return { startedAt, toggle };
}
