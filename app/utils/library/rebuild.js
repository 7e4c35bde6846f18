// Whole records from partial ones: each field comes from the first of the `sources` that has it right.
import {
  frameOf,
  inOrientation,
  newAlignment,
  orientationOf,
} from "../geometry/alignment";
import { capturePath, projectFolder } from "./paths";
import { datedBy, overlayOf, trimmedOverlayOf, trimOf } from "./projectRecord";
import {
  ALIGNMENT,
  captureSchema,
  fits,
  MATCHER,
  mergeValid,
  POSITION,
  PROJECT,
} from "./schema";

// For a picture that can be neither read nor drawn, so that layouts still have a shape.
const UNKNOWN_SIZE = frameOf("landscape", 3);
const FIRST_MATCHER = { matcherVersion: 1, verdict: null };

export function rebuildProject(id, sources) {
  const now = new Date().toISOString();
  const defaults = {
    name: "Recovered project",
    overlayUri: `${projectFolder(id)}/missing/original.jpg`,
    overlayWidth: UNKNOWN_SIZE.width,
    overlayHeight: UNKNOWN_SIZE.height,
    lastTake: 0,
    trims: {},
    createdAt: now,
    updatedAt: now,
  };
  return mergeValid(PROJECT, [{ id }, ...sources, defaults]);
}

/** A change of trim that was cut short leaves a `next` alignment, which holds if the project took that trim. */
export const rebuildAlignment = (project, sources) =>
  mergeValid(ALIGNMENT, [
    { projectId: project.id },
    ...sources.map((each) =>
      each.next?.pictureUri === trimmedOverlayOf(project).uri
        ? each.next
        : each,
    ),
    newAlignment(project.id, "off"),
  ]);

/** A verdict that is bad or absent must not cost the match and its pins. */
function withMatcher(registration) {
  if (!registration) return registration;
  const matcher = mergeValid(MATCHER, [registration, FIRST_MATCHER]);
  const whole = { ...registration, ...matcher };
  if (whole.beforePins) whole.beforePins = withMatcher(whole.beforePins);
  return whole;
}

/** `files` is what the folder holds of it. Its `take` is null unless a source has one. */
export function rebuildCapture(files, sources, project, alignment) {
  const kind = files.kind ?? sources[0]?.kind;
  const schema = captureSchema(kind);
  // One that came late may be in the EXIF alone.
  const position = sources.find((each) => fits(POSITION, each));
  const capture = mergeValid(schema, [
    files,
    position && { lat: position.lat, lon: position.lon },
    ...sources.map((each) => ({
      ...each,
      registration: withMatcher(each.registration),
    })),
    {
      kind: "photo",
      fileUri: capturePath(files, "jpg"),
      takenAt: project.updatedAt,
      ...(kind !== "video" && UNKNOWN_SIZE),
    },
  ]);
  // The project's alignment was made against the project's trim.
  const isGuessed = capture.alignmentSnapshot.scale === null;
  const alignmentSnapshot = mergeValid(schema.alignmentSnapshot, [
    {
      ...capture.alignmentSnapshot,
      ...(isGuessed && { trim: trimOf(project) }),
    },
    inOrientation(alignment, orientationOf(capture)),
    { overlay: overlayOf(project) },
  ]);
  return { ...capture, alignmentSnapshot };
}

/** Captures with no take get the next numbers, in the order of their times. */
export function assembleRecord(project, alignment, captures) {
  let take = project.lastTake;
  for (const capture of captures) take = Math.max(take, capture.take);
  captures
    .filter((capture) => !capture.take)
    .sort((a, b) => (a.takenAt < b.takenAt ? -1 : 1))
    .forEach((capture) => (capture.take = ++take));
  const hasCover = captures.some(({ id }) => id === project.coverCaptureId);
  const covered = hasCover ? project : { ...project, coverCaptureId: null };
  return {
    project: captures.reduce(datedBy, covered),
    alignment,
    captures: captures.sort((a, b) => b.take - a.take),
  };
}
