// Why a picked file cannot be used, and what to do about it.
import { UserError } from "../errors";

const MAX_BYTES = 50 * 1024 * 1024;
const MAX_MEGAPIXELS = 200;
const MAX_SIDE = 65535;
const CONVERT_IT =
  "Save it as JPEG or PNG in a photo app, then choose that copy.";

export const truncatedFileError = () =>
  new UserError(
    "The file is cut off",
    "Part of this picture is missing or damaged. Download or copy it again.",
  );

export const damagedFileError = (format) =>
  new UserError(
    "The file is damaged",
    `Part of this ${format} file cannot be read. Download or copy it again.`,
  );

export const unsupportedError = (what, advice = CONVERT_IT) =>
  new UserError(
    "This picture cannot be opened",
    `The app cannot read ${what}. ${advice}`,
  );

export const notAPictureError = () =>
  new UserError(
    "This is not a picture that the app can read",
    "Choose a JPEG, PNG, TIFF, WebP, GIF, BMP or HEIC image.",
  );

export function checkFileSize(size) {
  if (size === 0)
    throw new UserError(
      "The file is empty",
      "Download or copy it again, or choose another.",
    );
  if (size > MAX_BYTES)
    throw new UserError(
      "The file is too large",
      "Overlay images can be at most 50 MB. Choose a smaller copy.",
    );
}

export function checkPixelCount({ width, height }) {
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw new UserError(
      "The picture has too many pixels",
      `It is ${width} × ${height}, and the limit is ${MAX_MEGAPIXELS} megapixels. Choose a smaller copy.`,
    );
  if (Math.max(width, height) > MAX_SIDE)
    throw new UserError(
      "The picture is too long",
      `It is ${width} × ${height}, and the limit is ${MAX_SIDE} pixels a side. Choose a smaller copy.`,
    );
}
