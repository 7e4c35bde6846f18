// After FileSystemPath.swift, FileSystemFile.kt, JavaFile.kt and both
// FileSystemLegacyModules. Paths are the library's own code.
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
    if (phone.isRefused(this.path)) throw new Error("Permission denied");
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

export const legacy = {
  get documentDirectory() {
    return Paths.document.uri;
  },
  get cacheDirectory() {
    return Paths.cache.uri;
  },
  makeDirectoryAsync: async (uri) =>
    new Directory(uri).create({ idempotent: true }),
  // Atomic on iOS only.
  async writeAsStringAsync(uri, text) {
    const [file, bytes] = [new File(uri), new TextEncoder().encode(text)];
    file.claim(true);
    if (isIOS ? phone.step("write") : file.fill("write", bytes))
      throw diskFullError();
    phone.files.set(file.path, bytes);
  },
  // iOS removes the target first. Android renames over it.
  async moveAsync({ from, to }) {
    if (isIOS && Paths.info(to).exists) await legacy.deleteAsync(to);
    phone.step("move");
    if (!Paths.info(from).exists) throw new Error("No such file");
    const [source, target] = [new File(from), new File(to)];
    target.claim(true);
    const moved = (paths) =>
      [source.path, ...inside(source.path, paths)].filter((path) =>
        paths.includes(path),
      );
    const renamed = (path) => path.replace(source.path, target.path);
    for (const path of moved([...phone.files.keys()])) {
      phone.files.set(renamed(path), phone.files.get(path));
      phone.files.delete(path);
    }
    for (const path of moved([...phone.folders])) {
      phone.folders.add(renamed(path)).delete(path);
    }
  },
  async readDirectoryAsync(uri) {
    phone.step("list");
    const { path, exists } = new Directory(uri);
    if (!exists) throw new Error("No such directory");
    const names = inside(path, [...phone.files.keys(), ...phone.folders]).map(
      (each) => each.slice(path.length + 1).split("/")[0],
    );
    // Neither phone lists in the order of writing.
    return [...new Set(names)].sort();
  },
  // iOS refuses bytes that are not UTF-8.
  readAsStringAsync: async (uri) =>
    new TextDecoder("utf-8", { fatal: isIOS }).decode(
      await new File(uri).bytes(),
    ),
  async deleteAsync(uri, { idempotent } = {}) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists || !idempotent)
      new (isDirectory ? Directory : File)(uri).delete();
  },
};
