// Who sets a capture's registration: the matcher once, then the user.
import pLimit from "p-limit";
import { matchPictures } from "../../services/background/matchPictures";
import {
  autoRegistration,
  registrationWithPins,
  snapshotMatrix,
} from "../../utils/compare/registration";
import { singleFlight } from "../../utils/singleFlight";
import { betweenShots, burstOver } from "./betweenShots";
import { useCaptureQueue } from "./captureQueue";
import { captureOf, saveRegistration } from "./captures";

const oneAtATime = pLimit(1);

async function search(projectId, id, options) {
  const capture = captureOf(projectId, id);
  if (capture?.kind !== "photo" || capture.registration) return;
  const match = await matchPictures(
    {
      reference: capture.alignmentSnapshot.overlay.uri,
      scene: capture.fileUri,
      start: snapshotMatrix(capture),
      mode: "shot",
    },
    options,
  );
  await saveRegistration(
    projectId,
    id,
    (current) => current ?? autoRegistration(match),
  );
}

/** Resolves once a photo has a registration. */
export const matchCapture = singleFlight(
  ({ id }) => id,
  ({ projectId, id }) =>
    betweenShots((options) => search(projectId, id, options)),
);

function matchIfNew({ stored }, before) {
  // A search that fails here runs again when Compare opens, which tells of its fault.
  if (stored && stored !== before.stored)
    burstOver()
      .then(() => oneAtATime(matchCapture, stored))
      .catch(() => {});
}

export const matchNewShots = () => useCaptureQueue.subscribe(matchIfNew);

export const setRegistrationInUse = ({ projectId, id }, inUse) =>
  saveRegistration(projectId, id, (current) =>
    current?.matrix ? { ...current, inUse } : current,
  );

export const savePins = (capture, pins) =>
  saveRegistration(capture.projectId, capture.id, (registration) =>
    registrationWithPins({ ...capture, registration }, pins),
  );
