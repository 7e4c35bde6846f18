// IndexedDB, because localStorage is small and reaches the disk late. Format 1
// used localStorage, so a key is read from there until it is next written.
import { createStore, getMany, keys, set } from "idb-keyval";

const store = createStore("rephotography-records", "records");
const otherTabs = new BroadcastChannel("rephotography-records");

export const MAX_VALUE_LENGTH = Infinity;

export const allKeys = async () => [
  ...new Set([...(await keys(store)), ...Object.keys(localStorage)]),
];

export function getValues(wanted) {
  const reading = getMany(wanted, store);
  return wanted.map(async (key, at) => {
    const value = (await reading)[at];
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
