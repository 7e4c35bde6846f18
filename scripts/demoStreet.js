// The tests' street with depth, dressed in the drawn town and seen in colour.
const sharp = require("sharp");
const { loadModule } = require("../bench/engines");
const { oldPrint, svg } = require("../e2e/rig/street");
const town = require("../e2e/rig/townscape");

const { FOCAL, streetOf, viewOf } = loadModule("../test/street.js");
const { disc, GROUND, house, range, rect, shape, tree } = town;

const SEED = 3;
const TEXTURE_WIDTH = 1280;
// A car today, and a cart long ago.
const VEHICLE = {
  corner: [1.2, -0.2, 16],
  across: [4.2, 0, 0],
  down: [0, 1.8, 0],
};
const CHANNELS = ["red", "green", "blue", "alpha"];

const kiosk = (isToday) =>
  [
    rect(20, GROUND - 136, 260, 136, isToday ? "#2f6b5a" : "#6b5a48"),
    shape(`M0 ${GROUND - 136}l70 -52h160l70 52z`, "#74433a"),
    shape(`M132 ${GROUND - 188}l18 -24l18 24z`, "#3f7d6d"),
    rect(104, GROUND - 108, 92, 58, "#22303c"),
    rect(98, GROUND - 50, 104, 7, "#f6f1e6"),
    ...range(8).map((at) =>
      rect(94 + 14 * at, GROUND - 126, 14, 22, at % 2 ? "#f6f1e6" : "#c8372d"),
    ),
    rect(34, GROUND - 116, 48, 72, "#f0d58c"),
    disc(58, GROUND - 90, 15, "#a04e38"),
    rect(40, GROUND - 64, 36, 6, "#3a3326"),
    rect(218, GROUND - 120, 48, 100, "#cfe3ee"),
    shape(`M222 ${GROUND - 58}l20 -48l20 48z`, "#34495c"),
    rect(224, GROUND - 44, 36, 6, "#34495c"),
    rect(20, GROUND - 12, 260, 12, "#c4beb2"),
  ].join("");

/** What each wall wears, far ones first: a drawing's width and height above the ground, and the drawing. */
const facades = (isToday) => [
  [1600, 756, town.skyline(isToday)],
  [
    810,
    520,
    house(10, 260, 3, "#c5c9da", "#66504a") +
      house(270, 280, 4, "#e8c9b8", "#a04e38") +
      house(550, 250, 2, "#f0d58c", "#74433a"),
  ],
  [
    580,
    390,
    house(10, 320, 3, "#e3a688", "#74433a") +
      house(330, 240, 2, "#d9b98a", "#8d4636") +
      tree(400, isToday ? 0.9 : 0.65),
  ],
  [
    560,
    400,
    house(10, 230, 2, "#b9cdb0", "#8d4636") +
      house(240, 310, 3, "#f0d58c", "#a04e38") +
      tree(180, isToday ? 0.8 : 0.6),
  ],
  [300, 212, kiosk(isToday)],
  [
    280,
    120,
    `<g transform="translate(${isToday ? "-960 -166" : "-470 -156"})">${isToday ? town.car : town.cart}</g>`,
  ],
];

/** From above, ten units to a metre, with the old camera at 600, 1000. */
const paving = (isToday) =>
  rect(0, 0, 1200, 1200, "#c4beb2") +
  shape("M615 0h70v825H1200v95H0v-95h615z", isToday ? "#55585e" : "#a79c88") +
  range(isToday ? 40 : 0)
    .map((at) => rect(at * 30, 883, 15, 3, "#eee"))
    .join("");

/** Grey textures by channel, with the colours premultiplied. */
async function channelsOf(picture) {
  const { data, info } = await picture
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const plane = (channel) =>
    new Uint8Array(width * height).map((_, at) =>
      channel === 3
        ? data[4 * at + 3]
        : (data[4 * at + channel] * data[4 * at + 3]) / 255,
    );
  return Object.fromEntries(
    CHANNELS.map((name, at) => [name, { data: plane(at), width, height }]),
  );
}

function textureOf([width, height, body], foot = GROUND) {
  const scale = TEXTURE_WIDTH / width;
  return channelsOf(
    svg(
      TEXTURE_WIDTH,
      Math.round(height * scale),
      `<g transform="scale(${scale}) translate(0 ${height - foot})">${body}</g>`,
    ),
  );
}

async function dressed(walls, isToday) {
  const textures = await Promise.all([
    textureOf([1200, 1200, paving(isToday)], 1200),
    ...facades(isToday).map((facade) => textureOf(facade)),
  ]);
  return [...walls, VEHICLE].map((wall, at) => ({ ...wall, ...textures[at] }));
}

/** The renderer is grey, so each wall is drawn once a channel, and laid over those behind it. */
async function photograph(walls, camera, isToday) {
  const { width, height } = camera;
  const sky = svg(width, height, town.sky(isToday, width, height));
  const pixels = await sky.removeAlpha().raw().toBuffer();
  for (const wall of walls) {
    const [red, green, blue, alpha] = CHANNELS.map(
      (name) => viewOf([wall], camera, name, 0).data,
    );
    [red, green, blue].forEach((levels, channel) => {
      for (let at = 0, to = channel; at < alpha.length; at++, to += 3)
        pixels[to] = levels[at] + (pixels[to] * (255 - alpha[at])) / 255;
    });
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** The `oldPhoto`, and today's street as `seenBy(camera)`. Both are JPEGs. */
async function demoStreet() {
  const { walls, oldCamera } = streetOf(SEED);
  const camera = { ...oldCamera, width: 1200, height: 900 };
  const then = await photograph(await dressed(walls, false), camera, false);
  const today = await dressed(walls, true);
  return {
    oldPhoto: await oldPrint(
      camera,
      `<image href="data:image/jpeg;base64,${then.toString("base64")}"/>`,
    ),
    seenBy: (phone) => photograph(today, { focal: FOCAL, ...phone }, true),
  };
}

module.exports = { demoStreet };
