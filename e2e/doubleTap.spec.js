const { addProjects } = require("./rig/projects");
const { test, expect } = require("./rig/test");

const LONG_AFTER_MS = 1000;

const POINTERS = {
  touch: ({ fingers }) => ({
    down: (point) => fingers.down([point]),
    move: (point) => fingers.move([point]),
    up: () => fingers.up(),
  }),
  mouse: ({ page: { mouse } }) => ({
    down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    move: ({ x, y }) => mouse.move(x, y),
    up: () => mouse.up(),
  }),
};

async function middleOf(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A hand whose pace is set on the page's clock, so that a slow machine does not stretch it. */
async function quickHand(phone, pointer) {
  const { clock } = phone.page;
  const { down, move, up } = POINTERS[pointer](phone);
  await clock.install();
  const tap = (point) => down(point).then(up);

  async function withClockStopped(act) {
    const now = await phone.page.evaluate(() => Date.now());
    await clock.pauseAt(now + 10 * LONG_AFTER_MS);
    await act(clock);
    await clock.runFor(LONG_AFTER_MS);
    await clock.resume();
  }

  async function doubleTap(control, { gapMs = 200, holdMs = 0 } = {}) {
    const { x, y } = await middleOf(control);
    await withClockStopped(async () => {
      await tap({ x, y });
      await clock.runFor(gapMs);
      await down({ x: x + 6, y: y - 4 });
      await clock.runFor(holdMs);
      await up();
    });
  }
  async function drag(from, by) {
    await down(from);
    for (const part of [0.25, 0.5, 0.75, 1])
      await move({ x: from.x + by.x * part, y: from.y + by.y * part });
    await up();
  }
  return { tap, drag, doubleTap, withClockStopped };
}

for (const pointer of Object.keys(POINTERS)) {
  test(`by ${pointer}, a double tap counts once on every screen, sheet and dialog`, async ({
    launchCamera,
  }) => {
    const phone = await launchCamera();
    const { page, byId, byLabel, byText } = phone;
    const started = [];
    for (const event of ["download", "filechooser"])
      page.on(event, () => started.push(event));
    await phone.shoot();
    const { doubleTap } = await quickHand(phone, pointer);

    await doubleTap(byId("mode-video"));
    await expect(byId("upgrade-sheet")).toBeVisible();
    await doubleTap(byId("back"));
    await doubleTap(byId("back"));
    for (const pace of [{ gapMs: 120 }, { gapMs: 300, holdMs: 150 }]) {
      await doubleTap(byId("open-camera"), pace);
      await phone.cameraReady();
      await byId("back").tap();
    }
    await doubleTap(byId("capture-share"));
    await doubleTap(byLabel("Delete"));
    await expect(byText("Delete take 1?")).toBeVisible();
    await doubleTap(byLabel("Cancel"));
    await expect(byId("capture-item")).toHaveCount(1);

    await byId("back").tap();
    for (const gapMs of [120, 250]) {
      await byLabel("Rename or delete Chapel").tap();
      await doubleTap(byLabel("Delete"), { gapMs });
      await expect(byText("Delete “Chapel”?")).toBeVisible();
      await byLabel("Cancel").tap();
    }
    await expect(byId("project-card")).toContainText("1 capture");
    await expect(byId("ad-banner")).toBeVisible();

    await doubleTap(byId("new-project"), { gapMs: 300, holdMs: 150 });
    await doubleTap(byId("pick-from-files"));
    await expect(byId("form-error")).toHaveCount(0);
    await expect.poll(() => started).toEqual(["download", "filechooser"]);
  });

  test(`by ${pointer}, quick presses of the shutter, the steps, Undo and the toggles all count`, async ({
    launchCamera,
  }) => {
    const phone = await launchCamera();
    const { byId, byLabel } = phone;
    const { tap, withClockStopped } = await quickHand(phone, pointer);
    async function tapTimes(control, times) {
      const point = await middleOf(control);
      await withClockStopped(async () => {
        for (let count = 0; count < times; count++) await tap(point);
      });
    }
    await tapTimes(byId("opacity-up"), 4);
    await expect(byId("opacity-value")).toContainText("54");
    await phone.openTools();
    await tapTimes(byLabel("Grid: off"), 2);
    await expect(byLabel("Grid: fine")).toBeVisible();
    await tapTimes(byLabel("Flip horizontal"), 2);
    await expect(byLabel("Flip horizontal")).not.toBeChecked();
    await tapTimes(byLabel("Undo"), 2);
    await expect(byLabel("Undo")).toBeDisabled();
    await tapTimes(byId("shutter"), 3);
    await byId("back").tap();
    await expect(byId("capture-item")).toHaveCount(3);
  });

  test(`by ${pointer}, a touch on the spot of the last tap counts if it is a drag, and only then`, async ({
    launchCamera,
  }) => {
    const phone = await launchCamera();
    const { byId, pointOn } = phone;
    await phone.shoot();
    const { drag, withClockStopped } = await quickHand(phone, pointer);
    const place = (id) => async () =>
      Math.round((await byId(id).boundingBox()).x);
    const opacity = () => byId("opacity-value").innerText();
    /** `button` is pressed at the spot, where it lies on some screen or other. */
    async function expectOnlyDragsCount(button, surface, read) {
      const spot = await pointOn(surface, 0.3);
      const before = await read();
      async function afterTapOnSpot(by) {
        await byId("back").press("Enter");
        await byId(button).click({ trial: true });
        await withClockStopped(async (clock) => {
          await byId(button).dispatchEvent("click", {
            clientX: spot.x,
            clientY: spot.y,
          });
          await expect
            .poll(() => clock.runFor(5).then(() => byId(surface).count()))
            .toBe(1);
          await clock.runFor(50);
          await drag(spot, by);
        });
      }
      await afterTapOnSpot({ x: 3, y: 2 });
      expect(await read()).toBe(before);
      await afterTapOnSpot({ x: -60, y: 0 });
      await expect.poll(read).not.toBe(before);
    }
    await expectOnlyDragsCount("open-camera", "opacity-slider", opacity);
    await expectOnlyDragsCount("open-camera", "viewfinder", place("overlay"));
    await byId("back").tap();
    await byId("capture-compare").tap();
    await byId("match-status").waitFor();
    await expectOnlyDragsCount(
      "capture-compare",
      "compare-stage",
      place("compare-divider"),
    );
  });

  test(`by ${pointer}, the end of a long press does not answer the menu that it opened`, async ({
    launch,
  }) => {
    const phone = await launch({ viewport: { width: 320, height: 568 } });
    const { byId, byLabel } = phone;
    const { down, up } = POINTERS[pointer](phone);
    await addProjects(phone, "One", "Two", "Three");
    await byLabel("Rename or delete One").tap();
    const { y } = await middleOf(byLabel("Delete"));
    await byLabel("Cancel").tap();
    const { x } = await middleOf(byId("project-card").last());
    await down({ x, y });
    await byLabel("Rename").waitFor();
    await up();
    await byLabel("Rename").tap();
    await expect(byId("project-name")).toHaveValue("One");
  });
}

test("straight after a tap, a tap elsewhere and the keyboard both work", async ({
  launch,
}) => {
  const phone = await launch();
  const { byId, byLabel } = phone;
  const { tap, withClockStopped } = await quickHand(phone, "touch");
  const settings = await middleOf(byLabel("Settings"));
  await withClockStopped(async () => {
    await tap(settings);
    await tap(await phone.pointOn("back"));
    await tap(await phone.pointOn("new-project"));
    await byId("back").press("Enter");
    await byId("new-project").press("Enter");
    await expect(byId("project-name")).toBeVisible();
  });
});

test("a list scrolls under a finger that lands on the spot of the last tap", async ({
  launch,
}) => {
  const phone = await launch({ viewport: { width: 568, height: 320 } });
  await phone.byLabel("Settings").tap();
  const { tap, drag, withClockStopped } = await quickHand(phone, "touch");
  const spot = await middleOf(phone.byId("restore"));
  await withClockStopped(async () => {
    await tap(spot);
    await drag(spot, { x: 0, y: -80 });
  });
  const { y } = await phone.pointOn("restore");
  expect(y).toBeLessThan(spot.y - 20);
});

for (const [width, height] of [
  [390, 844],
  [844, 390],
  [320, 568],
  [568, 320],
  [1024, 768],
])
  test(`at ${width} × ${height}, no destructive answer opens under the press that asked`, async ({
    launchCamera,
  }) => {
    const phone = await launchCamera({ viewport: { width, height } });
    const { page, byId, byLabel } = phone;
    await phone.shoot();
    await byId("back").tap();

    async function askAt(control, { x, y }) {
      await control.click({ trial: true });
      await control.dispatchEvent("click", { clientX: x, clientY: y });
      await expect(byId("confirm")).toBeEnabled();
      const box = await byId("confirm").boundingBox();
      expect(
        Math.max(
          box.x - x,
          x - box.x - box.width,
          box.y - y,
          y - box.y - box.height,
        ),
      ).toBeGreaterThan(39);
    }
    for (let part = 0.3; part < 0.8; part += 0.07) {
      await askAt(byLabel("Delete"), {
        x: width / 2,
        y: Math.round(height * part),
      });
      await byLabel("Cancel").press("Enter");
      await page.waitForTimeout(400);
    }

    await byId("back").tap();
    await byLabel("Rename or delete Chapel").tap();
    await askAt(byLabel("Delete"), await middleOf(byLabel("Delete")));
    await byId("confirm").tap();
    await expect(phone.byText("No projects yet")).toBeVisible();
  });
