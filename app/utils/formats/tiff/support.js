import { DECODERS } from "./decompress";

const COLOURS = ["grey", "RGB", "palette", "CMYK"];
const MAX_SAMPLES = 16;

function hasKnownSamples({ sampleFormat, bits, colour, compression }) {
  if (compression.endsWith("JPEG")) return bits === 8;
  if (sampleFormat === "float") return [16, 32, 64].includes(bits);
  if (colour === "palette") return bits <= 8;
  return sampleFormat === "unsigned" && (bits <= 16 || bits === 32);
}

/** What keeps the app's own code from showing this page right, in words; else null. */
export function unsupportedFeature(page) {
  const { compression, colour, samples, bits, sampleFormat, profile } = page;
  const isJpeg =
    compression === "JPEG" ||
    (compression === "old-style JPEG" && page.blocks.length === 1);
  if (!isJpeg && !DECODERS[compression]) return `${compression} compression`;
  const isYCbCrJpeg = colour === "YCbCr" && isJpeg && page.planes === 1;
  if (!COLOURS.includes(colour) && !isYCbCrJpeg) return `${colour} colour`;
  if (!hasKnownSamples(page)) return `${bits}-bit ${sampleFormat} samples`;
  if (samples < page.colourSamples || samples > MAX_SAMPLES)
    return `${samples} channels`;
  if (isJpeg && ![1, 3, 4].includes(samples / page.planes))
    return `JPEG compression in ${samples} channels`;
  // No PNG can carry one on to the system.
  if (colour === "CMYK" && profile) return "a CMYK colour profile";
  return null;
}

function hasPlainColour({ colour, compression, profile }) {
  if (colour === "YCbCr") return compression === "JPEG";
  if (colour === "CMYK") return profile !== null;
  return colour !== "unusual";
}

/** Whether any TIFF decoder that opens the file can be trusted to show it right. */
export const isReadAlikeEverywhere = (page) =>
  page.isFirst &&
  page.sampleFormat === "unsigned" &&
  [1, 8, 16].includes(page.bits) &&
  page.planes === 1 &&
  page.samples === page.colourSamples + (page.alphaAt === null ? 0 : 1) &&
  hasPlainColour(page);

/** Whether the page is one ordinary JPEG, which the system can take whole. */
export const isOneJpeg = (page) =>
  page.compression.endsWith("JPEG") &&
  page.blocks.length === 1 &&
  page.blockWidth === page.width &&
  page.blockHeight === page.height &&
  page.samples === page.colourSamples &&
  ["grey", "RGB", "YCbCr"].includes(page.colour) &&
  !page.isWhiteZero;
