// What `grabGrey` promises. Jest holds the phone's feed to it, and Playwright the browser's.
const sharp = require("sharp");

const GROUND = 60;
// In fractions of the viewfinder's frame. Far apart and unlike, so that any turn, shift or scale shows.
const SPOTS = [
  { x: 0.12, y: 0.15 },
  { x: 0.8, y: 0.86 },
];
const MAX_SIDE = 160;

const CASES = [
  ["a 4:3 sensor in landscape", [1600, 1200], [1600, 1200]],
  ["a wide sensor in landscape", [1920, 1080], [1440, 1080]],
  ["a squarer sensor in portrait", [1402, 1600], [1200, 1600]],
].map(([name, sensor, frame]) => ({
  name,
  sensor,
  frame,
  isLandscape: frame[0] > frame[1],
}));

/** A PNG, upright as the screen shows it: two white spots, and fine stripes across the middle. */
function sceneOf({ sensor: [width, height], frame }) {
  const spots = SPOTS.map(
    ({ x, y }) =>
      `<circle cx="${width / 2 + (x - 0.5) * frame[0]}" cy="${height / 2 + (y - 0.5) * frame[1]}" r="30" fill="#fff"/>`,
  );
  const stripes = (stroke, more) =>
    `<path d="M0 ${height / 2}h${width}" stroke="${stroke}" stroke-width="200" ${more}/>`;
  const body = [
    `<rect width="${width}" height="${height}" fill="rgb(${GROUND},${GROUND},${GROUND})"/>`,
    ...spots,
    stripes("#000", ""),
    stripes("#fff", 'stroke-dasharray="2"'),
  ];
  return sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}">${body.join("")}</svg>`,
    ),
  )
    .png()
    .toBuffer();
}

/** How far the bright patch around `spot` is from it, in pixels. */
function errorAt({ data, width, height }, spot) {
  const [wantedX, wantedY] = [spot.x * width, spot.y * height];
  const sum = { x: 0, y: 0, weight: 0 };
  data.forEach((level, at) => {
    const x = (at % width) + 0.5 - wantedX;
    const y = Math.floor(at / width) + 0.5 - wantedY;
    const weight = Math.hypot(x, y) < 10 ? Math.max(0, level - GROUND - 8) : 0;
    sum.x += weight * x;
    sum.y += weight * y;
    sum.weight += weight;
  });
  return Math.hypot(sum.x, sum.y) / sum.weight;
}

/** `grabGrey(maxSide, { isCancelled })` calls a feed that looks at `sceneOf(each)`. */
async function expectContract(expect, each, grabGrey) {
  const grey = await grabGrey(MAX_SIDE, { isCancelled: false });
  const { data, width, height } = grey;
  expect([width, height, data.length]).toEqual(
    each.isLandscape ? [160, 120, 19200] : [120, 160, 19200],
  );
  for (const spot of SPOTS) expect(errorAt(grey, spot)).toBeLessThan(0.15);
  // Chromium stretches a JPEG feed's levels as it would a video's.
  expect(Math.abs(data[0] - GROUND)).toBeLessThan(12);
  const stripes = [...data].slice(
    (height / 2) * width + 2,
    (height / 2 + 1) * width - 2,
  );
  expect(Math.max(...stripes) - Math.min(...stripes)).toBeLessThan(64);
  await expect(grabGrey(MAX_SIDE, { isCancelled: true })).rejects.toThrow(
    "cancelled",
  );
}

module.exports = { CASES, sceneOf, expectContract };
