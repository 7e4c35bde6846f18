import { useEffect, useRef, useState } from "react";
import { warpAll } from "../../services/drawing/pixels";
import { withPictureOf } from "../../services/drawing/viewShot";
import { shareFile } from "../../services/sharing/share";
import { deleteTempFile } from "../../services/storage/files";
import { PRIORITY, queueJob } from "../../stores/backgroundQueue";
import { showError } from "../../stores/messages";
import { abortable } from "../../utils/abort";
import { exportFileName, sideFileName } from "../../utils/fileNames";
import useExclusiveTask from "../useExclusiveTask";

/** Lends `consume` a JPEG for each of `warps`, as its arguments. */
async function withWarped(warps, consume, { signal }) {
  const files = await queueJob((turn) => warpAll(warps, turn), {
    priority: PRIORITY.urgent,
    signal,
  });
  try {
    return await consume(...files);
  } finally {
    files.forEach(deleteTempFile);
  }
}

/**
 * Makes and shares one picture at a time; leaving the screen stops it. `exporting`
 * is "then", "now" or "view", and `composite` the props of a Composite that must be mounted for it.
 */
export default function useExport(projectName, capture) {
  const [exporting, start] = useExclusiveTask();
  const [composite, setComposite] = useState(null);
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

  const mount = (props) =>
    new Promise((onDrawn, onError) =>
      setComposite({ ...props, onDrawn, onError }),
    );

  return {
    exporting,
    composite,
    shareSide: (pair, side) =>
      share(
        side,
        sideFileName(projectName, capture, pair, side),
        (signal, send) => withWarped([pair[side]], send, { signal }),
      ),
    shareComposite: (view, { then, now, ...props }) =>
      share(
        "view",
        exportFileName(projectName, capture, view),
        (signal, send) =>
          withWarped(
            [then, now],
            (...files) =>
              abortable(mount({ ...props, files }), signal)
                .then((sheet) => withPictureOf(sheet, send))
                .finally(() => setComposite(null)),
            { signal },
          ),
      ),
  };
}
