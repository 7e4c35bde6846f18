import { formatDateTime } from "../../utils/text";
import { showDialog, withErrorDialog } from "../messages";
import { deleteCapture } from "./projects";

/** Deletes a capture if the user agrees. `isMissing` says that its file is gone already. */
export function askToDeleteCapture(capture, isMissing) {
  const { projectId, id, take, kind, takenAt } = capture;
  showDialog({
    title: `Delete take ${take}?`,
    message: isMissing
      ? "Its file is no longer on this device."
      : `The ${kind} of ${formatDateTime(takenAt)} will be removed from this device. This cannot be undone.`,
    actions: [
      {
        label: `Delete ${kind}`,
        danger: true,
        run: () =>
          withErrorDialog(`The ${kind} could not be deleted`, () =>
            deleteCapture(projectId, id),
          ),
      },
    ],
  });
}
