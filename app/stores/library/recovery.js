// After each launch, every project's record is made to agree with its files.
import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { writeText } from "../../services/storage/files";
import { withFilesLock } from "../../services/storage/lock";
import {
  listPaths,
  listProjectIds,
  moveToOwnProject,
  recordFromFiles,
} from "../../services/storage/projectFiles";
import { readRecord } from "../../services/storage/recordStorage";
import {
  haveSameSidecar,
  readProjectSidecar,
  writeCaptureSidecar,
  writeProjectSidecar,
} from "../../services/storage/sidecars";
import {
  captureSidecar,
  damagedRecordCopy,
  projectFolder,
} from "../../utils/library/paths";
import { idsNewestFirst } from "../../utils/library/projectRecord";
import {
  ALIGNMENT,
  fits,
  isCapture,
  PROJECT,
} from "../../utils/library/schema";
import { showError } from "../messages";
import {
  betweenChanges,
  commit,
  commitDeletion,
  holdUnsaved,
  keyOf,
  recordOf,
  useRecords,
} from "./records";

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

const isSameRecord = (record, other) =>
  Object.keys(record).every((part) => shallow(record[part], other?.[part]));

function tallyRecovered(record, { record: before, isDamaged }) {
  const wasWhole =
    !isDamaged && fits({ project: PROJECT, alignment: ALIGNMENT }, before);
  const wholeRows = [before?.captures].flat().filter(isCapture);
  tally("projects", wasWhole ? 0 : 1);
  tally("captures", record.captures.length - wholeRows.length);
}

async function completeSidecars(projectId, sidecar, paths) {
  const record = recordOf(projectId);
  const onDisk = new Set(paths);
  for (const capture of record.captures)
    if (!onDisk.has(captureSidecar(capture)))
      await writeCaptureSidecar(capture);
  if (!haveSameSidecar(record, sidecar))
    await writeProjectSidecar(projectId, record);
}

async function recoverProject(projectId) {
  const [stored, sidecar, paths] = await Promise.all([
    readRecord(keyOf(projectId)),
    readProjectSidecar(projectId),
    listPaths(projectFolder(projectId)),
  ]);
  if (stored.isNewer || sidecar.isNewer) return tally("newer", 1);
  if (stored.hasFailed && recordOf(projectId)) return;
  const { record, spares } = await recordFromFiles(
    projectId,
    stored.record,
    sidecar.record,
    paths,
  );
  if (!record.project) return commitDeletion(projectId, record, stored.record);

  const isCurrent =
    !stored.isOlder &&
    !stored.isDamaged &&
    record.trash.length === 0 &&
    isSameRecord(record, stored.record);
  if (!isCurrent || !recordOf(projectId)) {
    holdUnsaved(projectId, record);
    tallyRecovered(record, stored);
    // It may be readable next time, and nothing else knows the project's name.
    if (stored.hasFailed && !sidecar.record) return;
    if (stored.isDamaged)
      await writeText(damagedRecordCopy(projectId), stored.text);
    await commit(projectId, record, stored.record);
  }
  await completeSidecars(projectId, sidecar.record, paths);
  for (const overlay of spares)
    await recoverProject(await moveToOwnProject(overlay));
}

/** One project at a time, so that the app stays usable. What fails is tried again at the next launch. */
export async function recoverLibrary(unloadedIds) {
  const unrecorded = (await listProjectIds()).filter((id) => !recordOf(id));
  const loaded = idsNewestFirst(useRecords.getState().records);
  for (const id of new Set([...unloadedIds, ...unrecorded, ...loaded]))
    await withFilesLock(() => betweenChanges(() => recoverProject(id))).catch(
      (error) =>
        recordOf(id) || showError(error, "A project could not be read"),
    );
}
