// Reads a project from its folder. The index and the older formats only spare
// reads and fill gaps: they bring back nothing that the folder lacks.
import { imageMeta } from "image-meta";
import { shallow } from "zustand/shallow";
import { readExif } from "../../utils/formats/exif";
import {
  alignmentJson,
  captureJson,
  capturePath,
  captureThumbnail,
  folderOf,
  idInName,
  overlayThumbnail,
  projectFolder,
  projectJson,
} from "../../utils/library/paths";
import { overlayFoldersOf, overlayOf } from "../../utils/library/projectRecord";
import {
  rebuildCapture,
  rebuildRecord,
  upgradeCapture,
} from "../../utils/library/rebuild";
import {
  ALIGNMENT,
  fits,
  isCapture,
  OVERLAY,
  PROJECT,
  TAKE,
} from "../../utils/library/schema";
import { createPause } from "../../utils/timeSlices";
import { firstBytes, listFolder, modifiedAt, readBytes } from "./files";
import { holdJson, readJson } from "./jsonFiles";

// The app writes its EXIF first, and it is shorter than this.
const EXIF_BYTES = 2048;
const DRAWABLE_OVERLAYS = ["working.jpg", "working.png", "original.jpg"];
// A located photo stands before the one that it replaces.
const MEDIA_ENDINGS = ["located.jpg", "jpg", "mov", "mp4", "webm"];

/** Null unless the folder holds a picture to draw. One of `known` saves reading it. */
async function describeOverlay(folder, known) {
  const names = await listFolder(folder);
  const name = DRAWABLE_OVERLAYS.find((each) => names.includes(each));
  if (!name) return null;
  const uri = `${folder}/${name}`;
  const size = known.find((each) => each?.uri === uri && fits(OVERLAY, each));
  const bytes = size ? null : await readBytes(uri);
  try {
    const { width, height } = size ?? imageMeta(bytes);
    // A Save writes the thumbnail last.
    const isFinished = names.includes(overlayThumbnail(uri).split("/").pop());
    return { uri, width, height, isFinished, writtenAt: modifiedAt(uri) };
  } catch {
    return null;
  }
}

/** What the names alone tell of a capture. */
function filesOf(identity, endings) {
  const ending = MEDIA_ENDINGS.find((each) => endings.includes(each));
  const hasThumbnail = endings.includes("thumb.jpg");
  return {
    ...identity,
    ...(ending && { kind: ending.endsWith("jpg") ? "photo" : "video" }),
    ...(ending && { fileUri: capturePath(identity, ending) }),
    thumbUri: hasThumbnail ? captureThumbnail(identity) : null,
  };
}

async function toldByFile({ kind, fileUri }) {
  if (!fileUri) return [];
  const start = kind === "photo" && (await firstBytes(fileUri, EXIF_BYTES));
  return [start ? readExif(start) : {}, { takenAt: modifiedAt(fileUri) }];
}

/** A capture, perhaps with no take yet, from its JSON as `found` and the other `rows`. */
async function captureFrom(files, found, rows, { copies, overlays }) {
  const sources = [found.record, ...rows].filter(Boolean).map(upgradeCapture);
  const take = sources.find((each) => fits(TAKE, each.take))?.take;
  const first = { ...sources[0], ...files, take };
  if (first.fileUri === sources[0]?.fileUri && isCapture({ ...first, take: 1 }))
    return first;
  const told = await toldByFile(files);
  return rebuildCapture(files, [...sources, ...told], copies, overlays);
}

const byId = (rows) =>
  new Map(
    rows.map((row) => [idInName(row?.id) ?? idInName(row?.fileUri), row]),
  );

/**
 * `{ record, leftovers, spares, guessedCount }`; `{ isNewer }`; or `{}` if no project is there.
 * `spares` are whole old photos that nothing names. JSON that needs writing anew is held.
 */
export async function readProjectFolder(projectId, indexed, older) {
  const folder = projectFolder(projectId);
  const [names, own, view] = await Promise.all([
    listFolder(folder),
    readJson(projectJson(projectId)),
    readJson(alignmentJson(projectId)),
  ]);
  if (own.isNewer || view.isNewer || older.stored.isNewer)
    return { isNewer: true };
  if (names.length === 0 || older.isDeleted) return {};
  const pause = createPause();
  const trash = new Set(older.trash);
  const leftovers = [];
  const overlayFolders = [];
  const endingsById = {};
  for (let at = 0; at < names.length; at++) {
    if (at % 100 === 0) await pause();
    const [name, path] = [names[at], `${folder}/${names[at]}`];
    const id = idInName(name);
    if (trash.has(path)) leftovers.push(path);
    else if (id === name) overlayFolders.push(path);
    else if (id) (endingsById[id] ??= []).push(name.slice(id.length + 1));
  }

  const copies = [
    { project: own.record, alignment: view.record },
    indexed,
    ...older.copies,
  ];
  const known = [overlayOf(own.record ?? {})].concat(
    indexed.captures.map((row) => row?.alignmentSnapshot?.overlay),
  );
  const described = overlayFolders.map((each) => describeOverlay(each, known));
  const overlays = (await Promise.all(described)).filter(Boolean);
  const [indexRows, olderRows] = [byId(indexed.captures), byId(older.captures)];
  const captures = [];
  const rewrites = new Map();
  let guessedCount = 0;
  for (const [id, endings] of Object.entries(endingsById)) {
    await pause();
    const files = filesOf({ id, projectId }, endings);
    const row = indexRows.get(id);
    // The JSON is written first and deleted last.
    if (!files.fileUri && !files.thumbUri) leftovers.push(captureJson(files));
    if (!files.fileUri && !files.thumbUri) continue;
    if (endings.includes("located.jpg") && endings.includes("jpg"))
      leftovers.push(capturePath(files, "jpg"));
    const isIndexed =
      !older.isThere &&
      endings.includes("json") &&
      isCapture(row) &&
      shallow(row, { ...row, ...files }) &&
      overlayFolders.includes(folderOf(row.alignmentSnapshot.overlay.uri));
    if (isIndexed) captures.push(row);
    if (isIndexed) continue;
    const found = await readJson(captureJson(files));
    if (found.isNewer) return { isNewer: true };
    const rows = [row, olderRows.get(id)];
    captures.push(await captureFrom(files, found, rows, { copies, overlays }));
    if (!found.record && !rows.some(Boolean)) guessedCount++;
    if (
      !isCapture(found.record) ||
      found.record.fileUri !== captures.at(-1).fileUri ||
      found.isDamaged
    )
      rewrites.set(id, found);
  }

  const finished = overlays.filter(({ isFinished }) => isFinished);
  const isNamed = own.text !== null || older.stored.record || older.hasFailed;
  if (!isNamed && captures.length + finished.length === 0) return {};
  const record = rebuildRecord(projectId, copies, captures, overlays);

  // What failed to read may be whole next time, so no guess is written over it.
  const isUnsure = older.hasFailed && !own.record;
  const rewrite = (path, value, found) =>
    isUnsure || found.hasFailed || holdJson(path, value, found);
  for (const capture of record.captures)
    if (rewrites.has(capture.id))
      rewrite(captureJson(capture), capture, rewrites.get(capture.id));
  if (view.isDamaged || !fits(ALIGNMENT, view.record))
    rewrite(alignmentJson(projectId), record.alignment, view);
  if (own.isDamaged || !fits(PROJECT, own.record))
    rewrite(projectJson(projectId), record.project, own);

  const hasFailed = [own, view, ...rewrites.values()].some(
    (each) => each.hasFailed,
  );
  if (isUnsure || hasFailed) return { record, isUnsure: true };
  const needed = overlayFoldersOf(record);
  const unnamed = overlayFolders.filter((each) => !needed.has(each));
  const spares = finished.filter(({ uri }) => unnamed.includes(folderOf(uri)));
  leftovers.push(
    ...unnamed.filter(
      (each) => !spares.some(({ uri }) => uri.startsWith(each)),
    ),
  );
  return { record, leftovers, spares, guessedCount };
}
