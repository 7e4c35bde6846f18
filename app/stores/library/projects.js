import { v4 as uuid } from "uuid";
import { placeDraft } from "../../services/import/overlayImport";
import {
  discardTrimmed,
  storeTrimmed,
} from "../../services/import/trimmedCopies";
import { removeSharedCopies } from "../../services/sharing/share";
import { fileExists, remove, removeFolder } from "../../services/storage/files";
import {
  dropHeldJson,
  removeJson,
  writeJson,
  writeOrHoldJson,
} from "../../services/storage/jsonFiles";
import { removeOlderFormat } from "../../services/storage/olderFormats";
import { newAlignment } from "../../utils/geometry/alignment";
import { UserError } from "../../utils/errors";
import {
  alignmentAfterReplacing,
  alignmentAfterTrim,
  isSameShape,
  projectWithTrim,
} from "../../utils/library/overlayChange";
import {
  alignmentJson,
  captureJson,
  capturePath,
  captureThumbnail,
  overlayOutline,
  overlayThumbnail,
  projectFolder,
  projectJson,
} from "../../utils/library/paths";
import {
  captureIn,
  droppedFolders,
  lastTakeOf,
  markUpdated,
  overlayIdOf,
  overlayOf,
  photoOf,
  trimmedOverlayOf,
  withProjectFields,
} from "../../utils/library/projectRecord";
import {
  validateDetails,
  FREE_PROJECT_LIMIT,
  mayCreateProject,
  normalizeDetails,
} from "../../utils/library/projectRules";
import { capturesStored } from "./captureQueue";
import { changeCapture } from "./captures";
import { useEntitlement } from "../entitlement";
import { changeRecord, putRecord, recordOf, useRecords } from "./records";
import { draftTrim, removeOtherTrims } from "./trimmedPictures";
import { useSettings } from "../settings";

export const hasFreeSlot = () =>
  mayCreateProject(
    useEntitlement.getState().isPro,
    Object.keys(useRecords.getState().records).length,
  );

export function checkFreeSlot() {
  if (!hasFreeSlot())
    throw new UserError(
      `The free version holds ${FREE_PROJECT_LIMIT} projects`,
      "Delete one, or upgrade to Pro.",
    );
}

/** Only its file says when the user changed it, for an import to compare. */
const writeAlignment = (id, alignment) =>
  writeOrHoldJson(alignmentJson(id), {
    ...alignment,
    changedAt: new Date().toISOString(),
  });

function checked(details) {
  const [problem] = Object.values(validateDetails(details));
  if (problem) throw new UserError("The project was not saved", problem);
  return normalizeDetails(details);
}

/** `trimmed` is from `draftTrim`, if the draft was trimmed. */
export async function createProject(details, draft, trimmed) {
  const id = uuid();
  const now = new Date().toISOString();
  const overlay = placeDraft(draft, id);
  const untrimmed = {
    id,
    ...checked(details),
    ...overlay.fields,
    coverCaptureId: null,
    lastTake: 0,
    trims: {},
    createdAt: now,
    updatedAt: now,
  };
  const project = projectWithTrim(
    { project: untrimmed, captures: [] },
    trimmed?.trim,
  );
  const alignment = newAlignment(id, useSettings.getState().defaultGrid);
  await putRecord(id, async () => {
    checkFreeSlot();
    await addOverlay(overlay, project, trimmed);
    await writeOrHoldJson(alignmentJson(id), alignment);
    return { project, alignment, captures: [] };
  });
  return id;
}

/** Writes a placed draft and the project that names it, or neither. */
async function addOverlay(overlay, project, trimmed) {
  try {
    await overlay.write();
    if (trimmed?.trim)
      await storeTrimmed(trimmed, trimmedOverlayOf(project).uri);
    await writeJson(projectJson(project.id), project);
  } catch (error) {
    await removeFolder(overlay.folder).catch(() => {});
    throw error;
  }
}

export const changeProject = (id, fields) =>
  changeRecord(id, async (record) => {
    const next = withProjectFields(record, fields);
    if (next !== record) await writeJson(projectJson(id), next.project);
    return next;
  });

/** The captures whose old photo is missing, if `overlay` may be that photo chosen again. */
async function capturesToMend({ project, captures }, overlay) {
  const named = ({ alignmentSnapshot }) => alignmentSnapshot.overlay;
  const missing = new Set();
  for (const uri of new Set(captures.map((each) => named(each).uri)))
    if (!(await fileExists(uri))) missing.add(uri);
  return captures.filter(
    (each) =>
      missing.has(named(each).uri) &&
      (named(each).uri === project.overlayUri ||
        isSameShape(named(each), overlay)),
  );
}

/** It may be another scan, so it is matched anew, unless the user's pins still fit. */
const mend = (identity, overlay) =>
  changeCapture(identity, async (capture) => {
    const { alignmentSnapshot: snapshot, registration } = capture;
    const pinsFit =
      registration?.origin === "pins" && isSameShape(snapshot.overlay, overlay);
    const mended = {
      ...capture,
      alignmentSnapshot: { ...snapshot, overlay },
      registration: pinsFit ? registration : null,
    };
    await writeOrHoldJson(captureJson(mended), mended);
    return mended;
  });

/** The project's file decides: until that is written, the old trim and its alignment hold. */
const changeTrim = (id, trimmed, fields) =>
  changeRecord(id, async (record) => {
    const overlayId = overlayIdOf(record.project.overlayUri);
    const project = projectWithTrim(
      markUpdated(record, fields, overlayId),
      trimmed.trim,
    );
    const alignment = alignmentAfterTrim(record, trimmed.trim);
    const pictureUri = trimmedOverlayOf(project).uri;
    try {
      if (trimmed.trim) await storeTrimmed(trimmed, pictureUri);
      await writeJson(alignmentJson(id), {
        ...record.alignment,
        next: { ...alignment, pictureUri },
      });
      await writeJson(projectJson(id), project);
    } catch (error) {
      await removeOtherTrims(record.project);
      throw error;
    }
    await writeAlignment(id, alignment);
    await removeOtherTrims(project);
    return { ...record, project, alignment };
  });

/** Null undoes the trim. */
export async function setTrim(id, trim) {
  const photo = photoOf(overlayOf(recordOf(id).project));
  const trimmed = await draftTrim(photo, trim);
  await changeTrim(id, trimmed).finally(() => discardTrimmed(trimmed));
}

/** With a `draft`, this replaces the overlay too. With `trimmed`, it trims whichever overlay that leaves. */
export async function editProject(id, details, draft, trimmed) {
  const fields = checked(details);
  if (!draft)
    return trimmed
      ? changeTrim(id, trimmed, fields)
      : changeProject(id, fields);
  const overlay = placeDraft(draft, id);
  // A shot that is still on its way names the old overlay.
  await capturesStored();
  const picture = overlayOf(overlay.fields);
  let broken;
  await changeRecord(id, async (record) => {
    const next = markUpdated(record, { ...fields, ...overlay.fields });
    next.project = projectWithTrim(next, trimmed?.trim);
    next.alignment = alignmentAfterReplacing(record, next.project);
    broken = await capturesToMend(record, picture);
    await addOverlay(overlay, next.project, trimmed);
    await writeAlignment(id, next.alignment);
    await Promise.allSettled([
      remove(overlayOutline(trimmedOverlayOf(record.project).uri)),
      ...droppedFolders(record, next).map(removeFolder),
      removeSharedCopies({ projectId: id, onlyZip: true }),
    ]);
    return next;
  });
  for (const capture of broken) await mend(capture, picture);
}

export async function deleteProject(id) {
  await capturesStored();
  await changeRecord(id, async () => {
    await removeFolder(projectFolder(id));
    dropHeldJson(projectFolder(id));
    await Promise.allSettled([
      removeOlderFormat(id),
      removeSharedCopies({ projectId: id }),
    ]);
  });
}

/** A null `captureId` makes the overlay the cover. */
export const setCover = (id, captureId) =>
  changeProject(id, { coverCaptureId: captureId });

/** An alignment that cannot be stored stays in force, until it can. */
export async function saveAlignment(id, alignment) {
  let error;
  await changeRecord(id, async (record) => {
    error = await writeAlignment(id, alignment);
    return { ...record, alignment };
  });
  if (error) throw error;
}

/** It needs no free space: removing the picture is what deletes a capture. */
export const deleteCapture = (id, captureId) =>
  changeRecord(id, async (record) => {
    const capture = captureIn(record, captureId);
    if (!capture) return record;
    const captures = record.captures.filter((each) => each !== capture);
    const next = markUpdated(
      { ...record, captures },
      { lastTake: lastTakeOf(record) },
    );
    await writeOrHoldJson(projectJson(id), next.project);
    // A launch takes an old photo with no thumbnail, or a lone JSON, for what a kill left.
    const folders = droppedFolders(record, next);
    if (folders.length > 0)
      await remove(overlayThumbnail(capture.alignmentSnapshot.overlay.uri));
    for (const path of [
      captureThumbnail(capture),
      capturePath(capture, "jpg"),
      capture.fileUri,
    ])
      await remove(path);
    await removeJson(captureJson(capture));
    await Promise.allSettled([
      ...folders.map(remove),
      removeSharedCopies(capture),
    ]);
    if (next.project.coverCaptureId === captureId)
      next.project = { ...next.project, coverCaptureId: null };
    return next;
  });
