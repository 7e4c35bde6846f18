import { useState } from "react";
import { useRecords } from "../../stores/library/records";
import useCapture from "../projects/useCapture";

/**
 * Steps through a project's photos, starting at one. `previous` and `next` are undefined at the ends.
 * A deleted `capture` gives way to the next, or else the previous, and is undefined when none is left.
 */
export default function useTakes({ projectId, captureId }) {
  const captures = useRecords(({ records }) => records[projectId]?.captures);
  const photos = (captures ?? [])
    .filter(({ kind }) => kind === "photo")
    .reverse();
  const [asked, show] = useState(() =>
    photos.find(({ id }) => id === captureId),
  );
  const shown =
    photos.find(({ id }) => id === asked?.id) ??
    photos.find(({ take }) => take > asked?.take) ??
    photos.at(-1);
  const at = photos.indexOf(shown);
  return {
    ...useCapture({ projectId, captureId: shown?.id }),
    previous: photos[at - 1],
    next: photos[at + 1],
    show,
  };
}
