// Reads a project from its folder. The index and the older formats only spare
// reads and fill gaps: they bring back nothing that the folder lacks.
import { imageMeta } from "image-meta";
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
} from "../../utils/library/schema";
import { createPause } from "../../utils/timeSlices";
import { firstBytes, listFolder, modifiedAt, readBytes } from "./files";
import { holdJson, readJson } from "./jsonFiles";

// The app writes its EXIF first, and it is shorter than this.
const EXIF_BYTES = 2048;
const ID_LENGTH = 36;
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

/** A capture, perhaps with no take yet, from the `rows` that tell of it and else from its file. */
async function captureFrom(files, rows, copies, overlays) {
  const { kind, fileUri } = files;
  const sources = rows.filter(Boolean).map(upgradeCapture);
  const isTold = (row) =>
    row.fileUri === fileUri && isCapture({ ...row, take: 1 });
  if (fileUri && !sources.some(isTold)) {
    if (kind === "photo")
      sources.push(readExif(await firstBytes(fileUri, EXIF_BYTES)));
    sources.push({ takenAt: modifiedAt(fileUri) });
  }
  return rebuildCapture(files, sources, copies, overlays);
}

const isCurrent = (row, files, overlays) =>
  isCapture(row) &&
  row.fileUri === files.fileUri &&
  row.thumbUri === files.thumbUri &&
  overlays.some(({ uri }) => uri === row.alignmentSnapshot.overlay.uri);

const byId = (rows) =>
  new Map(
    rows.map((row) => [idInName(row?.id) ?? idInName(row?.fileUri), row]),
  );

/** Gives the captures, and adds to `found` their `leftovers` and the `jsons` that had to be read. */
async function readCaptures(
  projectId,
  names,
  { indexed, older, copies, overlays },
  found,
) {
  const pause = createPause();
  const endingsById = {};
  for (const name of names)
    if (name[ID_LENGTH] === ".")
      (endingsById[name.slice(0, ID_LENGTH)] ??= []).push(
        name.slice(ID_LENGTH + 1),
      );
  const [indexRows, olderRows] = [byId(indexed.captures), byId(older.captures)];
  const captures = [];
  for (const [id, endings] of Object.entries(endingsById)) {
    await pause();
    const files = filesOf({ id, projectId }, endings);
    const row = indexRows.get(id);
    if (endings.includes("located.jpg") && endings.includes("jpg"))
      found.leftovers.push(capturePath(files, "jpg"));
    // The JSON is written first and deleted last.
    if (!files.fileUri && !files.thumbUri)
      found.leftovers.push(captureJson(files));
    else if (
      !older.isThere &&
      endings.includes("json") &&
      isCurrent(row, files, overlays)
    )
      captures.push(row);
    else {
      const json = await readJson(captureJson(files));
      const rows = [json.record, row, olderRows.get(id)];
      captures.push(await captureFrom(files, rows, copies, overlays));
      found.jsons.set(captureJson(files), json);
      if (!rows.some(Boolean)) found.guessedCount++;
    }
  }
  return captures;
}

/**
 * `{ record, leftovers, spares, guessedCount }`; `{ isNewer }`; or `{}` if no project is there.
 * `spares` are whole old photos that nothing names. JSON that needs writing anew is held.
 */
export async function readProjectFolder(projectId, indexed, older) {
  const folder = projectFolder(projectId);
  const [listed, own, view] = await Promise.all([
    listFolder(folder),
    readJson(projectJson(projectId)),
    readJson(alignmentJson(projectId)),
  ]);
  if (own.isNewer || older.stored.isNewer) return { isNewer: true };
  if (listed.length === 0 || older.isDeleted) return {};
  const leftovers = older.trash.filter((path) => folderOf(path) === folder);
  const names = listed.filter(
    (name) => !leftovers.includes(`${folder}/${name}`),
  );
  const folders = names
    .filter((name) => name.length === ID_LENGTH && idInName(name))
    .map((name) => `${folder}/${name}`);
  const known = indexed.captures
    .map((row) => row?.alignmentSnapshot?.overlay)
    .concat(overlayOf(own.record ?? {}));
  const described = folders.map((each) => describeOverlay(each, known));
  const overlays = (await Promise.all(described)).filter(Boolean);
  const finished = overlays.filter(({ isFinished }) => isFinished);
  const copies = [
    { project: own.record, alignment: view.record },
    indexed,
    ...older.copies,
  ];
  const found = { leftovers, jsons: new Map(), guessedCount: 0 };
  const captures = await readCaptures(
    projectId,
    names,
    { indexed, older, copies, overlays },
    found,
  );
  const isNamed = own.text !== null || older.stored.record || older.hasFailed;
  if (!isNamed && captures.length + finished.length === 0) return {};
  const record = rebuildRecord(projectId, copies, captures, overlays);

  const reads = [own, view, ...found.jsons.values()];
  if (reads.some(({ isNewer }) => isNewer)) return { isNewer: true };
  // What failed to read may be whole next time, so no guess is written over it.
  if (
    reads.some(({ hasFailed }) => hasFailed) ||
    (older.hasFailed && !own.record)
  )
    return { record, isUnsure: true };
  for (const capture of record.captures) {
    const json = found.jsons.get(captureJson(capture));
    if (
      json &&
      !(isCapture(json.record) && json.record.fileUri === capture.fileUri)
    )
      holdJson(captureJson(capture), capture, json);
  }
  if (!fits(ALIGNMENT, view.record))
    holdJson(alignmentJson(projectId), record.alignment, view);
  if (!fits(PROJECT, own.record))
    holdJson(
      projectJson(projectId),
      record.project,
      own.text ? own : older.stored,
    );

  const needed = overlayFoldersOf(record);
  const spares = finished
    .map(({ uri }) => folderOf(uri))
    .filter((each) => !needed.has(each));
  leftovers.push(
    ...folders.filter((each) => !needed.has(each) && !spares.includes(each)),
  );
  return { ...found, record, spares };
}
