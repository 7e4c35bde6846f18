// The JSON files of the projects' folders. One that cannot be written yet is
// held in memory, and is read from there.
import { recordFrom, stringifyRecord } from "../../utils/library/versions";
import { readText, writeText } from "./files";

// Few enough that a shot does not wait for them.
const WRITES_AT_ONCE = 8;

const held = new Map();

export const readJson = async (path) =>
  held.has(path)
    ? { record: held.get(path).record }
    : recordFrom("library", readText(path));

export async function writeJson(path, record) {
  const damagedText = held.get(path)?.damagedText;
  if (damagedText) await writeText(`${path}.damaged`, damagedText);
  await writeText(path, stringifyRecord("library", record));
  held.delete(path);
}

/** If what was `found` at the path is damaged, it will be set aside first. */
export function holdJson(path, record, found) {
  const damagedText = found?.isDamaged
    ? found.text
    : held.get(path)?.damagedText;
  held.set(path, { record, damagedText });
}

/** Never rejects. Resolves to the error, if the file had to be held. */
export function writeOrHoldJson(path, record) {
  holdJson(path, record);
  return writeJson(path, record).catch((error) => error);
}

const heldUnder = (prefix) =>
  [...held.keys()].filter((path) => path.startsWith(prefix));

export const isAnyJsonHeld = (prefix) => heldUnder(prefix).length > 0;
export const dropHeldJson = (prefix) =>
  heldUnder(prefix).forEach((path) => held.delete(path));

/** Writes a few of the held files. Resolves to whether calling again would write more. */
export async function writeHeldJson() {
  const writes = [];
  for (const [path, { record }] of held)
    if (writes.push(writeJson(path, record)) === WRITES_AT_ONCE) break;
  const results = await Promise.allSettled(writes);
  return held.size > 0 && results.some(({ status }) => status === "fulfilled");
}
