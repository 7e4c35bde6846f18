import pLimit from "p-limit";
import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { readText, writeText } from "../services/storage/files";
import {
  readRecord,
  backUpRecord,
  writeRecord,
} from "../services/storage/recordStorage";
import { UserError } from "../utils/errors";
import { recordFrom, stringifyRecord } from "../utils/library/versions";

/**
 * A small zustand store kept under one key. It changes only once the change is stored.
 * A field that cannot be read takes its sidecar's value, that of `ifUnreadable`, or its default.
 */
export function createStoredState(key, defaults, isValid, ifUnreadable) {
  const useStored = create(() => defaults);
  const serially = pLimit(1);
  let stored = {};

  const isValidField = ([field, value]) =>
    (defaults[field] === null || typeof value === typeof defaults[field]) &&
    isValid({ ...defaults, [field]: value });

  const validFields = ({ record = {} }) =>
    Object.fromEntries(Object.entries(record).filter(isValidField));

  // One that fails is written at the next launch.
  const updateSidecar = () =>
    writeText(`${key}.json`, stringifyRecord(key, useStored.getState())).catch(
      () => {},
    );

  const load = () =>
    serially(async () => {
      const reading = recordFrom(key, readText(`${key}.json`));
      stored = await readRecord(key);
      const sidecar = await reading;
      useStored.setState({
        ...defaults,
        ...(stored.text !== null && ifUnreadable),
        ...validFields(sidecar),
        ...validFields(stored),
      });
      if (stored.record && !shallow(sidecar.record, useStored.getState()))
        await updateSidecar();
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
      await writeRecord(key, { ...previous, ...changes }).catch(
        async (error) => {
          // iOS holds a failed write in memory and would flush it with the next one.
          await writeRecord(key, previous).catch(() => {});
          throw error;
        },
      );
      useStored.setState(changes);
      await updateSidecar();
    });

  return [useStored, load, save];
}
