// Sets a project's folder beside its record, which may be damaged, stale or absent.
import {
  capturePath,
  captureThumbnail,
  folderOf,
  idInName,
  projectFolder,
} from "./paths";
import { overlayOf } from "./projectRecord";
import { fits, isCapture, OVERLAY } from "./schema";

// A located photo stands before the one that it replaces.
const CAPTURE_ENDINGS = ["located.jpg", "jpg", "mov", "mp4", "webm"];
const OWN_ENDINGS = [...CAPTURE_ENDINGS, "thumb.jpg", "json"];

const listIn = (value) => (Array.isArray(value) ? value : []);
const isOverlayFolder = (path) => path.endsWith(`/${idInName(path)}`);
const isCaptureFile = (path) =>
  OWN_ENDINGS.some((ending) => path.endsWith(`/${idInName(path)}.${ending}`));

function filesOf(identity, onDisk) {
  const fileUri = CAPTURE_ENDINGS.map((ending) =>
    capturePath(identity, ending),
  ).find((path) => onDisk.has(path));
  if (!fileUri) return identity;
  const thumbUri = captureThumbnail(identity);
  return {
    ...identity,
    kind: fileUri.endsWith(".jpg") ? "photo" : "video",
    fileUri,
    thumbUri: onDisk.has(thumbUri) ? thumbUri : null,
  };
}

function rowsById(record, paths) {
  const idsOnDisk = new Set(paths.map(idInName));
  const idOf = (row) => {
    const ids = [row?.id, row?.fileUri].map(idInName);
    return ids.find((id) => idsOnDisk.has(id)) ?? ids.find(Boolean);
  };
  const rows = listIn(record?.captures).map((row) => [idOf(row), row]);
  return new Map(rows.filter(([id]) => id));
}

/** Each capture that has a `row` or a file, and whether the two agree. */
function pairCaptures(projectId, rows, paths) {
  const onDisk = new Set(paths);
  return [...new Set([...rows.keys(), ...paths.map(idInName)])]
    .map((id) => {
      const row = rows.get(id);
      const files = filesOf({ id, projectId }, onDisk);
      const isIntact =
        isCapture(row) &&
        Object.keys(files).every((field) => row[field] === files[field]);
      return { row, files, isIntact };
    })
    .filter(({ row, files }) => row || files.fileUri);
}

export const isDeleted = (projectId, record) =>
  record?.project === null &&
  listIn(record.trash).includes(projectFolder(projectId));

/** `paths` is what the project's folder holds. Whatever is in the trash counts as gone. */
export function takeInventory(projectId, record, sidecar, paths) {
  const isStale = sidecar?.project?.updatedAt > record?.project?.updatedAt;
  const copies = isStale ? [sidecar, record] : [record, sidecar];
  const rows = rowsById(record, paths);
  const namedOverlays = [
    ...copies.map((copy) => overlayOf(copy?.project ?? {})),
    ...[...rows.values()].map((row) => row.alignmentSnapshot?.overlay),
  ].filter((overlay) => fits(OVERLAY, overlay));

  const idsInUse = new Set([
    ...rows.keys(),
    ...namedOverlays.map(({ uri }) => idInName(folderOf(uri))),
  ]);
  // A damaged list must not take anything else with it.
  const trash = copies
    .flatMap((copy) => listIn(copy?.trash))
    .filter((path) => paths.includes(path) && !idsInUse.has(idInName(path)));
  const kept = paths.filter((path) => !trash.includes(path));
  const captureFiles = kept.filter(isCaptureFile);
  return {
    copies,
    namedOverlays,
    trash,
    captureFiles,
    captures: pairCaptures(projectId, rows, captureFiles),
    overlayFolders: kept.filter(isOverlayFolder),
  };
}
