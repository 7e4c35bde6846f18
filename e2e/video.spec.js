const { test, expect } = require("./rig/test");

const SILENT = "videos will be silent";

async function openVideo(launchCamera, options) {
  const phone = await launchCamera(options);
  await phone.byId("mode-video").tap();
  await phone.byId("buy").tap();
  await phone.byId("mode-video").tap();
  await phone.byLabel("Start recording").waitFor();
  return phone;
}

async function recordThreeSeconds(phone) {
  await phone.byLabel("Start recording").tap();
  await expect(phone.page.getByRole("timer")).toHaveText(/0:0[3-9]/);
}

/** The project's one capture knows its length, and has the scene's green dot at its second second. */
async function expectOneWholeVideo(phone) {
  await expect(phone.byId("capture-item")).toHaveCount(1);
  await phone.byLabel("Play").tap();
  const video = phone.page.locator("video");
  await expect
    .poll(() => video.evaluate(({ currentTime }) => currentTime))
    .toBeGreaterThan(1);
  const { duration, hasDot } = await video.evaluate((element) => {
    const context = new OffscreenCanvas(90, 120).getContext("2d");
    context.drawImage(element, 0, 0, 90, 120);
    const { data } = context.getImageData(0, 0, 90, 120);
    return {
      duration: element.duration,
      hasDot: data.some((level, at) => at % 4 === 1 && level > 170),
    };
  });
  expect(hasDot).toBe(true);
  expect(duration).toBeGreaterThan(1.5);
  expect(duration).toBeLessThan(Infinity);
}

test("the browser's Back keeps a running recording, once", async ({
  launchCamera,
}) => {
  const phone = await openVideo(launchCamera);
  await expect(phone.byText(SILENT)).toHaveCount(0);
  await recordThreeSeconds(phone);
  await phone.page.evaluate(() => history.back());
  await expectOneWholeVideo(phone);
  await phone.page.reload();
  await phone.byId("project-card").tap();
  await expect(phone.byId("capture-item")).toHaveCount(1);
});

test("a reload keeps what was recorded, and says so", async ({
  launchCamera,
}) => {
  const phone = await openVideo(launchCamera);
  await recordThreeSeconds(phone);
  await phone.page.reload();
  await expect(phone.byText("interrupted recording was saved")).toBeVisible();
  await phone.byId("project-card").tap();
  await expectOneWholeVideo(phone);
});

test("a second tab leaves a running recording alone, and saves it when its own tab closes", async ({
  launchCamera,
}) => {
  const phone = await openVideo(launchCamera);
  await recordThreeSeconds(phone);
  const other = await phone.page.context().newPage();
  await other.goto(phone.url);
  await expect
    .poll(() =>
      other.evaluate(async () => (await navigator.locks.query()).pending),
    )
    .toHaveLength(1);
  await expect(other.getByTestId("project-card")).toContainText("0 captures");
  await phone.page.close();
  await expect(other.getByTestId("project-card")).toContainText("1 capture");
});

test("without a microphone the Camera says so, and a camera that drops ends the recording and keeps it", async ({
  launchCamera,
}) => {
  const phone = await openVideo(launchCamera, { permissions: ["camera"] });
  await expect(phone.byText(SILENT)).toBeVisible();
  await recordThreeSeconds(phone);
  await phone.page.locator("video").evaluate((video) => {
    const [track] = video.srcObject.getTracks();
    track.stop();
    track.dispatchEvent(new Event("ended"));
  });
  await expect(phone.byText("The camera was disconnected")).toBeVisible();
  await expect(phone.page.getByRole("timer")).toHaveCount(0);
  await phone.byId("back").tap();
  await expectOneWholeVideo(phone);
});
