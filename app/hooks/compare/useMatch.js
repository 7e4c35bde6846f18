import { useEffect, useState } from "react";
import { matchCapture } from "../../stores/library/matching";

/** Has a capture matched if it has not been. `error` is why the search failed. */
export default function useMatch({ projectId, id, registration }) {
  const [error, setError] = useState(null);
  const isWanted = !registration;
  useEffect(() => {
    if (isWanted) matchCapture({ projectId, id }).catch(setError);
  }, [projectId, id, isWanted]);
  return { isSearching: isWanted && !error, error: isWanted ? error : null };
}
