const { LANDSCAPE } = require("./rig/phone");
const { svg } = require("./rig/street");
const { plain } = require("./rig/targets");
const { test, expect, expectWithin } = require("./rig/test");

const THUMB = 20;
const ON_PHOTO = { x: 120, y: 300 };

/** Where the ruler has that value. */
async function pointAt(phone, percent) {
  const { x, y, width, height } = await phone
    .byId("opacity-slider")
    .boundingBox();
  return {
    x: x + THUMB / 2 + ((width - THUMB) * percent) / 100,
    y: y + height / 2,
  };
}

const expectOpacity = (phone, percent) =>
  expect(phone.byId("opacity-value")).toHaveText(`${percent}%`);

async function expectShots(phone, count) {
  await phone.byId("back").tap();
  await phone.byId("open-camera").waitFor();
  await expect(phone.byId("capture-item")).toHaveCount(count);
}

async function middleOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const DRAGS = {
  async mouse({ page: { mouse } }, from, ...stops) {
    await mouse.move(from.x, from.y);
    await mouse.down();
    for (const { x, y } of stops) await mouse.move(x, y, { steps: 8 });
    await mouse.up();
  },
  async touch({ fingers }, ...stops) {
    await fingers.down([stops[0]]);
    for (let at = 1; at < stops.length; at++)
      await fingers.glide([stops[at - 1]], [stops[at]]);
    await fingers.up();
  },
};

for (const [pointer, drag] of Object.entries(DRAGS))
  test(`by ${pointer}, a drag belongs to the control where it began, and a press that slides away is none`, async ({
    launchCamera,
  }) => {
    const phone = await launchCamera();
    const [shutter, up, down, status] = await Promise.all(
      ["shutter", "opacity-up", "opacity-down", "camera-status"].map((id) =>
        phone.pointOn(id),
      ),
    );
    const [middle, goal] = [await pointAt(phone, 50), await pointAt(phone, 37)];
    const home = await phone.pointOn("overlay");
    for (const stray of [up, down, shutter, ON_PHOTO]) {
      await drag(phone, middle, stray, goal);
      await expectOpacity(phone, 37);
    }
    await drag(phone, goal, shutter);
    await expectOpacity(phone, 50);

    await drag(phone, status, shutter);
    await drag(phone, shutter, { ...shutter, x: shutter.x + 40 });
    await drag(phone, shutter, goal);
    await drag(phone, shutter, ON_PHOTO);
    await drag(phone, ON_PHOTO, shutter, ON_PHOTO);
    const { x, y } = await phone.pointOn("overlay");
    expect(Math.hypot(x - home.x, y - home.y)).toBeLessThan(0.1);
    await expectOpacity(phone, 50);

    // A finger that only rolls is still a press.
    await drag(phone, shutter, { ...shutter, x: shutter.x + 20 });
    await phone.byId("capture-toast").waitFor();
    await expectShots(phone, 1);
  });

test("a finger that rests between two values keeps one, and turning the phone under it changes nothing", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  const { fingers, page } = phone;
  const to = [await pointAt(phone, 70.45)];
  await fingers.down([await pointAt(phone, 50)]);
  await fingers.move(to);
  for (let frame = 0; frame < 10; frame++) {
    await fingers.rest(1);
    expect(await phone.byId("opacity-value").innerText()).toBe("70%");
  }
  await fingers.move([{ x: to[0].x, y: 380 }]);
  await page.setViewportSize(LANDSCAPE);
  await fingers.rest();
  await fingers.move([{ x: 100, y: 300 }]);
  await fingers.up();
  await expectOpacity(phone, 70);
  await fingers.tap(await pointAt(phone, 20));
  await expectOpacity(phone, 20);
});

for (const first of ["photo", "ruler"])
  test(`the opacity and the overlay each follow their own finger, the ${first}'s landing first`, async ({
    launchCamera,
  }) => {
    const phone = await launchCamera();
    const { fingers } = phone;
    const home = await phone.pointOn("overlay");
    async function both(by) {
      const pair = [
        { ...ON_PHOTO, x: ON_PHOTO.x + by },
        await pointAt(phone, 50 + by),
      ];
      return first === "photo" ? pair : pair.reverse();
    }
    await fingers.down((await both(0)).slice(0, 1));
    await fingers.down(await both(0));
    for (const by of [10, 20, 30]) {
      await fingers.move(await both(by));
      await expectOpacity(phone, 50 + by);
      await expect(phone.byId("overlay")).toHaveCSS(
        "opacity",
        `${(50 + by) / 100}`,
      );
    }
    await fingers.up();
    await expectOpacity(phone, 80);
    expect((await phone.pointOn("overlay")).x).toBeCloseTo(home.x + 30, 1);
  });

test("the shutter works once beside a finger anywhere, whichever lands first", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  const { fingers } = phone;
  await phone.openTools();
  const eye = await middleOf(phone.byLabel("Hide overlay"));
  const shutter = await phone.pointOn("shutter");
  const shutterIsFree = () => expect(phone.byId("shutter")).toBeEnabled();

  await fingers.down([eye]);
  await expect(phone.byId("overlay")).toHaveCSS("opacity", "0");
  await fingers.tapBeside([eye], shutter);
  await phone.byId("capture-toast").waitFor();
  await fingers.tapBeside([eye], await pointAt(phone, 80));
  await expectOpacity(phone, 80);
  await expect(phone.byId("overlay")).toHaveCSS("opacity", "0");
  await fingers.up();
  await expect(phone.byId("overlay")).toHaveCSS("opacity", "0.8");

  const others = [
    await pointAt(phone, 30),
    await phone.pointOn("camera-status"),
  ];
  for (const other of others) {
    await shutterIsFree();
    await fingers.down([other]);
    await fingers.tapBeside([other], shutter);
    await fingers.up();
  }
  await expectOpacity(phone, 30);

  await shutterIsFree();
  await fingers.down([shutter]);
  await fingers.down([shutter, ON_PHOTO]);
  await fingers.up([shutter]);
  await fingers.up();
  await expectShots(phone, 4);
});

test("a resting finger adds nothing to Undo, and a nudge of one pixel is kept", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  const { fingers } = phone;
  const home = await phone.pointOn("overlay");
  for (const resting of [[ON_PHOTO], [ON_PHOTO, { x: 160, y: 330 }]]) {
    await fingers.down(resting);
    await fingers.rest(20);
    await fingers.up();
  }
  expect(await phone.pointOn("overlay")).toEqual(home);
  await expect(phone.byLabel("Undo")).toBeDisabled();
  await fingers.gesture([ON_PHOTO], [{ ...ON_PHOTO, x: ON_PHOTO.x + 1 }]);
  await expect
    .poll(async () => (await phone.pointOn("overlay")).x)
    .toBeCloseTo(home.x + 1, 1);
});

test("at 0%, a flip is shown for a moment, and the opacity stays", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await phone.slideOpacity(0);
  await phone.openTools();
  const shown = phone.page.waitForFunction(
    () =>
      document.querySelector("[data-testid=overlay]").style.opacity === "0.5",
  );
  await phone.byLabel("Flip horizontal").tap();
  await shown;
  await expect(phone.byId("overlay")).toHaveCSS("opacity", "0");
  await expectOpacity(phone, 0);
});

test("the outline keeps its lines' width and place as the overlay shrinks", async ({
  launchCamera,
}) => {
  const halves = await svg(
    900,
    1200,
    '<rect width="900" height="1200" fill="#ccc"/><rect width="300" height="1200" fill="#333"/>',
  )
    .png()
    .toBuffer();
  const phone = await launchCamera({
    photo: halves,
    scene: await plain("#000"),
  });
  await phone.slideOpacity(1);
  await phone.byId("overlay-outline").tap();
  await phone.byText("Drawing the outline").waitFor({ state: "hidden" });
  await phone.cameraReady();
  const centre = await phone.pointOn("viewfinder");
  const span = (scale) =>
    [-150, 150].map((by) => ({ ...centre, x: centre.x + by * scale }));
  await phone.fingers.down(span(1));
  for (const scale of [1, 0.72, 0.6, 0.36, 0.33, 0.18, 0.1]) {
    await phone.fingers.move(span(scale));
    const { at, width, height } = await phone.see("viewfinder");
    const row = Array.from(
      { length: width },
      (_, x) => at(x, height >> 1)[0] / 255,
    );
    const ink = row.reduce((sum, level) => sum + level);
    const middle =
      row.reduce((sum, level, x) => sum + level * (x + 0.5), 0) / ink;
    expectWithin(`line width off 1.5 px at ${scale}`, Math.abs(ink - 1.5), 0.6);
    expectWithin(
      `line's error at ${scale}`,
      Math.abs(middle - width * (0.5 - scale / 6)),
      0.5,
    );
  }
});
