// From a TIFF's samples to a PNG's channels: grey or RGB, then any alpha.
import { channel, copyChannel, levelTable } from "./channels";

const RGB = [0, 1, 2];

function unpremultiply(levels, { samples, colourSamples, alphaAt }) {
  for (let pixel = 0; pixel < levels.length; pixel += samples) {
    const alpha = levels[pixel + alphaAt];
    if (alpha === 0 || alpha === 255) continue;
    for (let at = pixel; at < pixel + colourSamples; at++)
      levels[at] = Math.min(255, Math.round((levels[at] * 255) / alpha));
  }
}

/** Writes each pixel's RGB over its first three inks. */
function inksToRgb(levels, { samples }) {
  for (let pixel = 0; pixel < levels.length; pixel += samples) {
    const white = 1 - levels[pixel + 3] / 255;
    for (let at = pixel; at < pixel + 3; at++)
      levels[at] = (255 - levels[at]) * white;
  }
}

function paletteTable({ palette, bits }, primary) {
  // Old programs wrote 8-bit colours where 16 belong.
  const scale = palette.some((value) => value > 255) ? 257 : 1;
  const colours = palette.subarray((primary * palette.length) / 3);
  // An index was stretched to 8 bits, as any sample is.
  return levelTable(
    (level) => colours[Math.round((level * (2 ** bits - 1)) / 255)] / scale,
  );
}

/** For each colour channel, the sample that it comes from and the table on the way. */
function colourSources(page) {
  if (page.colour === "palette")
    return RGB.map((primary) => ({
      at: 0,
      table: paletteTable(page, primary),
    }));
  if (page.colour !== "grey") return RGB.map((at) => ({ at }));
  return [
    {
      at: 0,
      table: levelTable((level) => (page.isWhiteZero ? 255 - level : level)),
    },
  ];
}

/** `convert(levels)` gives a row of `channels`. */
export function createColourConverter(page) {
  const { colour, samples, alphaAt } = page;
  const sources = colourSources(page);
  if (alphaAt !== null) sources.push({ at: alphaAt });
  const channels = sources.length;
  const isInPlace =
    channels === samples && colour !== "palette" && !page.isWhiteZero;

  function convert(levels) {
    if (page.isPremultiplied) unpremultiply(levels, page);
    if (colour === "CMYK") inksToRgb(levels, page);
    if (isInPlace) return levels;
    const row = new Uint8Array((levels.length / samples) * channels);
    sources.forEach(({ at, table }, to) =>
      copyChannel(
        channel(levels, at, samples),
        channel(row, to, channels),
        table,
      ),
    );
    return row;
  }
  return { convert, channels };
}
