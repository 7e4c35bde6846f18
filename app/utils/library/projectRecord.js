// What can be read off a project's record, and how it changes.
import { trimmedSize } from "../geometry/trim";
import { folderOf, idInName, overlayThumbnail, trimmedPicture } from "./paths";

/** The whole old photo, whatever its trim. */
export function overlayOf(project) {
  return {
    uri: project.overlayUri,
    width: project.overlayWidth,
    height: project.overlayHeight,
  };
}

export const overlayIdOf = (overlayUri) => idInName(folderOf(overlayUri));

/** The trim that the project's old photo has now, or one of its earlier old photos. */
export const trimOf = (project, overlayUri = project.overlayUri) =>
  project.trims[overlayIdOf(overlayUri)] ?? null;

/** The old photo as it is laid over the camera. If it is trimmed it also has its `trim`, and the `whole`. */
export const trimmedOverlay = (whole, trim) =>
  trim
    ? {
        uri: trimmedPicture(whole.uri, trim),
        ...trimmedSize(whole, trim),
        trim,
        whole,
      }
    : whole;

export const trimmedOverlayOf = (project) =>
  trimmedOverlay(overlayOf(project), trimOf(project));

/** The whole old photo as Trim takes it. */
export const photoOf = ({ uri, width, height }) => ({
  file: uri,
  width,
  height,
});

/** The pictures that can stand for a capture in lists, the best first. A video may have none. */
export const previewsOf = ({ thumbUri, kind, fileUri }) =>
  [thumbUri, kind === "photo" && fileUri].filter(Boolean);

export const overlayPreviewsOf = (project) =>
  [...new Set([trimmedOverlayOf(project).uri, project.overlayUri])].flatMap(
    (uri) => [overlayThumbnail(uri), uri],
  );

export const captureIn = (record, captureId) =>
  record?.captures.find(({ id }) => id === captureId);

export const idsNewestFirst = (records) =>
  Object.keys(records).sort((a, b) =>
    records[a].project.updatedAt < records[b].project.updatedAt ? 1 : -1,
  );

export function coversOf(record) {
  const cover = captureIn(record, record.project.coverCaptureId);
  return [...previewsOf(cover ?? {}), ...overlayPreviewsOf(record.project)];
}

/** An overlay's folder stays for as long as the project or any capture names it. */
export function overlayFoldersOf({ project, captures }) {
  const uris = new Set([project.overlayUri]);
  for (const capture of captures)
    uris.add(capture.alignmentSnapshot.overlay.uri);
  return new Set([...uris].map(folderOf));
}

/** The overlay folders that only `previous` names. */
export function droppedFolders(previous, next) {
  const kept = overlayFoldersOf(next);
  return [...overlayFoldersOf(previous)].filter((each) => !kept.has(each));
}

/** `project.lastTake` is written only when a delete would make the captures forget it. */
export const lastTakeOf = ({ project, captures }) =>
  Math.max(project.lastTake, captures[0]?.take ?? 0);

/** A project is as new as its newest capture, so a shot need not write the project's file. */
export const datedBy = (project, { takenAt }) =>
  takenAt > project.updatedAt ? { ...project, updatedAt: takenAt } : project;

export const withNewCapture = (record, capture) => ({
  ...record,
  project: datedBy(record.project, capture),
  captures: [capture].concat(record.captures),
});

export const withCapture = (record, capture) => ({
  ...record,
  captures: record.captures.map((each) =>
    each.id === capture.id ? capture : each,
  ),
});

const DATED_FIELDS = ["name", "note", "coverCaptureId", "overlayUri"];

/**
 * The record with its project changed, and marked as updated now. For an import's sake, each of the
 * user's fields has a date of its own, and so has the trim of the overlay `trimmedId`.
 */
export function markUpdated(record, fields, trimmedId) {
  const updatedAt = new Date().toISOString();
  const project = { ...record.project, ...fields, updatedAt };
  const changed = DATED_FIELDS.filter(
    (field) => project[field] !== record.project[field],
  );
  for (const part of [...changed, trimmedId].filter(Boolean))
    project.changedAt = { ...project.changedAt, [part]: updatedAt };
  return { ...record, project };
}

/** The same, but the record itself if no field differs. */
export const withProjectFields = (record, fields) =>
  Object.keys(fields).every((field) => record.project[field] === fields[field])
    ? record
    : markUpdated(record, fields);
