const sharp = require("sharp");
const { compareReady, exported, shiftBetween } = require("./rig/compare");
const { textFaults } = require("./rig/largeText");
const { LANDSCAPE, PORTRAIT } = require("./rig/phone");
const { difference, pixelsOf } = require("./rig/pixels");
const {
  liningUp,
  streetFromAside,
  streetLongAgo,
  streetToday,
} = require("./rig/street");
const { dottedScene, motion } = require("./rig/targets");
const { test, expect, expectWithin } = require("./rig/test");

const ROUGHLY = motion({ factor: 1.15, degrees: 3, dx: 28, dy: -20 });

async function overlayEdges(phone) {
  await phone.painted();
  const { x, y, width, height } = await phone.byId("overlay").boundingBox();
  return [x, y, x + width, y + height];
}

async function pinch(phone, move) {
  const { x, y } = await phone.pointOn("viewfinder");
  const from = [
    { x: x - 60, y },
    { x: x + 60, y },
  ];
  await phone.fingers.gesture(from, move(...from));
}

for (const [name, viewport, isMirrored, zoom] of [
  ["in landscape", LANDSCAPE, false, 1],
  ["in portrait, flipped and zoomed", PORTRAIT, true, 1.3],
])
  test(`Snap lays the old photo on the scene ${name}, and one Undo takes it back`, async ({
    launchCamera,
  }) => {
    const photo = await sharp(await streetLongAgo())
      .flop(isMirrored)
      .toBuffer();
    const phone = await launchCamera({
      scene: await streetToday(),
      photo,
      viewport,
    });
    if (isMirrored) await phone.tapTool("Flip horizontal");
    await phone.fingers.gesture(
      ...liningUp(await phone.byId("viewfinder").boundingBox()),
    );
    for (const mode of ["mode-camera", "mode-overlay"]) {
      await phone.tapTool(mode);
      await pinch(phone, motion({ factor: zoom }));
    }
    const right = await overlayEdges(phone);
    await pinch(phone, ROUGHLY);
    const rough = await overlayEdges(phone);

    await phone.byId("snap").tap();
    await phone.byId("fit-whole").waitFor();
    const error = async () =>
      Math.max(
        ...(await overlayEdges(phone)).map((edge, at) =>
          Math.abs(edge - right[at]),
        ),
      );
    await expect.poll(error).toBeLessThan(1.5);
    await phone.byLabel("Undo").tap();
    expect(await overlayEdges(phone)).toEqual(rough);
  });

/** Snaps and shoots, and finds one verdict on the Camera, the row and Compare. */
async function retake(launchCamera, scene, verdict, words) {
  const photo = await streetLongAgo();
  const phone = await launchCamera({ scene, photo, viewport: LANDSCAPE });
  async function expectVerdict() {
    await expect(phone.byId(/^fit-/)).toHaveCount(1);
    await expect(phone.byId(verdict)).toContainText(words);
  }
  await phone.byId("snap").tap();
  await expectVerdict();
  await phone.byId("opacity-up").tap();
  await phone.shoot();
  await expectVerdict();
  // Before the shot's own match has begun.
  await phone.page.reload();
  await phone.byId("project-card").tap();
  await expectVerdict();
  await phone.byId("capture-compare").tap();
  await compareReady(phone);
  await expectVerdict();
  return phone;
}

test("Snap with no placing, then a shot, gives a pair in register", async ({
  launchCamera,
}) => {
  const phone = await retake(
    launchCamera,
    await streetToday(),
    "fit-whole",
    "Fits throughout",
  );
  const then = await exported(phone, "share-then");
  const now = await exported(phone, "share-now");
  for (const across of [0.12, 0.62])
    expectWithin(
      "pair's shift",
      await shiftBetween(then, now, { across, down: 0.6 }),
      1.5,
    );
  await phone.byLabel("As shot").tap();
  await expect(phone.byId(/^fit-/)).toHaveCount(0);
});

test("from the wrong spot, it fits in part", async ({ launchCamera }) => {
  await retake(
    launchCamera,
    await streetFromAside(),
    "fit-partial",
    "near and far disagree",
  );
});

test("elsewhere, it is not found", async ({ launchCamera }) => {
  await retake(launchCamera, await dottedScene(), "fit-none", "Not found");
});

test("Snap says when to zoom in, finds the photo again after it, and says when that went too far", async ({
  launchCamera,
}) => {
  const photo = await sharp(await streetLongAgo())
    .extract({ left: 210, top: 240, width: 680, height: 510 })
    .toBuffer();
  const viewport = { width: 568, height: 320 };
  const phone = await launchCamera({
    scene: await streetToday(),
    photo,
    viewport,
  });
  await phone.tapTool("mode-camera");
  await phone.byId("camera-tools").tap();
  for (const [factor, words] of [
    [1, /Fits, but it is small.*zoom in/],
    [2, /Fits throughout/],
    [1.5, /Fits, but much is outside.*Zoom out/],
  ]) {
    await pinch(phone, motion({ factor }));
    await phone.byId("snap").tap();
    await expect(phone.byId("fit-whole")).toContainText(words);
    expect(await textFaults(phone.page)).toEqual([]);
  }
});

test("before another scene, Snap moves nothing and says what to try", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({ photo: await streetLongAgo() });
  const before = await overlayEdges(phone);
  await phone.byId("snap").tap();
  await expect(phone.byId("fit-none")).toContainText("Aim at the scene");
  expect(await overlayEdges(phone)).toEqual(before);
  await expect(phone.byLabel("Undo")).toBeDisabled();
});

test("the outline leaves the scene clear between its lines, obeys opacity, is remembered and never reaches a shot", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({
    scene: await dottedScene(),
    photo: await streetLongAgo(),
    viewport: LANDSCAPE,
  });
  await phone.slideOpacity(0);
  const scene = await phone.see("viewfinder");
  await phone.shoot();
  async function coveredShare() {
    const { data } = await phone.see("viewfinder");
    return (
      data.filter((level, at) => Math.abs(level - scene.data[at]) > 2).length /
      data.length
    );
  }
  const expectLines = () =>
    expect
      .poll(async () => Math.abs((await coveredShare()) - 0.2))
      .toBeLessThan(0.17);

  await phone.slideOpacity(1);
  expect(await coveredShare()).toBeGreaterThan(0.6);
  await phone.byId("overlay-outline").tap();
  await phone.byText("Drawing the outline").waitFor({ state: "hidden" });
  await expectLines();
  await phone.slideOpacity(0);
  expect(await coveredShare()).toBe(0);
  await phone.slideOpacity(1);
  await phone.byId("shutter").tap();
  await phone.byId("back").tap();
  await expect(phone.byId("capture-item")).toHaveCount(2);
  const shot = async (row) => pixelsOf((await phone.sharedFile(row)).bytes);
  expectWithin(
    "outline in a shot",
    difference(await shot(0), await shot(1)).worst,
    0,
  );

  await phone.page.reload();
  await phone.byId("project-card").tap();
  await phone.openCamera();
  await expect(phone.byId("overlay-outline")).toBeChecked();
  await expectLines();
});
