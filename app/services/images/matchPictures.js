import { MATCH_SIDE } from "../../utils/matching/findMatch";
import { runInBackground } from "../background/runInBackground";
import { readGrey } from "./pixels";

/** `findMatch` for two files, in the background. `options` may hold an abort `signal`. */
export async function matchPictures({ start, mode, ...files }, options) {
  const [reference, scene] = await Promise.all(
    [files.reference, files.scene].map((file) =>
      readGrey(file, MATCH_SIDE[mode], options),
    ),
  );
  return runInBackground(
    "findMatch",
    { reference, scene, start, mode },
    options,
  );
}
