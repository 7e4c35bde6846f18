const sharp = require("sharp");

async function pixelsOf(picture) {
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const at = (x, y) => {
    const start = (Math.floor(y) * width + Math.floor(x)) * 3;
    return [...data.subarray(start, start + 3)];
  };
  return { data, width, height, at };
}

// The viewfinder's rounded corners are left out.
const EDGE = 12;

/** The largest and the mean difference between a picture and `expected(index)`. */
function errorAgainst({ data, width, height }, expected) {
  let worst = 0;
  let sum = 0;
  let count = 0;
  for (let y = EDGE; y < height - EDGE; y++)
    for (
      let at = (y * width + EDGE) * 3;
      at < ((y + 1) * width - EDGE) * 3;
      at++
    ) {
      const error = Math.abs(data[at] - expected(at));
      worst = Math.max(worst, error);
      sum += error;
      count += 1;
    }
  return { worst, mean: sum / count };
}

const difference = (a, b) => errorAgainst(a, (at) => b.data[at]);

/** The correlation of two pictures: 1 for the same pattern, whatever its tone. */
function likeness(a, b) {
  const [x, y] = [a, b].map(({ data }) => {
    const mean = data.reduce((sum, level) => sum + level) / data.length;
    return Array.from(data, (level) => level - mean);
  });
  // The 1 makes two blank pictures alike.
  const product = (p, q) =>
    p.reduce((sum, value, at) => sum + value * q[at], 1);
  return product(x, y) / Math.sqrt(product(x, x) * product(y, y));
}

const STRENGTHS = {
  red: (r, g, b) => r - Math.max(g, b),
  green: (r, g, b) => g - Math.max(r, b),
  blue: (r, g, b) => b - Math.max(r, g),
};

/** The centre of the dot of that colour, to a fraction of a pixel; null if there is none. */
function findDot({ data, width, height }, colour) {
  const sum = { x: 0, y: 0, weight: 0 };
  for (let pixel = 0; pixel < width * height; pixel++) {
    const weight =
      STRENGTHS[colour](
        data[pixel * 3],
        data[pixel * 3 + 1],
        data[pixel * 3 + 2],
      ) - 24;
    if (weight <= 0) continue;
    sum.x += weight * ((pixel % width) + 0.5);
    sum.y += weight * (Math.floor(pixel / width) + 0.5);
    sum.weight += weight;
  }
  return sum.weight > 500
    ? { x: sum.x / sum.weight, y: sum.y / sum.weight }
    : null;
}

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

module.exports = {
  pixelsOf,
  errorAgainst,
  difference,
  likeness,
  findDot,
  distance,
};
