// An old photo's trimmed picture and its thumbnail, first as temp files and then as stored caches.
import { isPng } from "../../utils/formats/png";
import {
  shrunkTo,
  THUMBNAIL_SIDE,
  WORKING_SIDE,
} from "../../utils/geometry/framing";
import { trimmedSize, trimming } from "../../utils/geometry/trim";
import { overlayThumbnail } from "../../utils/library/paths";
import { warpToFile } from "../drawing/warp";
import {
  copyToTempFile,
  deleteTempFile,
  firstBytes,
  moveToStorage,
} from "../storage/files";
import { uprightCopies } from "./uprightCopies";

const SIGNATURE_BYTES = 8;

/** `{ trim, picture, thumb }`, of a `photo` that is `{ file, width, height }`. */
export async function trimmedCopies(photo, trim, options) {
  // A PNG stays one, and so keeps its transparency.
  const type = isPng(await firstBytes(photo.file, SIGNATURE_BYTES))
    ? "png"
    : "jpg";
  const size = shrunkTo(trimmedSize(photo, trim), WORKING_SIDE);
  const picture = await warpToFile(
    { file: photo.file, matrix: trimming(trim), size },
    type,
    options,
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
