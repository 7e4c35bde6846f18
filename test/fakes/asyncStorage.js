// After RNCAsyncStorage.mm and AsyncStorageModule.java.
import phone, { diskFullError, isIOS } from "./phone";

const CURSOR_WINDOW = 2 * 1024 * 1024;

function flush() {
  for (const [key, value] of phone.recordCache)
    if (value === null) phone.records.delete(key);
    else phone.records.set(key, value);
  phone.recordCache.clear();
}

function change(key, value) {
  // iOS changes its memory first, and a later write takes that to the disk.
  if (isIOS) phone.recordCache.set(key, value);
  // A removal too needs room, for iOS's manifest and Android's journal.
  if (phone.step("record"))
    throw isIOS
      ? diskFullError()
      : new Error("database or disk is full (code 13 SQLITE_FULL)");
  if (phone.isRefused(key)) throw new Error("Failed to write value.");
  phone.recordCache.set(key, value);
  flush();
}

export default {
  getAllKeys: async () => [...phone.records.keys()],
  async getItem(key) {
    phone.step("getItem");
    const value = phone.recordCache.has(key)
      ? phone.recordCache.get(key)
      : phone.records.get(key);
    if (!isIOS && value?.length > CURSOR_WINDOW)
      throw new Error("Row too big to fit into CursorWindow");
    return value ?? null;
  },
  setItem: async (key, value) => change(key, value),
  removeItem: async (key) => change(key, null),
};
