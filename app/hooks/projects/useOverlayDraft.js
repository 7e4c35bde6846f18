import { useEffect, useRef, useState } from "react";
import { toUserError } from "../../services/storage/diskSpace";
import {
  discardDraft,
  draftOverlay,
} from "../../services/import/overlayImport";
import { discardTrimmed } from "../../services/import/trimmedCopies";
import { draftTrim } from "../../stores/library/trimmedPictures";
import {
  overlayOf,
  overlayPreviewsOf,
  photoOf,
  trimOf,
} from "../../utils/library/projectRecord";
import { overlayThumbnail } from "../../utils/library/paths";

// Time to hand the file to the decoder, which then works while the form renders.
const HEAD_START_MS = 8;

/** The form's old photo before any change of trim: the draft, or else the project's own. */
function startOf(draft, project) {
  if (draft) {
    const { original, working = original, width, height, thumb } = draft;
    const photo = { file: working, width, height };
    return { photo, trim: null, previews: [thumb], wholeThumb: thumb };
  }
  if (!project) return {};
  return {
    photo: photoOf(overlayOf(project)),
    trim: trimOf(project),
    previews: overlayPreviewsOf(project),
    wholeThumb: overlayThumbnail(project.overlayUri),
  };
}

/**
 * The picture chosen in the form, and `trimmed` once its trim is changed there. A cancelled
 * or failed pick leaves the one before. `trimming` is what Trim takes, if there is a picture.
 */
export default function useOverlayDraft(project) {
  const [draft, setDraft] = useState(null);
  const [trimmed, setTrimmed] = useState(null);
  const [isImporting, setImporting] = useState(false);
  const [error, setError] = useState(null);
  const closing = useRef(null);

  useEffect(() => () => discardDraft(draft), [draft]);
  useEffect(() => () => discardTrimmed(trimmed), [trimmed]);
  useEffect(() => {
    const controller = new AbortController();
    closing.current = controller.signal;
    return () => controller.abort();
  }, []);

  async function importPick(picked) {
    if (!picked) return;
    if (error) setError(null);
    const timer = setTimeout(() => setImporting(true), HEAD_START_MS);
    const signal = closing.current;
    const next = await draftOverlay(picked, { signal }).finally(() =>
      clearTimeout(timer),
    );
    if (signal.aborted) return discardDraft(next);
    setDraft(next);
    setTrimmed(null);
  }

  const choose = (pick) =>
    pick()
      .then(importPick)
      .catch((fault) =>
        setError(toUserError(fault, "The picture could not be imported")),
      )
      .then(() => setImporting(false));

  const start = startOf(draft, project);
  const { photo } = start;
  return {
    draft,
    trimmed,
    previews: trimmed ? [trimmed.thumb ?? start.wholeThumb] : start.previews,
    trimming: photo && {
      photo,
      trim: (trimmed ?? start).trim,
      save: (trim) => draftTrim(photo, trim).then(setTrimmed),
    },
    isImporting,
    error,
    choose,
  };
}
