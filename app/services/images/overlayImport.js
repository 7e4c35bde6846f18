// From a picked file to a draft overlay: temp files that no project holds yet.
import { v4 as uuid } from "uuid";
import { UserError } from "../../utils/errors";
import { concatBytes } from "../../utils/formats/bytes";
import { inspectImage, undecodableError } from "../../utils/formats/imageFile";
import { isWholeJpeg, JPEG_END } from "../../utils/formats/jpeg";
import {
  checkFileSize,
  truncatedFileError,
} from "../../utils/formats/refusals";
import { THUMBNAIL_SIDE, WORKING_SIDE } from "../../utils/geometry/framing";
import { overlayThumbnail, projectFolder } from "../../utils/library/paths";
import { isDiskFull } from "../storage/diskSpace";
import {
  deleteTempFile,
  copyToTempFile,
  writeTempFile,
  readBytes,
  sizeOf,
  moveToStorage,
} from "../storage/files";
import { decodableSource } from "./decodableSource";
import { uprightCopies } from "./uprightCopies";

// It holds no 0xff, which would start a marker.
const noise = () =>
  Array.from({ length: 4096 }, (_, at) => (at * at + 89) % 251);

async function copiesOf(source, extension) {
  const [{ file, width, height }, thumb] = await uprightCopies(
    source,
    [WORKING_SIDE, THUMBNAIL_SIDE],
    extension,
  );
  return { extension, width, height, working: file, thumb: thumb.file };
}

/** An upright JPEG that is small enough is its own working copy, unspoilt. */
const isOwnWorkingCopy = ({ type, orientation, width, height }) =>
  type === "jpg" &&
  orientation === 1 &&
  Math.max(width, height) <= WORKING_SIDE;

async function thumbnailOnly(file, info) {
  const [thumb] = await uprightCopies(
    { ...info, file },
    [THUMBNAIL_SIDE],
    "jpg",
  );
  const { width, height } = info;
  return { extension: "jpg", width, height, thumb: thumb.file };
}

/** A JPEG with no end marker is whole if more data would not change its picture. */
async function copiesOfUnendedJpeg(bytes, info) {
  async function copiesEndingIn(tail) {
    const file = await writeTempFile(
      concatBytes([bytes, tail, JPEG_END]),
      "jpg",
    );
    return copiesOf({ ...info, file, orientation: 1 }, "jpg").finally(() =>
      deleteTempFile(file),
    );
  }
  const sizesOf = ({ working, thumb }) => [working, thumb].map(sizeOf).join();

  const withNoise = await copiesEndingIn([0, ...noise()]);
  const noisySizes = sizesOf(withNoise);
  discardDraft(withNoise);
  const copies = await copiesEndingIn([]);
  if (sizesOf(copies) === noisySizes) return copies;
  discardDraft(copies);
  throw truncatedFileError();
}

async function drawableCopies(original, bytes, info, signal) {
  if (info.type === "jpg" && !isWholeJpeg(bytes))
    return copiesOfUnendedJpeg(bytes, info);
  if (isOwnWorkingCopy(info)) return thumbnailOnly(original, info);
  const source = await decodableSource(original, bytes, info, signal);
  try {
    return await copiesOf(source, info.mayHaveAlpha ? "png" : "jpg");
  } finally {
    if (source.file !== original) deleteTempFile(source.file);
  }
}

/** `signal` stops the long part, which is converting a TIFF. */
export async function draftOverlay(original, { signal } = {}) {
  let bytes;
  let info;
  try {
    checkFileSize(sizeOf(original));
    bytes = await readBytes(original);
    info = inspectImage(bytes);
    return {
      original,
      type: info.type,
      ...(await drawableCopies(original, bytes, info, signal)),
    };
  } catch (error) {
    deleteTempFile(original);
    const isExplained =
      error instanceof UserError || isDiskFull(error) || signal?.aborted;
    throw info && !isExplained ? undecodableError(info, bytes) : error;
  }
}

export function discardDraft(draft) {
  [draft?.original, draft?.working, draft?.thumb].forEach(deleteTempFile);
}

/**
 * Where a draft will lie in a project, and how to put it there. It is copied,
 * so that a save that fails can be tried again.
 */
export function placeDraft(draft, projectId) {
  const folder = `${projectFolder(projectId)}/${uuid()}`;
  const original = `${folder}/original.${draft.type}`;
  const overlayUri = draft.working
    ? `${folder}/working.${draft.extension}`
    : original;
  const copy = async (tempFile, path) =>
    moveToStorage(await copyToTempFile(tempFile), path);
  return {
    folder,
    fields: {
      overlayUri,
      overlayWidth: draft.width,
      overlayHeight: draft.height,
    },
    async write() {
      await copy(draft.original, original);
      if (draft.working) await copy(draft.working, overlayUri);
      await copy(draft.thumb, overlayThumbnail(overlayUri));
    },
  };
}
