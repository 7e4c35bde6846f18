import { v4 as uuid } from "uuid";
import { placeDraft } from "../../services/import/overlayImport";
import { removeSharedCopies } from "../../services/sharing/share";
import { fileExists, remove, removeFolder } from "../../services/storage/files";
import {
  dropHeldJson,
  removeJson,
  writeJson,
  writeOrHoldJson,
} from "../../services/storage/jsonFiles";
import { removeOlderFormat } from "../../services/storage/olderFormats";
import {
  DEFAULT_PLACEMENT,
  newAlignment,
} from "../../utils/geometry/alignment";
import { UserError } from "../../utils/errors";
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
  lastTakeOf,
  markUpdated,
  overlayFoldersOf,
  overlayOf,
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
import { changeRecord, putRecord, useRecords } from "./records";
import { useSettings } from "../settings";

export const hasFreeSlot = () =>
  mayCreateProject(
    useEntitlement.getState().isPro,
    Object.keys(useRecords.getState().records).length,
  );

function checked(details) {
  const [problem] = Object.values(validateDetails(details));
  if (problem) throw new UserError("The project was not saved", problem);
  return normalizeDetails(details);
}

export async function createProject(details, draft) {
  const id = uuid();
  const now = new Date().toISOString();
  const overlay = placeDraft(draft, id);
  const project = {
    id,
    ...checked(details),
    ...overlay.fields,
    coverCaptureId: null,
    lastTake: 0,
    trims: {},
    createdAt: now,
    updatedAt: now,
  };
  const alignment = newAlignment(id, useSettings.getState().defaultGrid);
  await putRecord(id, async () => {
    if (!hasFreeSlot())
      throw new UserError(
        `The free version holds ${FREE_PROJECT_LIMIT} projects`,
        "Delete one, or upgrade to Pro.",
      );
    await addOverlay(overlay, project);
    await writeOrHoldJson(alignmentJson(id), alignment);
    return { project, alignment, captures: [] };
  });
  return id;
}

/** Writes a placed draft and the project that names it, or neither. */
async function addOverlay(overlay, project) {
  try {
    await overlay.write();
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

/** The overlay folders that only `previous` names. */
function droppedFolders(previous, next) {
  const kept = overlayFoldersOf(next);
  return [...overlayFoldersOf(previous)].filter((each) => !kept.has(each));
}

const isSameShape = (one, other) =>
  Math.abs(one.width / one.height / (other.width / other.height) - 1) < 0.01;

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

/** With a `draft`, this replaces the overlay too. */
export async function editProject(id, details, draft) {
  const fields = checked(details);
  if (!draft) return changeProject(id, fields);
  const overlay = placeDraft(draft, id);
  // A shot that is still on its way names the old overlay.
  await capturesStored();
  const picture = overlayOf(overlay.fields);
  let broken;
  await changeRecord(id, async (record) => {
    const next = markUpdated(record, { ...fields, ...overlay.fields });
    broken = await capturesToMend(record, picture);
    await addOverlay(overlay, next.project);
    // A better scan of the same photo keeps the work of lining it up.
    if (!isSameShape(picture, overlayOf(record.project))) {
      next.alignment = { ...record.alignment, ...DEFAULT_PLACEMENT };
      await writeOrHoldJson(alignmentJson(id), next.alignment);
    }
    await Promise.allSettled([
      remove(overlayOutline(record.project.overlayUri)),
      ...droppedFolders(record, next).map(removeFolder),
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
    error = await writeOrHoldJson(alignmentJson(id), alignment);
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
