const { difference, errorAgainst } = require("./rig/pixels");
const { streetLongAgo, streetToday } = require("./rig/street");
const { LANDSCAPE } = require("./rig/phone");
const { carryDots, dottedScene, motion } = require("./rig/targets");
const { test, expect, expectWithin } = require("./rig/test");

// In landscape the old street fills the frame exactly.
const street = async () => ({
  scene: await streetToday(),
  photo: await streetLongAgo(),
  viewport: LANDSCAPE,
});

test("acceptance 3: the slider at 0 makes the overlay invisible, and at 100 fully opaque", async ({
  launchCamera,
}) => {
  const seen = async (options, across, text) => {
    const phone = await launchCamera({ ...(await street()), ...options });
    await expect(phone.byId("opacity-value")).toHaveText("50%");
    await phone.slideOpacity(across);
    await expect(phone.byId("opacity-value")).toHaveText(text);
    return phone.see("viewfinder");
  };
  // At 0 it cannot matter what the overlay is, and at 100 what the scene is.
  expect(
    difference(
      await seen({}, 0, "0%"),
      await seen({ photo: await dottedScene() }, 0, "0%"),
    ).worst,
  ).toBe(0);
  expect(
    difference(
      await seen({}, 1, "100%"),
      await seen({ scene: await dottedScene() }, 1, "100%"),
    ).worst,
  ).toBe(0);
});

test("each of the 101 values is the linear blend", async ({ launchCamera }) => {
  const phone = await launchCamera(await street());
  await phone.slideOpacity(1);
  const overlay = await phone.see("viewfinder");
  await phone.slideOpacity(0);
  const scene = await phone.see("viewfinder");
  expect(difference(overlay, scene).mean).toBeGreaterThan(30);
  let worst = 0;
  for (let value = 0; value <= 100; value++) {
    await expect(phone.byId("opacity-value")).toHaveText(`${value}%`);
    // A screen has whole levels only.
    const blend = (at) =>
      Math.round(
        scene.data[at] + ((overlay.data[at] - scene.data[at]) * value) / 100,
      );
    worst = Math.max(
      worst,
      errorAgainst(await phone.see("viewfinder"), blend).worst,
    );
    await phone.byId("opacity-up").tap();
  }
  expectWithin("blend error", worst, 2);
});

test("it changes during the drag, by keyboard, and while a step button is held", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  const slider = phone.byId("opacity-slider");
  await phone.fingers.down([await phone.pointOn("opacity-slider")]);
  await phone.fingers.glide(
    [await phone.pointOn("opacity-slider")],
    [await phone.pointOn("opacity-slider", 1)],
  );
  await expect(phone.byId("overlay")).toHaveCSS("opacity", "1");
  await phone.fingers.up();
  for (const [key, text] of [
    ["ArrowLeft", "99%"],
    ["PageDown", "89%"],
    ["Home", "0%"],
    ["ArrowRight", "1%"],
  ]) {
    await slider.press(key);
    await expect(slider).toHaveAttribute("aria-valuetext", text);
  }
  await expect(slider).toHaveRole("slider");
  await phone.fingers.down([await phone.pointOn("opacity-up")]);
  await expect
    .poll(async () => Number(await slider.getAttribute("aria-valuenow")))
    .toBeGreaterThan(10);
  await phone.fingers.up();
  const released = await slider.getAttribute("aria-valuenow");
  await phone.page.waitForTimeout(300);
  await expect(slider).toHaveAttribute("aria-valuenow", released);
});

test("mouse drags past the ruler's ends select nothing, and each arrives", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  const { mouse } = phone.page;
  for (const [x, y, text] of [
    [388, 20, "100%"],
    [2, 840, "0%"],
    [388, 600, "100%"],
  ]) {
    const middle = await phone.pointOn("opacity-slider");
    await mouse.move(middle.x, middle.y);
    await mouse.down();
    await mouse.move(x, y, { steps: 12 });
    await mouse.up();
    await expect(phone.byId("opacity-value")).toHaveText(text);
    expect(await phone.page.evaluate(() => String(getSelection()))).toBe("");
  }
});

test("the thumb agrees with the number and the finger after a cancelled touch and a change of insets", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({ viewport: LANDSCAPE });
  const slider = phone.byId("opacity-slider");
  const thumbPercent = () =>
    slider.evaluate((ruler) => {
      const track = ruler.getBoundingClientRect();
      const thumb = [...ruler.querySelectorAll("div")]
        .find(
          (part) =>
            getComputedStyle(part).backgroundColor === "rgb(255, 170, 0)",
        )
        .getBoundingClientRect();
      return Math.round(
        (100 * (thumb.x - track.x)) / (track.width - thumb.width),
      );
    });
  async function expectBothAt(percent) {
    await expect(phone.byId("opacity-value")).toHaveText(`${percent}%`);
    await expect.poll(thumbPercent).toBe(percent);
  }
  async function dragToEnd() {
    const from = [await phone.pointOn("opacity-slider")];
    await phone.fingers.down(from);
    await phone.fingers.glide(from, [await phone.pointOn("opacity-slider", 1)]);
  }
  await dragToEnd();
  await expectBothAt(100);
  await phone.fingers.cancel();
  await slider.press("PageDown");
  await expectBothAt(90);

  const devtools = await phone.page.context().newCDPSession(phone.page);
  for (const insets of [
    { left: 60, right: 0 },
    { left: 0, right: 60 },
  ]) {
    const { x } = await slider.boundingBox();
    await dragToEnd();
    await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await expect.poll(async () => (await slider.boundingBox()).x).not.toBe(x);
    await phone.fingers.cancel();
    await slider.press("PageDown");
    await expectBothAt(90);
    await slider.tap();
    await expectBothAt(50);
  }
});

test("hiding keeps the value, a hold hides only while held, a slow tap shows, and what is unseen does not move", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  const overlay = phone.byId("overlay");
  const before = await phone.see("viewfinder");
  const drag = async () =>
    phone.fingers.gesture(
      [await phone.pointOn("viewfinder")],
      [await phone.pointOn("viewfinder", 0.8)],
    );
  await phone.openTools();
  const eye = await phone.byLabel("Hide overlay").boundingBox();
  await phone.fingers.down([{ x: eye.x + 22, y: eye.y + 22 }]);
  await expect(overlay).toHaveCSS("opacity", "0");
  await phone.fingers.up();
  await phone.page.waitForTimeout(200);
  await expect(overlay).toHaveCSS("opacity", "0.5");

  await phone.tapTool("Hide overlay");
  await phone.fingers.down([{ x: eye.x + 22, y: eye.y + 22 }]);
  await phone.page.waitForTimeout(380);
  await phone.fingers.up();
  await phone.painted();
  await expect(overlay).toHaveCSS("opacity", "0.5");

  await phone.tapTool("Hide overlay");
  await expect(phone.byText("Overlay hidden")).toBeVisible();
  await drag();
  await phone.slideOpacity(0);
  await expect(phone.byText("Overlay at 0%")).toBeVisible();
  await drag();
  await phone.byId("opacity-slider").tap();
  expect(difference(await phone.see("viewfinder"), before).worst).toBe(0);
});

test("Blink swings the overlay while gestures and the shutter work, until the slider is touched", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await carryDots(phone, motion({ dx: 5 }));
  await phone.tapTool("Blink");
  for (const isHigh of [false, true, false, true])
    await phone.page.waitForFunction(
      (high) =>
        Math.abs(
          document.querySelector("[data-testid=overlay]").style.opacity - high,
        ) < 0.1,
      Number(isHigh),
    );
  const { x } = await phone.byId("overlay").boundingBox();
  await phone.fingers.gesture([{ x: 100, y: 300 }], [{ x: 130, y: 300 }]);
  await phone.shoot();
  expect((await phone.byId("overlay").boundingBox()).x).toBeCloseTo(x + 30, 1);
  await expect(phone.byId("opacity-value")).toHaveText("50%");
  await phone.byId("opacity-slider").tap();
  await expect(phone.byLabel("Blink")).not.toBeChecked();
  await expect(phone.byId("overlay")).toHaveCSS("opacity", "0.5");
});
