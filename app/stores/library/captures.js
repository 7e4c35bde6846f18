// How a photo or a video becomes files of its project's folder.
import { v4 as uuid } from "uuid";
import {
  deleteTempFile,
  copyToTempFile,
  editHeader,
  moveToStorage,
  remove,
} from "../../services/storage/files";
import {
  readJson,
  removeJson,
  writeJson,
  writeOrHoldJson,
} from "../../services/storage/jsonFiles";
import { whilePending } from "../../services/storage/pendingFiles";
import { inOrientation } from "../../utils/geometry/alignment";
import { exifFor } from "../../utils/formats/exif";
import { withExif } from "../../utils/formats/jpeg";
import {
  captureJson,
  capturePath,
  captureThumbnail,
  locatedPhoto,
} from "../../utils/library/paths";
import {
  captureIn,
  lastTakeOf,
  overlayOf,
  trimOf,
  withCapture,
  withNewCapture,
} from "../../utils/library/projectRecord";
import { isCapture } from "../../utils/library/schema";
import { changeRecord, putRecord, recordOf } from "./records";

export const captureOf = (projectId, captureId) =>
  captureIn(recordOf(projectId), captureId);

/** What is known of a capture at the moment of the press. */
export function createPendingCapture({ projectId, ...alignment }, orientation) {
  const { project } = recordOf(projectId);
  return {
    id: uuid(),
    projectId,
    takenAt: new Date().toISOString(),
    alignmentSnapshot: {
      ...inOrientation(alignment, orientation),
      overlay: overlayOf(project),
      trim: trimOf(project),
    },
  };
}

const placeOf = (fix) => ({ lat: fix?.lat ?? null, lon: fix?.lon ?? null });
const stamped = (tempFile, capture, fix) =>
  editHeader(tempFile, "jpg", (bytes) =>
    withExif(bytes, exifFor(capture, fix)),
  );

/** As its JSON has it: the index that it was shown from may be behind. */
export async function storedCapture(shown) {
  const { record } = await readJson(captureJson(shown));
  const stored = {
    ...record,
    fileUri: shown.fileUri,
    thumbUri: shown.thumbUri,
  };
  const differs = JSON.stringify(stored) !== JSON.stringify(shown);
  return differs && isCapture(stored) ? stored : shown;
}

/** `change` gets the capture in the write's turn, unless it is deleted, and gives it as it is stored then. */
export const changeCapture = ({ projectId, id }, change) =>
  putRecord(projectId, async (record) => {
    const shown = captureIn(record, id);
    const changed = shown && (await change(await storedCapture(shown)));
    return changed === shown ? record : withCapture(record, changed);
  });

export const refreshCapture = (capture) =>
  changeCapture(capture, (stored) => stored);

/** Never rejects: a capture is not given up for want of a `thumb`, which is a temp file or null. */
export const storeThumbnail = (identity, thumb) =>
  changeCapture(identity, async (capture) => {
    const path = captureThumbnail(capture);
    const moving = thumb && moveToStorage(thumb, path).then(() => path);
    const thumbUri = (await moving?.catch(() => null)) ?? null;
    return thumbUri === capture.thumbUri ? capture : { ...capture, thumbUri };
  }).finally(() => deleteTempFile(thumb));

/** `onStored` is called once the capture is safe, which does not wait for its thumbnail. */
async function addCapture(fields, file, thumbnail, onStored) {
  const thumbUri = captureThumbnail(fields);
  const json = captureJson(fields);
  async function write(record) {
    const take = lastTakeOf(record) + 1;
    const capture = { ...fields, take, thumbUri, registration: null };
    // First, so that no kill leaves the file without what is known of it.
    await writeOrHoldJson(json, capture);
    try {
      await moveToStorage(await file, capture.fileUri);
    } catch (error) {
      await removeJson(json);
      throw error;
    }
    return withNewCapture(record, capture);
  }
  await whilePending(thumbUri, async () => {
    await changeRecord(fields.projectId, write, onStored).catch(
      async (error) => {
        deleteTempFile(await thumbnail);
        throw error;
      },
    );
    await storeThumbnail(fields, await thumbnail);
  });
}

export function addPhoto(pending, photo, fix, onStored) {
  const { file, thumb, width, height } = photo;
  const fields = {
    ...pending,
    kind: "photo",
    fileUri: capturePath(pending, "jpg"),
    width,
    height,
    durationMs: null,
    ...placeOf(fix),
  };
  // Stamped while the JSON is written; a fault is thrown from there.
  const stamping = stamped(file, fields, fix);
  stamping.catch(() => {});
  return addCapture(fields, stamping, thumb, onStored);
}

export function addVideo(pending, video, onStored) {
  const { file, thumb, extension, width, height, durationMs } = video;
  const fields = {
    ...pending,
    kind: "video",
    fileUri: capturePath(pending, extension),
    width,
    height,
    durationMs,
    ...placeOf(null),
  };
  return addCapture(fields, file, thumb, onStored);
}

/** Writes a second file before the first goes, so the photo is never at risk. */
export async function addPosition(pending, fix) {
  let replaced;
  await changeCapture(pending, async (capture) => {
    const fileUri = locatedPhoto(capture);
    const copy = await copyToTempFile(capture.fileUri);
    await moveToStorage(await stamped(copy, capture, fix), fileUri);
    const located = { ...capture, fileUri, ...placeOf(fix) };
    await writeOrHoldJson(captureJson(located), located);
    replaced = capture.fileUri;
    return located;
  });
  // The next launch removes one that resists.
  if (replaced) await remove(replaced).catch(() => {});
}

/** `change` gets the current registration in the write's turn, and gives the next. The user's own changes are dated. */
export const saveRegistration = (projectId, id, change, { byUser } = {}) =>
  changeCapture({ projectId, id }, async (capture) => {
    const registration = change(capture.registration);
    if (registration === capture.registration) return capture;
    const changed = { ...capture, registration };
    if (byUser) changed.changedAt = new Date().toISOString();
    await writeJson(captureJson(capture), changed);
    return changed;
  });
