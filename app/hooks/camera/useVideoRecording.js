import { useCallback, useRef, useState } from "react";
import { lightTap } from "../../services/haptics";
import { openJournal } from "../../services/camera/recordingJournal";
import { startRecording } from "../../services/camera/recordingSession";
import { hasRoomForVideo } from "../../services/camera/recordingSpace";
import { isDiskFull } from "../../services/storage/diskSpace";
import { queueVideo } from "../../stores/library/captureQueue";
import { createPendingCapture } from "../../stores/library/captures";
import {
  hideDialog,
  showDialog,
  showNotice,
  withErrorDialog,
} from "../../stores/messages";
import { describeError } from "../../utils/errors";

const FAILED = "The video could not be recorded";
const NO_SPACE = "Recording stopped: not enough space.";
const OVERDUE = "The camera is still finishing the video";

// iOS drops an unfinished video when its camera is unmounted, so only the user may end the wait.
const askToWait = (recording) =>
  showDialog({
    title: OVERDUE,
    message:
      "It is saved as soon as it is ready. If you stop waiting, it may be lost.",
    actions: [{ label: "Stop waiting", danger: true, run: recording.giveUp }],
    dismiss: "Keep waiting",
  });

/** `startedAt` is null unless a recording runs. However it ends, what it has is kept. */
export default function useVideoRecording({
  feedRef,
  session,
  orientation,
  startTask,
}) {
  const running = useRef(null);
  const [startedAt, setStartedAt] = useState(null);
  const [isFinishing, setFinishing] = useState(false);

  const stop = useCallback(() => {
    running.current?.stop();
    setFinishing(running.current !== null);
  }, []);

  async function record() {
    const pending = createPendingCapture(
      session.getState().alignment,
      orientation,
    );
    let fault;
    const journal = openJournal(pending, (error) => {
      fault = error;
      recording.stop();
    });
    async function keep(video) {
      const isStored = await queueVideo(pending, await journal.finish(video));
      if (isStored && fault)
        showNotice(
          isDiskFull(fault)
            ? NO_SPACE
            : `Recording stopped. ${describeError(fault)}`,
        );
    }
    const recording = startRecording(feedRef.current, {
      onChunk: journal.add,
      onOverdue: () => askToWait(recording),
    });
    running.current = recording;
    setStartedAt(Date.now());
    recording.video
      .then(
        (video) => withErrorDialog(FAILED, () => keep(video)),
        () => {},
      )
      .then(journal.close);
    await recording.ended.finally(() => {
      hideDialog(OVERDUE);
      running.current = null;
      setStartedAt(null);
      setFinishing(false);
    });
    if (!recording.wasStopped)
      showNotice(
        hasRoomForVideo() ? "The camera ended the recording." : NO_SPACE,
      );
  }

  function toggle() {
    lightTap();
    if (running.current) stop();
    else startTask("video", () => withErrorDialog(FAILED, record), stop);
  }

  return { startedAt, isFinishing, toggle, stop };
}
