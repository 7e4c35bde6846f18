import { useEffect, useState } from "react";
import { lendUri } from "../services/storage/files";

/** `{ uri }` for a stored path or a loose file; `{}` until it is known; `{ error }` if it is missing. */
export default function useFileUri(source) {
  const [lent, setLent] = useState(null);
  useEffect(() => {
    if (!source) return undefined;
    return lendUri(
      source,
      (uri) => setLent({ source, uri }),
      (error) => setLent({ source, error }),
    );
  }, [source]);
  return lent && lent.source === source ? lent : {};
}
