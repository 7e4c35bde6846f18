import { MATCH_SIDE } from "../../utils/matching/findMatch";
import { readGrey } from "../drawing/pixels";
import { runInBackground } from "./runInBackground";

// The last old photo, since taps and shots come in runs. A path never gets another picture.
let lastRead;

/** The old photo at that stored path, in grey, as the matcher takes it. */
export async function readReference(path, options) {
  if (lastRead?.path !== path)
    lastRead = {
      path,
      grey: await readGrey(path, MATCH_SIDE, options),
    };
  return lastRead.grey;
}

/**
 * `findMatch` in the background. `reference` is the old photo's stored path, and
 * `readScene(maxSide, options)` gives grey pixels. `options` may hold an abort `signal`.
 */
export async function matchPictures(
  { start, mode, readScene, reference: path },
  options,
) {
  const [scene, reference] = await Promise.all([
    readScene(MATCH_SIDE, options),
    readReference(path, options),
  ]);
  return runInBackground(
    "findMatch",
    { reference, scene, start, mode },
    options,
  );
}
