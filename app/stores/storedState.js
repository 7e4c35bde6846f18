import pLimit from "p-limit";
import { create } from "zustand";
import {
  readRecord,
  backUpRecord,
  writeRecord,
} from "../services/storage/recordStorage";

/** A small zustand store kept under one key. It changes only once the change is stored. */
export function createStoredState(key, defaults, isValid, ifUnreadable) {
  const useStored = create(() => defaults);
  const serially = pLimit(1);
  let isUnreadable = false;

  const load = () =>
    serially(async () => {
      const { record, unreadable } = await readRecord(key, isValid);
      isUnreadable = unreadable;
      useStored.setState({
        ...defaults,
        ...(unreadable ? ifUnreadable : record),
      });
    });

  const save = (changes) =>
    serially(async () => {
      if (isUnreadable) await backUpRecord(key);
      isUnreadable = false;
      const previous = useStored.getState();
      await writeRecord(key, { ...previous, ...changes }, previous);
      useStored.setState(changes);
    });

  return [useStored, load, save];
}
