import { v4 as uuid } from "uuid";
import { placeDraft } from "../../services/import/overlayImport";
import { writeProjectSidecar } from "../../services/storage/sidecars";
import {
  DEFAULT_PLACEMENT,
  newAlignment,
} from "../../utils/geometry/alignment";
import { UserError } from "../../utils/errors";
import {
  deletedRecord,
  markUpdated,
  withProjectFields,
  withTrash,
} from "../../utils/library/projectRecord";
import {
  validateDetails,
  FREE_PROJECT_LIMIT,
  mayCreateProject,
  normalizeDetails,
} from "../../utils/library/projectRules";
import { capturesStored } from "./captureQueue";
import { useEntitlement } from "../entitlement";
import {
  withRollback,
  changeRecord,
  putRecord,
  commitDeletion,
  commitOrHold,
  useRecords,
} from "./records";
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
    createdAt: now,
    updatedAt: now,
  };
  const alignment = newAlignment(id, useSettings.getState().defaultGrid);
  const record = { project, alignment, captures: [], trash: [] };
  await withRollback(deletedRecord(id).trash, async () => {
    await writeProjectSidecar(id, record);
    await overlay.write();
    await putRecord(id, () => {
      if (!hasFreeSlot())
        throw new UserError(
          `The free version holds ${FREE_PROJECT_LIMIT} projects`,
          "Delete one, or upgrade to Pro.",
        );
      return record;
    });
  });
  return id;
}

const shapeOf = ({ overlayWidth, overlayHeight }) =>
  overlayWidth / overlayHeight;

/** With a `draft`, this replaces the overlay too. */
export async function editProject(id, details, draft) {
  const fields = checked(details);
  if (!draft)
    return changeRecord(id, (record) => withProjectFields(record, fields));
  const overlay = placeDraft(draft, id);
  // A shot that is still on its way names the old overlay.
  await capturesStored();
  await withRollback([overlay.folder], async () => {
    await overlay.write();
    await changeRecord(id, (record) => {
      // A better scan of the same photo keeps the work of lining it up.
      const isSameShape =
        Math.abs(shapeOf(overlay.fields) / shapeOf(record.project) - 1) < 0.01;
      const alignment = isSameShape
        ? record.alignment
        : { ...record.alignment, ...DEFAULT_PLACEMENT };
      return withTrash(
        record,
        markUpdated({ ...record, alignment }, { ...fields, ...overlay.fields }),
      );
    });
  });
}

export async function deleteProject(id) {
  await capturesStored();
  await changeRecord(id, () => deletedRecord(id), commitDeletion);
}

/** A null `captureId` makes the overlay the cover. */
export const setCover = (id, captureId) =>
  changeRecord(id, (record) =>
    withProjectFields(record, { coverCaptureId: captureId }),
  );

export const saveAlignment = (id, alignment) =>
  changeRecord(id, (record) => ({ ...record, alignment }), commitOrHold);

function withoutCapture(record, captureId) {
  const captures = record.captures.filter(({ id }) => id !== captureId);
  const cover = record.project.coverCaptureId;
  return withTrash(
    record,
    markUpdated(
      { ...record, captures },
      { coverCaptureId: cover === captureId ? null : cover },
    ),
  );
}

export const deleteCapture = (id, captureId) =>
  changeRecord(
    id,
    (record) => withoutCapture(record, captureId),
    commitDeletion,
  );
