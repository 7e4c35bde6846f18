import { matchPictures } from "../../services/images/matchPictures";
import { deleteTempFile } from "../../services/storage/files";
import { orientationOf, overlayMatrix } from "../../utils/geometry/alignment";
import { snapOverlay } from "../../utils/geometry/snap";
import { MATCH_SIDE } from "../../utils/matching/findMatch";

/** The alignment that lays the overlay on what the camera sees now, or null if that is not sure. */
export async function findSnap(
  { alignment, overlay, frame, grabPreview },
  signal,
) {
  const scene = await grabPreview(MATCH_SIDE.snap, { signal });
  try {
    const start = overlayMatrix(alignment, overlay, orientationOf(frame));
    const match = await matchPictures(
      { reference: overlay.uri, scene, start, mode: "snap" },
      { signal },
    );
    return match && snapOverlay(alignment, match.matrix, frame, overlay);
  } finally {
    deleteTempFile(scene);
  }
}
