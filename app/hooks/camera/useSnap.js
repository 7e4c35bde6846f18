import { useCallback, useEffect, useRef, useState } from "react";
import { firmTap } from "../../services/haptics";
import { findSnap } from "../../stores/camera/snap";
import { showError } from "../../stores/messages";

const OUTCOME_MS = { snapped: 3000, unsure: 8000 };

/**
 * Snap. `status` is null, "searching", or for a while after it "snapped" or
 * "unsure". Whatever changes the overlay or the camera's view cancels it.
 */
export default function useSnap({ session, frame, overlay }, camera) {
  const search = useRef(null);
  const [status, setStatus] = useState(null);
  const { canGrabGrey, grabGrey } = camera;

  const end = useCallback((outcome = null) => {
    search.current?.abort();
    search.current = null;
    setStatus(outcome);
  }, []);

  useEffect(() => {
    const unsubscribe = session.live.subscribe((now, before) => {
      const isNewTouch = now.isTouched && !before.isTouched;
      const isDragged =
        search.current &&
        before.isTouched &&
        now.alignment !== before.alignment;
      if (isNewTouch || isDragged || now.lastEdit !== before.lastEdit) end();
    });
    return () => {
      unsubscribe();
      end();
    };
  }, [session, frame, canGrabGrey, end]);

  useEffect(() => {
    if (!OUTCOME_MS[status]) return undefined;
    const timer = setTimeout(() => end(), OUTCOME_MS[status]);
    return () => clearTimeout(timer);
  }, [status, end]);

  function start() {
    if (search.current) return;
    search.current = new AbortController();
    const { signal } = search.current;
    const { alignment } = session.getState();
    setStatus("searching");
    findSnap({ alignment, overlay, frame, grabGrey }, signal).then(
      (snapped) => {
        if (signal.aborted) return;
        if (snapped) {
          session.glideTo(snapped);
          firmTap();
        }
        end(snapped ? "snapped" : "unsure");
      },
      (error) => {
        if (signal.aborted) return;
        end();
        showError(error, "Snap did not work");
      },
    );
  }

  return { status, isAvailable: canGrabGrey, start, cancel: () => end() };
}
