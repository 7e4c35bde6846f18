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

function rayTo({ focal, distance, pitch, yaw, roll }, across, down) {
  const [y, depth] = turn([down, 0], pitch);
  const [x, z] = turn([across, depth], yaw);
  return [...turn([x, y], roll), (distance + z) / focal];
}

/** Where a pinhole `camera` sees a point of a card, each measured from its own middle. */
function project(camera, across, down) {
  const [x, y, depth] = rayTo(camera, across, down);
  return [x / depth, y / depth];
}

/** The snapshot's `bytes`, and the `corners` of the print in fractions of it. */
async function skewedPostcard() {
  const { data, info } = await sharp(await streetLongAgo())
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  // A ray is linear in the card's x and y, which spares turning each pixel.
  const [origin, right, below] = [
    [0, 0],
    [1, 0],
    [0, 1],
  ].map(([x, y]) => rayTo(CAMERA, x - width / 2, y - height / 2 - 50));
  const along = (n, x, y) =>
    origin[n] + x * (right[n] - origin[n]) + y * (below[n] - origin[n]);
  const seenAt = (x, y) => ({
    x: along(0, x, y) / along(2, x, y) + SNAPSHOT.width / 2,
    y: along(1, x, y) / along(2, x, y) + SNAPSHOT.height / 2,
  });
  function levelAt(x, y, n) {
    if (x >= 0 && y >= 0 && x < width && y < height)
      return data[(y * width + x) * 3 + n];
    const isCaption = y > height + 60 && y < height + 110 && (x & 31) < 20;
    return (isCaption ? INK : CARD)[n];
  }
  // The card is seen smaller than it is, so each pixel is the mean of those that fall on it.
  const sums = new Float32Array(SNAPSHOT.width * SNAPSHOT.height * 4);
  for (let y = -BORDER.side; y < height + BORDER.foot; y++)
    for (let x = -BORDER.side; x < width + BORDER.side; x++) {
      const seen = seenAt(x + 0.5, y + 0.5);
      const at = ((seen.y | 0) * SNAPSHOT.width + (seen.x | 0)) * 4;
      for (let n = 0; n < 3; n++) sums[at + n] += levelAt(x, y, n);
      sums[at + 3]++;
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
      const most = data[at] + 40;
      if (data[at + 1] > most || data[at + 2] > most) count++;
    }
  return count / (width * height);
}

module.exports = { skewedPostcard, borderShare, project };
