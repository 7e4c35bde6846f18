import { useEffect, useState } from "react";
import { retainPicture } from "../services/drawing/WarpedImage";
import { PRIORITY, queueJob } from "../stores/backgroundQueue";

const schedule = (work, signal) =>
  queueJob(work, { priority: PRIORITY.urgent, signal });

/** `{ picture }` for WarpedImage, or `{ error }`; `{}` while it loads. */
export default function usePicture(file) {
  const [loaded, setLoaded] = useState({});
  useEffect(() => {
    const release = retainPicture(
      file,
      (picture) => setLoaded({ file, picture }),
      (error) => setLoaded({ file, error }),
      schedule,
    );
    return () => {
      // A released picture must not be drawn if its file is soon asked for again.
      setLoaded({});
      release();
    };
  }, [file]);
  return loaded.file === file ? loaded : {};
}
