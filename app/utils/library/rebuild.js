// Whole records from what is left of them: each field comes from the first source that has it right.
import {
  frameOf,
  inOrientation,
  newAlignment,
  orientationOf,
} from "../geometry/alignment";
import { capturePath, projectFolder } from "./paths";
import { overlayOf } from "./projectRecord";
import {
  ALIGNMENT,
  captureSchema,
  fits,
  mergeValid,
  OVERLAY,
  POSITION,
  PROJECT,
} from "./schema";

const RECOVERED_NAME = "Recovered project";
// For a picture that can be neither read nor drawn, so that layouts still have a shape.
const UNKNOWN_SIZE = frameOf("landscape", 3);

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
  const alikeIn = (...fields) =>
    named.map((each) =>
      onDisk.find((found) =>
        fields.every((field) => found[field] === each?.[field]),
      ),
    );
  return [
    ...alikeIn("uri"),
    ...named,
    ...alikeIn("width", "height"),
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
      takenAt: copies[0]?.project?.updatedAt,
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

/** `copies` are what its record and its sidecar hold, and `captures` are whole. */
export function rebuildRecord(id, copies, captures, overlays) {
  const now = new Date().toISOString();
  const projects = copies.map((copy) => copy?.project ?? {});
  const overlay =
    chooseOverlay(projects.map(overlayOf), overlays, now) ?? missingOverlay(id);
  const newestFirst = [...captures].sort(
    (a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt),
  );
  const times = newestFirst.map(({ takenAt }) => takenAt);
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
      createdAt: times.at(-1) ?? overlay.writtenAt ?? now,
      updatedAt: times[0] ?? overlay.writtenAt ?? now,
    },
  ]);
  if (times[0] > project.updatedAt) project.updatedAt = times[0];
  const alignment = rebuildAlignment(id, copies);
  return { project, alignment, captures: newestFirst };
}
