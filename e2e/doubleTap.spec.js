const { addProjects } = require("./rig/projects");
const { test, expect } = require("./rig/test");

const LONG_AFTER_MS = 1000;

const POINTERS = {
  touch: ({ fingers }) => ({
    down: (point) => fingers.down([point]),
    up: () => fingers.up(),
  }),
  mouse: ({ page: { mouse } }) => ({
    down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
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
  const { down, up } = POINTERS[pointer](phone);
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
  return { down, up, tap, doubleTap, withClockStopped };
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
    await expect(byText("Delete this photo?")).toBeVisible();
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
