// What the files on the disk tell of a project.
import { imageMeta } from "image-meta";
import { readExif } from "../../utils/formats/exif";
import { isDeleted, takeInventory } from "../../utils/library/inventory";
import {
  folderOf,
  idInName,
  overlayThumbnail,
  projectFolder,
  PROJECTS_FOLDER,
} from "../../utils/library/paths";
import { deletedRecord, pathsOf } from "../../utils/library/projectRecord";
import { rebuildCapture, rebuildRecord } from "../../utils/library/rebuild";
import {
  copyToTempFile,
  firstBytes,
  listFolder,
  modifiedAt,
  moveToStorage,
  readBytes,
  remove,
} from "./files";
import { readCaptureSidecar } from "./sidecars";

// The app writes its EXIF first, and it is shorter than this.
const EXIF_BYTES = 2048;
const DRAWABLE_OVERLAYS = ["working.jpg", "working.png", "original.jpg"];

export const listPaths = async (folder) =>
  (await listFolder(folder)).map((name) => `${folder}/${name}`);

export const listProjectIds = async () =>
  (await listFolder(PROJECTS_FOLDER)).map(idInName).filter(Boolean);

function writtenAt(path) {
  const time = modifiedAt(path);
  return time === null ? null : new Date(time).toISOString();
}

/** Partial captures, the most trusted first. */
async function describeCapture(capture) {
  const { kind, fileUri } = capture;
  const { record } = await readCaptureSidecar(capture);
  if (!fileUri) return [record];
  return [
    record,
    kind === "photo" ? readExif(await firstBytes(fileUri, EXIF_BYTES)) : {},
    { takenAt: writtenAt(fileUri) },
  ];
}

function sizeIn(bytes) {
  try {
    const { width, height } = imageMeta(bytes);
    return { width, height };
  } catch {
    return null;
  }
}

/** Null unless the folder holds a picture to draw. One of `known` saves reading it. */
async function describeOverlay(folder, known) {
  const paths = await listPaths(folder);
  const uri = DRAWABLE_OVERLAYS.map((name) => `${folder}/${name}`).find(
    (path) => paths.includes(path),
  );
  if (!uri) return null;
  const size =
    known.find((each) => each.uri === uri) ?? sizeIn(await readBytes(uri));
  return (
    size && {
      ...size,
      uri,
      writtenAt: writtenAt(uri),
      // A Save writes the thumbnail last.
      isFinished: paths.includes(overlayThumbnail(uri)),
    }
  );
}

/**
 * The `record` that the files at `paths` add up to, with whatever is left of the `stored`
 * record and its `sidecar`. `spares` are whole old photos that it does not name.
 */
export async function recordFromFiles(projectId, stored, sidecar, paths) {
  const deleted = { record: deletedRecord(projectId) };
  if ([stored, sidecar].some((copy) => isDeleted(projectId, copy)))
    return deleted;
  const inventory = takeInventory(projectId, stored, sidecar, paths);
  const { copies, namedOverlays, overlayFolders, captureFiles } = inventory;
  const described = overlayFolders.map((folder) =>
    describeOverlay(folder, namedOverlays),
  );
  const overlays = (await Promise.all(described)).filter(Boolean);
  const finished = overlays.filter(({ isFinished }) => isFinished);
  const wasNeverSaved =
    !stored?.project && inventory.captures.length + finished.length === 0;
  if (wasNeverSaved) return deleted;

  const rebuilt = async ({ row, files }) =>
    rebuildCapture(
      files,
      [row, ...(await describeCapture(files))],
      copies,
      overlays,
    );
  const captures = [];
  for (const each of inventory.captures)
    captures.push(each.isIntact ? each.row : await rebuilt(each));
  const record = rebuildRecord(projectId, copies, captures, overlays);
  const needed = pathsOf(record);
  const spares = finished.filter(({ uri }) => !needed.has(folderOf(uri)));
  spares.forEach(({ uri }) => needed.add(folderOf(uri)));
  const trash = [...inventory.trash, ...captureFiles, ...overlayFolders].filter(
    (path) => !needed.has(path),
  );
  return { record: { ...record, trash }, spares };
}

/** Nothing tells which captures a spare old photo belongs to, so it becomes a project. Gives that one's id. */
export async function moveToOwnProject({ uri }) {
  const folder = folderOf(uri);
  const id = idInName(folder);
  const thumbnail = overlayThumbnail(uri);
  const others = (await listPaths(folder)).filter((path) => path !== thumbnail);
  for (const path of [...others, thumbnail])
    await moveToStorage(
      await copyToTempFile(path),
      path.replace(folderOf(folder), projectFolder(id)),
    );
  await remove(thumbnail);
  await remove(folder);
  return id;
}
