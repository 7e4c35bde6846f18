// The old street as a postcard with a border and a caption, lying askew on a table.
const sharp = require("sharp");
const { streetLongAgo } = require("./street");

const SNAPSHOT = { width: 1600, height: 1200 };
// In the print's pixels.
const BORDER = { side: 70, foot: 170 };
// No such colours are in a sepia print.
const [CARD, INK, TABLE] = [
  [90, 255, 90],
  [0, 110, 0],
  [20, 60, 200],
];
const CAMERA = { focal: 1400, distance: 1750, pitch: 24, yaw: -14, roll: 7 };

const turn = ([a, b], degrees) => {
  const [cos, sin] = [Math.cos, Math.sin].map((of) =>
    of((degrees * Math.PI) / 180),
  );
  return [a * cos - b * sin, a * sin + b * cos];
};

/** Where a pinhole `camera` sees a point of a card, each measured from its own middle. */
function project({ focal, distance, pitch, yaw, roll }, across, down) {
  const [y, depth] = turn([down, 0], pitch);
  const [x, z] = turn([across, depth], yaw);
  return turn([x, y], roll).map((each) => (each * focal) / (distance + z));
}

/**
 * The snapshot's `bytes`, and the `corners` of the print in fractions of it. `print` is any
 * picture's bytes or path.
 */
async function skewedPostcard(print) {
  const { data, info } = await sharp(print ?? (await streetLongAgo()))
    .resize(1200)
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const seenAt = (x, y) => {
    const [across, down] = project(CAMERA, x - width / 2, y - height / 2 - 50);
    return { x: across + SNAPSHOT.width / 2, y: down + SNAPSHOT.height / 2 };
  };
  function colourAt(x, y) {
    const isCaption = y > height + 60 && y < height + 110 && (x & 31) < 20;
    if (x < 0 || y < 0 || x >= width || y >= height)
      return isCaption ? INK : CARD;
    const at = (y * width + x) * 3;
    return [data[at], data[at + 1], data[at + 2]];
  }
  // The card is seen smaller than it is, so each pixel is the mean of those that fall on it.
  const sums = new Float32Array(SNAPSHOT.width * SNAPSHOT.height * 4);
  for (let y = -BORDER.side; y < height + BORDER.foot; y++)
    for (let x = -BORDER.side; x < width + BORDER.side; x++) {
      const seen = seenAt(x + 0.5, y + 0.5);
      const at = (Math.floor(seen.y) * SNAPSHOT.width + Math.floor(seen.x)) * 4;
      [...colourAt(x, y), 1].forEach((level, n) => (sums[at + n] += level));
    }
  const pixels = Buffer.alloc(SNAPSHOT.width * SNAPSHOT.height * 3);
  for (let at = 0; at < pixels.length / 3; at++)
    for (let n = 0; n < 3; n++)
      pixels[at * 3 + n] = sums[at * 4 + 3]
        ? sums[at * 4 + n] / sums[at * 4 + 3]
        : TABLE[n];
  const corners = [
    seenAt(0, 0),
    seenAt(width, 0),
    seenAt(width, height),
    seenAt(0, height),
  ].map(({ x, y }) => ({ x: x / SNAPSHOT.width, y: y / SNAPSHOT.height }));
  const bytes = await sharp(pixels, { raw: { ...SNAPSHOT, channels: 3 } })
    .jpeg({ quality: 95, chromaSubsampling: "4:4:4" })
    .toBuffer();
  return { bytes, corners };
}

/** The share of a picture that shows the card or the table, but for a `rim` of so many pixels. */
function borderShare({ data, width, height }, rim = 0) {
  const channels = data.length / (width * height);
  let count = 0;
  for (let y = rim; y < height - rim; y++)
    for (let x = rim; x < width - rim; x++) {
      const at = (y * width + x) * channels;
      if (Math.max(data[at + 1], data[at + 2]) > data[at] + 40) count++;
    }
  return count / (width * height);
}

module.exports = { skewedPostcard, borderShare, project };
