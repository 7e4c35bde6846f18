// Where records lie: text under keys. A write has reached the disk when it resolves.
import AsyncStorage from "@react-native-async-storage/async-storage";

export const allKeys = () => AsyncStorage.getAllKeys();
/** Null if there is none. */
export const getValue = (key) => AsyncStorage.getItem(key);
export const setValue = (key, text) => AsyncStorage.setItem(key, text);
export const removeValue = (key) => AsyncStorage.removeItem(key);

/** A phone runs one copy of the app, so nothing else writes its records. */
export function onChangeInOtherTab() {}
