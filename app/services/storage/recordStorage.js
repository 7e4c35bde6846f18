// A record's key is its kind, or "<kind>:<id>" where there are many.
import { UserError } from "../../utils/errors";
import { parseRecord, stringifyRecord } from "../../utils/library/versions";
import {
  allKeys,
  getValue,
  getValues,
  MAX_VALUE_LENGTH,
  removeValue,
  setValue,
} from "./keyValues";

const PREFIX = "rephotography:";

const kindOf = (key) => key.split(":")[0];

const parsed = (kind, reading) =>
  reading.then(
    (text) => ({ text, ...parseRecord(kind, text) }),
    () => ({ hasFailed: true }),
  );

/** What `parseRecord` gives, and the `text`; or `{ hasFailed }`. Never rejects. */
export const readRecord = (key) => parsed(kindOf(key), getValue(PREFIX + key));

/** The same for every record of a kind, each with its `id`. */
export async function readRecords(kind) {
  const group = `${PREFIX}${kind}:`;
  const keys = (await allKeys()).filter((key) => key.startsWith(group));
  const records = await Promise.all(
    getValues(keys).map(async (reading, at) => ({
      id: keys[at].slice(group.length),
      ...(await parsed(kind, reading)),
    })),
  );
  return records.filter(({ text }) => text !== null);
}

/** Keeps the text of a damaged record whose key is about to be used again. */
export const backUpRecord = (key, text) =>
  setValue(`${PREFIX}unreadable:${key}:${Date.now()}`, text);

export const removeRecord = (key) => removeValue(PREFIX + key);

export async function writeRecord(key, record, previous) {
  const textOf = (each) => stringifyRecord(kindOf(key), each);
  const text = textOf(record);
  // A record may always shrink, or nothing could be deleted from a full one.
  if (text.length > MAX_VALUE_LENGTH && text.length > textOf(previous).length)
    throw new UserError(
      "This project is full",
      "Delete some of its captures, or start another project.",
    );
  try {
    await setValue(PREFIX + key, text);
  } catch (error) {
    // iOS holds a failed write in memory and would flush it with the next one.
    const undone = previous
      ? setValue(PREFIX + key, textOf(previous))
      : removeRecord(key);
    await undone.catch(() => {});
    throw error;
  }
}
