const fs = require("node:fs/promises");
const { addProjects } = require("./rig/projects");
const { dottedPhoto } = require("./rig/targets");
const { test, expect } = require("./rig/test");

test("acceptance 1: a fresh install shows the empty state with a create button", async ({
  launch,
}) => {
  const phone = await launch();
  await expect(phone.byText("No projects yet")).toBeVisible();
  await phone.byId("new-project").tap();
  await expect(phone.byId("project-name")).toBeVisible();
});

test("acceptance 2: a free user with 3 projects gets the Upgrade sheet and no fourth", async ({
  launch,
}) => {
  const phone = await launch();
  await addProjects(phone, "One", "Two", "Three");
  await phone.byId("new-project").tap();
  await expect(phone.byId("upgrade-sheet")).toContainText("$4.99");
  await phone.byId("back").tap();
  await expect(phone.byId("project-card")).toHaveText([
    /^Three/,
    /^Two/,
    /^One/,
  ]);
});

test("acceptance 10: Video opens Upgrade; after the purchase video records, ads go and a fourth project can be made", async ({
  launch,
}) => {
  const phone = await launch();
  await addProjects(phone, "One", "Two", "Three");
  await expect(phone.byId("ad-banner")).toBeVisible();
  await phone.byId("project-card").first().tap();
  await expect(phone.byId("ad-banner")).toBeVisible();
  await phone.openCamera();
  await expect(phone.byId("ad-banner")).toHaveCount(0);
  await expect(phone.byId("mode-video")).toContainText("PRO");
  await phone.byId("mode-video").tap();
  await phone.byId("buy").tap();
  await phone.byId("mode-video").tap();
  await phone.byLabel("Start recording").tap();
  await expect(phone.page.getByRole("timer")).toHaveText(/0:0[2-9]/);
  await phone.byId("back").tap();
  await expect(phone.byId("capture-item")).toContainText(/900 × 1200 · 0:\d\d/);
  await expect(phone.byId("ad-banner")).toHaveCount(0);
  expect((await phone.sharedFile()).name).toMatch(/^Three .*\.(webm|mp4)$/);

  await phone.byLabel("Play").tap();
  const video = phone.page.locator("video");
  await expect
    .poll(() => video.evaluate(({ currentTime }) => currentTime))
    .toBeGreaterThan(0.3);
  const colours = await video.evaluate((element) => {
    const context = new OffscreenCanvas(90, 120).getContext("2d");
    context.drawImage(element, 0, 0, 90, 120);
    const { data } = context.getImageData(0, 0, 90, 120);
    return [0, 1, 2].map((channel) =>
      data.some((level, at) => at % 4 === channel && level > 170),
    );
  });
  expect(
    colours,
    "the scene's green dot, and neither dot of the overlay",
  ).toEqual([false, true, false]);

  await phone.page.reload();
  await addProjects(phone, "Four");
  await expect(phone.byId("project-card")).toHaveCount(4);
  await expect(phone.byId("ad-banner")).toHaveCount(0);
});

test("acceptance 11: Restore on a fresh install makes Pro active", async ({
  launch,
}) => {
  const phone = await launch();
  await phone.byLabel("Settings").tap();
  await phone.byId("restore").tap();
  await expect(phone.byText("Pro version")).toBeVisible();
  await phone.page.reload();
  await expect(phone.byText("No projects yet")).toBeVisible();
  await expect(phone.byId("ad-banner")).toHaveCount(0);
});

test("a slow store moves neither Buy nor Restore, and its late confirmation counts", async ({
  launch,
}) => {
  const { page, byId, byLabel, byText } = await launch();
  await byLabel("Settings").tap();
  await byLabel("Upgrade to Pro").tap();
  await byId("buy").tap({ trial: true });
  const boxes = () =>
    Promise.all(["buy", "restore"].map((id) => byId(id).boundingBox()));
  const before = await boxes();
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(100000);
  // The app's minute of waiting ends before the local store answers.
  await page.evaluate(() => {
    const wait = setTimeout;
    window.setTimeout = (run, ms) => wait(run, ms >= 60000 ? 10 : ms);
  });
  await byId("buy").tap();
  await expect(byId("buy")).toHaveAttribute("aria-busy", "true");
  expect(await boxes()).toEqual(before);
  await page.clock.runFor(10);
  await expect(byText("did not answer in time")).toBeVisible();
  expect(await boxes()).toEqual(before);
  await page.clock.resume();
  await expect(byText("Pro version")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveText("Pro is active. Thank you!");
});

test("the form says what is wrong with each field, and keeps any script as it is", async ({
  launch,
}) => {
  const phone = await launch();
  const name = "<b>Kőhegy</b> 京都 #1 100%";
  await phone.byId("new-project").tap();
  await phone.byId("save-project").tap();
  await expect(phone.byId("form-error")).toContainText("Choose an old photo");
  await phone.pick(await dottedPhoto(), "old.png", "pick-from-gallery");
  await expect(phone.byId("form-error")).toHaveText("Give the project a name.");
  await phone.byId("project-name").fill("x".repeat(61));
  await expect(phone.byId("form-error")).toContainText("60 characters");
  await phone.byId("project-name").fill("\u200b\u200d\u3164");
  await expect(phone.byId("form-error")).toHaveText("Give the project a name.");
  await phone.byId("project-name").fill(name);
  await phone.byLabel("Note (optional)").fill("x".repeat(501));
  await expect(phone.byId("form-error")).toContainText("500 characters");
  await phone.byLabel("Note (optional)").fill("من السطح");
  await phone.byId("save-project").tap();
  await expect(phone.page.getByRole("heading", { name })).toBeVisible();
  await expect(phone.byText("من السطح")).toBeVisible();
});

test("a long press renames or deletes; deleting asks first and frees a slot", async ({
  launch,
}) => {
  const phone = await launch();
  await addProjects(phone, "One", "Two", "Three");
  const card = await phone.byId("project-card").first().boundingBox();
  await phone.fingers.down([{ x: card.x + 50, y: card.y + 50 }]);
  await phone.byLabel("Rename").waitFor();
  await phone.fingers.up();
  await phone.byLabel("Rename").tap();
  await phone.byId("project-name").fill("Tower");
  await phone.byId("save-project").tap();
  await phone.byId("open-camera").waitFor();
  await phone.byId("back").tap();
  for (const [answer, left] of [
    ["Cancel", 3],
    ["Delete project", 2],
  ]) {
    for (const label of ["Rename or delete Tower", "Delete", answer])
      await phone.byLabel(label).tap();
    await expect(phone.byId("project-card")).toHaveCount(left);
  }
  await addProjects(phone, "Four");
  await expect(phone.byId("project-card")).toHaveCount(3);
});

test("a capture can be the cover, which falls back to the overlay when it is deleted", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await phone.shoot();
  await phone.byId("back").tap();
  async function expectCover(isPortrait) {
    await phone.byId("back").tap();
    await expect
      .poll(() =>
        phone
          .byId("project-card")
          .locator("img")
          .last()
          .evaluate((image) =>
            Math.sign(image.naturalHeight - image.naturalWidth),
          ),
      )
      .toBe(isPortrait ? 1 : -1);
    await phone.byId("project-card").tap();
  }
  await phone.byLabel("Set cover").tap();
  await expectCover(true);
  await phone.byLabel("Delete").tap();
  await phone.byLabel("Delete photo").tap();
  await expect(phone.byText("Take your first matching shot")).toBeVisible();
  await expectCover(false);
});

test("the project outlives the file that it was made from", async ({
  launch,
}, info) => {
  const original = info.outputPath("old.png");
  await fs.writeFile(original, await dottedPhoto());
  const phone = await launch();
  await phone.createProject("Chapel", original);
  await fs.rm(original);
  await phone.page.reload();
  await phone.byId("project-card").tap();
  await phone.openCamera();
  await expect(phone.byId("overlay").locator("img")).toHaveJSProperty(
    "naturalWidth",
    1200,
  );
});

test("the app makes no network request: the whole job runs offline", async ({
  launch,
}) => {
  const phone = await launch();
  await phone.byId("new-project").waitFor();
  await phone.page.waitForLoadState("networkidle");
  await phone.page.context().setOffline(true);
  phone.requests.length = 0;
  await phone.createProject("Chapel", await dottedPhoto());
  await phone.openCamera();
  await phone.shoot();
  await phone.byId("mode-video").tap();
  await phone.byId("buy").tap();
  await phone.byId("back").and(phone.byLabel("Back")).tap();
  await phone.sharedFile();
  await phone.byId("capture-compare").tap();
  await phone.byLabel("Side by side").tap();
  expect(phone.requests.filter((url) => !/^(blob|data):/.test(url))).toEqual(
    [],
  );
});
