import { matchPictures } from "../../services/background/matchPictures";
import { orientationOf, overlayMatrix } from "../../utils/geometry/alignment";
import { snapOverlay } from "../../utils/geometry/snap";
import { framingOf } from "../../utils/geometry/snapFraming";
import { PRIORITY, queueJob } from "../backgroundQueue";
import { pictureOf } from "../library/trimmedPictures";

/**
 * The verdict's `fit` on what the camera sees now. Unless that is "none", `snapped` is the
 * alignment that lays the overlay on the scene, and `framing` what is wrong with the frame.
 */
export async function findSnap(
  { alignment, overlay, frame, grabGrey },
  signal,
) {
  const search = {
    readScene: grabGrey,
    start: overlayMatrix(alignment, overlay, orientationOf(frame)),
    mode: "snap",
  };
  const match = await queueJob(
    async (turn) =>
      matchPictures(
        { ...search, reference: await pictureOf(overlay, turn) },
        turn,
      ),
    {
      priority: PRIORITY.urgent,
      signal,
    },
  );
  if (!match) return { fit: "none" };
  const snapped = snapOverlay(alignment, match.matrix, frame, overlay);
  const framing = framingOf(snapped, overlay);
  return { fit: match.verdict.fit, snapped, framing };
}
