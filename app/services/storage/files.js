// App storage. A stored file is named by its relative path. A temp file is one
// on its way in or out: `{ uri }` here, `{ blob }` in the browser.
import { Directory, File, FileMode, Paths } from "expo-file-system";
// These calls run off the JavaScript thread. The classes parse a URL on it for each file.
import {
  cacheDirectory,
  deleteAsync,
  documentDirectory,
  makeDirectoryAsync,
  moveAsync,
  readAsStringAsync,
  readDirectoryAsync,
  writeAsStringAsync,
} from "expo-file-system/legacy";
import { Platform } from "react-native";
import { v4 as uuid } from "uuid";
import { noSpaceError } from "../../utils/errors";
import { folderOf } from "../../utils/library/paths";

const PIECE_BYTES = 2 ** 20;

const scratch = () => new Directory(Paths.cache, "scratch");
const scratchUri = () => `${cacheDirectory}scratch/${uuid()}`;
const uriOf = (source) =>
  typeof source === "string" ? documentDirectory + source : source.uri;
const fileOf = (source) => new File(uriOf(source));
const exists = (path) => Paths.info(uriOf(path)).exists;

/** What `read` gives for the path, or null if nothing is there. */
const readIfThere = (read, path) =>
  read(uriOf(path)).catch((error) => {
    if (exists(path)) throw error;
    return null;
  });

function scratchFile(name) {
  // The library leaves [ and ] bare, which Android refuses in a URI.
  const file = new File(
    scratch().uri + name.split("/").map(encodeURIComponent).join("/"),
  );
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function withHandle(source, mode, work) {
  const handle = fileOf(source).open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export function deleteTempFile(tempFile) {
  try {
    if (tempFile) fileOf(tempFile).delete();
  } catch {
    // It is gone already, or in a cache that the system clears.
  }
}

/** Fills a scratch file, and keeps it only if all `size` bytes arrived. */
async function checkedFile(name, size, fill) {
  const file = scratchFile(name);
  const tempFile = { uri: file.uri };
  try {
    await fill(file);
    if (file.size !== size) throw noSpaceError();
    return tempFile;
  } catch (error) {
    deleteTempFile(tempFile);
    throw error;
  }
}

export const writeTempFile = (bytes, extension) =>
  checkedFile(`${uuid()}.${extension}`, bytes.length, (file) =>
    file.write(bytes),
  );

/** The temp file with `bytes` at its end. By a handle, since iOS's appending `write` raises on a full disk. */
export async function appendToTempFile(tempFile, bytes) {
  withHandle(tempFile, FileMode.Append, (handle) => handle.writeBytes(bytes));
  return tempFile;
}

/** The same with all of a `source`, which `onBytes` gets piece by piece. */
export async function appendFileToTempFile(tempFile, source, onBytes) {
  const { size, read } = await openFile(source);
  for (let start = 0; start < size; start += PIECE_BYTES) {
    const bytes = await read(start, PIECE_BYTES);
    await onBytes(bytes);
    await appendToTempFile(tempFile, bytes);
  }
  return tempFile;
}

/** A temp file in place of this one. `edit` gets its bytes, or at least the first 64 kB, and gives them changed. */
export async function editHeader(tempFile, extension, edit) {
  // The old one goes first, so that a nearly full disk needs room for one only.
  const bytes = await readBytes(tempFile).finally(() =>
    deleteTempFile(tempFile),
  );
  return writeTempFile(edit(bytes), extension);
}

export function copyToTempFile(source, name = uuid()) {
  const original = fileOf(source);
  return checkedFile(name, original.size, (file) =>
    original.copy(file, { overwrite: true }),
  );
}

/** A file that is too large to copy for nothing becomes the temp file `name`. */
export async function adoptFile({ uri }, name = uuid()) {
  const file = scratchFile(name);
  // Android lends a picked file as content, which is the user's own and must not move.
  const action = uri.startsWith("content:") ? "copy" : "move";
  try {
    await new File(uri)[action](file, { overwrite: true });
    return { uri: file.uri };
  } catch (error) {
    deleteTempFile(file);
    throw error;
  }
}

/** Moves a temp file in, so a stored path holds a whole file or none. */
export async function moveToStorage(tempFile, path) {
  const target = fileOf(path);
  try {
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await fileOf(tempFile).move(target, { overwrite: true });
  } catch (error) {
    deleteTempFile(tempFile);
    throw error;
  }
}

const makeFolderFor = (uri) =>
  makeDirectoryAsync(folderOf(uri), { intermediates: true });

/** A kill leaves the old text or the new. iOS writes so by itself, and Android's move replaces in one step. */
export async function writeText(path, text) {
  const to = uriOf(path);
  await makeFolderFor(to);
  if (Platform.OS === "ios") return writeAsStringAsync(to, text);
  const from = scratchUri();
  try {
    await makeFolderFor(from);
    await writeAsStringAsync(from, text);
    await moveAsync({ from, to });
  } catch (error) {
    deleteTempFile({ uri: from });
    throw error;
  }
}

// iOS refuses a text with one damaged character.
const readLeniently = async (uri) =>
  new TextDecoder().decode(await readBytes({ uri }));

/** Null if there is no such file. */
export const readText = (path) =>
  readIfThere(readAsStringAsync, path).catch(() => readLeniently(uriOf(path)));

/** The names of the files and folders in a folder, if it is there. */
export const listFolder = async (path) =>
  (await readIfThere(readDirectoryAsync, path)) ?? [];

/** Removes a file or a whole folder, if it is there. */
export const remove = (path) => deleteAsync(uriOf(path), { idempotent: true });

export async function moveFolder(path, newPath) {
  await makeFolderFor(uriOf(newPath));
  await moveAsync({ from: uriOf(path), to: uriOf(newPath) });
}

/** The folder leaves storage in one step, so that a kill leaves all of it or none. */
export async function removeFolder(path) {
  const to = scratchUri();
  try {
    await makeFolderFor(to);
    await moveAsync({ from: uriOf(path), to });
  } catch {
    // Even a new name can need more space than there is.
    return remove(path);
  }
  return remove({ uri: to }).catch(() => {});
}

/** Removes a folder of temp files whose names began with `name`. */
export const removeTempFolder = (name) => remove({ uri: scratch().uri + name });

export const fileExists = async (path) => exists(path);
export const sizeOf = (tempFile) => fileOf(tempFile).size;
/** An ISO string, or null where that is not kept. */
export function modifiedAt(path) {
  const time = fileOf(path).lastModified;
  return time === null ? null : new Date(time).toISOString();
}
export const readBytes = (source) => fileOf(source).bytes();

export const freeBytes = () => Paths.availableDiskSpace;

const bytesAt = async (source, start, count) =>
  withHandle(source, FileMode.ReadOnly, (handle) => {
    handle.offset = start;
    return handle.readBytes(count);
  });

export const firstBytes = (source, count) => bytesAt(source, 0, count);

/**
 * Its `size`, and `read(start, count)`, which gives fewer bytes at the end. It needs no closing.
 * `partAt(start, bytes)` gives what was read there in the form that is cheapest to append.
 */
export async function openFile(source) {
  const size = sizeOf(source);
  // iOS ends the app if it is told to seek to an absurd place.
  const read = (start, count) => bytesAt(source, Math.min(start, size), count);
  return { size, read, partAt: (_, bytes) => bytes };
}

export const lastBytes = (source, count) =>
  withHandle(source, FileMode.ReadOnly, (handle) => {
    handle.offset = Math.max(0, handle.size - count);
    return handle.readBytes(count);
  });

/** Tells `onUri` where views can load the file, until the returned function is called. */
export function retainFileUri(source, onUri) {
  onUri(fileOf(source).uri);
  return () => {};
}

/** Clears what an earlier run left half done or handed to the share sheet. */
export async function prepareFiles() {
  if (scratch().exists) scratch().delete();
}
