import { useEffect, useState } from "react";
import { retainPicture } from "../../services/drawing/WarpedImage";
import { PRIORITY, queueJob } from "../../stores/backgroundQueue";

const schedule = (work, signal) =>
  queueJob(work, { priority: PRIORITY.urgent, signal });

/** `{ picture }` for WarpedImage, or `{ error }`; `{}` while it loads. */
export default function usePicture(file) {
  const [loaded, setLoaded] = useState({});
  useEffect(
    () =>
      retainPicture(
        file,
        (picture) => setLoaded({ file, picture }),
        (error) => setLoaded({ file, error }),
        schedule,
      ),
    [file],
  );
  return loaded.file === file ? loaded : {};
}
