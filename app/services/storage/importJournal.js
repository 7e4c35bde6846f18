// An import first notes what it will add to a project's folder. While that note is there,
// those names count as what a kill left, so an import arrives whole or not at all.
import { projectFolder } from "../../utils/library/paths";
import { listFolder, readText, remove, writeText } from "./files";
import { dropHeldJson } from "./jsonFiles";

const JOURNAL = "importing.txt";

/** Those of a folder's `names` that an unfinished import left, in the order for removing them. */
export async function unfinishedAmong(projectId, names) {
  if (!names.has(JOURNAL)) return [];
  const noted = await readText(`${projectFolder(projectId)}/${JOURNAL}`);
  return [...noted.split("\n").filter((name) => names.has(name)), JOURNAL];
}

/** Removes what an unfinished import left, and gives the folder's other names. */
export async function undoImport(projectId) {
  const folder = projectFolder(projectId);
  const names = new Set(await listFolder(folder));
  const unfinished = await unfinishedAmong(projectId, names);
  for (const name of unfinished) {
    dropHeldJson(`${folder}/${name}`);
    await remove(`${folder}/${name}`);
    names.delete(name);
  }
  if (names.size === 0) await remove(folder);
  return names;
}

/** Runs `work`, which writes the `paths`. Those that are new stay only if it succeeds. */
export async function asOneImport(projectId, paths, work) {
  const folder = projectFolder(projectId);
  const before = await undoImport(projectId);
  const added = paths
    .map((path) => path.slice(folder.length + 1).split("/")[0])
    .filter((name) => !before.has(name));
  try {
    await writeText(`${folder}/${JOURNAL}`, [...new Set(added)].join("\n"));
    await work();
    await remove(`${folder}/${JOURNAL}`);
  } catch (error) {
    // The next launch removes what resists.
    await undoImport(projectId).catch(() => {});
    throw error;
  }
}
