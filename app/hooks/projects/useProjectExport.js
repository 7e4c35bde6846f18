import { exportProject } from "../../stores/library/archives";
import { showDialog } from "../../stores/messages";
import useProgress from "../useProgress";

export default function useProjectExport(projectId) {
  const [progress, start] = useProgress("The project could not be exported");
  const askToExport = () =>
    showDialog({
      title: "Export this project?",
      message:
        "You get one zip with the old photo and every capture, to keep or to import elsewhere. It also holds the positions where your photos were taken.",
      actions: [
        {
          label: "Export project",
          run: () => start((options) => exportProject(projectId, options)),
        },
      ],
    });
  return [progress, askToExport];
}
