const exifr = require("exifr");
const { LANDSCAPE } = require("./rig/phone");
const { findDot, pixelsOf } = require("./rig/pixels");
const { svg } = require("./rig/street");
const { carryDots, dotsIn, motion } = require("./rig/targets");
const { test, expect, expectAt, expectWithin } = require("./rig/test");

const plain = (fill) =>
  svg(800, 600, `<rect width="800" height="600" fill="${fill}"/>`)
    .png()
    .toBuffer();

async function dragDivider(phone, across) {
  await phone.fingers.gesture(
    [await phone.pointOn("compare-divider")],
    [await phone.pointOn("compare-stage", across)],
  );
}

test("acceptance 9: the reveal follows the finger from 0 to 100%", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({
    photo: await plain("#f00"),
    scene: await plain("#00f"),
  });
  await phone.shoot();
  await phone.byId("back").tap();
  await phone.byId("capture-compare").tap();
  await expect(phone.byId("compare-stage").locator("img")).toHaveCount(2);
  await phone.fingers.down([await phone.pointOn("compare-divider")]);
  for (const across of [0.25, 0, 0.6, 1]) {
    await phone.fingers.move([await phone.pointOn("compare-stage", across)]);
    const { at, width } = await phone.see("compare-stage");
    const revealed = Array.from({ length: width }, (_, x) => at(x, 10)).filter(
      ([red, , blue]) => red > blue,
    ).length;
    // The divider's own line counts for one pixel.
    expectWithin("divider error", Math.abs(revealed - across * width), 2);
  }
  await phone.fingers.up();
  await phone.byId("compare-divider").press("PageDown");
  await expect(phone.byId("compare-divider")).toHaveAttribute(
    "aria-valuetext",
    "90%",
  );
});

/** Lays the old photo's red dot on the scene's green one, and shoots. */
async function shootMatched(phone) {
  await phone.byLabel("Flip horizontal").tap();
  const { green } = await dotsIn(phone);
  await carryDots(phone, (red, blue) => {
    const [a, b] = motion({ factor: 0.7, degrees: 20 })(red, blue);
    return [green, { x: green.x + b.x - a.x, y: green.y + b.y - a.y }];
  });
  await phone.shoot();
}

test("the old photo lies where the snapshot says, after it was moved and replaced and the phone turned", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await shootMatched(phone);
  await phone.byId("reset-alignment").tap();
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
  await expect(phone.byId("compare-stage").locator("img")).toHaveCount(2);
  await dragDivider(phone, 0);
  const now = await dotsIn(phone, "compare-stage");
  await dragDivider(phone, 1);
  await phone
    .byId("compare-divider")
    .evaluate((divider) => (divider.style.opacity = 0));
  expectAt(
    "compare error",
    (await dotsIn(phone, "compare-stage")).red,
    now.green,
    1,
  );
});

for (const deviceScaleFactor of [1, 3])
  test(`Share exports what is chosen, large, with no controls and no GPS, at ${deviceScaleFactor}× density`, async ({
    launchCamera,
  }) => {
    const phone = await launchCamera({ deviceScaleFactor });
    await shootMatched(phone);
    await phone.byId("capture-toast").tap();
    async function exported() {
      const stage = await phone.byId("compare-stage").boundingBox();
      const { bytes } = await phone.download(phone.byId("compare-share"));
      const picture = await pixelsOf(bytes);
      expect(Math.max(picture.width, picture.height)).toBeGreaterThanOrEqual(
        2048,
      );
      expect(picture.width / picture.height).toBeCloseTo(
        stage.width / stage.height,
        1,
      );
      expect(await exifr.gps(bytes)).toBeUndefined();
      return {
        ...picture,
        red: findDot(picture, "red"),
        green: findDot(picture, "green"),
      };
    }
    await dragDivider(phone, 0.1);
    expect(await exported()).toMatchObject({
      red: null,
      green: expect.anything(),
    });
    await dragDivider(phone, 0.9);
    expect(await exported()).toMatchObject({
      red: expect.anything(),
      green: null,
    });
    await phone.byLabel("Side by side").tap();
    const { red, green, width } = await exported();
    // The export is some seven times the stage's size.
    expectAt("export error", { x: red.x + width / 2, y: red.y }, green, 3);
  });
