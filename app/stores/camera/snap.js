import { matchPictures } from "../../services/background/matchPictures";
import { deleteTempFile } from "../../services/storage/files";
import { orientationOf, overlayMatrix } from "../../utils/geometry/alignment";
import { snapOverlay } from "../../utils/geometry/snap";
import { MATCH_SIDE } from "../../utils/matching/findMatch";
import { PRIORITY, queueJob } from "../backgroundQueue";

/** The alignment that lays the overlay on what the camera sees now, or null if that is not sure. */
export async function findSnap(
  { alignment, overlay, frame, grabPreview },
  signal,
) {
  // Not awaited, so that the old photo is read meanwhile.
  const scene = grabPreview(MATCH_SIDE.snap, { signal });
  try {
    const start = overlayMatrix(alignment, overlay, orientationOf(frame));
    const match = await queueJob(
      (turn) =>
        matchPictures(
          { reference: overlay.uri, scene, start, mode: "snap" },
          turn,
        ),
      { priority: PRIORITY.urgent, signal },
    );
    return match && snapOverlay(alignment, match.matrix, frame, overlay);
  } finally {
    scene.then(deleteTempFile, () => {});
  }
}
