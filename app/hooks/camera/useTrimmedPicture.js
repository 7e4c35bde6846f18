import { useEffect, useState } from "react";
import { ensurePicture } from "../../stores/library/trimmedPictures";
import { showError } from "../../stores/messages";

/** The path of the overlay's picture. A trimmed one is a cache, so it is null until that is there. */
export default function useTrimmedPicture(overlay) {
  const [ready, setReady] = useState(null);
  useEffect(() => {
    if (!overlay.trim) return undefined;
    const control = new AbortController();
    const { signal } = control;
    ensurePicture(overlay, { signal }).then(
      setReady,
      (error) =>
        signal.aborted || showError(error, "The old photo could not be shown"),
    );
    return () => control.abort();
  }, [overlay]);
  return !overlay.trim || ready === overlay.uri ? overlay.uri : null;
}
