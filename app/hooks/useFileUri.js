import { useEffect, useState } from "react";
import { retainFileUri } from "../services/storage/files";
import { whenWritten } from "../services/storage/pendingFiles";

/** `{ uri }` for a stored path or a temp file; `{}` until it is known; `{ error }` if it is missing. */
export default function useFileUri(source) {
  const [resolved, setResolved] = useState(null);
  useEffect(() => {
    if (!source) return undefined;
    return whenWritten(source, () =>
      retainFileUri(
        source,
        (uri) => setResolved({ source, uri }),
        (error) => setResolved({ source, error }),
      ),
    );
  }, [source]);
  return resolved && resolved.source === source ? resolved : {};
}
