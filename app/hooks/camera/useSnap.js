import { useCallback, useEffect, useRef, useState } from "react";
import { firmTap } from "../../services/haptics";
import { isRearranged } from "../../stores/camera/alignSession";
import { findSnap } from "../../stores/camera/snap";
import { showError } from "../../stores/messages";
import { isVisibleMove } from "../../utils/geometry/snap";

/**
 * Snap. Whatever changes the overlay or the camera's view cancels its search.
 * Its `verdict`, `{ fit, framing }`, stays until such a change.
 */
export default function useSnap({ session, frame, overlay }, camera) {
  const search = useRef(null);
  const [isSearching, setSearching] = useState(false);
  const [verdict, setVerdict] = useState(null);
  const { canGrabGrey, grabGrey } = camera;

  const cancel = useCallback(() => {
    search.current?.abort();
    search.current = null;
    setSearching(false);
  }, []);
  const clear = useCallback(() => {
    cancel();
    setVerdict(null);
  }, [cancel]);

  useEffect(() => {
    if (!isSearching && !verdict) return undefined;
    return session.live.subscribe((now, before) => {
      if (isRearranged(now, before)) clear();
    });
  }, [session, isSearching, verdict, clear]);
  useEffect(() => clear, [frame, canGrabGrey, clear]);

  function start() {
    if (search.current) return;
    session.settle();
    search.current = new AbortController();
    const { signal } = search.current;
    const { alignment } = session.getState();
    setVerdict(null);
    setSearching(true);
    findSnap({ alignment, overlay, frame, grabGrey }, signal).then(
      ({ snapped, fit, framing }) => {
        if (signal.aborted) return;
        if (snapped)
          session.glideTo(
            snapped,
            isVisibleMove(alignment, snapped, frame, overlay),
          );
        if (fit === "whole" && !framing) firmTap();
        cancel();
        setVerdict({ fit, framing });
      },
      (error) => {
        if (signal.aborted) return;
        cancel();
        showError(error, "Snap did not work");
      },
    );
  }

  return {
    isSearching,
    verdict,
    isAvailable: canGrabGrey,
    start,
    cancel,
    clear,
  };
}
