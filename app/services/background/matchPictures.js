import { MATCH_SIDE } from "../../utils/matching/findMatch";
import { readGrey } from "../drawing/pixels";
import { runInBackground } from "./runInBackground";

// Each mode's last old photo, since taps and shots come in runs. A path never gets another picture.
const lastRead = {};

async function readReference(path, mode, options) {
  if (lastRead[mode]?.path !== path)
    lastRead[mode] = {
      path,
      grey: await readGrey(path, MATCH_SIDE[mode], options),
    };
  return lastRead[mode].grey;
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
    readScene(MATCH_SIDE[mode], options),
    readReference(path, mode, options),
  ]);
  return runInBackground(
    "findMatch",
    { reference, scene, start, mode },
    options,
  );
}
