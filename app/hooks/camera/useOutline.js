import { useEffect, useState } from "react";
import { toUserError } from "../../services/storage/diskSpace";
import { ensureOutline } from "../../stores/library/outlines";

const NOT_READY = { file: null, error: null };

/**
 * `file` is the overlay's outline, from the time that it is ready. `error` is a
 * UserError, which lasts while `wanted` does; wanting it again tries again.
 */
export default function useOutline(overlay, wanted) {
  const { uri, width, height, trim, whole } = overlay;
  const [found, setFound] = useState(null);
  useEffect(() => {
    if (!wanted) return undefined;
    const control = new AbortController();
    const { signal } = control;
    const settle = (file, error) =>
      !signal.aborted && setFound({ uri, outline: { file, error } });
    const onMissing = () => settle(null, null);
    ensureOutline(
      { uri, width, height, trim, whole },
      { onMissing, signal },
    ).then(
      (file) => settle(file, null),
      (error) =>
        settle(null, toUserError(error, "The outline could not be drawn")),
    );
    return () => {
      control.abort();
      setFound((last) => (last?.outline.error ? null : last));
    };
  }, [uri, width, height, trim, whole, wanted]);
  return found?.uri === uri ? found.outline : NOT_READY;
}
