const { fillQuota, putFiles, storedFiles } = require("./rig/storage");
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

const storedVideoKeys = async ({ page }) =>
  Object.keys(await storedFiles(page)).filter((key) => key.includes(".webm"));

async function recordThreeSeconds(phone) {
  await phone.byLabel("Start recording").tap();
  await expect(phone.page.getByRole("timer")).toHaveText(/0:(0[3-9]|[1-5]\d)/);
}

/** On a busy machine the browser's encoder lags seconds behind the timer, and a page that goes keeps only what it was given. */
async function recordUntilChunksAreStored(phone) {
  await recordThreeSeconds(phone);
  await expect
    .poll(async () => (await storedVideoKeys(phone)).length, { timeout: 60000 })
    .toBeGreaterThan(8);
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
  await recordUntilChunksAreStored(phone);
  await phone.page.reload();
  await expect(phone.byText("interrupted recording was saved")).toBeVisible();
  await phone.byId("project-card").tap();
  await expectOneWholeVideo(phone);
});

test("a second tab leaves a running recording alone, and saves it when its own tab closes", async ({
  launchCamera,
}) => {
  const phone = await openVideo(launchCamera);
  await recordUntilChunksAreStored(phone);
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

async function recordWithRoom(launchCamera, spareBytes) {
  const phone = await openVideo(launchCamera, { onDisk: true });
  await phone.killAndRestart((page) => fillQuota(page, phone.url, spareBytes));
  await phone.byId("project-card").tap();
  await phone.openCamera();
  await phone.byId("mode-video").tap();
  await phone.byLabel("Start recording").tap();
  return phone;
}

async function expectQuietLaunch(phone) {
  await phone.page.reload();
  await expect(phone.byId("project-card")).toContainText("1 capture");
  await phone.page.waitForTimeout(1000);
  await expect(
    phone.page.getByRole("alert").or(phone.byId("dialog")),
  ).toHaveCount(0);
}

const RESERVE = 256e3;
const ROOM = 700e3;

test("a recording that fills the storage stops and is kept, and deleting it leaves nothing", async ({
  launchCamera,
}) => {
  const phone = await recordWithRoom(launchCamera, ROOM);
  await expect(phone.byText("Recording stopped: not enough space")).toBeVisible(
    { timeout: 60000 },
  );
  await expect(phone.page.getByRole("timer")).toHaveCount(0);
  await phone.byId("back").tap();
  const { bytes } = await phone.sharedFile();
  expect((await storedVideoKeys(phone)).length).toBeGreaterThan(1);
  // It stays in its chunks, which take most of the room.
  expect(bytes.length).toBeGreaterThan((ROOM - RESERVE) / 2);
  await expectOneWholeVideo(phone);

  await expectQuietLaunch(phone);
  await expectQuietLaunch(phone);
  await phone.byId("project-card").tap();
  await expectOneWholeVideo(phone);
  await phone.byId("back").tap();
  await phone.byLabel("Delete").tap();
  await phone.byId("confirm").tap();
  await expect.poll(() => storedVideoKeys(phone)).toEqual([]);
});

test("a recording that was killed opens with no free space at all, and goes with its project", async ({
  launchCamera,
}) => {
  const phone = await openVideo(launchCamera, { onDisk: true });
  await recordUntilChunksAreStored(phone);
  await phone.killAndRestart((page) => fillQuota(page, phone.url));
  await expectQuietLaunch(phone);
  await phone.byId("project-card").tap();
  await expectOneWholeVideo(phone);
  await phone.page.reload();
  for (const label of ["Rename or delete Chapel", "Delete", "Delete project"])
    await phone.byLabel(label).tap();
  await expect.poll(() => storedVideoKeys(phone)).toEqual([]);
});

test("with no room for its first chunk, a recording stops and says that nothing was saved", async ({
  launchCamera,
}) => {
  const phone = await recordWithRoom(launchCamera, 0);
  await expect(phone.byText("Nothing was saved")).toBeVisible();
  await expect(phone.page.getByRole("timer")).toHaveCount(0);
  expect(await storedVideoKeys(phone)).toEqual([]);
});

test("with room, a video is stored as one file, and a damaged one is told in the user's words", async ({
  launchCamera,
}) => {
  const phone = await openVideo(launchCamera);
  await recordThreeSeconds(phone);
  await phone.shoot();
  const keys = await storedVideoKeys(phone);
  expect(keys).toEqual([expect.stringMatching(/\.webm$/)]);
  await putFiles(phone.page, { [keys[0]]: { base64: "AAAA" } });
  await phone.byId("back").tap();
  await phone.byLabel("Play").tap();
  await expect(phone.byText("Its file is damaged")).toBeVisible();
});

test("a journal that format 2 left is saved, and then dropped", async ({
  launchCamera,
}) => {
  const phone = await openVideo(launchCamera);
  await recordUntilChunksAreStored(phone);
  await phone.page.goto(`${phone.url}metadata.json`);
  const inOlderStore = (move) =>
    phone.page.evaluate(async (isMoving) => {
      const done = (request) =>
        new Promise(
          (resolve) => (request.onsuccess = () => resolve(request.result)),
        );
      const files = await done(indexedDB.open("rephotography"));
      const older = await done(indexedDB.open("rephotography-recordings"));
      const store = (database, name) =>
        database.transaction(name, "readwrite").objectStore(name);
      const range = IDBKeyRange.lowerBound([]);
      const chunks = isMoving
        ? await done(store(files, "files").getAll(range))
        : [];
      for (const chunk of chunks.filter(({ blob }) => blob))
        await done(
          store(older, "chunks").put(chunk, [
            chunks[0].pending.id,
            chunk.index,
          ]),
        );
      if (isMoving) await done(store(files, "files").delete(range));
      return done(store(older, "chunks").count());
    }, move);
  expect(await inOlderStore(true)).toBeGreaterThan(0);
  await phone.page.goto(phone.url);
  await expect(phone.byText("interrupted recording was saved")).toBeVisible();
  expect(await inOlderStore(false)).toBe(0);
  await phone.byId("project-card").tap();
  await expectOneWholeVideo(phone);
});
