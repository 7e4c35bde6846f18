// What can be told of a picked file before any pixel is decoded.
import { imageMeta } from "image-meta";
import { UserError } from "../errors";
import { hasBmpProfile, isWholeBmp } from "./bmp";
import { textAt, viewOf } from "./bytes";
import { MAX_EXPANSION } from "./expansion";
import {
  endsInLastScan,
  isWholeJpeg,
  maxJpegPixels,
  rareJpegCoding,
} from "./jpeg";
import { pngChunks } from "./png";
import {
  checkPixelCount,
  damagedFileError,
  notAPictureError,
  truncatedFileError,
  unsupportedError,
} from "./refusals";
import { readPage } from "./tiff/page";
import { unsupportedFeature } from "./tiff/support";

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
  jpg: {
    signature: /^\xff\xd8/,
    isWhole: (bytes) => isWholeJpeg(bytes) || endsInLastScan(bytes),
    maxPixels: maxJpegPixels,
    mayHaveAlpha: never,
  },
  png: {
    signature: /^\x89PNG/,
    isWhole: (bytes) => pngChunks(bytes).has("IEND"),
    maxPixels: (bytes) =>
      (bytes.length * MAX_EXPANSION.Deflate * 8) / bytes[24],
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
  bmp: {
    signature: /^BM.{13}\0{3}/s,
    isWhole: isWholeBmp,
    mayHaveAlpha: (bytes) => [16, 32].includes(bytes[28]),
  },
  avif: { ...HEIF, signature: /^.{4}ftypavi/s, mayHaveAlpha: always },
  heic: HEIF,
};

const TIFF_SIGNATURE = /^(II\*\0|MM\0\*)/;

const EXPORT_THE_PAGE =
  "Export the page as JPEG or PNG, or take a screenshot of the photo, then choose that.";
// What archives hand out besides.
const REFUSED = [
  [/^(.{4}jP {2}|\xff\x4f\xff\x51)/s, "JPEG 2000 files"],
  [/^(.{4}JXL |\xff\n)/s, "JPEG XL files"],
  [/^(II\+\0|MM\0\+)/, "BigTIFF files"],
  [/^8BPS/, "Photoshop files"],
  [/%PDF-/, "PDF files", EXPORT_THE_PAGE],
  [/^AT&TFORM/, "DjVu files", EXPORT_THE_PAGE],
];

function unknownFormatError(head) {
  const [, what, advice] =
    REFUSED.find(([signature]) => signature.test(head)) ?? [];
  return what ? unsupportedError(what, advice) : notAPictureError();
}

/** Why a file cannot be decoded. If it is in a form that every system reads, it is damaged. */
export function undecodableError({ type, page }, bytes) {
  const feature = page && unsupportedFeature(page);
  if (feature) return unsupportedError(`a TIFF with ${feature}`);
  const name =
    { jpg: "JPEG", tif: "TIFF", webp: "WebP" }[type] ?? type.toUpperCase();
  if (type === "heic" || type === "avif")
    return unsupportedError(`this ${name} file on this device`);
  const coding = type === "jpg" && rareJpegCoding(bytes);
  return coding
    ? unsupportedError(`${coding} JPEG files on this device`)
    : damagedFileError(name);
}

function inspectTiff(bytes) {
  const page = readPage(bytes);
  const { width, height, orientation, alphaAt } = page;
  return {
    type: "tif",
    width,
    height,
    orientation,
    mayHaveAlpha: alphaAt !== null,
    page,
  };
}

function inspectAs(type, bytes) {
  const { isWhole, maxPixels, mayHaveAlpha } = FORMATS[type];
  if (!isWhole(bytes)) throw truncatedFileError();
  if (type === "bmp" && hasBmpProfile(bytes))
    throw unsupportedError("a BMP with a colour profile");
  const { width, height, orientation = 1 } = imageMeta(bytes);
  checkPixelCount({ width, height });
  if (maxPixels && width * height > maxPixels(bytes))
    throw truncatedFileError();
  return {
    type,
    width,
    height,
    orientation,
    mayHaveAlpha: mayHaveAlpha(bytes),
  };
}

/** Judges by content, never by name. */
export function inspectImage(bytes) {
  const head = textAt(bytes, 0, 18);
  const type = TIFF_SIGNATURE.test(head)
    ? "tif"
    : Object.keys(FORMATS).find((name) => FORMATS[name].signature.test(head));
  if (!type) throw unknownFormatError(head);
  try {
    return type === "tif" ? inspectTiff(bytes) : inspectAs(type, bytes);
  } catch (error) {
    throw error instanceof UserError
      ? error
      : undecodableError({ type }, bytes);
  }
}
