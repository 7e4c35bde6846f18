// Blobs in IndexedDB, where a write is whole or absent by itself. A video that
// there was no room to write whole stays in the chunks that it was recorded in.
import { createStore, get, promisifyRequest, set } from "idb-keyval";
import { explainedError } from "../../utils/errors";
import { mimeTypeOf } from "../../utils/library/paths";
import { chunkKeys, joinChunks, readChunks } from "../camera/videoChunks.web";
import { readDetached } from "./detachedRead.web";

const HEADER_BYTES = 64 * 1024;
const PIECE_BYTES = 2 ** 20;
const PAGE_SIZE = 500;
const IN_CHUNKS = { isInChunks: true };

// A video may not fit in memory, and a thumbnail holds little space.
const FULL_PICTURE = /^(?!.*thumb\.).*\.(jpg|png)$/;

const STORE = ["rephotography", "files"];
export const fileStore = createStore(...STORE);

const keysInside = (folder, after = `${folder}/`) =>
  IDBKeyRange.bound(after, `${folder}/\uffff`, true);

async function storedBlob(path, onDisk) {
  if (!onDisk && FULL_PICTURE.test(path)) {
    const buffer = await readDetached(...STORE, path);
    return buffer && new Blob([buffer], { type: mimeTypeOf(path) });
  }
  const value = await get(path, fileStore);
  if (value !== undefined && !value.isInChunks) return value;
  const chunks = await readChunks(fileStore, path);
  return chunks.length > 0 && (await joinChunks(chunks)).file.blob;
}

/** With `onDisk` a picture takes no memory, but its space is slow to come back once it is deleted. */
export async function blobOf(source, { onDisk } = {}) {
  const blob =
    typeof source === "string" ? await storedBlob(source, onDisk) : source.blob;
  if (!blob)
    throw explainedError("Its file is missing from this browser's storage.");
  return blob;
}

export const deleteTempFile = () => {};
export const writeTempFile = async (bytes, extension) => ({
  blob: new Blob([bytes], { type: mimeTypeOf(extension) }),
});

/** The parts are joined when the blob is first wanted, since each join goes through all of them. */
export async function appendToTempFile(tempFile, bytesOrBlob) {
  const parts = tempFile.parts ?? [tempFile.blob];
  parts.push(new Blob([bytesOrBlob]));
  let joined;
  return {
    parts,
    get blob() {
      return (joined ??= new Blob(parts, { type: parts[0].type }));
    },
  };
}

export async function appendFileToTempFile(tempFile, source, onBytes) {
  const { blob, size, read } = await openFile(source);
  for (let start = 0; start < size; start += PIECE_BYTES)
    await onBytes(await read(start, PIECE_BYTES));
  return appendToTempFile(tempFile, blob);
}

export const adoptFile = async (tempFile) => tempFile;
export const copyToTempFile = async (source) => ({
  blob: await blobOf(source),
});

export async function editHeader({ blob }, extension, edit) {
  const header = edit(await firstBytes({ blob }, HEADER_BYTES));
  const parts = [header, blob.slice(HEADER_BYTES)];
  return { blob: new Blob(parts, { type: mimeTypeOf(extension) }) };
}

/** On a full disk even the mark may not fit; the next launch finds the chunks without it. */
const replaceChunks = (path, blob) =>
  fileStore("readwrite", (files) => {
    files.put(blob, path);
    files.delete(chunkKeys(path));
    return promisifyRequest(files.transaction);
  })
    .catch(() => set(path, IN_CHUNKS, fileStore))
    .catch(() => {});

// `set` hears only the transaction, which has no error yet when Safari refuses a blob.
const putBlob = (path, blob) =>
  fileStore("readwrite", (files) =>
    Promise.all(
      [files.put(blob, path), files.transaction].map(promisifyRequest),
    ),
  );

/** `isInChunks` says that the file's chunks lie at `path` already. */
export async function moveToStorage({ blob, isInChunks }, path) {
  const type = mimeTypeOf(path);
  // A picked File is only a pointer to the user's disk until its bytes are read.
  const body = blob instanceof File ? await blob.arrayBuffer() : blob;
  const typed = body.type === type ? body : new Blob([body], { type });
  await (isInChunks ? replaceChunks(path, typed) : putBlob(path, typed));
}

export const writeText = (path, text) => set(path, text, fileStore);

export async function readText(path) {
  const value = (await get(path, fileStore)) ?? null;
  return value instanceof Blob ? value.text() : value;
}

// In pages, since one long read would hold up the pictures on screen.
export async function listFolder(folder) {
  const names = new Set();
  let paths = [];
  do {
    const rest = keysInside(folder, paths.at(-1));
    paths = await fileStore("readonly", (files) =>
      promisifyRequest(files.getAllKeys(rest, PAGE_SIZE)),
    );
    for (const path of paths)
      names.add(path.slice(folder.length + 1).split("/")[0]);
  } while (paths.length === PAGE_SIZE);
  return [...names];
}

export const remove = (path) =>
  fileStore("readwrite", (files) => {
    files.delete(path);
    files.delete(keysInside(path));
    files.delete(chunkKeys(path));
    files.delete(chunkKeys(`${path}/`, `${path}/\uffff`));
    return promisifyRequest(files.transaction);
  });

export const removeFolder = remove;

export const moveFolder = (path, newPath) =>
  fileStore("readwrite", (files) => {
    files.openCursor(keysInside(path)).onsuccess = ({ target }) => {
      const cursor = target.result;
      if (!cursor) return;
      files.put(cursor.value, cursor.key.replace(path, newPath));
      cursor.delete();
      cursor.continue();
    };
    return promisifyRequest(files.transaction);
  });

// Only the key is read; see detachedRead.web.js.
export const hasKey = (key) =>
  fileStore("readonly", (files) => promisifyRequest(files.getKey(key))).then(
    Boolean,
  );
export const fileExists = async (path) =>
  (await hasKey(path)) || hasKey([path, 0]);
export const sizeOf = (tempFile) => tempFile.blob.size;
export const modifiedAt = () => null;
export const readBytes = async (source) =>
  new Uint8Array(await (await blobOf(source)).arrayBuffer());
export const firstBytes = async (source, count) =>
  readBytes({ blob: (await blobOf(source)).slice(0, count) });

export async function openFile(source) {
  const blob = await blobOf(source, { onDisk: true });
  const read = (start, count) =>
    readBytes({ blob: blob.slice(start, start + count) });
  // A slice stays on the disk, where a blob of the bytes would wait in memory for the collector.
  const partAt = (start, { length }) => blob.slice(start, start + length);
  return { blob, size: blob.size, read, partAt };
}

// A full browser says so in its errors.
export const freeBytes = () => Infinity;

// One URL for all who show a file, since the browser decodes each new URL anew.
const objectUrls = new Map();

export function retainFileUri(source, onUri, onError) {
  if (!objectUrls.has(source))
    objectUrls.set(source, {
      refCount: 0,
      uri: blobOf(source).then(URL.createObjectURL),
    });
  const objectUrl = objectUrls.get(source);
  const forget = () =>
    objectUrls.get(source) === objectUrl && objectUrls.delete(source);
  let wanted = true;
  objectUrl.refCount += 1;
  objectUrl.uri.then((uri) => wanted && onUri(uri), onError);
  // A lost cache may be back for whoever asks next.
  objectUrl.uri.catch(forget);
  return () => {
    wanted = false;
    if (--objectUrl.refCount > 0) return;
    forget();
    objectUrl.uri.then(URL.revokeObjectURL, () => {});
  };
}

export async function prepareFiles() {}
