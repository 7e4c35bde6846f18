import { useEffect, useState } from "react";
import { PRIORITY } from "../../stores/backgroundQueue";
import { matchCapture } from "../../stores/library/matching";

/** Has a capture matched if it has not been. `error` is why the search failed. */
export default function useMatch({ projectId, id, registration }) {
  const [error, setError] = useState(null);
  const isWanted = !registration;
  useEffect(() => {
    if (!isWanted) return undefined;
    const control = new AbortController();
    const { signal } = control;
    matchCapture(
      { projectId, id },
      { priority: PRIORITY.awaited, signal },
    ).catch((fault) => signal.aborted || setError(fault));
    return () => control.abort();
  }, [projectId, id, isWanted]);
  return { isSearching: isWanted && !error, error: isWanted ? error : null };
}
