// Blobs in IndexedDB, where a write is whole or absent by itself.
import { createStore, get, promisifyRequest, set } from "idb-keyval";
import { mimeTypeOf } from "../../utils/library/paths";

const shelf = createStore("rephotography", "files");

export async function blobOf(source) {
  const blob =
    typeof source === "string" ? await get(source, shelf) : source.blob;
  if (!blob)
    throw new Error("Its file is missing from this browser's storage.");
  return blob;
}

export const discard = () => {};
export const looseFromBytes = async (bytes, extension) => ({
  blob: new Blob([bytes], { type: mimeTypeOf(extension) }),
});
export const looseCopy = async (source) => ({ blob: await blobOf(source) });

export async function store(loose, path) {
  // A picked File is only a pointer to the user's disk until its bytes are read.
  const body =
    loose.blob instanceof File ? await loose.blob.arrayBuffer() : loose.blob;
  await set(path, new Blob([body], { type: mimeTypeOf(path) }), shelf);
}

export const remove = (path) =>
  shelf("readwrite", (files) => {
    files.delete(path);
    files.delete(IDBKeyRange.bound(`${path}/`, `${path}/\uffff`));
    return promisifyRequest(files.transaction);
  });

export const sizeOf = (loose) => loose.blob.size;
export const readBytes = async (source) =>
  new Uint8Array(await (await blobOf(source)).arrayBuffer());
// A full browser says so in its errors.
export const freeBytes = () => Infinity;

// One URL for all who show a file, since the browser decodes each new URL anew.
const loans = new Map();

export function lendUri(source, onUri, onError) {
  if (!loans.has(source))
    loans.set(source, {
      borrowers: 0,
      uri: blobOf(source).then(URL.createObjectURL),
    });
  const loan = loans.get(source);
  let wanted = true;
  loan.borrowers += 1;
  loan.uri.then((uri) => wanted && onUri(uri), onError);
  return () => {
    wanted = false;
    if (--loan.borrowers > 0) return;
    loans.delete(source);
    loan.uri.then(URL.revokeObjectURL, () => {});
  };
}

export async function prepareFiles() {
  // Otherwise the browser may evict the photos when its disk runs low.
  navigator.storage?.persist?.();
}
