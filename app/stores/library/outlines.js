// Each overlay's outline is a cache in the overlay's folder. No record names it.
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
import { singleFlight } from "../../utils/singleFlight";
import { betweenShots } from "./betweenShots";
import { whileOverlayExists } from "./records";

const isIntact = (path) =>
  readBytes(path)
    .then((bytes) => isPng(bytes) && isIntactPng(bytes))
    .catch(() => false);

async function draw(overlay) {
  // Step by step, so that a shot undoes only the step that it meets.
  const grey = await betweenShots((options) =>
    readGrey(overlay.uri, outlineSourceSide(overlay), options),
  );
  const pixels = await betweenShots((options) =>
    runInBackground("drawOutline", grey, options),
  );
  if (!pixels)
    throw new UserError(
      "This photo has no outline",
      "No clear edges were found in it. Line it up with the opacity ruler instead.",
    );
  return betweenShots((options) => writePng(pixels, options));
}

async function findOrDraw(overlay, onMissing) {
  const path = overlayOutline(overlay.uri);
  if (await isIntact(path)) return path;
  onMissing?.();
  const drawn = await draw(overlay);
  await whileOverlayExists(overlay.uri, () => moveToStorage(drawn, path));
  // Still there only if the overlay went meanwhile.
  deleteTempFile(drawn);
  return path;
}

/** The path of the overlay's outline. If it is missing or damaged, `onMissing` is told and it is drawn. */
export const ensureOutline = singleFlight(({ uri }) => uri, findOrDraw);
