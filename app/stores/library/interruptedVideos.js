import { replayJournals } from "../../services/camera/recordingJournal";
import { showNotice, withErrorDialog } from "../messages";
import { queueVideo } from "./captureQueue";
import { captureOf } from "./captures";
import { recordOf } from "./records";

const library = {
  hasProject: ({ projectId }) => Boolean(recordOf(projectId)),
  hasCapture: ({ projectId, id }) => Boolean(captureOf(projectId, id)),
  store: queueVideo,
  onSaved: () => showNotice("An interrupted recording was saved."),
};

/** Stores what was recorded before the last page went. Call it once the library is loaded. */
export const recoverInterruptedVideos = () =>
  withErrorDialog("An interrupted recording could not be read", () =>
    replayJournals(library),
  );
