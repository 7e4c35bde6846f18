// A project's folder is first read, which writes nothing, and then repaired.
import { imageMeta } from "image-meta";
import { EXIF_BYTES, readExif } from "../../utils/formats/exif";
import {
  alignmentJson,
  captureJson,
  capturePath,
  captureThumbnail,
  idInName,
  overlayThumbnail,
  projectFolder,
  projectJson,
} from "../../utils/library/paths";
import { overlayFoldersOf, overlayOf } from "../../utils/library/projectRecord";
import {
  assembleRecord,
  rebuildAlignment,
  rebuildCapture,
  rebuildProject,
} from "../../utils/library/rebuild";
import {
  ALIGNMENT,
  captureSchema,
  EXIF_FIELDS,
  fits,
  isCapture,
  OVERLAY,
  PROJECT,
} from "../../utils/library/schema";
import { createPause } from "../../utils/timeSlices";
import {
  firstBytes,
  listFolder,
  modifiedAt,
  moveFolder,
  readBytes,
  remove,
} from "./files";
import { unfinishedAmong } from "./importJournal";
import { holdJson, readJson } from "./jsonFiles";

const ID_LENGTH = 36;
const DRAWABLE_OVERLAYS = ["working.jpg", "working.png", "original.jpg"];
// A located photo stands before the one that it replaces.
const MEDIA_ENDINGS = ["located.jpg", "jpg", "mov", "mp4", "webm"];

// A zip stands in for it, when a folder is read from there.
const STORAGE = { listFolder, readJson, firstBytes, modifiedAt };

async function listOverlay(folder, disk) {
  const names = await disk.listFolder(folder);
  const name = DRAWABLE_OVERLAYS.find((each) => names.includes(each));
  const uri = name && `${folder}/${name}`;
  // A Save writes the thumbnail last.
  const isWhole = uri && names.includes(overlayThumbnail(uri).split("/").pop());
  return { folder, uri, isWhole };
}

/** What the `names` alone tell: the `overlays`, the `captures`, and the `leftovers` of a kill. */
async function listProject(projectId, disk, pause) {
  const folder = projectFolder(projectId);
  const names = new Set(await disk.listFolder(folder));
  const [overlays, captures, leftovers] = [[], [], []];
  for (const name of await unfinishedAmong(projectId, names)) {
    names.delete(name);
    leftovers.push(`${folder}/${name}`);
  }
  const ids = [...names].map((name) => name.slice(0, ID_LENGTH));
  for (const id of new Set(ids)) {
    await pause();
    const has = (ending) => names.has(`${id}.${ending}`);
    const ending = MEDIA_ENDINGS.find(has);
    const files = { id, projectId, hasJson: has("json") };
    files.kind = ending && (ending.endsWith("jpg") ? "photo" : "video");
    files.fileUri = ending && capturePath(files, ending);
    files.thumbUri = has("thumb.jpg") ? captureThumbnail(files) : null;
    if (files.fileUri || files.thumbUri) captures.push(files);
    // A capture's JSON is written first and deleted last.
    else if (files.hasJson) leftovers.push(captureJson(files));
    else if (names.has(id) && idInName(id))
      overlays.push(await listOverlay(`${folder}/${id}`, disk));
    if (has("located.jpg") && has("jpg"))
      leftovers.push(capturePath(files, "jpg"));
  }
  return { names, overlays, captures, leftovers };
}

/** A project's overlay fields from a picture in its folder, if none of the `sources` has them. */
async function askOverlay(overlays, sources) {
  const { uri } = overlays.find(({ isWhole }) => isWhole) ?? overlays[0] ?? {};
  if (!uri || sources.some((each) => fits(OVERLAY, overlayOf(each)))) return {};
  const bytes = await readBytes(uri);
  try {
    const { width, height } = imageMeta(bytes);
    return { overlayUri: uri, overlayWidth: width, overlayHeight: height };
  } catch {
    return { overlayUri: uri };
  }
}

/** What a capture's own file tells, if none of the `sources` describes that file. */
async function askCapture({ kind, fileUri }, sources, disk) {
  const isTold = (each) => each.fileUri === fileUri && fits(EXIF_FIELDS, each);
  if (!fileUri || sources.some(isTold)) return {};
  const exif =
    kind === "photo" && readExif(await disk.firstBytes(fileUri, EXIF_BYTES));
  return { takenAt: disk.modifiedAt(fileUri), ...exif };
}

/** Whether a row of the index spares reading the capture's JSON. */
const isCurrent = (row, files, overlays) =>
  files.hasJson &&
  isCapture(row) &&
  row.fileUri === files.fileUri &&
  row.thumbUri === files.thumbUri &&
  overlays.some(({ uri }) => uri === row.alignmentSnapshot.overlay.uri);

/**
 * The project's `record`, if one is there, and the `jsons` that were read for it, by path.
 * The `copy` fills gaps in those, and brings back nothing that the folder lacks.
 */
export async function readFolder(id, copy, disk = STORAGE) {
  const pause = createPause();
  const listed = await listProject(id, disk, pause);
  const { names, overlays } = listed;
  const jsons = new Map();
  async function sourcesOf(path, copied) {
    jsons.set(path, await disk.readJson(path));
    return [jsons.get(path).record, copied].filter(Boolean);
  }
  const isThere =
    names.has("project.json") ||
    listed.captures.length > 0 ||
    overlays.some(({ isWhole }) => isWhole) ||
    (copy.project && names.size > 0);
  if (!isThere) return { ...listed, jsons };

  const [projects, alignments] = await Promise.all([
    sourcesOf(projectJson(id), copy.project),
    sourcesOf(alignmentJson(id), copy.alignment),
  ]);
  const overlay = await askOverlay(overlays, projects);
  const project = rebuildProject(id, [...projects, overlay]);
  const alignment = rebuildAlignment(project, alignments);
  const rows = new Map(copy.captures.map((row) => [row?.id, row]));
  const captures = [];
  let guessedCount = 0;
  for (const files of listed.captures) {
    await pause();
    const row = rows.get(files.id);
    if (copy.isIndex && isCurrent(row, files, overlays)) captures.push(row);
    else {
      const sources = await sourcesOf(captureJson(files), row);
      if (sources.length === 0) guessedCount++;
      sources.push(await askCapture(files, sources, disk));
      captures.push(rebuildCapture(files, sources, project, alignment));
    }
  }
  const record = assembleRecord(project, alignment, captures);
  return { ...listed, record, jsons, guessedCount };
}

/** Makes the folder say what was read from it. Resolves to the ids of the projects that this adds. */
export async function repairFolder(id, found) {
  const { record, jsons, overlays, leftovers } = found;
  for (const path of leftovers) await remove(path);
  if (!record) return remove(projectFolder(id)).then(() => []);
  function mend(path, schema, part) {
    const json = jsons.get(path);
    if (!json) return;
    // A kill can leave a located photo that its JSON does not name yet.
    if (!fits(schema, json.record) || json.record.fileUri !== part.fileUri)
      holdJson(path, part);
  }
  for (const capture of record.captures)
    mend(captureJson(capture), captureSchema(capture.kind), capture);
  mend(alignmentJson(id), ALIGNMENT, record.alignment);
  mend(projectJson(id), PROJECT, record.project);

  const named = overlayFoldersOf(record);
  const addedIds = [];
  for (const { folder, isWhole } of overlays) {
    if (named.has(folder)) continue;
    if (isWhole) {
      // Nothing tells which captures it belongs to, so it becomes a project.
      const newId = idInName(folder);
      await moveFolder(folder, `${projectFolder(newId)}/${newId}`);
      addedIds.push(newId);
    } else await remove(folder);
  }
  return addedIds;
}
