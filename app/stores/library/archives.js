// A project as one zip, out and in. Both hold the files' lock, so neither meets half a change.
import { openArchive } from "../../services/archive/openArchive";
import { packProject } from "../../services/archive/packProject";
import { removeSharedCopies, shareFile } from "../../services/sharing/share";
import {
  deleteTempFile,
  fileExists,
  removeFolder,
} from "../../services/storage/files";
import { asOneImport, undoImport } from "../../services/storage/importJournal";
import {
  readJson,
  writeJson,
  writeOrHoldJson,
} from "../../services/storage/jsonFiles";
import { withFilesLock } from "../../services/storage/lock";
import { whilePending } from "../../services/storage/pendingFiles";
import { abortable, throwIfAborted } from "../../utils/abort";
import { UserError } from "../../utils/errors";
import { archiveFileName } from "../../utils/fileNames";
import { mergeRecords } from "../../utils/library/merge";
import {
  alignmentJson,
  captureJson,
  folderOf,
  overlayThumbnail,
  projectJson,
} from "../../utils/library/paths";
import {
  droppedFolders,
  overlayFoldersOf,
  trimmedOverlayOf,
} from "../../utils/library/projectRecord";
import { createPause } from "../../utils/timeSlices";
import { capturesFinished } from "./captureQueue";
import { storedCapture } from "./captures";
import { checkFreeSlot, hasFreeSlot } from "./projects";
import { existing, putRecord, recordOf } from "./records";
import { reopenProject } from "./recovery";
import { remakeLostThumbnails } from "./thumbnails";
import { ensurePicture, removeOtherTrims } from "./trimmedPictures";

/** The record as the folder has it, with all that `mergeRecords` asks. */
async function storedRecord(record, pause) {
  const [captures, lostIds] = [[], new Set()];
  for (const shown of record.captures) {
    await pause();
    captures.push(await storedCapture(shown));
    if (!(await fileExists(shown.fileUri))) lostIds.add(shown.id);
  }
  const json = await readJson(alignmentJson(record.project.id));
  return { ...record, captures, lostIds, alignedAt: json.record?.changedAt };
}

/** `onProgress` gets the fraction that is done. */
export async function exportProject(projectId, { signal, onProgress }) {
  await abortable(capturesFinished(), signal);
  const pause = createPause(signal);
  const zip = await withFilesLock(async () => {
    const record = await storedRecord(existing(recordOf(projectId)), pause);
    return packProject(record, onProgress, pause);
  });
  try {
    throwIfAborted(signal);
    const name = archiveFileName(existing(recordOf(projectId)).project);
    await shareFile(zip, name, { projectId });
  } finally {
    deleteTempFile(zip);
  }
}

/** What a new project is merged with. */
async function emptyRecordFor(there) {
  checkFreeSlot();
  if ((await undoImport(there.project.id)).size > 0)
    throw new UserError(
      "This project is here, but could not be opened",
      "Update the app or start it again, then import the file.",
    );
  return { ...there, captures: [] };
}

/** The pictures and videos that the `record` names, the archive holds, and the folder lacks. */
async function pathsToCopy(record, archive, pause) {
  const folders = overlayFoldersOf(record);
  const named = new Set(
    record.captures.flatMap(({ fileUri, thumbUri }) => [fileUri, thumbUri]),
  );
  const paths = [];
  for (const path of archive.paths) {
    await pause();
    const isNamed = named.has(path) || folders.has(folderOf(path));
    if (isNamed && !(await fileExists(path))) paths.push(path);
  }
  return paths;
}

/** Once all that is new has arrived. `next` keeps each trim with its own alignment through a kill. */
async function storeChanges(here, { record, alignedAt, changed }) {
  const { project } = record;
  const alignment = { ...record.alignment, changedAt: alignedAt };
  await writeOrHoldJson(alignmentJson(project.id), {
    ...here.alignment,
    changedAt: here.alignedAt,
    next: { ...alignment, pictureUri: trimmedOverlayOf(project).uri },
  });
  const fault = await writeOrHoldJson(projectJson(project.id), project);
  await writeOrHoldJson(alignmentJson(project.id), alignment);
  for (const capture of changed)
    await writeOrHoldJson(captureJson(capture), capture);
  // The folder still names the earlier old photo.
  if (fault) return;
  await Promise.allSettled([
    ...droppedFolders(here, record).map(removeFolder),
    removeOtherTrims(project),
    removeSharedCopies({ projectId: project.id, onlyZip: true }),
  ]);
}

async function storeArchive(archive, shown, onProgress, pause) {
  const { id } = archive;
  const there = await archive.read();
  if (shown) await undoImport(id);
  const here = await (shown
    ? storedRecord(shown, pause)
    : emptyRecordFor(there));
  const merged = mergeRecords(here, there);
  const { record, alignedAt, added } = merged;
  const jsons = new Map(added.map((each) => [captureJson(each), each]));
  if (!shown)
    jsons
      .set(alignmentJson(id), { ...record.alignment, changedAt: alignedAt })
      .set(projectJson(id), record.project);
  const paths = await pathsToCopy(record, archive, pause);
  await asOneImport(id, [...paths, ...jsons.keys()], async () => {
    await archive.copy(paths, onProgress);
    for (const [path, json] of jsons) {
      await pause();
      await writeJson(path, json);
    }
  });
  if (shown) await storeChanges(here, merged);
  const news = { ...merged.news, isNew: !shown, fileCount: paths.length };
  return { record, news };
}

/** A trimmed picture does not travel, so its views wait for it to be drawn. Never rejects. */
function drawTrim(project) {
  const overlay = trimmedOverlayOf(project);
  if (!overlay.trim) return undefined;
  const drawing = ensurePicture(overlay).catch(() => {});
  for (const path of [overlay.uri, overlayThumbnail(overlay.uri)])
    whilePending(path, () => drawing);
  return drawing;
}

/**
 * Uses up the temp `file`. Resolves to the project's `name` and the news of `mergeRecords`,
 * or to null if the project is new and the free version is full.
 */
export async function importProject(file, { signal, onProgress }) {
  try {
    const pause = createPause(signal);
    const archive = await openArchive(file, pause);
    const { id } = archive;
    // A launch may not have come to it yet.
    if (!recordOf(id)) await reopenProject(id);
    if (!recordOf(id) && !hasFreeSlot()) return null;
    await abortable(capturesFinished(), signal);
    let stored, drawing;
    await putRecord(id, async (shown) => {
      stored = await storeArchive(archive, shown, onProgress, pause);
      drawing = drawTrim(stored.record.project);
      return stored.record;
    });
    await drawing;
    remakeLostThumbnails([stored.record]).catch(() => {});
    return { name: stored.record.project.name, ...stored.news };
  } finally {
    deleteTempFile(file);
  }
}
