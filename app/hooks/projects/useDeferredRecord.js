import { useDeferredValue } from "react";
import { useShallow } from "zustand/shallow";
import { useRecords } from "../../stores/library/records";

/** A project and its captures, a moment late, so that a hidden list never holds up the Camera. */
export default function useDeferredRecord(projectId) {
  return useDeferredValue(
    useRecords(
      useShallow(({ records }) => {
        const { project, captures } = records[projectId] ?? {};
        return project && { project, captures };
      }),
    ),
  );
}
