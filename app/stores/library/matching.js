// Who sets a capture's registration: the matcher until it has found a fit, then the user.
import { matchPictures } from "../../services/background/matchPictures";
import { readGrey } from "../../services/drawing/pixels";
import {
  autoRegistration,
  needsMatch,
  registrationWithPins,
} from "../../utils/compare/registration";
import { orientationOf, overlayMatrix } from "../../utils/geometry/alignment";
import { compose } from "../../utils/geometry/matrix";
import { retrimmedAlignment } from "../../utils/geometry/retrim";
import { trimming } from "../../utils/geometry/trim";
import { trimmedOverlay, trimOf } from "../../utils/library/projectRecord";
import { queueJob } from "../backgroundQueue";
import { captureOf, saveRegistration } from "./captures";
import { recordOf } from "./records";
import { pictureOf } from "./trimmedPictures";

async function search(projectId, id, options) {
  const capture = captureOf(projectId, id);
  if (!capture || !needsMatch(capture)) return;
  const { overlay, trim: trimThen, ...alignment } = capture.alignmentSnapshot;
  const trim = trimOf(recordOf(projectId).project, overlay.uri);
  const picture = trimmedOverlay(overlay, trim);
  const placed = retrimmedAlignment(alignment, overlay, trimThen, trim);
  const found = await matchPictures(
    {
      reference: await pictureOf(picture, options),
      readScene: (maxSide) => readGrey(capture.fileUri, maxSide, options),
      start: overlayMatrix(placed, picture, orientationOf(capture)),
      mode: "shot",
    },
    options,
  );
  const match = found && {
    ...found,
    matrix: compose(trimming(trim), found.matrix),
  };
  await saveRegistration(projectId, id, (registration) =>
    needsMatch({ ...capture, registration })
      ? autoRegistration(match)
      : registration,
  );
}

/** Resolves once a photo needs no match. It takes the queue's `priority` and `signal`. */
export const matchCapture = ({ projectId, id }, options) =>
  queueJob((turn) => search(projectId, id, turn), {
    ...options,
    key: `match:${id}`,
  });

export const setRegistrationInUse = ({ projectId, id }, inUse) =>
  saveRegistration(
    projectId,
    id,
    (current) => (current?.matrix ? { ...current, inUse } : current),
    { byUser: true },
  );

export const savePins = (capture, pins) =>
  saveRegistration(
    capture.projectId,
    capture.id,
    (registration) => registrationWithPins({ ...capture, registration }, pins),
    { byUser: true },
  );
