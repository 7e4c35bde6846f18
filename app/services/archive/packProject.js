import {
  checkDetails,
  checkLimits,
  isProjectFile,
  totalSize,
  withTake,
} from "../../utils/library/archiveRules";
import {
  alignmentJson,
  captureJson,
  projectFolder,
  projectJson,
} from "../../utils/library/paths";
import { overlayFoldersOf } from "../../utils/library/projectRecord";
import { stringifyRecord } from "../../utils/library/versions";
import { fileExists, listFolder, openFile } from "../storage/files";
import { writeZip } from "./writeZip";

/** The records come from memory, since a full disk may hold them back from the folder. */
async function entriesOf({ project, alignment, alignedAt, captures }, pause) {
  const entries = [];
  async function add(path, { take, takenAt }, record) {
    await pause();
    const name = path.slice(projectFolder(project.id).length + 1);
    if (!isProjectFile(name) || !(record || (await fileExists(path)))) return;
    const bytes =
      record && new TextEncoder().encode(stringifyRecord("library", record));
    entries.push({
      name: take ? withTake(name, take) : name,
      date: takenAt ?? project.updatedAt,
      size: bytes?.length ?? (await openFile(path)).size,
      ...(bytes ? { bytes } : { path }),
    });
  }
  await add(projectJson(project.id), {}, project);
  await add(
    alignmentJson(project.id),
    {},
    { ...alignment, changedAt: alignedAt },
  );
  for (const folder of overlayFoldersOf({ project, captures }))
    for (const name of await listFolder(folder))
      await add(`${folder}/${name}`, {});
  for (const capture of [...captures].reverse()) {
    await add(captureJson(capture), capture, capture);
    for (const path of [capture.fileUri, capture.thumbUri].filter(Boolean))
      await add(path, capture);
  }
  return entries;
}

/** The project's zip, as a temp file. `onProgress` gets the fraction that is done. */
export async function packProject(record, onProgress, pause) {
  checkDetails(record.project);
  const entries = await entriesOf(record, pause);
  checkLimits(entries);
  const total = totalSize(entries);
  let done = 0;
  return writeZip(
    entries,
    (count) => onProgress((done += count) / total),
    pause,
  );
}
