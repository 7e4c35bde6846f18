// Chromium counts a deleted blob against the quota until each copy that was read has been
// collected, which takes about 20 s. A worker's copy goes with the worker.

// From text, so that it starts when the network is gone.
const WORKER = URL.createObjectURL(
  new Blob(
    [
      `onmessage = ({ data: [database, store, key] }) => {
      const settled = (request) => new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
      settled(indexedDB.open(database))
        .then((db) => settled(db.transaction(store).objectStore(store).get(key)))
        .then((blob) => blob?.arrayBuffer())
        .then((buffer) => postMessage({ buffer }, buffer ? [buffer] : []))
        .catch((error) => postMessage({ error }))
        .finally(close);
    };`,
    ],
    { type: "text/javascript" },
  ),
);

/** The bytes of the blob under `key`, as an ArrayBuffer, or undefined if there is none. */
export const readDetached = (database, store, key) =>
  new Promise((resolve, reject) => {
    const worker = new Worker(WORKER);
    worker.onerror = reject;
    worker.onmessage = ({ data: { buffer, error } }) =>
      error ? reject(error) : resolve(buffer);
    worker.postMessage([database, store, key]);
  });
