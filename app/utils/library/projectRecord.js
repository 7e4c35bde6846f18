// What can be read off a project's record, and how it changes.
import {
  captureSidecar,
  folderOf,
  overlayOutline,
  overlayThumbnail,
  projectFolder,
  projectSidecar,
} from "./paths";

export function overlayOf(project) {
  return {
    uri: project.overlayUri,
    width: project.overlayWidth,
    height: project.overlayHeight,
  };
}

/** The picture that stands for a capture in lists; a video may have none. */
export function thumbnailOf(capture) {
  return (
    capture.thumbUri ?? (capture.kind === "photo" ? capture.fileUri : null)
  );
}

export const captureIn = (record, captureId) =>
  record?.captures.find(({ id }) => id === captureId);

export const idsNewestFirst = (records) =>
  Object.keys(records).sort((a, b) =>
    records[a].project.updatedAt < records[b].project.updatedAt ? 1 : -1,
  );

export function coverOf(record) {
  const { project } = record;
  const cover = captureIn(record, project.coverCaptureId);
  return (cover && thumbnailOf(cover)) ?? overlayThumbnail(project.overlayUri);
}

/** The files and folders that a record needs. */
export function pathsOf({ project: { overlayUri }, captures }) {
  const paths = new Set([folderOf(overlayUri), overlayOutline(overlayUri)]);
  for (const capture of captures) {
    const { fileUri, thumbUri, alignmentSnapshot } = capture;
    paths.add(fileUri).add(captureSidecar(capture));
    paths.add(folderOf(alignmentSnapshot.overlay.uri));
    if (thumbUri) paths.add(thumbUri);
  }
  return paths;
}

/** `next`, with the files that only `previous` named marked for deletion. */
export function withTrash(previous, next) {
  const kept = pathsOf(next);
  const dropped = [...pathsOf(previous)].filter((path) => !kept.has(path));
  return { ...next, trash: [...next.trash, ...dropped] };
}

/** What stands for a deleted project until its files are gone. */
export const deletedRecord = (projectId) => ({
  project: null,
  trash: [projectFolder(projectId), projectSidecar(projectId)],
});

/** The record with its project changed, and marked as updated now. */
export const markUpdated = (record, fields) => ({
  ...record,
  project: {
    ...record.project,
    ...fields,
    updatedAt: new Date().toISOString(),
  },
});

/** The same, but the record itself if no field differs. */
export const withProjectFields = (record, fields) =>
  Object.keys(fields).every((field) => record.project[field] === fields[field])
    ? record
    : markUpdated(record, fields);
