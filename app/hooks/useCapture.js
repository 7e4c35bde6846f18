import { useRecords } from "../stores/records";

/** A capture and its project's name; both undefined once it is deleted. */
export default function useCapture({ projectId, captureId }) {
  const capture = useRecords(({ records }) =>
    records[projectId]?.captures.find(({ id }) => id === captureId),
  );
  const projectName = useRecords(
    ({ records }) => records[projectId]?.project.name,
  );
  return { capture, projectName };
}
