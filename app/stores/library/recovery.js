// Opens the library. A project is shown once its folder has been read, and what a
// kill, a full disk or an older version left there is put right behind the screens.
import { create } from "zustand";
import { listFolder, moveFolder, remove } from "../../services/storage/files";
import {
  dropHeldJson,
  isAnyJsonHeld,
  writeHeldJson,
} from "../../services/storage/jsonFiles";
import {
  indexedProjectIds,
  indexParts,
  readIndex,
  updateIndex,
} from "../../services/storage/libraryIndex";
import { withFilesLock } from "../../services/storage/lock";
import {
  olderProjectIds,
  readOlderFormat,
  removeOlderFormat,
} from "../../services/storage/olderFormats";
import { readProjectFolder } from "../../services/storage/projectFolder";
import { recordKeys } from "../../services/storage/recordStorage";
import {
  idInName,
  projectFolder,
  PROJECTS_FOLDER,
} from "../../utils/library/paths";
import { showError } from "../messages";
import { recordOf, showRecord } from "./records";

// The first screen waits for no more projects than this.
const FIRST_COUNT = 12;

/** How many `projects` and `captures` this launch brought back, and how many projects need a `newer` app. */
export const useRecovery = create(() => ({
  projects: 0,
  captures: 0,
  newer: 0,
}));

export const dismissRecovered = () =>
  useRecovery.setState({ projects: 0, captures: 0 });

function tally(what, count) {
  if (count > 0)
    useRecovery.setState((state) => ({ [what]: state[what] + count }));
}

/** Resolves to whether an older format is left to remove. */
async function openProject(id, keys, { readOnly } = {}) {
  const [indexed, older] = await Promise.all([
    readIndex(id, keys),
    readOlderFormat(id),
  ]);
  const found = await readProjectFolder(id, indexed, older);
  const { record, leftovers = [projectFolder(id)], spares = [] } = found;
  if (found.isNewer) return tally("newer", 1);
  const isNew = !recordOf(id) && !indexed.project && !older.stored.record;
  tally("projects", record && isNew ? 1 : 0);
  tally("captures", isNew ? record?.captures.length : found.guessedCount);
  showRecord(id, record);
  if (!record) dropHeldJson(projectFolder(id));
  if (found.isUnsure || readOnly) return false;
  await updateIndex(id, indexParts(record), indexed.parts);
  for (const path of leftovers) await remove(path);
  // Nothing tells which captures a spare old photo belongs to, so it becomes a project.
  for (const folder of spares) {
    const newId = idInName(folder);
    await moveFolder(folder, `${projectFolder(newId)}/${newId}`);
    await openProject(newId, []);
  }
  return older.isThere;
}

/** What fails is tried again at the next launch. */
const tryToOpen = (id, ...rest) =>
  openProject(id, ...rest).catch((error) => {
    if (!recordOf(id)) showError(error, "A project could not be read");
  });

/** For a project that another tab has changed. A write would call that tab back, without end. */
export const reopenProject = (id) =>
  withFilesLock(async () =>
    tryToOpen(id, await recordKeys(), { readOnly: true }),
  );

async function listProjectIds(keys, indexedIds) {
  const names = await listFolder(PROJECTS_FOLDER).catch((error) => {
    showError(error, "Your projects could not be read");
    return [];
  });
  const onDisk = names.map(idInName).filter(Boolean);
  return [...new Set([...indexedIds, ...olderProjectIds(keys), ...onDisk])];
}

/** Resolves once the top of the list can be shown. `opening` goes on with the rest. */
export async function openLibrary() {
  dropHeldJson(PROJECTS_FOLDER);
  const keys = await recordKeys();
  const indexedIds = await indexedProjectIds(keys);
  const listed =
    indexedIds.length <= FIRST_COUNT &&
    (await listProjectIds(keys, indexedIds));
  const first = (listed || indexedIds).slice(0, FIRST_COUNT);
  const areOlder = await withFilesLock(() =>
    Promise.all(first.map((id) => tryToOpen(id, keys))),
  );
  // Turn by turn, so that the app stays usable.
  async function openTheRest() {
    const all = listed || (await listProjectIds(keys, indexedIds));
    for (const id of all.slice(first.length))
      areOlder.push(await withFilesLock(() => tryToOpen(id, keys)));
    while (await withFilesLock(writeHeldJson));
    for (const id of all.filter((_, at) => areOlder[at]))
      if (!isAnyJsonHeld(projectFolder(id)))
        await removeOlderFormat(id).catch(() => {});
  }
  return { opening: openTheRest() };
}
