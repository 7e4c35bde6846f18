import pLimit from "p-limit";
import { create } from "zustand";
import {
  readRecord,
  setAside,
  writeRecord,
} from "../services/storage/recordStorage";

/** A small zustand store kept under one key. It changes only once the change is stored. */
export function createStoredState(key, defaults, isValid, ifUnreadable) {
  const useStored = create(() => defaults);
  const inTurn = pLimit(1);
  let isUnreadable = false;

  const load = () =>
    inTurn(async () => {
      const { record, unreadable } = await readRecord(key, isValid);
      isUnreadable = unreadable;
      useStored.setState({
        ...defaults,
        ...(unreadable ? ifUnreadable : record),
      });
    });

  const save = (changes) =>
    inTurn(async () => {
      if (isUnreadable) await setAside(key);
      isUnreadable = false;
      const previous = useStored.getState();
      await writeRecord(key, { ...previous, ...changes }, previous);
      useStored.setState(changes);
    });

  return [useStored, load, save];
}
