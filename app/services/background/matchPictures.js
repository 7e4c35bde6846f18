import { MATCH_SIDE } from "../../utils/matching/findMatch";
import { runInBackground } from "./runInBackground";
import { readGrey } from "../drawing/pixels";

/** `findMatch` in the background, for two files or promises of them. `options` may hold an abort `signal`. */
export async function matchPictures({ start, mode, ...files }, options) {
  const [reference, scene] = await Promise.all(
    [files.reference, files.scene].map(async (file) =>
      readGrey(await file, MATCH_SIDE[mode], options),
    ),
  );
  return runInBackground(
    "findMatch",
    { reference, scene, start, mode },
    options,
  );
}
