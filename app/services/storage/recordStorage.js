import AsyncStorage from "@react-native-async-storage/async-storage";
import { UserError } from "../../utils/errors";
import { FORMAT } from "../../utils/library/projectRecord";

const PREFIX = "rephotography:";
// Android writes a longer value, then cannot read it back.
const MAX_RECORD_LENGTH = 1900000;

export async function keysUnder(group) {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(PREFIX + group))
    .map((key) => key.slice(PREFIX.length));
}

/** `{ record }`, with null when there is none, or `{ unreadable }`. Never rejects. */
export async function readRecord(key, isValid) {
  try {
    const text = await AsyncStorage.getItem(PREFIX + key);
    if (text === null) return { record: null };
    const { format, ...record } = JSON.parse(text);
    return format === FORMAT && isValid(record)
      ? { record }
      : { unreadable: true };
  } catch {
    return { unreadable: true };
  }
}

/** Keeps a copy of a record whose key is about to be used again. */
export async function backUpRecord(key) {
  const text = await AsyncStorage.getItem(PREFIX + key);
  await AsyncStorage.setItem(`${PREFIX}unreadable:${key}:${Date.now()}`, text);
}

export const removeRecord = (key) => AsyncStorage.removeItem(PREFIX + key);

const textOf = (record) => JSON.stringify({ format: FORMAT, ...record });

export async function writeRecord(key, record, previous) {
  const text = textOf(record);
  if (text.length > MAX_RECORD_LENGTH && record.trash.length === 0)
    throw new UserError(
      "This project is full",
      "Delete some of its captures, or start another project.",
    );
  try {
    await AsyncStorage.setItem(PREFIX + key, text);
  } catch (error) {
    // iOS holds a failed write in memory and would flush it with the next one.
    const undone = previous
      ? AsyncStorage.setItem(PREFIX + key, textOf(previous))
      : removeRecord(key);
    await undone.catch(() => {});
    throw error;
  }
}
