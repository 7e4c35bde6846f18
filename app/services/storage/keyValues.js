// Where records lie: text under keys. A write has reached the disk when it resolves.
import AsyncStorage from "@react-native-async-storage/async-storage";

// Android writes a longer value, then cannot read it back.
export const MAX_VALUE_LENGTH = 1900000;

export const allKeys = () => AsyncStorage.getAllKeys();
/** Null if there is none. */
export const getValue = (key) => AsyncStorage.getItem(key);
/** A promise for each key, since on Android one bad row fails a whole multiGet. */
export const getValues = (keys) => keys.map(getValue);
export const setValue = (key, text) => AsyncStorage.setItem(key, text);
export const removeValue = (key) => AsyncStorage.removeItem(key);

/** A phone runs one copy of the app, so nothing else writes its records. */
export function onChangeInOtherTab() {}
