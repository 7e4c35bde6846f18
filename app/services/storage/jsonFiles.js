// The JSON files of the projects' folders. One that cannot be written yet is
// held in memory, and is read from there.
import { recordFrom, stringifyRecord } from "../../utils/library/versions";
import { readText, remove, writeText } from "./files";

// Few enough that a shot does not wait for them.
const WRITES_AT_ONCE = 8;

const held = new Map();
const damagedTexts = new Map();

export async function readJson(path) {
  if (held.has(path)) return { record: held.get(path) };
  const json = await recordFrom("library", readText(path));
  if (json.isDamaged) damagedTexts.set(path, json.text);
  return json;
}

/** What was found damaged at the path is set aside first. */
export async function writeJson(path, record) {
  if (damagedTexts.has(path))
    await writeText(`${path}.damaged`, damagedTexts.get(path));
  await writeText(path, stringifyRecord("library", record));
  damagedTexts.delete(path);
  held.delete(path);
}

export const holdJson = (path, record) => held.set(path, record);

/** Never rejects. Resolves to the error, if the file had to be held. */
export function writeOrHoldJson(path, record) {
  holdJson(path, record);
  return writeJson(path, record).catch((error) => error);
}

/** Never rejects: the next launch removes a JSON that is left alone. */
export function removeJson(path) {
  held.delete(path);
  return Promise.allSettled([`${path}.damaged`, path].map(remove));
}

export const heldJsonIn = (folder) =>
  [...held.keys()].filter((path) => path.startsWith(folder));
export const dropHeldJson = (folder) =>
  heldJsonIn(folder).forEach((path) => held.delete(path));

/** Writes a few of the held files. Resolves to whether calling again would write more. */
export async function writeHeldJson() {
  const writes = [];
  for (const [path, record] of held)
    if (writes.push(writeJson(path, record)) === WRITES_AT_ONCE) break;
  const results = await Promise.allSettled(writes);
  return held.size > 0 && results.some(({ status }) => status === "fulfilled");
}
