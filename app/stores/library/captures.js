// How a photo or a video becomes a file and a row of its project.
import { v4 as uuid } from "uuid";
import {
  deleteTempFile,
  writeTempFile,
  readBytes,
  moveToStorage,
} from "../../services/storage/files";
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
const stamped = (bytes, capture, fix) =>
  writeTempFile(withExif(bytes, exifFor(capture, fix)), "jpg");

async function addCapture(fields, file, thumbnail) {
  const thumbUri = captureThumbnail(fields);
  const capture = { ...fields, thumbUri, registration: null };
  const paths = [capture.fileUri, thumbUri, captureSidecar(capture)];
  await withRollback(paths, async () => {
    // First, so that the file never lies there without what is known of it.
    await writeCaptureSidecar(capture);
    await moveToStorage(file, capture.fileUri);
    const thumb = await thumbnail;
    const hasThumb =
      thumb &&
      (await moveToStorage(thumb, thumbUri).then(
        () => true,
        () => false,
      ));
    const row = hasThumb ? capture : { ...capture, thumbUri: null };
    await changeRecord(capture.projectId, (record) =>
      markUpdated({ ...record, captures: [row, ...record.captures] }),
    );
  });
}

export async function addPhoto(pending, { file, thumb, width, height }, fix) {
  const fields = {
    ...pending,
    kind: "photo",
    fileUri: capturePath(pending, "jpg"),
    width,
    height,
    durationMs: null,
    ...placeOf(fix),
  };
  try {
    // The encoder's file goes first, so that a nearly full disk needs room for one only.
    const bytes = await readBytes(file).finally(() => deleteTempFile(file));
    await addCapture(fields, await stamped(bytes, fields, fix), thumb);
  } finally {
    deleteTempFile(await thumb);
  }
}

export async function addVideo(
  pending,
  { file, thumb, extension, width, height, durationMs },
) {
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
    if (!captureOf(pending.projectId, pending.id))
      await addCapture(fields, file, thumb);
  } finally {
    deleteTempFile(await thumb);
  }
}

/** The record with `fields` changed in one capture. Its sidecar is written first, so that it is never behind. */
async function withCaptureFields(record, capture, fields) {
  const changed = { ...capture, ...fields };
  await writeCaptureSidecar(changed);
  const captures = record.captures.map((each) =>
    each === capture ? changed : each,
  );
  return { ...record, captures };
}

/** Writes a second file and then points the row at it, so the photo is never at risk. */
export async function addPosition({ projectId, id }, fix) {
  const capture = captureOf(projectId, id);
  if (!capture) return;
  const fileUri = locatedPhoto(capture);
  await withRollback([fileUri], async () => {
    await moveToStorage(
      await stamped(await readBytes(capture.fileUri), capture, fix),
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
  putRecord(projectId, (record) => {
    const capture = captureIn(record, captureId);
    if (!capture) return record;
    const registration = change(capture.registration);
    if (registration === capture.registration) return record;
    return withCaptureFields(record, capture, { registration });
  });
