// How a photo or a video becomes a file and a row of its project.
import { v4 as uuid } from "uuid";
import {
  deleteTempFile,
  writeTempFile,
  readBytes,
  moveToStorage,
} from "../../services/storage/files";
import { inOrientation } from "../../utils/geometry/alignment";
import { exifFor } from "../../utils/formats/exif";
import { withExif } from "../../utils/formats/jpeg";
import { projectFolder } from "../../utils/library/paths";
import {
  captureIn,
  overlayOf,
  withTrash,
} from "../../utils/library/projectRecord";
import {
  withRollback,
  changeRecord,
  putRecord,
  recordOf,
  markUpdated,
} from "./records";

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

const pathOf = ({ projectId, id }, ending) =>
  `${projectFolder(projectId)}/${id}${ending}`;
const placeOf = (fix) => ({ lat: fix?.lat ?? null, lon: fix?.lon ?? null });
const stamped = (bytes, capture, fix) =>
  writeTempFile(withExif(bytes, exifFor(capture, fix)), "jpg");

async function addCapture(fields, file, thumbnail) {
  const thumbUri = pathOf(fields, ".thumb.jpg");
  await withRollback([fields.fileUri, thumbUri], async () => {
    await moveToStorage(file, fields.fileUri);
    const thumb = await thumbnail;
    const hasThumb =
      thumb &&
      (await moveToStorage(thumb, thumbUri).then(
        () => true,
        () => false,
      ));
    const capture = {
      ...fields,
      thumbUri: hasThumb ? thumbUri : null,
      registration: null,
    };
    await changeRecord(fields.projectId, (record) =>
      markUpdated({ ...record, captures: [capture, ...record.captures] }),
    );
  });
}

export async function addPhoto(pending, { file, thumb, width, height }, fix) {
  const fields = {
    ...pending,
    kind: "photo",
    fileUri: pathOf(pending, ".jpg"),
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
  const fileUri = pathOf(pending, `.${extension}`);
  try {
    await addCapture(
      {
        ...pending,
        kind: "video",
        fileUri,
        width,
        height,
        durationMs,
        ...placeOf(null),
      },
      file,
      thumb,
    );
  } finally {
    deleteTempFile(await thumb);
  }
}

/** Writes a second file and then points the row at it, so the photo is never at risk. */
export async function addPosition({ projectId, id }, fix) {
  const capture = captureOf(projectId, id);
  if (!capture) return;
  const fileUri = pathOf(capture, ".located.jpg");
  await withRollback([fileUri], async () => {
    await moveToStorage(
      await stamped(await readBytes(capture.fileUri), capture, fix),
      fileUri,
    );
    await changeRecord(projectId, (record) => {
      if (!captureOf(projectId, id)) throw new Error("The photo was deleted.");
      const captures = record.captures.map((each) =>
        each.id === id ? { ...each, fileUri, ...placeOf(fix) } : each,
      );
      return withTrash(record, { ...record, captures });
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
    const captures = record.captures.map((each) =>
      each === capture ? { ...capture, registration } : each,
    );
    return { ...record, captures };
  });
