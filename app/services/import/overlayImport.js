// From a picked file to a draft overlay: temp files that no project holds yet.
import { v4 as uuid } from "uuid";
import { UserError } from "../../utils/errors";
import { inspectImage, undecodableError } from "../../utils/formats/imageFile";
import { checkFileSize } from "../../utils/formats/refusals";
import { overlayThumbnail, projectFolder } from "../../utils/library/paths";
import { isDiskFull } from "../storage/diskSpace";
import {
  deleteTempFile,
  copyToTempFile,
  readBytes,
  sizeOf,
  moveToStorage,
} from "../storage/files";
import { drawableCopies } from "./drawableCopies";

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
