// From a picked file to a draft overlay: temp files that no project holds yet.
import { v4 as uuid } from "uuid";
import { UserError } from "../../utils/errors";
import { THUMBNAIL_SIDE, WORKING_SIDE } from "../../utils/geometry/framing";
import {
  checkFileSize,
  inspectImage,
  isTiff,
  undecodableError,
} from "../../utils/formats/imageFile";
import { sleep } from "../../utils/timeout";
import { overlayThumbnail, projectFolder } from "../../utils/library/paths";
import { inspectTiff, tiffToBitmap } from "../../utils/formats/tiff";
import { isDiskFull } from "../storage/diskSpace";
import {
  deleteTempFile,
  copyToTempFile,
  writeTempFile,
  readBytes,
  sizeOf,
  moveToStorage,
} from "../storage/files";
import { SYSTEM_READS_TIFF, uprightCopies } from "./uprightCopies";

async function drawableCopies(original, bytes, info) {
  // An upright JPEG that is small enough is its own working copy, unspoilt.
  const isReady =
    info.type === "jpg" &&
    info.orientation === 1 &&
    Math.max(info.width, info.height) <= WORKING_SIDE;
  if (isReady) {
    const [thumb] = await uprightCopies(
      original,
      info,
      [THUMBNAIL_SIDE],
      "jpg",
    );
    return {
      extension: "jpg",
      width: info.width,
      height: info.height,
      thumb: thumb.file,
    };
  }
  let converted;
  try {
    if (info.type === "tif" && !SYSTEM_READS_TIFF) {
      const bitmap = await tiffToBitmap(bytes, info, () => sleep(0));
      converted = await writeTempFile(bitmap.bytes, "bmp");
    }
    const extension = info.mayHaveAlpha ? "png" : "jpg";
    const [{ file, width, height }, thumb] = await uprightCopies(
      converted ?? original,
      info,
      [WORKING_SIDE, THUMBNAIL_SIDE],
      extension,
    );
    return { extension, width, height, working: file, thumb: thumb.file };
  } finally {
    deleteTempFile(converted);
  }
}

export async function draftOverlay(original) {
  let info;
  try {
    checkFileSize(sizeOf(original));
    const bytes = await readBytes(original);
    info = isTiff(bytes) ? inspectTiff(bytes) : inspectImage(bytes);
    return {
      original,
      type: info.type,
      ...(await drawableCopies(original, bytes, info)),
    };
  } catch (error) {
    deleteTempFile(original);
    const isDecoderFault =
      info && !(error instanceof UserError) && !isDiskFull(error);
    throw isDecoderFault ? undecodableError(info.type.toUpperCase()) : error;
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
