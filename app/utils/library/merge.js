// One record from the project that is `here` and the same project `there`, in a file. Each part
// comes from the side on which the user changed it last, and with no later change it stays.
import { alignmentAfterReplacing, alignmentAfterTrim } from "./overlayChange";
import {
  lastTakeOf,
  overlayFoldersOf,
  overlayIdOf,
  trimmedOverlayOf,
  trimOf,
} from "./projectRecord";
import { idInName } from "./paths";
import { assembleRecord } from "./rebuild";

const PARTS = {
  name: ["name"],
  note: ["note"],
  coverCaptureId: ["coverCaptureId"],
  overlayUri: ["overlayUri", "overlayWidth", "overlayHeight"],
};

const isLater = (time, other) =>
  (Date.parse(time) || 0) > (Date.parse(other) || 0);
const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);
const overlayIdsOf = (record) => [...overlayFoldersOf(record)].map(idInName);

function mergeProject(here, there) {
  const [mine, theirs] = [here.project, there.project];
  const project = { ...mine, trims: { ...mine.trims } };
  function takeIfLater(part) {
    const time = theirs.changedAt?.[part];
    if (!isLater(time, mine.changedAt?.[part])) return false;
    project.changedAt = { ...project.changedAt, [part]: time };
    return true;
  }
  for (const [part, fields] of Object.entries(PARTS))
    if (takeIfLater(part))
      for (const field of fields) project[field] = theirs[field];
  const known = overlayIdsOf(here);
  for (const id of overlayIdsOf(there)) {
    const isDecided =
      known.includes(id) && (mine.trims[id] || mine.changedAt?.[id]);
    if (!takeIfLater(id) && isDecided) continue;
    if (theirs.trims[id]) project.trims[id] = theirs.trims[id];
    else delete project.trims[id];
  }
  project.lastTake = Math.max(mine.lastTake, theirs.lastTake);
  if (isLater(theirs.updatedAt, mine.updatedAt))
    project.updatedAt = theirs.updatedAt;
  return project;
}

/** The alignment of one `side`, for the old photo and the trim that the `project` ends with. */
function alignmentFor(project, side) {
  if (trimmedOverlayOf(side.project).uri === trimmedOverlayOf(project).uri)
    return side.alignment;
  return side.project.overlayUri === project.overlayUri
    ? alignmentAfterTrim(side, trimOf(project))
    : alignmentAfterReplacing(side, project);
}

/** A match is only good for the old photo that it was made with. */
function withLaterMatch(mine, theirs) {
  const overlayUriOf = ({ alignmentSnapshot }) => alignmentSnapshot.overlay.uri;
  const isUntouched = !mine.registration && !mine.changedAt;
  const takesTheirs =
    overlayUriOf(mine) === overlayUriOf(theirs) &&
    (isLater(theirs.changedAt, mine.changedAt) ||
      (isUntouched && theirs.registration));
  const { registration, changedAt } = theirs;
  return takesTheirs ? { ...mine, registration, changedAt } : mine;
}

/** A take here keeps its number, so a new one that has the same gets the next. */
function numbered(added, here, there) {
  const taken = new Set(here.captures.map(({ take }) => take));
  let last = Math.max(lastTakeOf(here), lastTakeOf(there));
  return [...added].reverse().map((capture) => {
    const take = taken.has(capture.take) ? ++last : capture.take;
    taken.add(take);
    return { ...capture, take };
  });
}

/**
 * Both sides also have `alignedAt`, and `lostIds`: the captures whose picture is missing.
 * Gives the `record`, its `alignedAt`, the captures that were `added` or `changed`, and the `news`.
 */
export function mergeRecords(here, there) {
  const theirs = new Map(there.captures.map((each) => [each.id, each]));
  const hereIds = new Set(here.captures.map(({ id }) => id));
  const added = numbered(
    there.captures.filter(({ id }) => !hereIds.has(id)),
    here,
    there,
  );
  const kept = here.captures.map((mine) => {
    const other = theirs.get(mine.id);
    if (!other) return mine;
    const capture = withLaterMatch(mine, other);
    const isMended = here.lostIds.has(mine.id) && !there.lostIds.has(mine.id);
    return isMended ? { ...capture, fileUri: other.fileUri } : capture;
  });
  const project = mergeProject(here, there);
  const aligner = isLater(there.alignedAt, here.alignedAt) ? there : here;
  const alignment = alignmentFor(project, aligner);
  const record = assembleRecord(project, alignment, [...kept, ...added]);

  const differs = (field) => record.project[field] !== here.project[field];
  const overlayId = overlayIdOf(project.overlayUri);
  const updated = {
    name: differs("name"),
    note: differs("note"),
    cover: differs("coverCaptureId"),
    "old photo": differs("overlayUri"),
    trim:
      !differs("overlayUri") &&
      !isSame(project.trims[overlayId], here.project.trims[overlayId]),
    alignment: aligner === there && !isSame(alignment, here.alignment),
    matches: kept.some(
      (each, at) => !isSame(each.registration, here.captures[at].registration),
    ),
  };
  return {
    record,
    alignedAt: aligner.alignedAt,
    added,
    changed: kept.filter((each, at) => each !== here.captures[at]),
    news: {
      added: added.length,
      renumbered: added.filter(({ id, take }) => take !== theirs.get(id).take)
        .length,
      updated: Object.keys(updated).filter((part) => updated[part]),
    },
  };
}
