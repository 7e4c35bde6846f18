// IndexedDB, because localStorage is small and reaches the disk late. Format 1
// used localStorage, so a key is read from there until it is next written.
import { createStore, del, get, keys, set } from "idb-keyval";

const store = createStore("rephotography-records", "records");
const otherTabs = new BroadcastChannel("rephotography-records");

export const allKeys = async () => [
  ...new Set([...(await keys(store)), ...Object.keys(localStorage)]),
];

export async function getValue(key) {
  const value = await get(key, store);
  // Format 2 stored null for a removed key.
  return value === undefined ? localStorage.getItem(key) : value;
}

function changed(key) {
  localStorage.removeItem(key);
  otherTabs.postMessage(key);
}

export const setValue = (key, text) =>
  set(key, text, store).then(() => changed(key));
export const removeValue = (key) => del(key, store).then(() => changed(key));

/** `listener` gets each key that another tab changes. */
export function onChangeInOtherTab(listener) {
  otherTabs.onmessage = ({ data }) => listener(data);
}
