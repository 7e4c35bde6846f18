import { shareFile } from "../../services/sharing/share";
import { withWarped } from "../../stores/exportJobs";
import { exportFileName, sideFileName } from "../../utils/fileNames";
import useCancellableTask from "../useCancellableTask";
import useComposite from "./useComposite";

/**
 * Makes and shares one picture at a time; leaving the screen stops it. `exporting`
 * is "then", "now" or "view", and `composite` the props of a Composite that must be mounted for it.
 */
export default function useExport(projectName, capture) {
  const { running: exporting, start } = useCancellableTask(
    "The picture could not be shared",
  );
  const { composite, withComposite } = useComposite();

  const share = (kind, name, make) =>
    start(kind, (signal) =>
      make(signal, (file) => shareFile(file, name, capture)),
    );

  return {
    exporting,
    composite,
    shareSide: (pair, side) =>
      share(
        side,
        sideFileName(projectName, capture, pair, side),
        (signal, send) =>
          withWarped([{ ...pair[side], isDated: side === "now" }], send, {
            signal,
          }),
      ),
    shareComposite: (view, layout) =>
      share(
        "view",
        exportFileName(projectName, capture, view),
        (signal, send) => withComposite(layout, send, { signal }),
      ),
  };
}
