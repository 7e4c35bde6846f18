// Opens the library. Each project's folder is read, shown, indexed and then repaired.
import { create } from "zustand";
import { listFolder } from "../../services/storage/files";
import { dropHeldJson, writeHeldJson } from "../../services/storage/jsonFiles";
import {
  indexedProjectIds,
  indexParts,
  readIndex,
  updateIndex,
} from "../../services/storage/libraryIndex";
import { withFilesLock } from "../../services/storage/lock";
import { readOlderFormat } from "../../services/storage/olderFormats";
import { readFolder, repairFolder } from "../../services/storage/projectFolder";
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

/** Resolves to the function that retires its older format, if it has one. */
async function openProject(id, keys, { readOnly } = {}) {
  const [index, older] = await Promise.all([
    readIndex(id, keys),
    readOlderFormat(id),
  ]);
  const found = await readFolder(id, older.copy ?? index);
  const { record } = found;
  const jsons = [...found.jsons.values()];
  if (jsons.some(({ isNewer }) => isNewer)) return tally("newer", 1);

  const isBack = record && !recordOf(id) && !index.project && !older.copy;
  tally("projects", isBack ? 1 : 0);
  tally("captures", isBack ? record.captures.length : found.guessedCount);
  showRecord(id, record);
  if (!record) dropHeldJson(projectFolder(id));

  // What failed to read may be whole next time, so no guess is written over it.
  const isUnsure =
    jsons.some(({ hasFailed }) => hasFailed) ||
    (older.hasFailed && !found.names.has("project.json"));
  if (readOnly || isUnsure) return;
  await updateIndex(id, indexParts(record), index.parts);
  for (const addedId of await repairFolder(id, found))
    await openProject(addedId, []);
  return older.retire;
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
  const ids = [...indexedIds, ...[...keys, ...names].map(idInName)];
  return [...new Set(ids)].filter(Boolean);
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
  const retirements = await withFilesLock(() =>
    Promise.all(first.map((id) => tryToOpen(id, keys))),
  );
  // Turn by turn, so that the app stays usable.
  async function openTheRest() {
    const all = listed || (await listProjectIds(keys, indexedIds));
    for (const id of all.slice(first.length))
      retirements.push(await withFilesLock(() => tryToOpen(id, keys)));
    while (await withFilesLock(writeHeldJson));
    for (const retire of retirements) await retire?.().catch(() => {});
  }
  return { opening: openTheRest() };
}
