const {
  compareReady,
  dotsOnStage,
  layRedOnGreen,
  shootAndCompare,
} = require("./rig/compare");
const { setTextScale, textFaults } = require("./rig/largeText");
const { LANDSCAPE } = require("./rig/phone");
const { svg } = require("./rig/street");
const { dotsIn, plain } = require("./rig/targets");
const { test, expect, expectAt, expectWithin } = require("./rig/test");

const redOnBlue = async () => ({
  photo: await plain("#f00"),
  scene: await plain("#00f"),
});
const rowOf = ({ at, width }, y) =>
  Array.from({ length: width }, (_, x) => at(x, y));

async function onStage(phone, point) {
  const box = await phone.byId("compare-stage").boundingBox();
  return { x: box.x + point.x, y: box.y + point.y };
}

const pinch = (phone, { x, y }, factor) =>
  phone.fingers.gesture(
    ...[10, 10 * factor].map((reach) => [
      { x: x - reach, y },
      { x: x + reach, y },
    ]),
  );

test("acceptance 9: the reveal follows the finger from 0 to 100%, after a fast swipe too", async ({
  launchCamera,
}) => {
  const phone = await launchCamera(await redOnBlue());
  await phone.shoot();
  await phone.byId("back").tap();
  await phone.byId("capture-compare").tap();
  await compareReady(phone);
  const divider = phone.byId("compare-divider");
  const point = (across) => phone.pointOn("compare-stage", across);
  await phone.fingers.down([await phone.pointOn("compare-divider")]);
  for (const across of [0.25, 0, 0.6, 1]) {
    await phone.fingers.move([await point(across)]);
    const row = rowOf(await phone.see("compare-stage"), 10);
    const revealed = row.filter(([red, , blue]) => red > blue).length;
    // The divider's own line counts for one pixel.
    expectWithin("divider error", Math.abs(revealed - across * row.length), 2);
  }
  await phone.fingers.up();
  await divider.press("PageDown");
  await expect(divider).toHaveAttribute("aria-valuetext", "90%");

  const [start, middle, end] = await Promise.all([0.9, 0.5, -0.02].map(point));
  await Promise.all([
    phone.fingers.down([start]),
    phone.fingers.move([middle]),
    phone.fingers.move([end]),
    phone.fingers.up(),
  ]);
  await expect(divider).toHaveAttribute("aria-valuetext", "0%");

  const { mouse } = phone.page;
  await mouse.move(middle.x, middle.y);
  await mouse.down();
  await mouse.move((await point(1.03)).x, 5);
  await mouse.up();
  await expect(divider).toHaveAttribute("aria-valuetext", "100%");
});

test("the shot lies where the snapshot says, after the old photo was moved and replaced and the phone turned", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await layRedOnGreen(phone);
  await phone.shoot();
  await phone.tapTool("reset-alignment");
  await phone.byId("back").tap();
  await phone.byLabel("Replace overlay").tap();
  await phone.pick(await plain("#fff"));
  await phone.byId("overlay-preview").waitFor();
  await phone.byId("save-project").tap();
  await phone.byId("open-camera").waitFor();
  await phone.page.setViewportSize(LANDSCAPE);
  await phone.page.reload();
  await phone.byId("project-card").tap();
  await phone.byId("capture-compare").tap();
  await compareReady(phone);
  await expect(phone.byId("match-status")).toHaveText(/Not found.*as shot/);
  const { red, green, blue } = await dotsOnStage(phone);
  expectAt("compare error", red, green, 1);
  // Straight and mirrored: in the file, blue is 324 px right of red and 162 px below.
  expect((blue.y - red.y) / (blue.x - red.x)).toBeCloseTo(-0.5, 1);
});

test("a pinch, a double tap and the wheel zoom both pictures about their spot", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await layRedOnGreen(phone);
  await shootAndCompare(phone);
  const whole = await dotsOnStage(phone);
  const spot = await onStage(phone, whole.red);
  async function doubleTap() {
    await phone.page.touchscreen.tap(spot.x, spot.y);
    await phone.page.touchscreen.tap(spot.x, spot.y);
    await phone.page.waitForTimeout(600);
  }
  async function expectZoomed() {
    const { red, green, blue } = await dotsOnStage(phone);
    expect(blue).toBeNull();
    expectAt("zoom slip", red, whole.red, 3);
    expectAt("zoomed compare error", red, green, 4);
  }
  await pinch(phone, spot, 4);
  await expect(phone.byId("compare-divider")).toHaveAttribute(
    "aria-valuetext",
    "100%",
  );
  await expectZoomed();
  await doubleTap();
  expectAt("zoom return", (await dotsOnStage(phone)).blue, whole.blue, 0.2);
  await doubleTap();
  await expectZoomed();
  await phone.page.mouse.move(spot.x, spot.y);
  await phone.page.mouse.wheel(0, 1000);
  await expect.poll(async () => (await dotsOnStage(phone)).blue).not.toBeNull();
});

test("stripes of 3 px in the shot are each sharp at 8×", async ({
  launchCamera,
}) => {
  const stripes = svg(
    3000,
    3000,
    '<rect width="3000" height="3000"/><path d="M0 1500h3000" stroke="#fff" stroke-width="3000" stroke-dasharray="3"/>',
  );
  const phone = await launchCamera({ scene: await stripes.png().toBuffer() });
  await shootAndCompare(phone);
  await phone.byId("compare-divider").press("Home");
  await pinch(phone, await phone.pointOn("compare-stage"), 12);
  const shades = rowOf(await phone.see("compare-stage"), 20)
    .filter(([level]) => level < 30 || level > 225)
    .map(([level]) => level > 225);
  const changes = shades.filter((shade, at) => shade !== shades[at - 1]);
  // The stage shows an eighth of the shot's 2250 px.
  expect(Math.abs(changes.length - 2250 / 8 / 3)).toBeLessThan(3);
});

test("Blink swings between Then and Now", async ({ launchCamera }) => {
  const phone = await launchCamera(await redOnBlue());
  await shootAndCompare(phone);
  await phone.byLabel("Blink").tap();
  for (const channel of [2, 0])
    await expect
      .poll(async () => (await phone.see("compare-stage")).at(9, 9)[channel], {
        intervals: [30],
      })
      .toBeGreaterThan(200);
});

test("a dragged pin carries the shot's spot onto the old photo's, with a magnifier clear of the finger", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await shootAndCompare(phone);
  await phone.byLabel("Adjust").tap();
  const before = await dotsIn(phone, "compare-stage");
  const [from, to] = await Promise.all(
    [before.green, before.red].map((dot) => onStage(phone, dot)),
  );
  await phone.fingers.down([from]);
  await phone.fingers.glide([from], [to]);
  await expect(phone.byId("magnifier")).toHaveCSS("opacity", "1");
  const glass = await phone.pointOn("magnifier");
  expect(Math.hypot(glass.x - to.x, glass.y - to.y)).toBeGreaterThan(120);
  await phone.fingers.up();
  await phone.byLabel("Done").tap();
  await expect(phone.byId("match-status")).toHaveText("Matched by your pins.");

  await phone.page.reload();
  await phone.byId("project-card").tap();
  await phone.byId("capture-compare").tap();
  await compareReady(phone);
  const { red, green } = await dotsOnStage(phone);
  expectAt("pin error", red, green, 1);
});

test("Compare and Adjust hold at 200% text on a small phone", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await phone.shoot();
  await setTextScale(phone.page, 2);
  await phone.byId("project-card").tap();
  await phone.byId("capture-compare").tap();
  await compareReady(phone);
  for (const [width, height] of [
    [320, 568],
    [568, 320],
  ])
    for (const next of ["Adjust", "Done"]) {
      await phone.page.setViewportSize({ width, height });
      await expect.poll(() => textFaults(phone.page)).toEqual([]);
      const stage = await phone.byId("compare-stage").boundingBox();
      expect(stage.height).toBeGreaterThan(180);
      await phone.byLabel(next).tap();
    }
});

test("an export whose WebAssembly does not load says so, and works once it does", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await shootAndCompare(phone);
  const context = phone.page.context();
  await context.route("**/*.wasm", (route) => route.fulfill({ status: 404 }));
  await phone.byId("share-now").tap();
  await expect(phone.byText("A part of the app did not load")).toBeVisible();
  await phone.byLabel("OK").tap();
  // CanvasKit has logged its own words.
  phone.faults.length = 0;
  await context.unroute("**/*.wasm");
  expect((await phone.download(phone.byId("share-now"))).name).toMatch(
    /now\.jpg$/,
  );
});
