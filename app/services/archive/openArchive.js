// A project's zip, read as the folder that it will become. Nothing in it is trusted.
import { noSpaceError, UserError } from "../../utils/errors";
import { concatBytes } from "../../utils/formats/bytes";
import {
  damagedZipError,
  readDirectory,
} from "../../utils/formats/zip/directory";
import { unpackEntry } from "../../utils/formats/zip/unpack";
import {
  checkDetails,
  checkEntryName,
  checkLimits,
  checkPaths,
  isProjectFile,
  isProjectId,
  totalSize,
  withoutTake,
} from "../../utils/library/archiveRules";
import {
  alignmentJson,
  extensionOf,
  projectFolder,
} from "../../utils/library/paths";
import { fits, PROJECT } from "../../utils/library/schema";
import { recordFrom } from "../../utils/library/versions";
import {
  appendToTempFile,
  deleteTempFile,
  freeBytes,
  moveToStorage,
  openFile,
  writeTempFile,
} from "../storage/files";
import { readFolder } from "../storage/projectFolder";

const PROJECT_JSON = "project.json";
const MAC_METADATA = /(^|\/)(__MACOSX\/|\._)/;

const foreignError = (message = "Choose a file that Export project made.") =>
  new UserError("This zip is not a project", message);

/** By their names in the project's folder, however deep in the zip that lies. */
function projectEntries(listed) {
  listed.forEach(({ name }) => checkEntryName(name));
  const entries = listed.filter(({ name }) => !MAC_METADATA.test(name));
  const roots = entries
    .filter(({ name }) => name.split("/").pop() === PROJECT_JSON)
    .map(({ name }) => name.slice(0, -PROJECT_JSON.length));
  if (roots.length === 0) throw foreignError();
  if (roots.length > 1)
    throw foreignError("It holds several. Zip each one's folder by itself.");
  checkLimits(entries.filter(({ name }) => !name.endsWith("/")));
  return new Map(
    entries
      .filter(({ name }) => name.startsWith(roots[0]))
      .map((entry) => [withoutTake(entry.name.slice(roots[0].length)), entry])
      .filter(([name]) => isProjectFile(name)),
  );
}

/** Gives the project's `id` after reading little. `read` and `copy` do the long work. */
export async function openArchive(tempFile, pause) {
  const file = await openFile(tempFile);
  const entries = projectEntries(await readDirectory(file, pause));

  async function bytesOf(entry) {
    const parts = [];
    await unpackEntry(file, entry, (bytes) => parts.push(bytes), pause);
    return concatBytes(parts);
  }
  async function jsonOf(name) {
    if (!entries.has(name)) return {};
    const text = new TextDecoder().decode(await bytesOf(entries.get(name)));
    const json = await recordFrom("library", Promise.resolve(text));
    if (json.isNewer)
      throw new UserError(
        "This project is from a newer version",
        "Update the app, then import it again.",
      );
    return json;
  }

  const { record: project } = await jsonOf(PROJECT_JSON);
  if (!fits(PROJECT, project) || !isProjectId(project.id)) throw foreignError();
  checkDetails(project);
  const folder = projectFolder(project.id);
  const nameOf = (path) => path.slice(folder.length + 1);
  const entryAt = (path) => entries.get(nameOf(path));
  const paths = [...entries.keys()].map((name) => `${folder}/${name}`);

  const disk = {
    listFolder: (inner) =>
      paths
        .filter((path) => path.startsWith(`${inner}/`))
        .map((path) => path.slice(inner.length + 1).split("/")[0]),
    async readJson(path) {
      const { record, isDamaged } = await jsonOf(nameOf(path));
      if (isDamaged) throw damagedZipError(`“${nameOf(path)}”`);
      if (record) checkPaths(project.id, nameOf(path), record);
      return { record };
    },
    firstBytes: (path) => bytesOf(entryAt(path)),
    modifiedAt: () => null,
  };

  async function copyOne(path, onBytes) {
    let copy = await writeTempFile(new Uint8Array(0), extensionOf(path));
    async function append(bytes, place) {
      const part = place === null ? bytes : file.partAt(place, bytes);
      copy = await appendToTempFile(copy, part);
      onBytes(bytes.length);
    }
    try {
      await unpackEntry(file, entryAt(path), append, pause);
    } catch (error) {
      deleteTempFile(copy);
      throw error;
    }
    await moveToStorage(copy, path);
  }

  return {
    id: project.id,
    /** Where each of its files would be stored. */
    paths,
    async read() {
      const { record, jsons, captures } = await readFolder(
        project.id,
        { captures: [] },
        disk,
      );
      const lost = captures.filter(({ fileUri }) => !fileUri);
      return {
        ...record,
        alignedAt: jsons.get(alignmentJson(project.id)).record?.changedAt,
        lostIds: new Set(lost.map(({ id }) => id)),
      };
    },
    async copy(wanted, onProgress) {
      const total = totalSize(wanted.map(entryAt));
      if (total > freeBytes()) throw noSpaceError();
      let done = 0;
      for (const path of wanted)
        await copyOne(path, (count) =>
          onProgress((done += count) / total || 0),
        );
    },
  };
}
