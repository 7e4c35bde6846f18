import { matchPictures } from "../../services/background/matchPictures";
import { orientationOf, overlayMatrix } from "../../utils/geometry/alignment";
import { snapOverlay } from "../../utils/geometry/snap";
import { PRIORITY, queueJob } from "../backgroundQueue";

/** The alignment that lays the overlay on what the camera sees now, or null if that is not sure. */
export async function findSnap(
  { alignment, overlay, frame, grabGrey },
  signal,
) {
  const search = {
    reference: overlay.uri,
    readScene: grabGrey,
    start: overlayMatrix(alignment, overlay, orientationOf(frame)),
    mode: "snap",
  };
  const match = await queueJob((turn) => matchPictures(search, turn), {
    priority: PRIORITY.urgent,
    signal,
  });
  return match && snapOverlay(alignment, match.matrix, frame, overlay);
}
