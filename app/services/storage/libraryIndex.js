// The projects' records, so that a launch need not read a file for each capture.
// It is only a copy of the folders: a write that fails here fails nothing.
import { shallow } from "zustand/shallow";
import { readRecord, removeRecord, writeRecord } from "./recordStorage";

// A shot rewrites one page, however large its project.
const TAKES_PER_PAGE = 25;

const keyOf = (projectId, part) => `index:${projectId}:${part}`;
const read = async (key) => (await readRecord(key, "library")).record?.value;

/** The `parts` that the index has of a project, and the record that they add up to. */
export async function readIndex(projectId, keys) {
  const start = keyOf(projectId, "");
  const parts = {};
  for (const key of keys)
    if (key.startsWith(start)) parts[key.slice(start.length)] = await read(key);
  const { project, alignment, ...pages } = parts;
  const captures = Object.values(pages).flat();
  return { isIndex: true, parts, project, alignment, captures };
}

/** The latest changed first. */
export async function indexedProjectIds(keys) {
  const ids = [...new Set(keys.map((key) => /^index:(.+?):/.exec(key)?.[1]))];
  const dated = ids.filter(Boolean).map(async (id) => ({
    id,
    date: (await read(keyOf(id, "project")))?.updatedAt ?? "",
  }));
  return (await Promise.all(dated))
    .sort((a, b) => (a.date < b.date ? 1 : -1))
    .map(({ id }) => id);
}

export function indexParts({ project, alignment, captures = [] } = {}) {
  const pages = [];
  for (const capture of captures)
    (pages[Math.floor(capture.take / TAKES_PER_PAGE)] ??= []).push(capture);
  return project ? { project, alignment, ...pages } : {};
}

// The keys whose last write failed.
const missed = new Set();

const isSame = (one, other) =>
  shallow(one, other) || JSON.stringify(one) === JSON.stringify(other);

/** Stores the `parts` that differ from those `before`. One that cannot be stored is removed. */
export async function updateIndex(projectId, parts, before) {
  for (const name of Object.keys({ ...before, ...parts })) {
    const [key, value] = [keyOf(projectId, name), parts[name]];
    const remove = () => removeRecord(key).catch(() => {});
    if (!value) await remove();
    else if (missed.delete(key) || !isSame(value, before[name]))
      await writeRecord(key, { value }, "library").catch(() => {
        missed.add(key);
        return remove();
      });
  }
}
