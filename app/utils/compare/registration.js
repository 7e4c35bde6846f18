// Where a capture's old photo lies on its shot. Each matrix here carries
// fractions of the whole old photo to fractions of the shot, so it outlives any trim.
import { orientationOf, overlayMatrix } from "../geometry/alignment";
import { compose } from "../geometry/matrix";
import { trimmedSize, trimming } from "../geometry/trim";
import { fitPins } from "./pins";

/** Raise it when the matcher's answers change. */
export const MATCHER_VERSION = 2;

/** As it lay in the viewfinder at the press. */
export function snapshotMatrix(capture) {
  const { overlay, trim, ...alignment } = capture.alignmentSnapshot;
  return compose(
    trimming(trim),
    overlayMatrix(
      alignment,
      trimmedSize(overlay, trim),
      orientationOf(capture),
    ),
  );
}

/** The old photo as `fitPins` takes it, under the `trim` that it has now. */
export const pinnedPhotoOf = ({ alignmentSnapshot, trim }) => ({
  ...trimmedSize(alignmentSnapshot.overlay, trim),
  fromWhole: trimming(trim),
});

export const matrixInUse = (capture, registration = capture.registration) =>
  (registration?.inUse && registration.matrix) || snapshotMatrix(capture);

/** Whether a capture was never searched, or only in vain by an older matcher. */
export const needsMatch = ({ kind, registration }) =>
  kind === "photo" &&
  (!registration ||
    (!registration.matrix && registration.matcherVersion < MATCHER_VERSION));

/** The verdict's `fit`, or null if it is not about the pair that is shown: pins and As shot are not judged. */
export function measuredFit(registration) {
  const isSetAside = registration?.matrix && !registration.inUse;
  return (!isSetAside && registration?.verdict?.fit) || null;
}

/** What the search found. Finding nothing is kept too, so that this matcher does not run again. */
export const autoRegistration = (match) => ({
  matrix: match?.matrix ?? null,
  origin: "auto",
  inUse: Boolean(match),
  pins: [],
  matcherVersion: MATCHER_VERSION,
  verdict: { fit: "none", misfit: null, sharpness: null, ...match?.verdict },
});

const withoutPins = (registration) =>
  registration?.origin === "pins"
    ? (registration.beforePins ?? null)
    : registration;

/** What the pins correct. */
export const matrixBeforePins = (capture) =>
  matrixInUse(capture, withoutPins(capture.registration));

/** The capture's registration with these pins in place of its own. */
export function registrationWithPins(capture, pins) {
  const beforePins = withoutPins(capture.registration);
  if (pins.length === 0) return beforePins;
  // If the pins that are left settle no fit, the old one still holds them.
  const matrix =
    fitPins(matrixBeforePins(capture), pinnedPhotoOf(capture), pins) ??
    matrixInUse(capture);
  return {
    matrix,
    origin: "pins",
    inUse: true,
    pins,
    matcherVersion: beforePins?.matcherVersion ?? MATCHER_VERSION,
    verdict: null,
    beforePins,
  };
}

/** Where Adjust starts: the user's pins even while they are not in use, or else what is shown. */
export function pinnedOf(capture) {
  const { origin, pins, matrix } = capture.registration ?? {};
  return origin === "pins"
    ? { pins, matrix }
    : { pins: [], matrix: matrixInUse(capture) };
}
