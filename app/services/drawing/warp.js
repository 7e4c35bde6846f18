import { PAPER } from "../../utils/compare/pair";
import { copyColourProfile } from "../../utils/formats/colourProfile";
import { runInBackground } from "../background/runInBackground";
import { readBytes, writeTempFile } from "../storage/files";

/**
 * A temp file of `size`, with no metadata but its colour profile. `matrix` carries fractions
 * of the picture to fractions of the result. A "jpg" lies on paper, and a "png" stays transparent.
 */
export async function warpToFile({ file, matrix, size }, type, options) {
  const bytes = await readBytes(file);
  const background = type === "jpg" ? PAPER : "transparent";
  const drawn = await runInBackground(
    "warp",
    { bytes, matrix, size, type, background },
    options,
  );
  // A phone's surface has no colour space, so the values stay the source's.
  return writeTempFile(
    type === "jpg" ? copyColourProfile(bytes, drawn) : drawn,
    type,
  );
}
