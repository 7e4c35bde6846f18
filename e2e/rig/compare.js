const sharp = require("sharp");
const { findDot, pixelsOf } = require("./pixels");
const { carryDots, dotsIn, motion } = require("./targets");

/** Waits until both pictures are shown and the search has ended. */
async function compareReady(phone) {
  await phone.byId("match-status").waitFor();
  await phone.byId("compare-stage").waitFor();
  await phone.painted();
}

async function shootAndCompare(phone) {
  await phone.shoot();
  await phone.byId("capture-toast").tap();
  await compareReady(phone);
}

/** Flips, shrinks and turns the old photo, with its red dot on the scene's green one. */
async function layRedOnGreen(phone) {
  await phone.tapTool("Flip horizontal");
  const { green } = await dotsIn(phone);
  await carryDots(phone, (red, blue) => {
    const [a, b] = motion({ factor: 0.7, degrees: 20 })(red, blue);
    return [green, { x: green.x + b.x - a.x, y: green.y + b.y - a.y }];
  });
}

const dragDivider = async (phone, across) =>
  phone.fingers.gesture(
    [await phone.pointOn("compare-divider")],
    [await phone.pointOn("compare-stage", across)],
  );

/** The old photo's dots and the scene's, each with the divider out of the way. */
async function dotsOnStage(phone) {
  await phone.byId("compare-divider").press("Home");
  const { green } = await dotsIn(phone, "compare-stage");
  await phone.byId("compare-divider").press("End");
  const hide = (opacity) =>
    phone
      .byId("compare-divider")
      .evaluate((divider, value) => (divider.style.opacity = value), opacity);
  await hide(0);
  const { red, blue } = await dotsIn(phone, "compare-stage");
  await hide(1);
  return { red, green, blue };
}

/** One of the three choices of Export, which is opened if it is not. */
async function exportButton(phone, id) {
  if (!(await phone.byId(id).count())) await phone.byId("compare-pair").tap();
  return phone.byId(id);
}

async function exported(phone, id) {
  const { name, bytes } = await phone.download(await exportButton(phone, id));
  const picture = await pixelsOf(bytes);
  const [red, green] = ["red", "green"].map((dot) => findDot(picture, dot));
  return { ...picture, name, bytes, red, green };
}

/** How far one picture must move, in pixels, for a part of it (in fractions) to look most like the other's. */
async function shiftBetween(a, b, { across, down }) {
  const [reach, half] = [6, 70];
  const [first, second] = await Promise.all(
    [a, b].map(({ bytes }) =>
      sharp(bytes).greyscale().blur(1).raw().toBuffer(),
    ),
  );
  const { width, height } = a;
  const slopes = (grey, at) => [
    grey[at + 1] - grey[at - 1],
    grey[at + width] - grey[at - width],
  ];
  const centre = Math.round(down * height) * width + Math.round(across * width);
  let best = { score: -Infinity };
  for (let dy = -reach; dy <= reach; dy++)
    for (let dx = -reach; dx <= reach; dx++) {
      let score = 0;
      for (let y = -half; y < half; y++)
        for (let x = -half; x < half; x++) {
          const at = centre + y * width + x;
          const [p, q] = [
            slopes(first, at),
            slopes(second, at + dy * width + dx),
          ];
          score += p[0] * q[0] + p[1] * q[1];
        }
      if (score > best.score) best = { score, shift: Math.hypot(dx, dy) };
    }
  return best.shift;
}

module.exports = {
  compareReady,
  shootAndCompare,
  layRedOnGreen,
  dragDivider,
  dotsOnStage,
  exportButton,
  exported,
  shiftBetween,
};
