// The stored format, and what can be read off a project's record.
import { GRIDS } from "../geometry/alignment";
import { folderOf, overlayThumbnail } from "./paths";

export const FORMAT = 1;

const isText = (value) => typeof value === "string" && value !== "";
const isDate = (value) => isText(value) && !Number.isNaN(Date.parse(value));
const isSize = (width, height) => width > 0 && height > 0;

function isAlignment(alignment) {
  const { scale, rotationDeg, offsetX, offsetY, opacity, cameraZoom, grid } =
    alignment;
  return (
    [scale, rotationDeg, offsetX, offsetY, opacity, cameraZoom].every(
      Number.isFinite,
    ) &&
    scale > 0 &&
    GRIDS.includes(grid)
  );
}

function isCapture({ id, fileUri, width, height, takenAt, alignmentSnapshot }) {
  return (
    isText(id) &&
    isText(fileUri) &&
    isSize(width, height) &&
    isDate(takenAt) &&
    isAlignment(alignmentSnapshot) &&
    isText(alignmentSnapshot.overlay.uri)
  );
}

/** A deleted project is a record of `trash` alone until its files are gone. May throw. */
export function isProjectRecord({ project, alignment, captures, trash }) {
  if (!trash.every(isText)) return false;
  return (
    project === null ||
    ([project.id, project.name, project.overlayUri].every(isText) &&
      isSize(project.overlayWidth, project.overlayHeight) &&
      isDate(project.updatedAt) &&
      isAlignment(alignment) &&
      captures.every(isCapture))
  );
}

/** Fills in the fields that older records lack. */
export function withDefaults(record) {
  if (!record.project) return record;
  return {
    ...record,
    alignment: { outline: false, ...record.alignment },
    captures: record.captures.map((each) => ({ registration: null, ...each })),
  };
}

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

export function coverOf(record) {
  const { project } = record;
  const cover = captureIn(record, project.coverCaptureId);
  return (cover && thumbnailOf(cover)) ?? overlayThumbnail(project.overlayUri);
}

function pathsOf({ project, captures }) {
  const paths = new Set([folderOf(project.overlayUri)]);
  for (const { fileUri, thumbUri, alignmentSnapshot } of captures) {
    paths.add(fileUri).add(folderOf(alignmentSnapshot.overlay.uri));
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
