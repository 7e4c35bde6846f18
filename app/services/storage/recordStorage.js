// JSON records under the app's own keys. A `kind` is one of versions.js.
import { recordFrom, stringifyRecord } from "../../utils/library/versions";
import { allKeys, getValue, removeValue, setValue } from "./keyValues";

const PREFIX = "rephotography:";

export const recordKeys = async () =>
  (await allKeys().catch(() => [])).map((key) => key.slice(PREFIX.length));

export const readRecord = (key, kind = key) =>
  recordFrom(kind, getValue(PREFIX + key));

export const writeRecord = (key, record, kind = key) =>
  setValue(PREFIX + key, stringifyRecord(kind, record));

export const removeRecord = (key) => removeValue(PREFIX + key);

/** Keeps the text of a damaged record whose key is about to be used again. */
export const backUpRecord = (key, text) =>
  setValue(`${PREFIX}unreadable:${key}:${Date.now()}`, text);
