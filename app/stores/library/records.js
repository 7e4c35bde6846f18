// The projects as the screens see them. Every change goes one way: the
// project's folder, then this store, then the index.
import { create } from "zustand";
import { writeHeldJson } from "../../services/storage/jsonFiles";
import { indexParts, updateIndex } from "../../services/storage/libraryIndex";
import { withFilesLock } from "../../services/storage/lock";
import { UserError } from "../../utils/errors";
import { trimmedOverlayOf } from "../../utils/library/projectRecord";

/** `records` maps a project's id to `{ project, alignment, captures }`, with the last take first. */
export const useRecords = create(() => ({ records: {} }));
export const recordOf = (projectId) => useRecords.getState().records[projectId];

/** With no `record`, the project goes. */
export function showRecord(projectId, record) {
  const records = { ...useRecords.getState().records, [projectId]: record };
  if (!record) delete records[projectId];
  useRecords.setState({ records });
}

/**
 * `change` gets the record, if there is one, changes the folder, and gives the record that
 * now tells of it. Calls run one at a time, so each sees all earlier ones.
 */
export const putRecord = (projectId, change, onShown) =>
  withFilesLock(async () => {
    const previous = recordOf(projectId);
    const record = await change(previous);
    if (record === previous) return;
    showRecord(projectId, record);
    onShown?.();
    await writeHeldJson();
    await updateIndex(projectId, indexParts(record), indexParts(previous));
  });

export function existing(record) {
  if (record) return record;
  throw new UserError(
    "The project is gone",
    "It was deleted before this could be saved.",
  );
}

export const changeRecord = (projectId, change, onShown) =>
  putRecord(projectId, (record) => change(existing(record)), onShown);

/** Runs `work` between two changes of the records, unless no project shows this overlay any more. */
export const whileOverlayExists = (overlayUri, work) =>
  withFilesLock(
    async () =>
      Object.values(useRecords.getState().records).some(
        ({ project }) => trimmedOverlayOf(project).uri === overlayUri,
      ) && work(),
  );
