// What becomes of a project's trims and alignment when its old photo is trimmed or replaced.
import { DEFAULT_PLACEMENT } from "../geometry/alignment";
import { retrimmedAlignment } from "../geometry/retrim";
import { idInName } from "./paths";
import {
  overlayFoldersOf,
  overlayIdOf,
  overlayOf,
  trimmedOverlayOf,
  trimOf,
} from "./projectRecord";

export const isSameShape = (one, other) =>
  Math.abs(one.width / one.height / (other.width / other.height) - 1) < 0.01;

/** The project, with this `trim` on its old photo. Those of old photos that have gone are dropped. */
export function projectWithTrim({ project, captures }, trim) {
  const trims = { ...project.trims, [overlayIdOf(project.overlayUri)]: trim };
  const ids = [...overlayFoldersOf({ project, captures })].map(idInName);
  const kept = ids.filter((id) => trims[id]).map((id) => [id, trims[id]]);
  return { ...project, trims: Object.fromEntries(kept) };
}

/** Whether the overlay was ever moved, or shot against. */
const liesOnScene = ({ project, alignment, captures }) =>
  ["scale", "rotationDeg", "offsetX", "offsetY"].some(
    (field) => alignment[field] !== DEFAULT_PLACEMENT[field],
  ) ||
  captures.some(
    (each) => each.alignmentSnapshot.overlay.uri === project.overlayUri,
  );

/** An overlay that lies on the scene stays there. Any other starts straight, and fills the frame. */
export const alignmentAfterTrim = (record, trim) =>
  liesOnScene(record)
    ? retrimmedAlignment(
        record.alignment,
        overlayOf(record.project),
        trimOf(record.project),
        trim,
      )
    : record.alignment;

/** A better scan of the same photo keeps the work of lining it up. */
export function alignmentAfterReplacing(record, project) {
  const isAlike = (pictureOf) =>
    isSameShape(pictureOf(project), pictureOf(record.project));
  if (isAlike(trimmedOverlayOf)) return record.alignment;
  return isAlike(overlayOf)
    ? alignmentAfterTrim(record, trimOf(project))
    : { ...record.alignment, ...DEFAULT_PLACEMENT };
}
