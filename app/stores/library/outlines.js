// Each overlay's outline is a cache in the overlay's folder. No record names it.
import { runInBackground } from "../../services/background/runInBackground";
import { readGrey, writePng } from "../../services/images/pixels";
import {
  deleteTempFile,
  moveToStorage,
  readBytes,
  remove,
} from "../../services/storage/files";
import { inspectImage } from "../../utils/formats/imageFile";
import { overlayOutline } from "../../utils/library/paths";
import { OUTLINE_SOURCE_SIDE } from "../../utils/outline/drawOutline";
import { betweenShots } from "./betweenShots";
import { whileOverlayExists } from "./records";

const isIntact = (path) =>
  readBytes(path)
    .then(inspectImage)
    .catch(() => false);

async function draw(overlayUri) {
  // Step by step, so that a shot undoes only the step that it meets.
  const grey = await betweenShots((options) =>
    readGrey(overlayUri, OUTLINE_SOURCE_SIDE, options),
  );
  const pixels = await betweenShots((options) =>
    runInBackground("drawOutline", grey, options),
  );
  return betweenShots((options) => writePng(pixels, options));
}

async function findOrDraw(overlayUri) {
  const path = overlayOutline(overlayUri);
  if (await isIntact(path)) return path;
  const drawn = await draw(overlayUri);
  await whileOverlayExists(overlayUri, async () => {
    await remove(path);
    await moveToStorage(drawn, path);
  }).finally(() => deleteTempFile(drawn));
  return path;
}

const underWay = new Map();

/** The path of the overlay's outline, which is drawn if it is missing or damaged. */
export function ensureOutline(overlayUri) {
  if (!underWay.has(overlayUri))
    underWay.set(
      overlayUri,
      findOrDraw(overlayUri).finally(() => underWay.delete(overlayUri)),
    );
  return underWay.get(overlayUri);
}
