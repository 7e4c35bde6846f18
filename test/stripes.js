// Stripes too fine for the size that they are shrunk to, which must come out as an even grey.
const sharp = require("sharp");

/** Moiré spans nearly all levels. */
const EVEN_GREY = { least: 110, most: 190 };
// Their mean is 150. The first are the hardest: they are only just too fine for a third of the size.
const PERIODS = [
  [250, 250, 250, 0, 0],
  [255, 255, 45, 45],
  [225, 225, 0],
  [255, 45],
];

/** A PNG whose `levels` repeat along `axis`. */
function stripes({ width, height }, levels, axis = "x") {
  const data = Buffer.alloc(width * height).map(
    (_, at) =>
      levels[
        (axis === "x" ? at % width : Math.floor(at / width)) % levels.length
      ],
  );
  return sharp(data, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
}

// At its rim a filter sees only a part of a period.
const RIM = 3;

/** The least and the most of a picture's levels, within its rim. */
function spanOf({ data, width, height }) {
  const channels = data.length / (width * height);
  const span = { least: 255, most: 0 };
  for (let y = RIM; y < height - RIM; y++)
    for (let x = RIM; x < width - RIM; x++) {
      const level = data[(y * width + x) * channels + 1];
      span.least = Math.min(span.least, level);
      span.most = Math.max(span.most, level);
    }
  return span;
}

/** How far a picture's levels lie outside an even grey. */
function moireOf(picture) {
  const { least, most } = spanOf(picture);
  return Math.max(0, EVEN_GREY.least - least, most - EVEN_GREY.most);
}

module.exports = { PERIODS, stripes, spanOf, moireOf };
