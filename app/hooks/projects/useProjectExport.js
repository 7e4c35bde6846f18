import { exportProject } from "../../stores/library/archives";
import { showDialog } from "../../stores/messages";
import useProgress from "../useProgress";

export default function useProjectExport(projectId) {
  const [progress, start] = useProgress("The project could not be exported");
  const askToExport = () =>
    showDialog({
      title: "Export this project?",
      message:
        "The zip holds the old photo, every capture, and their GPS positions.",
      actions: [
        {
          label: "Export project",
          run: () => start((options) => exportProject(projectId, options)),
        },
      ],
    });
  return [progress, askToExport];
}
