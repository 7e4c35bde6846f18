// What can be told of a picked file before any pixel is decoded.
import { imageMeta } from "image-meta";
import { UserError } from "../errors";
import { textAt, viewOf } from "./bytes";
import { isWholeJpeg } from "./jpeg";
import { pngChunks } from "./png";

const MAX_BYTES = 50 * 1024 * 1024;
const MAX_MEGAPIXELS = 200;

// Only the first frame is used, so only that has to be there.
function hasWholeGifFrame(bytes) {
  const paletteSize = (flags) => (flags & 0x80 ? 6 << (flags & 7) : 0);
  let at = 13 + paletteSize(bytes[10]);
  while (at < bytes.length) {
    const isFrame = bytes[at] === 0x2c;
    at += isFrame ? 11 + paletteSize(bytes[at + 9]) : 2;
    while (bytes[at]) at += bytes[at] + 1;
    at += 1;
    if (isFrame) return at <= bytes.length;
  }
  return false;
}

function hasWholeHeifData(bytes) {
  const view = viewOf(bytes);
  for (let at = 0; at + 16 <= bytes.length;) {
    const short = view.getUint32(at);
    const length = short === 1 ? view.getUint32(at + 12) : short;
    if (textAt(bytes, at + 4, 4) === "mdat") return at + length <= bytes.length;
    at += Math.max(8, length);
  }
  return false;
}

const always = () => true;
const never = () => false;
const HEIF = {
  signature: /^.{4}ftyp(hei|hev|mif1|msf1)/s,
  isWhole: hasWholeHeifData,
  mayHaveAlpha: never,
};

const FORMATS = {
  jpg: { signature: /^\xff\xd8/, isWhole: isWholeJpeg, mayHaveAlpha: never },
  png: {
    signature: /^\x89PNG/,
    isWhole: (bytes) => pngChunks(bytes).has("IEND"),
    mayHaveAlpha: (bytes) =>
      Boolean(bytes[25] & 4) || pngChunks(bytes).has("tRNS"),
  },
  gif: {
    signature: /^GIF8[79]a/,
    isWhole: hasWholeGifFrame,
    mayHaveAlpha: always,
  },
  webp: {
    signature: /^RIFF.{4}WEBP/s,
    isWhole: (bytes) => viewOf(bytes).getUint32(4, true) + 8 <= bytes.length,
    mayHaveAlpha: (bytes) => textAt(bytes, 12, 4) !== "VP8 ",
  },
  avif: { ...HEIF, signature: /^.{4}ftypavi/s, mayHaveAlpha: always },
  heic: HEIF,
};

export const truncatedFileError = () =>
  new UserError(
    "The file is cut off",
    "Part of this picture is missing or damaged. Download or copy it again.",
  );

export const undecodableError = (kind) =>
  new UserError(
    "This picture cannot be opened",
    `This device cannot decode this ${kind} file. Save it as JPEG or PNG in a photo app, then choose that copy.`,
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
}

export const isTiff = (bytes) =>
  /^(II[*+]\0|MM\0[*+])/.test(textAt(bytes, 0, 4));

/** Judges by content, never by name. TIFF has its own module. */
export function inspectImage(bytes) {
  const head = textAt(bytes, 0, 12);
  const type = Object.keys(FORMATS).find((name) =>
    FORMATS[name].signature.test(head),
  );
  if (!type)
    throw new UserError(
      "This is not a picture that the app can read",
      "Choose a JPEG, PNG, TIFF, WebP, GIF or HEIC image.",
    );
  let meta;
  try {
    meta = imageMeta(bytes);
  } catch {
    throw FORMATS[type].isWhole(bytes)
      ? undecodableError(type.toUpperCase())
      : truncatedFileError();
  }
  checkPixelCount(meta);
  if (!FORMATS[type].isWhole(bytes)) throw truncatedFileError();
  const { width, height, orientation = 1 } = meta;
  return {
    type,
    width,
    height,
    orientation,
    mayHaveAlpha: FORMATS[type].mayHaveAlpha(bytes),
  };
}
