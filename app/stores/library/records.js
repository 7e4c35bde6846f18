// The projects' records, in memory and in storage. Files are written before the
// record that names them, and deleted after the record that drops them.
import pLimit from "p-limit";
import { create } from "zustand";
import { isDiskFull } from "../../services/storage/diskSpace";
import { remove } from "../../services/storage/files";
import { withFilesLock } from "../../services/storage/lock";
import {
  readRecords,
  removeRecord,
  writeRecord,
} from "../../services/storage/recordStorage";
import {
  haveSameSidecar,
  writeProjectSidecar,
} from "../../services/storage/sidecars";
import { UserError } from "../../utils/errors";
import { fits, PROJECT_RECORD } from "../../utils/library/schema";

/**
 * `records` maps a project's id to `{ project, alignment, captures, trash }`.
 * `unsaved` holds those of them that are ahead of storage.
 */
export const useRecords = create(() => ({ records: {}, unsaved: {} }));
export const recordOf = (projectId) => useRecords.getState().records[projectId];
export const keyOf = (projectId) => `project:${projectId}`;

/** Runs `work` once all earlier changes of the records have ended. */
export const betweenChanges = pLimit(1);

function withEntry(map, id, value) {
  const changed = { ...map, [id]: value };
  if (!value) delete changed[id];
  return changed;
}

function hold(projectId, record, { isSaved }) {
  const shown = record.project && record;
  useRecords.setState(({ records, unsaved }) => ({
    records: withEntry(records, projectId, shown),
    unsaved: withEntry(unsaved, projectId, !isSaved && shown),
  }));
}

/** Shows a record that storage lacks, and stores it after the next write that succeeds. */
export const holdUnsaved = (projectId, record) =>
  hold(projectId, record, { isSaved: false });

async function store(projectId, record, previous) {
  await writeRecord(keyOf(projectId), record, previous);
  // The next launch writes a sidecar that has fallen behind.
  if (!haveSameSidecar(record, previous))
    await writeProjectSidecar(projectId, record).catch(() => {});
  hold(projectId, record, { isSaved: true });
}

async function removeAll(paths) {
  for (const path of paths) await remove(path);
}

/** What fails here stays listed, and is tried again at the next launch. */
async function emptyTrash(projectId, record) {
  if (record.trash.length === 0) return;
  try {
    await removeAll(record.trash);
    await (record.project
      ? store(projectId, { ...record, trash: [] }, record)
      : removeRecord(keyOf(projectId)));
  } catch {}
}

// The three ways to store a change. Each is called `betweenChanges`.

export async function commit(projectId, record, previous) {
  await store(projectId, record, previous);
  await emptyTrash(projectId, record);
}

/** The change stays in force when it cannot be stored, until it can. */
export const commitOrHold = (projectId, record, previous) =>
  commit(projectId, record, previous).catch((error) => {
    holdUnsaved(projectId, record);
    throw error;
  });

/** On a full disk the files go first, to make room for the record. */
export const commitDeletion = (projectId, record, previous) =>
  commit(projectId, record, previous).catch(async (error) => {
    if (!isDiskFull(error)) throw error;
    await removeAll(record.trash);
    await commit(projectId, record, previous);
  });

async function storeUnsaved() {
  const { unsaved } = useRecords.getState();
  for (const [projectId, record] of Object.entries(unsaved)) {
    await store(projectId, record, record);
    await writeProjectSidecar(projectId, record);
  }
}

/** Shows each record that is whole. Resolves to the ids of the others, which are for recovery. */
export const loadRecords = () =>
  betweenChanges(async () => {
    const records = {};
    const others = [];
    for (const { id, record } of await readRecords("project")) {
      if (fits(PROJECT_RECORD, record)) records[id] = record;
      else others.push(id);
    }
    useRecords.setState(({ unsaved }) => ({
      records: { ...records, ...unsaved },
    }));
    return others;
  });

/** Stores what `make` gives. Calls run one at a time, so `make` sees all earlier ones. */
export const putRecord = (projectId, make, write = commit) =>
  betweenChanges(async () => {
    const previous = recordOf(projectId);
    const record = await make(previous);
    if (record === previous) return;
    await write(projectId, record, previous);
    await storeUnsaved().catch(() => {});
  });

export const changeRecord = (projectId, change, write) =>
  putRecord(
    projectId,
    (record) => {
      if (!record)
        throw new UserError(
          "The project is gone",
          "It was deleted before this could be saved.",
        );
      return change(record);
    },
    write,
  );

/**
 * Runs `work`, which writes `paths` and then their record. If it fails, they are
 * removed. The lock keeps recovery from taking them for what a kill left.
 */
export const withRollback = (paths, work) =>
  withFilesLock(async () => {
    try {
      await work();
    } catch (error) {
      await Promise.allSettled(paths.map(remove));
      throw error;
    }
  });

/** Runs `work` between two changes of the records, unless no project shows this overlay any more. */
export const whileOverlayExists = (overlayUri, work) =>
  betweenChanges(
    () =>
      Object.values(useRecords.getState().records).some(
        ({ project }) => project.overlayUri === overlayUri,
      ) && work(),
  );
