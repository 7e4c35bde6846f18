// IndexedDB, because localStorage is small and reaches the disk late. Format 1
// used localStorage, so a key is read from there until it is next written.
import { createStore, keys, promisifyRequest, set } from "idb-keyval";

const store = createStore("rephotography-records", "records");
const otherTabs = new BroadcastChannel("rephotography-records");

export const MAX_VALUE_LENGTH = Infinity;

export const allKeys = async () => [
  ...new Set([...(await keys(store)), ...Object.keys(localStorage)]),
];

// One transaction, but each value is handed on as it comes, to be parsed while the rest are read.
export function getValues(wanted) {
  const requests = store("readonly", (values) =>
    wanted.map((key) => promisifyRequest(values.get(key))),
  );
  return wanted.map(async (key, at) => {
    const value = await (await requests)[at];
    return value === undefined ? localStorage.getItem(key) : value;
  });
}

export const getValue = (key) => getValues([key])[0];

export async function setValue(key, text) {
  await set(key, text, store);
  localStorage.removeItem(key);
  otherTabs.postMessage(key);
}

// The null hides a value that a kill brings back to localStorage.
export const removeValue = (key) => setValue(key, null);

/** A tab that missed another's shots would write its old list over them. */
export function onChangeInOtherTab(listener) {
  otherTabs.onmessage = listener;
}
