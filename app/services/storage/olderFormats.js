// Formats 1 and 2 kept a whole project under one key. Format 2 repeated the project
// and its alignment in a file beside the folder. Both stay until the folder has it all.
import { projectFolder } from "../../utils/library/paths";
import { remove } from "./files";
import { readJson } from "./jsonFiles";
import { readRecord, removeRecord } from "./recordStorage";

const KEY = "project:";
const sidecarOf = (projectId) => `${projectFolder(projectId)}.json`;
const listIn = (value) => (Array.isArray(value) ? value : []);

export const olderProjectIds = (keys) =>
  keys.filter((key) => key.startsWith(KEY)).map((key) => key.slice(KEY.length));

/** What a kill left undeleted. A damaged list must not take anything else with it. */
function trashOf({ trash, ...rest }) {
  const isNamed = (path) =>
    JSON.stringify(rest).includes(path.split("/")[2]?.slice(0, 36));
  return listIn(trash).filter(
    (path) => typeof path === "string" && !isNamed(path),
  );
}

export async function readOlderFormat(projectId) {
  const [stored, sidecar] = await Promise.all([
    readRecord(KEY + projectId, "library"),
    readJson(sidecarOf(projectId)),
  ]);
  const copies = [stored.record, sidecar.record].filter(Boolean);
  if (copies[1]?.project?.updatedAt > copies[0]?.project?.updatedAt)
    copies.reverse();
  const rows = listIn(stored.record?.captures);
  return {
    stored,
    copies,
    // Numbered as those versions showed them, unless the oldest were cut off.
    captures: rows.map((row, at) => ({
      ...row,
      take: stored.isDamaged ? null : rows.length - at,
    })),
    trash: copies.flatMap(trashOf),
    isThere: stored.text !== null || sidecar.text !== null,
    hasFailed: stored.hasFailed && !sidecar.record,
    isDeleted: copies.some(
      ({ project, trash }) =>
        project === null && listIn(trash).includes(projectFolder(projectId)),
    ),
  };
}

export async function removeOlderFormat(projectId) {
  await remove(sidecarOf(projectId));
  await removeRecord(KEY + projectId);
}
