// What a TIFF's tags say of its main picture. Strips and tiles are both "blocks".
import { colourSpaceOf } from "../colourProfile";
import { MAX_EXPANSION } from "../expansion";
import {
  checkPixelCount,
  damagedFileError,
  truncatedFileError,
  unsupportedError,
} from "../refusals";
import { unsupportedFeature } from "./support";
import { isLittleEndian, readTags } from "./tags";

const COMPRESSIONS = {
  1: "none",
  2: "Huffman",
  3: "Group 3",
  4: "Group 4",
  5: "LZW",
  6: "old-style JPEG",
  7: "JPEG",
  8: "Deflate",
  32773: "PackBits",
  32946: "Deflate",
  34712: "JPEG 2000",
  34925: "LZMA",
  50000: "Zstandard",
  50001: "WebP",
};
// By PhotometricInterpretation, with the space that an ICC profile for it names.
const COLOURS = {
  0: { colour: "grey", colourSamples: 1, space: "GRAY" },
  1: { colour: "grey", colourSamples: 1, space: "GRAY" },
  2: { colour: "RGB", colourSamples: 3, space: "RGB" },
  3: { colour: "palette", colourSamples: 1, space: "RGB" },
  5: { colour: "CMYK", colourSamples: 4, space: "CMYK" },
  6: { colour: "YCbCr", colourSamples: 3, space: "RGB" },
  8: { colour: "Lab", colourSamples: 3 },
  9: { colour: "Lab", colourSamples: 3 },
};
const UNUSUAL_COLOUR = { colour: "unusual", colourSamples: 1 };
const SAMPLE_FORMATS = {
  1: "unsigned",
  2: "signed",
  3: "float",
  4: "unsigned",
};
const [PREMULTIPLIED, STRAIGHT] = [1, 2];
const MAX_PREVIEWS = 4;
const MIN_TILE_WIDTH = 16;

function tagsAt(bytes, index) {
  try {
    return readTags(bytes, index);
  } catch {
    throw truncatedFileError();
  }
}

function mainDirectory(bytes) {
  for (let index = 0; index <= MAX_PREVIEWS; index++) {
    const tags = tagsAt(bytes, index);
    if (!tags) break;
    const isPreview = tags.newSubfileType & 1;
    if (!isPreview) return { tags, isFirst: index === 0 };
  }
  throw unsupportedError(
    "camera raw files, or a TIFF that holds only a preview",
  );
}

function colourOf(tags) {
  const { samplesPerPixel: samples, bitsPerSample: bits = 1 } = tags;
  // Some scanners leave the tag out, or call one grey sample RGB or YCbCr.
  const stated = tags.type ?? (bits === 1 ? 0 : 2);
  const type = samples < 3 && [2, 6].includes(stated) ? 1 : stated;
  const { colour, colourSamples, space } = COLOURS[type] ?? UNUSUAL_COLOUR;
  const extras = Array.from(tags.extraSamples ?? []);
  const alpha = extras.findIndex(
    (kind) => kind === PREMULTIPLIED || kind === STRAIGHT,
  );
  const hasAlpha = alpha >= 0 && colourSamples + alpha < samples;
  const profile = tags.get("ICCProfile");
  return {
    colour,
    colourSamples,
    samples,
    bits,
    sampleFormat: SAMPLE_FORMATS[tags.sampleFormat] ?? "complex",
    isWhiteZero: type === 0,
    palette: tags.get("ColorMap"),
    alphaAt: hasAlpha ? colourSamples + alpha : null,
    isPremultiplied: hasAlpha && extras[alpha] === PREMULTIPLIED,
    profile:
      profile?.subarray && colourSpaceOf(profile) === space ? profile : null,
  };
}

function blocksOf(tags, bytes) {
  const offsets = tags.tileOffsets ?? tags.stripOffsets ?? [];
  const lengths = tags.tileByteCounts ?? tags.stripByteCounts;
  return Array.from(offsets, (start, index) => {
    const end = lengths?.[index] ? start + lengths[index] : bytes.length;
    if (!(start > 0 && start < end && end <= bytes.length))
      throw truncatedFileError();
    return { start, end };
  });
}

function layoutOf(tags, bytes) {
  const { width, height } = tags;
  const blockWidth = tags.tileWidth ?? width;
  const blockHeight = tags.tileHeight ?? Math.min(tags.rowsPerStrip, height);
  return {
    width,
    height,
    blockWidth,
    blockHeight,
    across: Math.ceil(width / blockWidth),
    down: Math.ceil(height / blockHeight),
    planes: tags.planarConfiguration === 2 ? tags.samplesPerPixel : 1,
    blocks: blocksOf(tags, bytes),
  };
}

const isCount = (value) => Number.isInteger(value) && value > 0;

const isConsistent = (page) =>
  [
    page.width,
    page.height,
    page.blockWidth,
    page.blockHeight,
    page.bits,
    page.samples,
  ].every(isCount) &&
  (page.across === 1 || page.blockWidth >= MIN_TILE_WIDTH) &&
  page.blocks.length >= page.across * page.down * page.planes &&
  (page.colour !== "palette" || page.palette?.length >= 3 * 2 ** page.bits);

/** The fewest bytes in which its compression could hold the page. */
function leastBytes(page) {
  const { compression, across, blockWidth, height, samples, bits } = page;
  const pixels = across * blockWidth * height;
  if (compression.endsWith("JPEG")) return pixels / MAX_EXPANSION.JPEG;
  if (compression in MAX_EXPANSION)
    return (pixels * samples * bits) / 8 / MAX_EXPANSION[compression];
  // A fax codes black and white only, and a row in as little as one bit.
  return samples * bits === 1 ? (across * height) / 8 : Infinity;
}

export function readPage(bytes) {
  const { tags, isFirst } = mainDirectory(bytes);
  const page = {
    ...layoutOf(tags, bytes),
    ...colourOf(tags),
    isFirst,
    orientation: tags.orientation ?? 1,
    compression: COMPRESSIONS[tags.compression] ?? "unusual",
    predictor: tags.predictor,
    isLittleEndian: isLittleEndian(bytes),
    isLowBitFirst: tags.fillOrder === 2,
    hasTwoDimensionalRows: Boolean(tags.get("T4Options") & 1),
    jpegTables: tags.get("JPEGTables"),
    oldJpegStart: tags.get("JPEGInterchangeFormat"),
  };
  if (!isConsistent(page)) throw damagedFileError("TIFF");
  checkPixelCount(page);
  checkPixelCount({ width: page.blockWidth, height: page.blockHeight });
  if (!unsupportedFeature(page) && leastBytes(page) > bytes.length)
    throw damagedFileError("TIFF");
  return page;
}
