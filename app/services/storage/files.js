// App storage. A stored file is named by its relative path. A temp file is one
// on its way in or out: `{ uri }` here, `{ blob }` in the browser.
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { v4 as uuid } from "uuid";
import { noSpaceError } from "../../utils/errors";

const scratch = () => new Directory(Paths.cache, "scratch");
const fileOf = (source) =>
  typeof source === "string"
    ? new File(Paths.document, source)
    : new File(source.uri);

function scratchFile(name) {
  scratch().create({ intermediates: true, idempotent: true });
  // The library leaves [ and ] bare, which Android refuses in a URI.
  return new File(scratch().uri + encodeURIComponent(name));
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

export const writeText = async (path, text) =>
  moveToStorage(
    await writeTempFile(new TextEncoder().encode(text), "txt"),
    path,
  );

/** Null if there is no such file. */
export async function readText(path) {
  const file = fileOf(path);
  return file.exists ? new TextDecoder().decode(await file.bytes()) : null;
}

/** The names of the files and folders in a folder, if it is there. */
export async function listFolder(path) {
  const folder = new Directory(Paths.document, path);
  return folder.exists ? folder.list().map(({ name }) => name) : [];
}

/** Removes a file or a whole folder, if it is there. */
export async function remove(path) {
  const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
  if (exists)
    new (isDirectory ? Directory : File)(Paths.document, path).delete();
}

export const fileExists = async (path) => fileOf(path).exists;
export const sizeOf = (tempFile) => fileOf(tempFile).size;
/** Milliseconds since 1970, or null where that is not kept. */
export const modifiedAt = (path) => fileOf(path).lastModified;
export const readBytes = (source) => fileOf(source).bytes();

export const freeBytes = () => Paths.availableDiskSpace;

export const firstBytes = async (source, count) =>
  withHandle(source, FileMode.ReadOnly, (handle) => handle.readBytes(count));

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
