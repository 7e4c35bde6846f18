// Blobs in IndexedDB, where a write is whole or absent by itself.
import { createStore, get, promisifyRequest, set } from "idb-keyval";
import { mimeTypeOf } from "../utils/paths";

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

export function lendUri(source, onUri, onError) {
  let wanted = true;
  let uri;
  blobOf(source).then((blob) => {
    if (!wanted) return;
    uri = URL.createObjectURL(blob);
    onUri(uri);
  }, onError);
  return () => {
    wanted = false;
    if (uri) URL.revokeObjectURL(uri);
  };
}

export async function prepareFiles() {
  // Otherwise the browser may evict the photos when its disk runs low.
  navigator.storage?.persist?.();
}
