// Whole records from what is left of them: each field comes from the first source that has it right.
import {
  frameOf,
  inOrientation,
  newAlignment,
  orientationOf,
} from "../geometry/alignment";
import { capturePath, projectFolder } from "./paths";
import { datedBy, overlayOf } from "./projectRecord";
import {
  ALIGNMENT,
  captureSchema,
  fits,
  MATCHER,
  mergeValid,
  OVERLAY,
  POSITION,
  PROJECT,
  REGISTRATION,
  TRIM,
} from "./schema";

const RECOVERED_NAME = "Recovered project";
// For a picture that can be neither read nor drawn, so that layouts still have a shape.
const UNKNOWN_SIZE = frameOf("landscape", 3);

function upgradeRegistration(stored) {
  const first = { matcherVersion: 1, verdict: null };
  const registration = { ...stored, ...mergeValid(MATCHER, [stored, first]) };
  if (stored?.beforePins)
    registration.beforePins = upgradeRegistration(stored.beforePins) ?? null;
  if (fits(REGISTRATION, registration)) return registration;
  return stored === null ? null : undefined;
}

/** With the fields that earlier formats lack. Its snapshot's come from the project's alignment. */
export const upgradeCapture = (capture) => ({
  ...capture,
  registration: upgradeRegistration(capture.registration),
});

/** The overlay on the disk that was the newest at `time`, as far as the disk tells. */
function overlayAt(onDisk, time) {
  const finished = onDisk.filter(({ isFinished }) => isFinished);
  const newestFirst = [...(finished.length > 0 ? finished : onDisk)].sort(
    (a, b) => (a.writtenAt < b.writtenAt ? 1 : -1),
  );
  return (
    newestFirst.find(({ writtenAt }) => writtenAt <= time) ?? newestFirst.at(-1)
  );
}

/** An overlay that is named but gone stays missing: another would be the wrong picture. */
function chooseOverlay(named, onDisk, time) {
  const find = (isIt) =>
    named.map((each) => onDisk.find((found) => isIt(found, each ?? {})));
  return [
    ...find((found, { uri }) => found.uri === uri),
    ...named,
    ...find(
      (found, { width, height }) =>
        found.width === width && found.height === height,
    ),
    overlayAt(onDisk, time),
  ].find((each) => fits(OVERLAY, each));
}

const missingOverlay = (projectId) => ({
  uri: `${projectFolder(projectId)}/missing/original.jpg`,
  ...UNKNOWN_SIZE,
});

const rebuildAlignment = (projectId, copies) =>
  mergeValid(ALIGNMENT, [
    { projectId },
    ...copies.map((copy) => copy?.alignment),
    newAlignment(projectId, "off"),
  ]);

/** `files` is what the disk holds of it, and `sources` are partial captures. */
export function rebuildCapture(files, sources, copies, overlays) {
  const kind = files.kind ?? sources.find(Boolean)?.kind;
  const schema = captureSchema(kind);
  const { lat, lon } = sources.find((each) => fits(POSITION, each)) ?? {
    lat: null,
    lon: null,
  };
  const capture = mergeValid(schema, [
    { ...files, lat, lon },
    ...sources,
    {
      thumbUri: null,
      width: null,
      height: null,
      durationMs: null,
      registration: null,
      takenAt: copies.find((copy) => copy.project)?.project.updatedAt,
    },
    {
      kind: "photo",
      fileUri: capturePath(files, "jpg"),
      ...UNKNOWN_SIZE,
      takenAt: new Date().toISOString(),
    },
  ]);
  const named = sources.map((each) => each?.alignmentSnapshot?.overlay);
  const overlay =
    chooseOverlay(named, overlays, capture.takenAt) ??
    missingOverlay(files.projectId);
  return {
    ...capture,
    alignmentSnapshot: mergeValid(schema.alignmentSnapshot, [
      { overlay },
      capture.alignmentSnapshot,
      inOrientation(
        rebuildAlignment(files.projectId, copies),
        orientationOf(capture),
      ),
    ]),
  };
}

/** The last take first. Those that have no number get the next ones, in the order of their times. */
function numbered(captures, lastTake) {
  let take = captures.reduce(
    (most, each) => Math.max(most, each.take ?? 0),
    lastTake,
  );
  const added = captures
    .filter((capture) => !capture.take)
    .sort((a, b) => (a.takenAt < b.takenAt ? -1 : 1))
    .map((capture) => ({ ...capture, take: ++take }));
  return captures
    .filter((capture) => capture.take)
    .concat(added)
    .sort((a, b) => b.take - a.take);
}

const validTrims = (trims) =>
  Object.fromEntries(
    Object.entries(trims ?? {}).filter(([, trim]) => fits(TRIM, trim)),
  );

/** `copies` are partial records, the most trusted first. `found` are its captures. */
export function rebuildRecord(id, copies, found, overlays) {
  const now = new Date().toISOString();
  const projects = copies.map((copy) => copy?.project ?? {});
  const overlay =
    chooseOverlay(projects.map(overlayOf), overlays, now) ?? missingOverlay(id);
  const createdAt =
    found.map(({ takenAt }) => takenAt).sort()[0] ?? overlay.writtenAt ?? now;
  const project = mergeValid(PROJECT, [
    {
      id,
      overlayUri: overlay.uri,
      overlayWidth: overlay.width,
      overlayHeight: overlay.height,
    },
    ...projects,
    {
      name: RECOVERED_NAME,
      note: null,
      coverCaptureId: null,
      lastTake: 0,
      trims: validTrims(projects[0].trims),
      createdAt,
      updatedAt: createdAt,
    },
  ]);
  if (!found.some((capture) => capture.id === project.coverCaptureId))
    project.coverCaptureId = null;
  return {
    project: found.reduce(datedBy, project),
    alignment: rebuildAlignment(id, copies),
    captures: numbered(found, project.lastTake),
  };
}
