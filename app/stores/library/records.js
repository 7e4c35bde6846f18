// The projects' records, in memory and in storage. Files are written before the
// record that names them, and deleted after the record that drops them.
import pLimit from "p-limit";
import { create } from "zustand";
import { remove } from "../../services/storage/files";
import {
  keysUnder,
  readRecord,
  removeRecord,
  writeRecord,
} from "../../services/storage/recordStorage";
import { UserError } from "../../utils/errors";
import {
  isProjectRecord,
  withDefaults,
} from "../../utils/library/projectRecord";

const GROUP = "project:";

/** `records` maps a project's id to `{ project, alignment, captures, trash }`. */
export const useRecords = create(() => ({ records: {}, unreadable: 0 }));
export const recordOf = (projectId) => useRecords.getState().records[projectId];

const serially = pLimit(1);

function hold(projectId, record) {
  const records = { ...useRecords.getState().records, [projectId]: record };
  if (!record.project) delete records[projectId];
  useRecords.setState({ records });
}

/** What fails here stays listed, and is tried again at the next launch. */
async function emptyTrash(projectId, record) {
  if (record.trash.length === 0) return;
  try {
    for (const path of record.trash) await remove(path);
    const emptied = { ...record, trash: [] };
    await (record.project
      ? writeRecord(GROUP + projectId, emptied, record)
      : removeRecord(GROUP + projectId));
    hold(projectId, emptied);
  } catch {}
}

/** A record that cannot be read is counted, and left as it is with all its files. */
export const loadRecords = () =>
  serially(async () => {
    const keys = await keysUnder(GROUP);
    // One by one, since on Android a single bad row fails a whole multiGet.
    const results = await Promise.all(
      keys.map((key) => readRecord(key, isProjectRecord)),
    );
    const read = results.flatMap(({ record }, at) =>
      record ? [[keys[at].slice(GROUP.length), withDefaults(record)]] : [],
    );
    useRecords.setState({
      records: Object.fromEntries(read.filter(([, record]) => record.project)),
      unreadable: results.filter(({ unreadable }) => unreadable).length,
    });
    for (const [projectId, record] of read) await emptyTrash(projectId, record);
  });

/** Stores what `make` returns. Calls run one at a time, so `make` sees all earlier ones. */
export const putRecord = (projectId, make) =>
  serially(async () => {
    const previous = recordOf(projectId);
    const record = make(previous);
    if (record === previous) return;
    await writeRecord(GROUP + projectId, record, previous);
    hold(projectId, record);
    await emptyTrash(projectId, record);
  });

export const changeRecord = (projectId, change) =>
  putRecord(projectId, (record) => {
    if (!record)
      throw new UserError(
        "The project is gone",
        "It was deleted before this could be saved.",
      );
    return change(record);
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

/** Runs `work`, which writes `paths` and then their record. If it fails, they are removed. */
export async function withRollback(paths, work) {
  try {
    await work();
  } catch (error) {
    await Promise.allSettled(paths.map(remove));
    throw error;
  }
}

/** Runs `work` between two changes of the records, unless no project shows this overlay any more. */
export const whileOverlayExists = (overlayUri, work) =>
  serially(
    () =>
      Object.values(useRecords.getState().records).some(
        ({ project }) => project.overlayUri === overlayUri,
      ) && work(),
  );
