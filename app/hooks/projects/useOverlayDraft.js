import { useEffect, useRef, useState } from "react";
import { toUserError } from "../../services/storage/diskSpace";
import {
  discardDraft,
  draftOverlay,
} from "../../services/import/overlayImport";

// Time to hand the file to the decoder, which then works while the form renders.
const HEAD_START_MS = 8;

/** The picture chosen in the form. A cancelled or failed pick leaves the one before. */
export default function useOverlayDraft() {
  const [draft, setDraft] = useState(null);
  const [isImporting, setImporting] = useState(false);
  const [error, setError] = useState(null);
  const closing = useRef(null);

  useEffect(() => () => discardDraft(draft), [draft]);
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
    if (signal.aborted) discardDraft(next);
    else setDraft(next);
  }

  const choose = (pick) =>
    pick()
      .then(importPick)
      .catch((fault) =>
        setError(toUserError(fault, "The picture could not be imported")),
      )
      .then(() => setImporting(false));

  return { draft, isImporting, error, choose };
}
