// A drawn house whose edges are known, printed in the ways that old photos were,
// and the measure of an outline against those edges. The benchmark shares them.
const sharp = require("sharp");

const { abs, cos, floor, hypot, max, min, PI, round, sin, SQRT2 } = Math;
const [WIDTH, HEIGHT] = [720, 540];
// The long side of the largest phone's viewfinder, in points.
const VIEWFINDER = 573;

const windowAt = (x, y) => ({
  level: 35,
  path: `${x},${y} ${x + 22.4},${y + 0.6} ${x + 22.4},${y + 35} ${x},${y + 34.4} ${x},${y}`,
});

// Each step of a path is an edge, unless it leaves the picture.
const SHAPES = [
  { level: 95, path: "-9,470 20,468.3 700,490.6 729,492 729,549 -9,549" },
  {
    level: 150,
    path: "120.3,230.6 400.7,238.2 399,430.4 122,422.8 120.3,230.6",
  },
  { level: 60, path: "100,230.05 255.5,90.2 420,238.72 100,230.05" },
  // A far tower in haze.
  {
    level: 190,
    path: "520.2,420 523,170 560.4,60 597.6,170 600.9,420 520.2,420",
  },
  ...[150.2, 215.5, 280.7, 345].map((x) => windowAt(x, 270 + x / 36)),
];

const EDGES = SHAPES.flatMap(({ path }) => {
  const corners = path.split(" ").map((pair) => pair.split(",").map(Number));
  return corners.slice(1).map((to, at) => [corners[at], to]);
}).map(([[x, y], [toX, toY]]) => {
  const length = hypot(toX - x, toY - y);
  return { x, y, length, runX: (toX - x) / length, runY: (toY - y) / length };
});

/** From -1 to 1, and the same on every run. */
const noise = (x, y) =>
  2 * abs((sin(12.9898 * x + 78.233 * y) * 43758.5453) % 1) - 1;
const wave = (along, period) => cos((2 * PI * along) / period);

const halftone = (period) => (level, x, y) =>
  128 +
  3 *
    (level -
      128 -
      64 * (wave(x + y, period * SQRT2) + wave(x - y, period * SQRT2)));

/** Each gives a pixel's level in the print from its level in the scene. */
const PRINTINGS = {
  clean: (level) => level,
  faded: (level, x, y) => 190 + 0.12 * level + noise(x, y),
  "faded, on a black mount": (level, x, y) =>
    min(x, y, WIDTH - x, HEIGHT - y) < 12 ? 0 : 190 + 0.12 * level,
  hard: (level) => 128 + 1.6 * (level - 128),
  grainy: (level, x, y) => level + 30 * noise(x, y),
  vignetted: (level, x, y) =>
    level * (1 - (hypot(x - WIDTH / 2, y - HEIGHT / 2) / 500) ** 2),
  dusty: (level, x, y) => (hypot((x % 89) - 40, (y % 71) - 40) < 2 ? 0 : level),
  "on ribbed paper": (level, x, y) => level + 7 * wave(y, 6),
  "on linen paper": (level, x, y) => level + 9 * (wave(x, 6) + wave(y, 6)),
  "in fine halftone": halftone(3.5),
  "in coarse halftone": halftone(7),
};

/** Grey pixels from `levelAt(x, y)`. */
function greyPicture(width, height, levelAt) {
  const levels = new Uint8ClampedArray(width * height).map((_, at) =>
    levelAt(at % width, floor(at / width)),
  );
  return { data: new Uint8Array(levels), width, height };
}

async function housePrint(printing) {
  const polygons = SHAPES.map(
    ({ level, path }) =>
      `<polygon points="${path}" fill="rgb(${[level, level, level]})"/>`,
  );
  const scene = await sharp(
    Buffer.from(
      `<svg width="${WIDTH}" height="${HEIGHT}">${polygons.join("")}</svg>`,
    ),
  )
    .flatten({ background: "#e1e1e1" })
    .extractChannel(0)
    .raw()
    .toBuffer();
  return greyPicture(WIDTH, HEIGHT, (x, y) =>
    PRINTINGS[printing](scene[y * WIDTH + x], x, y),
  );
}

const isInside = (x, y) => min(x, y, WIDTH - x, HEIGHT - y) > 20;

function distanceTo({ x, y, length, runX, runY }, pointX, pointY) {
  const along = min(length, max(0, (pointX - x) * runX + (pointY - y) * runY));
  return hypot(x + along * runX - pointX, y + along * runY - pointY);
}

function isClearOfCorners(edge, along) {
  const [x, y] = [edge.x + along * edge.runX, edge.y + along * edge.runY];
  return (
    isInside(x, y) &&
    EDGES.every((other) => other === edge || distanceTo(other, x, y) > 6)
  );
}

const brightness = (data, at) => (data[4 * at] * data[4 * at + 3]) / 255 ** 2;

/** How far aside from a point of an edge the middle of a bright line lies, or null with no line. */
function offsetAt({ data, width }, edge, along) {
  const scale = width / WIDTH;
  let [weight, moment] = [0, 0];
  for (let aside = -4; aside <= 4; aside += 0.125) {
    const x = edge.x + along * edge.runX - aside * edge.runY;
    const y = edge.y + along * edge.runY + aside * edge.runX;
    const level = brightness(data, floor(y * scale) * width + floor(x * scale));
    weight += level;
    moment += level * aside;
  }
  return weight > 4 ? abs(moment / weight) : null;
}

/**
 * Of the house's outline: the share of its edges that is `drawn`; the lines'
 * `meanError` and `worstError` in the viewfinder's points, away from the corners;
 * and the share of bright pixels that are `stray`, near no edge.
 */
function measureOutline(outline) {
  const offsets = EDGES.flatMap((edge) =>
    Array.from({ length: round(edge.length) }, (_, along) => along)
      .filter((along) => isClearOfCorners(edge, along))
      .map((along) => offsetAt(outline, edge, along)),
  );
  const errors = offsets
    .filter((offset) => offset !== null)
    .map((offset) => (offset * VIEWFINDER) / WIDTH);
  const { data, width, height } = outline;
  let [bright, stray] = [0, 0];
  for (let at = 0; at < width * height; at++) {
    const x = (((at % width) + 0.5) * WIDTH) / width;
    const y = ((floor(at / width) + 0.5) * WIDTH) / width;
    if (brightness(data, at) < 0.5 || !isInside(x, y)) continue;
    bright++;
    if (EDGES.every((edge) => distanceTo(edge, x, y) > 4)) stray++;
  }
  return {
    drawn: errors.length / offsets.length,
    meanError: errors.reduce((sum, error) => sum + error) / errors.length,
    worstError: max(...errors),
    stray: stray / bright,
  };
}

/** One drawing of an outline's sheet, by its place in fractions. */
function cutFrom(sheet, place) {
  const [left, width] = [place.x, place.width].map((x) =>
    round(x * sheet.width),
  );
  const [top, height] = [place.y, place.height].map((y) =>
    round(y * sheet.height),
  );
  const data = new Uint8Array(4 * width * height);
  for (let row = 0; row < height; row++) {
    const start = 4 * ((top + row) * sheet.width + left);
    data.set(sheet.data.subarray(start, start + 4 * width), 4 * row * width);
  }
  return { data, width, height };
}

module.exports = {
  cutFrom,
  PRINTINGS,
  greyPicture,
  housePrint,
  measureOutline,
  noise,
};
