import { useEffect, useState } from "react";
import { useCaptureQueue } from "../../stores/library/captureQueue";
import { useRecords } from "../../stores/library/records";

const TOAST_MS = 5000;

/** The project's newest capture, and whether it was stored just now. */
export default function useLastShot(projectId) {
  const capture = useRecords(({ records }) => records[projectId]?.captures[0]);
  const stored = useCaptureQueue((queue) => queue.stored);
  const [seen, setSeen] = useState(stored);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(stored), TOAST_MS);
    return () => clearTimeout(timer);
  }, [stored]);
  return {
    capture,
    isNew: stored !== null && stored !== seen && stored.id === capture?.id,
  };
}
