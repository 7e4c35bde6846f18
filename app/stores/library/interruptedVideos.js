import { replayJournals } from "../../services/camera/recordingJournal";
import { showNotice, withErrorDialog } from "../messages";
import { queueVideo } from "./captureQueue";
import { captureOf } from "./captures";
import { recordOf } from "./records";

async function saveInterrupted(pending, video) {
  const { projectId, id } = pending;
  if (!recordOf(projectId) || captureOf(projectId, id)) return true;
  const isStored = await queueVideo(pending, video);
  if (isStored) showNotice("An interrupted recording was saved.");
  return isStored;
}

/** Stores what was recorded before the last page went. Call it once the library is loaded. */
export const recoverInterruptedVideos = () =>
  withErrorDialog("An interrupted recording could not be read", () =>
    replayJournals(saveInterrupted),
  );
