// The browser's storage, read and spoilt from outside the app.
const FILES = ["rephotography", "files"];
const RECORDS = ["rephotography-records", "records"];

/** Calls one method of an IndexedDB store for each list of arguments, in one transaction. */
const callStore = (page, store, method, calls = [[]]) =>
  page.evaluate(
    async ([[database, name], action, argumentLists]) => {
      const revive = (value) =>
        value?.base64 === undefined
          ? value
          : new Blob([
              Uint8Array.from(atob(value.base64), (c) => c.charCodeAt(0)),
            ]);
      const opening = indexedDB.open(database);
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const transaction = opening.result.transaction(name, "readwrite");
      const requests = argumentLists.map((list) =>
        transaction.objectStore(name)[action](...list.map(revive)),
      );
      await new Promise((resolve) => (transaction.oncomplete = resolve));
      opening.result.close();
      return requests.map(({ result }) => result);
    },
    [store, method, calls],
  );

async function entriesOf(page, store) {
  const [keys] = await callStore(page, store, "getAllKeys");
  const values = await callStore(
    page,
    store,
    "get",
    keys.map((key) => [key]),
  );
  return keys.map((key, at) => [key, values[at]]);
}

const put = (page, store, values) =>
  callStore(
    page,
    store,
    "put",
    Object.entries(values).map(([key, value]) => [value, key]),
  );

/** By path: a JSON file's text, or an empty object for a picture. */
const storedFiles = async (page) =>
  Object.fromEntries(await entriesOf(page, FILES));

async function storedRecords(page) {
  const entries = (await entriesOf(page, RECORDS)).filter(([, text]) => text);
  return Object.fromEntries(
    entries.map(([key, text]) => [key, JSON.parse(text)]),
  );
}

/** The captures that the folders hold, the last take first. */
const storedCaptures = async (page) =>
  Object.entries(await storedFiles(page))
    .filter(([path]) => /\/.{36}\/.{36}\.json$/.test(path))
    .map(([, text]) => JSON.parse(text))
    .sort((a, b) => b.take - a.take);

/** `files` maps a path to its text, or to `{ base64 }`. */
const putFiles = (page, files) => put(page, FILES, files);
const putRecords = (page, texts) => put(page, RECORDS, texts);
const removeFile = (page, path) => callStore(page, FILES, "delete", [[path]]);
const clearRecords = (page) => callStore(page, RECORDS, "clear");

/** Leaves no room, or `spareBytes`. Chromium remembers the room that it has found, so call it before the app starts. */
async function fillQuota(page, url, spareBytes) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(url);
  const { usage } = await session.send("Storage.getUsageAndQuota", { origin });
  await session.send("Storage.overrideQuotaForOrigin", {
    origin,
    quotaSize: spareBytes ? usage + spareBytes : 1,
  });
}

/** The app must have started, since it makes the stores. */
async function clearStorage(page) {
  await page.getByRole("button").first().waitFor();
  await clearRecords(page);
  await callStore(page, FILES, "clear");
}

module.exports = {
  storedCaptures,
  storedFiles,
  storedRecords,
  putFiles,
  putRecords,
  removeFile,
  clearRecords,
  clearStorage,
  fillQuota,
};
