import pLimit from "p-limit";
import { create } from "zustand";
import {
  readRecord,
  backUpRecord,
  writeRecord,
} from "../services/storage/recordStorage";
import { UserError } from "../utils/errors";

/**
 * A small zustand store kept under one key. It changes only once the change is stored.
 * A field that cannot be read takes its value from `ifUnreadable`, or else its default.
 */
export function createStoredState(key, defaults, isValid, ifUnreadable) {
  const useStored = create(() => defaults);
  const serially = pLimit(1);
  let stored = {};

  const isValidField = ([field, value]) =>
    (defaults[field] === null || typeof value === typeof defaults[field]) &&
    isValid({ ...defaults, [field]: value });

  const load = () =>
    serially(async () => {
      stored = await readRecord(key);
      const fields = Object.entries(stored.record ?? {}).filter(isValidField);
      useStored.setState({
        ...defaults,
        ...(stored.text !== null && ifUnreadable),
        ...Object.fromEntries(fields),
      });
    });

  const save = (changes) =>
    serially(async () => {
      if (stored.isNewer) {
        useStored.setState(changes);
        throw new UserError(
          "This change lasts until the app is closed",
          "A newer version of the app stored this. Update the app to keep changes.",
        );
      }
      if (stored.isDamaged) await backUpRecord(key, stored.text);
      stored = {};
      const previous = useStored.getState();
      await writeRecord(key, { ...previous, ...changes }, previous);
      useStored.setState(changes);
    });

  return [useStored, load, save];
}
