// Each overlay's outline is a cache in the overlay's folder. No record names it.
import { imageMeta } from "image-meta";
import { runInBackground } from "../../services/background/runInBackground";
import { readGrey, writePng } from "../../services/drawing/pixels";
import {
  deleteTempFile,
  moveToStorage,
  readBytes,
} from "../../services/storage/files";
import { UserError } from "../../utils/errors";
import { isIntactPng, isPng } from "../../utils/formats/png";
import { overlayOutline } from "../../utils/library/paths";
import { outlineSourceSide } from "../../utils/outline/drawOutline";
import { isSheetOf } from "../../utils/outline/sheet";
import { PRIORITY, queueJob } from "../backgroundQueue";
import { whileOverlayExists } from "./records";
import { pictureOf } from "./trimmedPictures";

const isIntact = (path, overlay) =>
  readBytes(path)
    .then(
      (bytes) =>
        isPng(bytes) &&
        isSheetOf(overlay, imageMeta(bytes)) &&
        isIntactPng(bytes),
    )
    .catch(() => false);

/** Finished steps stay in `done`, so that a shot undoes only the step that it meets. */
async function draw(overlay, done, options) {
  done.grey ??= await readGrey(
    await pictureOf(overlay, options),
    outlineSourceSide(overlay),
    options,
  );
  done.pixels ??= await runInBackground("drawOutline", done.grey, options);
  if (!done.pixels)
    throw new UserError(
      "This photo has no outline",
      "No clear edges were found in it. Line it up with the opacity ruler instead.",
    );
  const drawn = await writePng(done.pixels, options);
  await whileOverlayExists(overlay.uri, () =>
    moveToStorage(drawn, overlayOutline(overlay.uri)),
  );
  // Still there only if the overlay went meanwhile.
  deleteTempFile(drawn);
}

/** The path of the overlay's outline. If it is missing or damaged, `onMissing` is told and it is drawn. */
export async function ensureOutline(overlay, { onMissing, signal } = {}) {
  const path = overlayOutline(overlay.uri);
  if (await isIntact(path, overlay)) return path;
  onMissing?.();
  const done = {};
  await queueJob((turn) => draw(overlay, done, turn), {
    key: path,
    priority: PRIORITY.awaited,
    signal,
  });
  return path;
}
