import { useEffect } from "react";
import { refreshCapture } from "../../stores/library/captures";
import { useRecords } from "../../stores/library/records";
import { captureIn } from "../../utils/library/projectRecord";

/** A capture and its project's name; both undefined once it is deleted. */
export default function useCapture({ projectId, captureId }) {
  const capture = useRecords(({ records }) =>
    captureIn(records[projectId], captureId),
  );
  const projectName = useRecords(
    ({ records }) => records[projectId]?.project.name,
  );
  useEffect(() => {
    refreshCapture({ projectId, id: captureId });
  }, [projectId, captureId]);
  return { capture, projectName };
}
