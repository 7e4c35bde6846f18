import { useEffect, useMemo } from "react";
import { useShallow } from "zustand/shallow";
import { refreshCapture } from "../../stores/library/captures";
import { useRecords } from "../../stores/library/records";
import { seriesPixelsOf } from "../../utils/compare/pair";
import { captureIn, trimOf } from "../../utils/library/projectRecord";

function partsOf(record, captureId) {
  const stored = captureIn(record, captureId);
  if (!stored) return {};
  const trim = trimOf(record.project, stored.alignmentSnapshot.overlay.uri);
  const seriesPixels = seriesPixelsOf({ ...stored, trim }, record.captures);
  return { stored, trim, seriesPixels, projectName: record.project.name };
}

/** A capture, with all that `pairOf` needs, and its project's name; both undefined once it is deleted. */
export default function useCapture({ projectId, captureId }) {
  const { stored, trim, seriesPixels, projectName } = useRecords(
    useShallow(({ records }) => partsOf(records[projectId], captureId)),
  );
  useEffect(() => {
    refreshCapture({ projectId, id: captureId });
  }, [projectId, captureId]);
  const capture = useMemo(
    () => stored && { ...stored, trim, seriesPixels },
    [stored, trim, seriesPixels],
  );
  return { capture, projectName };
}
