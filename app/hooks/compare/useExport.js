import { useEffect, useRef } from "react";
import { shareFile } from "../../services/sharing/share";
import { withWarped } from "../../stores/exportJobs";
import { showError } from "../../stores/messages";
import { exportFileName, sideFileName } from "../../utils/fileNames";
import useExclusiveTask from "../useExclusiveTask";
import useComposite from "./useComposite";

/**
 * Makes and shares one picture at a time; leaving the screen stops it. `exporting`
 * is "then", "now" or "view", and `composite` the props of a Composite that must be mounted for it.
 */
export default function useExport(projectName, capture) {
  const [exporting, start] = useExclusiveTask();
  const { composite, withComposite } = useComposite();
  const control = useRef(null);
  useEffect(() => () => control.current?.abort(), []);

  function share(kind, name, make) {
    start(kind, () => {
      control.current = new AbortController();
      const { signal } = control.current;
      return make(signal, (file) => shareFile(file, name, capture)).catch(
        (error) => {
          if (!signal.aborted)
            showError(error, "The picture could not be shared");
        },
      );
    });
  }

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
