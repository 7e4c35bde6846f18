// Formats 1 and 2 kept a whole project under one key, and format 2 repeated its top in a file
// beside the folder. Such a record stands in for the index until the folder has all of it.
import { idInName, projectFolder } from "../../utils/library/paths";
import { remove } from "./files";
import { heldJsonIn, readJson } from "./jsonFiles";
import { readRecord, removeRecord } from "./recordStorage";

const keyOf = (projectId) => `project:${projectId}`;
const sidecarOf = (projectId) => `${projectFolder(projectId)}.json`;
const listIn = (value) => (Array.isArray(value) ? value : []);

export async function removeOlderFormat(projectId) {
  await remove(sidecarOf(projectId));
  await removeRecord(keyOf(projectId));
}

/** Finishes the deletions that a kill interrupted. A damaged list must take nothing else with it. */
async function emptyTrash(projectId, { trash, ...kept }) {
  for (const path of listIn(trash).map(String)) {
    const [, , name = projectId] = path.split("/");
    const isInside = `${path}/`.startsWith(`${projectFolder(projectId)}/`);
    if (isInside && !JSON.stringify(kept).includes(name.split(".")[0]))
      await remove(path).catch(() => {});
  }
}

/** The project's `copy`, if there is one, and `retire`, which removes it if the folder has it all by then. */
export async function readOlderFormat(id) {
  const stored = await readRecord(keyOf(id), "library");
  const { record } = stored.record ? stored : await readJson(sidecarOf(id));
  if (!record) return { hasFailed: stored.hasFailed };
  await emptyTrash(id, record);
  // Numbered as those versions showed them.
  const captures = listIn(record.captures).map((row, at, rows) => ({
    ...row,
    id: idInName(row?.id) ?? idInName(row?.fileUri),
    take: rows.length - at,
  }));
  async function retire() {
    if (heldJsonIn(projectFolder(id)).length > 0) return;
    // A record that could not be read stays until its project goes.
    await (stored.record ? removeOlderFormat(id) : remove(sidecarOf(id)));
  }
  return { copy: { ...record, captures }, retire };
}
