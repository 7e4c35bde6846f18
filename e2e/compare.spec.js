const {
  compareReady,
  dotsOnStage,
  dragDivider,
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
    for (const next of ["Adjust", "Done", "Export", "Close"]) {
      await phone.page.setViewportSize({ width, height });
      await expect.poll(() => textFaults(phone.page)).toEqual([]);
      const stage = await phone.byId("compare-stage").boundingBox();
      expect(stage.height).toBeGreaterThan(170);
      await phone.byLabel(next).tap();
    }
});

test("at either end, the outer half of the divider's handle takes a finger and the mouse", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await shootAndCompare(phone);
  const divider = phone.byId("compare-divider");
  const middle = await phone.pointOn("compare-stage");
  const { mouse } = phone.page;
  async function byMouse(from) {
    await mouse.move(from.x, from.y);
    await mouse.down();
    await mouse.move(middle.x, middle.y, { steps: 4 });
    await mouse.up();
  }
  const byFinger = (from) => phone.fingers.gesture([from], [middle]);
  for (const drag of [byFinger, byMouse])
    for (const [key, outward] of [
      ["Home", -13],
      ["End", 13],
    ]) {
      await divider.press(key);
      await phone.painted();
      const { x, y } = await phone.pointOn("compare-divider");
      await drag({ x: x + outward, y });
      await expect(divider).toHaveAttribute("aria-valuetext", "50%");
    }
});

test("another take keeps the view, the zoom and the divider, and the steps stay where they are", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await phone.shoot();
  await phone.byId("shutter").tap();
  await phone.byId("back").tap();
  await expect(phone.byId("capture-item")).toHaveCount(2);
  await phone.byId("capture-compare").first().tap();
  await compareReady(phone);
  await dragDivider(phone, 0.9);
  const { red } = await dotsIn(phone, "compare-stage");
  await pinch(phone, await onStage(phone, red), 3);
  const look = async () => [
    await phone.byId("compare-divider").boundingBox(),
    await phone.byLabel("Previous take").boundingBox(),
    (await dotsIn(phone, "compare-stage")).red,
  ];
  const before = await look();
  await phone.byLabel("Previous take").tap();
  await expect(phone.byText("Take 1")).toBeVisible();
  await compareReady(phone);
  expect(await look()).toEqual(before);
  await expect(phone.byId("compare-divider")).toHaveAttribute(
    "aria-valuetext",
    "90%",
  );

  await phone.byLabel("Delete take").tap();
  await expect(phone.byText("Delete take 1?")).toBeVisible();
  await phone.byId("confirm").tap();
  await expect(phone.byText("Take 2")).toBeVisible();
  await compareReady(phone);
  expect(await look()).toEqual(before);
  await phone.byLabel("Delete take").tap();
  await phone.byId("confirm").tap();
  await expect(phone.byText("Take your first matching shot")).toBeVisible();
});

test("Side by side stacks when the phone is upright, and not when it lies", async ({
  launchCamera,
}) => {
  const phone = await launchCamera(await redOnBlue());
  await shootAndCompare(phone);
  await phone.byLabel("Side by side").tap();
  const upright = await phone.see("compare-stage");
  expect((upright.width * upright.height) / (390 * 844)).toBeGreaterThan(0.5);
  const isRed = ([red, , blue]) => red > blue;
  expect([9, upright.height - 9].map((y) => isRed(upright.at(9, y)))).toEqual([
    true,
    false,
  ]);
  await phone.page.setViewportSize(LANDSCAPE);
  await expect
    .poll(async () => {
      const { at, width } = await phone.see("compare-stage");
      return [9, width - 9].map((x) => isRed(at(x, 9)));
    })
    .toEqual([true, false]);
});

async function adjusting(launchCamera, options) {
  const phone = await launchCamera(options);
  await shootAndCompare(phone);
  await phone.byLabel("Adjust").tap();
  await phone.byLabel("Done").waitFor();
  await phone.painted();
  return phone;
}
const greenIn = async (phone) => (await dotsIn(phone, "compare-stage")).green;
const shifted = ({ x, y }, dx, dy = 0) => ({ x: x + dx, y: y + dy });

test("in Adjust no pinch, resting finger or turn of the phone leaves a pin", async ({
  launchCamera,
}) => {
  const phone = await adjusting(launchCamera);
  const { fingers } = phone;
  const first = await phone.pointOn("compare-stage", 0.5, 0.8);
  const slid = shifted(first, 20);
  const offPicture = shifted(
    await phone.pointOn("compare-stage", 0.5, 1),
    0,
    12,
  );
  const offRoom = shifted(await phone.pointOn("compare-room", 0.5, 1), 0, 12);
  const before = await greenIn(phone);

  await fingers.down([first]);
  await fingers.rest(30);
  await phone.page.waitForTimeout(400);
  await fingers.up();
  await fingers.gesture([offPicture], [slid]);
  for (const second of [offRoom, offPicture]) {
    expectAt("stray pin", await greenIn(phone), before, 0.1);
    await fingers.down([first]);
    await fingers.glide([first], [slid]);
    await fingers.down([slid, second]);
    await fingers.glide([slid, second], [shifted(slid, 0, -30), second]);
    await fingers.up();
  }
  // The pinch with a finger just off the picture has zoomed.
  expect((await greenIn(phone)).y).toBeLessThan(before.y - 20);

  await fingers.down([first]);
  await fingers.glide([first], [slid]);
  await phone.page.setViewportSize(LANDSCAPE);
  await phone.page.waitForTimeout(400);
  await fingers.move([{ x: 200, y: 200 }]);
  await fingers.up();
  await phone.byLabel("Done").tap();
  await expect(phone.byId("fit-none")).toBeVisible();
});

test("a quick nudge of 5 px moves the shot by 5 px, by finger and by mouse, and Undo takes each back", async ({
  launchCamera,
}) => {
  const phone = await adjusting(launchCamera);
  const { fingers, page } = phone;
  const before = await greenIn(phone);
  const expectMoved = (by) =>
    expect
      .poll(async () => Math.abs((await greenIn(phone)).x - before.x - by))
      .toBeLessThan(0.5);
  const from = await phone.pointOn("compare-stage", 0.3, 0.8);
  await Promise.all([
    fingers.down([from]),
    fingers.move([shifted(from, 5)]),
    fingers.up(),
  ]);
  await expectMoved(5);
  await expect(phone.byLabel("Undo")).toBeEnabled();
  await page.mouse.move(from.x + 5, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + 10, from.y);
  await page.mouse.up();
  await expectMoved(10);
  for (const by of [5, 0]) {
    await phone.byLabel("Undo").tap();
    await expectMoved(by);
  }
  await expect(phone.byLabel("Undo")).toBeDisabled();
});

test("Adjust shades what Done cuts off", async ({ launchCamera }) => {
  const phone = await adjusting(launchCamera, {
    ...(await redOnBlue()),
    viewport: LANDSCAPE,
  });
  const from = await phone.pointOn("compare-stage", 0.3, 0.5);
  await phone.fingers.gesture([from], [shifted(from, 80)]);
  const stage = await phone.byId("compare-stage").boundingBox();
  const keptPart = () => phone.byId("kept-part").boundingBox();
  await expect
    .poll(async () => Math.round((await keptPart()).x - stage.x))
    .toBe(80);
  const kept = await keptPart();
  // The old photo's red, which has no shot over it there.
  expect((await phone.see("compare-stage")).at(40, 40)[0]).toBeLessThan(130);
  await phone.byLabel("Done").tap();
  await compareReady(phone);
  const shown = await phone.byId("compare-stage").boundingBox();
  expect(shown.width / shown.height).toBeCloseTo(kept.width / kept.height, 1);
});
