import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { matchCapture } from "../../stores/library/matching";
import { needsMatch } from "../../utils/compare/registration";

/** Has a capture matched if it needs to be, while its screen is in front. `error` is why the search failed. */
export default function useMatch(capture, priority) {
  const { projectId, id } = capture;
  const [failure, setFailure] = useState(null);
  const error = failure?.id === id ? failure.error : null;
  const isWanted = needsMatch(capture);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isWanted || !isFocused) return undefined;
    const control = new AbortController();
    const { signal } = control;
    matchCapture({ projectId, id }, { priority, signal }).catch(
      (fault) => signal.aborted || setFailure({ id, error: fault }),
    );
    return () => control.abort();
  }, [projectId, id, priority, isWanted, isFocused]);
  return { isSearching: isWanted && !error, error: isWanted ? error : null };
}
