import { useEffect, useRef, useState } from "react";
import { toUserError } from "../../services/storage/diskSpace";
import {
  discardDraft,
  draftOverlay,
} from "../../services/images/overlayImport";

/** The picture chosen in the form. A cancelled or failed pick leaves the one before. */
export default function useOverlayDraft() {
  const [draft, setDraft] = useState(null);
  const [isImporting, setImporting] = useState(false);
  const [error, setError] = useState(null);
  const isOpen = useRef(true);

  useEffect(() => () => discardDraft(draft), [draft]);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  async function importPick(picked) {
    if (!picked) return;
    setError(null);
    setImporting(true);
    const next = await draftOverlay(picked);
    if (isOpen.current) setDraft(next);
    else discardDraft(next);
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
