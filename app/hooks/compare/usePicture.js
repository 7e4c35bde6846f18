import { useEffect, useState } from "react";
import { retainPicture } from "../../services/drawing/WarpedImage";

/** `{ picture }` for WarpedImage, or `{ error }`; `{}` while it loads. */
export default function usePicture(file) {
  const [loaded, setLoaded] = useState({});
  useEffect(
    () =>
      retainPicture(
        file,
        (picture) => setLoaded({ file, picture }),
        (error) => setLoaded({ file, error }),
      ),
    [file],
  );
  return loaded.file === file ? loaded : {};
}
