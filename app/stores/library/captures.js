// How a photo or a video becomes a file and a row of its project.
import { v4 as uuid } from "uuid";
import {
  deleteTempFile,
  copyToTempFile,
  editHeader,
  moveToStorage,
} from "../../services/storage/files";
import { whilePending } from "../../services/storage/pendingFiles";
import { writeCaptureSidecar } from "../../services/storage/sidecars";
import { inOrientation } from "../../utils/geometry/alignment";
import { exifFor } from "../../utils/formats/exif";
import { withExif } from "../../utils/formats/jpeg";
import {
  capturePath,
  captureSidecar,
  captureThumbnail,
  locatedPhoto,
} from "../../utils/library/paths";
import {
  captureIn,
  markUpdated,
  overlayOf,
  withTrash,
} from "../../utils/library/projectRecord";
import { withRollback, changeRecord, putRecord, recordOf } from "./records";

export const captureOf = (projectId, captureId) =>
  captureIn(recordOf(projectId), captureId);

/** What is known of a capture at the moment of the press. */
export function createPendingCapture({ projectId, ...alignment }, orientation) {
  return {
    id: uuid(),
    projectId,
    takenAt: new Date().toISOString(),
    alignmentSnapshot: {
      ...inOrientation(alignment, orientation),
      overlay: overlayOf(recordOf(projectId).project),
    },
  };
}

const placeOf = (fix) => ({ lat: fix?.lat ?? null, lon: fix?.lon ?? null });
const stamped = (tempFile, capture, fix) =>
  editHeader(tempFile, "jpg", (bytes) =>
    withExif(bytes, exifFor(capture, fix)),
  );

/** The record with `fields` changed in one capture. Its sidecar is written first, so that it is never behind. */
async function withCaptureFields(record, capture, fields) {
  const changed = { ...capture, ...fields };
  await writeCaptureSidecar(changed);
  const captures = record.captures.map((each) =>
    each === capture ? changed : each,
  );
  return { ...record, captures };
}

/** `change` gets the capture in the write's turn, and gives the fields that differ, or null. */
const changeCapture = (projectId, captureId, change) =>
  putRecord(projectId, (record) => {
    const capture = captureIn(record, captureId);
    const fields = capture && change(capture);
    return fields ? withCaptureFields(record, capture, fields) : record;
  });

/** Never rejects: a capture is not given up for want of a thumbnail. */
async function addThumbnail({ projectId, id, thumbUri }, thumbnail) {
  const thumb = await thumbnail;
  const isStored =
    thumb &&
    (await moveToStorage(thumb, thumbUri).then(
      () => true,
      () => false,
    ));
  if (!isStored)
    await changeCapture(projectId, id, () => ({ thumbUri: null })).catch(
      () => {},
    );
}

/** `onStored` is called once the capture is safe, which does not wait for its thumbnail. */
async function addCapture(fields, file, thumbnail, onStored) {
  const thumbUri = captureThumbnail(fields);
  const capture = { ...fields, thumbUri, registration: null };
  async function write() {
    // First, so that the file never lies there without what is known of it.
    await writeCaptureSidecar(capture).catch(async (error) => {
      deleteTempFile(await file);
      throw error;
    });
    await moveToStorage(await file, capture.fileUri);
    await changeRecord(capture.projectId, (record) =>
      markUpdated({ ...record, captures: [capture, ...record.captures] }),
    );
    onStored();
    await addThumbnail(capture, thumbnail);
  }
  await whilePending(thumbUri, () =>
    withRollback([capture.fileUri, captureSidecar(capture)], write),
  );
}

export async function addPhoto(pending, photo, fix, onStored) {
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
  // Stamped while the sidecar is written; a fault is thrown from there.
  const stamping = stamped(file, fields, fix);
  stamping.catch(() => {});
  try {
    await addCapture(fields, stamping, thumb, onStored);
  } finally {
    deleteTempFile(await thumb);
  }
}

export async function addVideo(pending, video, onStored) {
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
  try {
    await addCapture(fields, file, thumb, onStored);
  } finally {
    deleteTempFile(await thumb);
  }
}

/** Writes a second file and then points the row at it, so the photo is never at risk. */
export async function addPosition({ projectId, id }, fix) {
  const capture = captureOf(projectId, id);
  if (!capture) return;
  const fileUri = locatedPhoto(capture);
  await withRollback([fileUri], async () => {
    await moveToStorage(
      await stamped(await copyToTempFile(capture.fileUri), capture, fix),
      fileUri,
    );
    await changeRecord(projectId, async (record) => {
      const current = captureIn(record, id);
      if (!current) throw new Error("The photo was deleted.");
      const fields = { fileUri, ...placeOf(fix) };
      return withTrash(
        record,
        await withCaptureFields(record, current, fields),
      );
    });
  });
}

/** `change` gets the current registration in the write's turn, and gives the next. */
export const saveRegistration = (projectId, captureId, change) =>
  changeCapture(projectId, captureId, (capture) => {
    const registration = change(capture.registration);
    return registration === capture.registration ? null : { registration };
  });
