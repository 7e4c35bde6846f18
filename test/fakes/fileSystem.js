// After FileSystemPath.swift, FileSystemFile.kt and JavaFile.kt. Paths are the library's own code.
import { PathUtilities } from "../../node_modules/expo-file-system/src/pathUtilities";
import phone, { diskFullError, isIOS } from "./phone";

const inside = (folder, paths) =>
  [...paths].filter((path) => path.startsWith(`${folder}/`));
const isFolder = (path) =>
  phone.folders.has(path) ||
  inside(path, [...phone.files.keys(), ...phone.folders]).length > 0;

class Entry {
  constructor(...parts) {
    this.uri = PathUtilities.join(...parts);
  }
  get path() {
    if (!isIOS && /[[\]^|{}]/.test(this.uri))
      throw new Error("Illegal character in path");
    return phone.pathOf(this.uri);
  }
  get name() {
    return PathUtilities.basename(this.uri);
  }
  get parentDirectory() {
    return new Directory(PathUtilities.dirname(this.uri));
  }
  delete() {
    phone.step("delete");
    if (!this.exists)
      throw new Error(
        "Unable to delete file or directory: path does not exist",
      );
    // A folder goes file by file, so a fault can leave part of it.
    for (const path of inside(this.path, phone.files.keys())) {
      phone.files.delete(path);
      phone.step("delete");
    }
    for (const set of [phone.files, phone.folders])
      [this.path, ...inside(this.path, set.keys())].forEach((path) =>
        set.delete(path),
      );
  }
}

export class Directory extends Entry {
  constructor(...parts) {
    super(...parts);
    this.uri = this.uri.replace(/\/?$/, "/");
  }
  get exists() {
    return isFolder(this.path);
  }
  create({ idempotent } = {}) {
    phone.step("mkdir");
    if (this.exists && !idempotent) throw new Error("Directory already exists");
    phone.folders.add(this.path);
  }
  list() {
    phone.step("list");
    if (isIOS && !this.exists) throw new Error("No such directory");
    const names = inside(this.path, [...phone.files.keys(), ...phone.folders])
      .map((path) => path.slice(this.path.length + 1).split("/")[0])
      // Neither phone lists in the order of writing.
      .sort();
    return [...new Set(names)].map(
      (name) =>
        new (isFolder(`${this.path}/${name}`) ? Directory : File)(
          this.uri,
          name,
        ),
    );
  }
}

export class File extends Entry {
  get exists() {
    return phone.files.has(this.path);
  }
  get size() {
    return phone.files.get(this.path)?.length ?? 0;
  }
  get lastModified() {
    return phone.modified.get(this.path) ?? null;
  }
  contents() {
    if (!this.exists) throw new Error("No such file");
    return phone.files.get(this.path);
  }
  claim(overwrite) {
    if (!this.parentDirectory.exists) throw new Error("No such directory");
    if (this.exists && !overwrite)
      throw new Error("Destination already exists");
  }
  /** Not atomic: half of the bytes are there when the step fails. */
  fill(name, bytes) {
    if (!phone.isDead)
      phone.files.set(this.path, bytes.slice(0, bytes.length >> 1));
    const isFull = phone.step(name);
    if (!isFull) phone.files.set(this.path, bytes.slice());
    return isFull;
  }
  write(bytes) {
    this.claim(true);
    // Android ignores a short write.
    if (this.fill("write", bytes) && isIOS) throw diskFullError();
  }
  async bytes() {
    phone.step("read");
    return this.contents().slice();
  }
  async copy(target, { overwrite } = {}) {
    target.claim(overwrite);
    if (target.fill("copy", this.contents())) throw diskFullError();
  }
  async move(target, { overwrite } = {}) {
    // Overwriting is not atomic.
    if (overwrite && target.exists) target.delete();
    phone.step("move");
    target.claim(false);
    phone.files.set(target.path, this.contents());
    phone.modified.set(target.path, Date.now());
    phone.files.delete(this.path);
    this.uri = target.uri;
  }
  open() {
    phone.step("open");
    const bytes = this.contents();
    const handle = phone.nativeObject({ size: bytes.length, offset: 0 });
    handle.readBytes = (count) =>
      bytes.slice(handle.offset, handle.offset + count);
    handle.writeBytes = (more) => {
      if (phone.step("write")) throw diskFullError();
      phone.files.set(
        this.path,
        new Uint8Array(Buffer.concat([this.contents(), more])),
      );
    };
    handle.close = handle.release;
    return handle;
  }
}

export const FileMode = { ReadOnly: "r", Append: "wa" };

export const Paths = {
  join: PathUtilities.join,
  get document() {
    return new Directory(`file://${phone.container}/Documents`);
  },
  get cache() {
    return new Directory(`file://${phone.container}/Caches`);
  },
  get availableDiskSpace() {
    return phone.freeBytes;
  },
  info(uri) {
    const isDirectory = isFolder(phone.pathOf(uri));
    return {
      exists: isDirectory || phone.files.has(phone.pathOf(uri)),
      isDirectory,
    };
  },
};
