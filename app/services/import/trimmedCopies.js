// An old photo's trimmed picture and its thumbnail, first as temp files and then as stored caches.
import { Platform } from "react-native";
import { copyColourProfile } from "../../utils/formats/colourProfile";
import { isPng } from "../../utils/formats/png";
import {
  shrunkTo,
  THUMBNAIL_SIDE,
  WORKING_SIDE,
} from "../../utils/geometry/framing";
import { trimmedSize, trimming } from "../../utils/geometry/trim";
import { overlayThumbnail } from "../../utils/library/paths";
import { runInBackground } from "../background/runInBackground";
import {
  copyToTempFile,
  deleteTempFile,
  moveToStorage,
  readBytes,
  writeTempFile,
} from "../storage/files";
import { uprightCopies } from "./uprightCopies";

// CanvasKit converts to sRGB. A phone's Skia leaves the source's values, which need its profile.
const NEEDS_PROFILE = Platform.OS !== "web";

/** `{ trim, picture, thumb }`, of a `photo` that is `{ file, width, height }`. */
export async function trimmedCopies(photo, trim, options) {
  const bytes = await readBytes(photo.file);
  const type = isPng(bytes) ? "png" : "jpg";
  const size = shrunkTo(trimmedSize(photo, trim), WORKING_SIDE);
  const drawn = await runInBackground(
    "straighten",
    { bytes, matrix: trimming(trim), size, isPng: type === "png" },
    options,
  );
  const picture = await writeTempFile(
    NEEDS_PROFILE && type === "jpg" ? copyColourProfile(bytes, drawn) : drawn,
    type,
  );
  try {
    const source = { file: picture, type, ...size, orientation: 1 };
    const [thumb] = await uprightCopies(source, [THUMBNAIL_SIDE], type);
    return { trim, picture, thumb: thumb.file };
  } catch (error) {
    deleteTempFile(picture);
    throw error;
  }
}

export const discardTrimmed = (trimmed) =>
  [trimmed?.picture, trimmed?.thumb].forEach(deleteTempFile);

/** They are copied, so that a save that fails can be tried again. */
export async function storeTrimmed({ picture, thumb }, path) {
  await moveToStorage(await copyToTempFile(picture), path);
  await moveToStorage(await copyToTempFile(thumb), overlayThumbnail(path));
}
