// The README's picture: the built app on the demo's walk.
const path = require("node:path");
const sharp = require("sharp");
const { dragDivider, shootAndCompare } = require("../e2e/rig/compare");
const { PORTRAIT } = require("../e2e/rig/phone");
const { inDemoStreet, walkToSpot } = require("./demoWalk");

const GAP = 16;
const SETTLE_MS = 600;

inDemoStreet({ viewport: PORTRAIT }, async (phone, street) => {
  const screens = new Map();
  async function keepFirst(name) {
    if (screens.has(name)) return;
    await phone.page.waitForTimeout(SETTLE_MS);
    screens.set(name, await phone.page.screenshot());
  }
  await walkToSpot(phone, street, ({ id }) => keepFirst(id));
  await shootAndCompare(phone);
  await dragDivider(phone, 0.35);
  await keepFirst("pair");
  await phone.byId("back").tap();
  await phone.byId("back").tap();
  await keepFirst("project");
  const shown = ["guide-way", "guide-here", "pair", "project"];
  await sharp(
    shown.map((name) => screens.get(name)),
    { join: { across: shown.length, shim: GAP, background: "#0000" } },
  )
    .webp({ quality: 88, smartSubsample: true })
    .toFile(path.join(__dirname, "../docs/screens.webp"));
});
