const exifr = require("exifr");
const sharp = require("sharp");
const format1 = require("../test/fixtures/format-1.json");
const format2 = require("../test/fixtures/format-2.json");
const { copyOfSample } = require("./rig/projects");
const {
  clearRecords,
  fillQuota,
  putFiles,
  putRecords,
  removeFile,
  storedCaptures,
  storedFiles,
  storedRecords,
} = require("./rig/storage");
const { expect, test } = require("./rig/test");

const notice = (phone) => phone.byText(/^Recovered \d/);

const noise = (side) =>
  sharp({
    create: {
      width: side,
      height: side,
      channels: 3,
      noise: { type: "gaussian", mean: 128, sigma: 40 },
    },
  })
    .png()
    .toBuffer();

async function deleteProject(phone, name) {
  for (const label of [`Rename or delete ${name}`, "Delete", "Delete project"])
    await phone.byLabel(label).tap();
  await expect(phone.byText("No projects yet")).toBeVisible();
}

/** Stores a sample, with its records where format 1 kept them, and starts the app again. */
async function install({ page, byId }, { records, ...sample }) {
  await byId("new-project").waitFor();
  const files = Object.entries(sample.files).map(([path, base64]) => [
    path,
    { base64 },
  ]);
  await putFiles(page, Object.fromEntries(files));
  await page.evaluate((entries) => {
    for (const [key, record] of entries)
      localStorage.setItem(key, JSON.stringify(record));
  }, Object.entries(records));
  await page.reload();
}

test("a shot outlives a kill at the moment of Saved, and a deletion does too", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({ onDisk: true });
  await phone.shoot();
  await phone.killAndRestart();
  await expect(phone.byId("project-card")).toContainText("Chapel1 capture");
  await phone.byId("project-card").tap();
  const { bytes } = await phone.sharedFile();
  expect((await exifr.parse(bytes)).DateTimeOriginal).toBeInstanceOf(Date);

  await phone.byId("back").tap();
  await deleteProject(phone, "Chapel");
  await phone.killAndRestart();
  await expect(phone.byText("No projects yet")).toBeVisible();
  expect(await storedFiles(phone.page)).toEqual({});
});

test("a gallery copy that waits for a position is made once after a kill", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({ onDisk: true });
  await phone.page.addInitScript(
    () => (navigator.geolocation.watchPosition = () => 0),
  );
  await phone.page.goto(phone.url);
  for (const label of ["Settings", "Save copies to the gallery", "Back"])
    await phone.byLabel(label).tap();
  await phone.byId("project-card").tap();
  await phone.openCamera();
  await phone.shoot();
  await phone.killAndRestart();
  await expect.poll(() => phone.downloads).toHaveLength(1);
  await expect
    .poll(async () => Object.keys(await storedFiles(phone.page)).join())
    .not.toContain("gallery");
  await phone.page.reload();
  await phone.byId("project-card").tap();
  await phone.openCamera();
  expect(phone.downloads).toHaveLength(1);
});

test("the files alone bring the library back, and the app says so once", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await phone.byId("opacity-up").tap();
  await phone.shoot();
  await phone.byId("back").tap();
  await expect(phone.byId("capture-item")).toContainText("GPS");
  await phone.byId("back").tap();
  await phone.page.reload();
  await phone.byId("project-card").waitFor();
  await clearRecords(phone.page);
  await phone.page.reload();
  await expect(notice(phone)).toContainText("1 project and 1 capture");
  await expect(phone.byId("project-card")).toContainText("Chapel");

  await phone.page.reload();
  await phone.byId("project-card").waitFor();
  await expect(notice(phone)).toHaveCount(0);
  await phone.byId("project-card").tap();
  await expect(phone.byId("capture-item")).toContainText("GPS");
  await phone.openCamera();
  await expect(phone.byId("opacity-slider")).toHaveAttribute(
    "aria-valuenow",
    "51",
  );
});

test("format 1 opens whole, and its deleted project stays deleted if localStorage lags", async ({
  launch,
}) => {
  const phone = await launch();
  await install(phone, format1);
  await expect(phone.byId("project-card")).toContainText(
    "Kőhegy chapel2 captures",
  );
  const [key, { format, ...record }] = Object.entries(format1.records).at(-1);
  await expect
    .poll(() => storedCaptures(phone.page))
    .toMatchObject(record.captures);
  await expect(notice(phone)).toHaveCount(0);
  await phone.byLabel("Settings").tap();
  await expect(phone.byText("Pro version")).toBeVisible();
  await phone.byId("back").tap();

  await deleteProject(phone, "Kőhegy chapel");
  await expect.poll(() => storedRecords(phone.page)).toEqual({});
  await phone.page.evaluate(
    (entry) => localStorage.setItem(...entry),
    [key, JSON.stringify({ format, ...record })],
  );
  await phone.page.reload();
  await expect(phone.byText("No projects yet")).toBeVisible();
});

test("files of format 1 with no record come back under a plain name", async ({
  launch,
}) => {
  const phone = await launch({ timezoneId: "UTC" });
  await install(phone, { ...format1, records: {} });
  await expect(notice(phone)).toContainText("2 captures");
  await phone.byLabel("Dismiss").tap();
  await expect(notice(phone)).toHaveCount(0);
  await phone
    .byId("project-card")
    .filter({ hasText: "Recovered project2 captures" })
    .tap();
  await expect(phone.byId("capture-item").last()).toContainText(
    /6 Jan 2027.*08:28.*160 × 120.*GPS/,
  );
});

test("a missing file is shown as missing, and can be deleted", async ({
  launch,
}) => {
  const phone = await launch();
  await install(phone, format1);
  const { captures } = Object.values(format1.records).at(-1);
  await removeFile(phone.page, captures[1].fileUri);
  await phone.byId("project-card").tap();
  await expect(phone.byId("capture-item").last()).toContainText("missing");
  await phone.byLabel("Delete").last().tap();
  await phone.byLabel("Delete photo").tap();
  await expect(phone.byId("capture-item")).toHaveCount(1);
});

test("a full browser refuses a shot whole, and still lets the user delete", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({ onDisk: true });
  await phone.shoot();
  await expect
    .poll(() => storedCaptures(phone.page))
    .toMatchObject([{ registration: { origin: "auto" } }]);
  await phone.killAndRestart((page) => fillQuota(page, phone.url));
  await phone.byId("project-card").tap();
  const before = await storedFiles(phone.page);
  await phone.openCamera();
  await phone.byId("shutter").tap();
  await expect(phone.byText("Not enough space")).toBeVisible();
  expect(await storedFiles(phone.page)).toEqual(before);
  await phone.page.goto(phone.url);
  await phone.byId("project-card").tap();
  for (const label of ["Delete", "Delete photo"])
    await phone.byLabel(label).tap();
  await expect(phone.byText("Take your first matching shot")).toBeVisible();
  await phone.page.goto(phone.url);
  await expect(phone.byId("project-card")).toContainText("0 captures");
  for (const label of ["Rename or delete Chapel", "Delete", "Delete project"])
    await phone.byLabel(label).tap();
  await expect(phone.byText("No projects yet")).toBeVisible();
  expect([
    await storedFiles(phone.page),
    await storedRecords(phone.page),
  ]).toEqual([{}, {}]);
});

test("deleting frees a photo's space at once, though it has been matched and compared", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({ onDisk: true, scene: await noise(1600) });
  const usage = () =>
    phone.page.evaluate(async () => (await navigator.storage.estimate()).usage);
  await phone.shoot();
  await phone.byId("back").tap();
  const { bytes } = await phone.sharedFile();
  await phone.byId("capture-compare").tap();
  await phone.byId("match-status").waitFor();
  await phone.byId("back").tap();
  const before = await usage();
  for (const label of ["Delete", "Delete photo"])
    await phone.byLabel(label).tap();
  await expect(phone.byId("capture-item")).toHaveCount(0);
  await expect
    .poll(usage, { timeout: 3000 })
    .toBeLessThan(before - 0.9 * bytes.length);
});

test("lost thumbnails are made again, a video's too", async ({ launch }) => {
  const phone = await launch();
  await install(phone, format2);
  await phone.byId("project-card").tap();
  await phone.openCamera();
  await phone.byId("mode-video").tap();
  await phone.cameraReady();
  await phone.byId("shutter").tap();
  await phone.page.waitForTimeout(1500);
  await phone.shoot();
  const thumbnails = async () =>
    Object.keys(await storedFiles(phone.page)).filter((path) =>
      /\.thumb\.jpg|thumb\.png/.test(path),
    );
  await expect.poll(thumbnails).toHaveLength(3);
  const paths = await thumbnails();
  for (const path of paths) await removeFile(phone.page, path);
  await phone.page.goto(phone.url);
  await expect.poll(thumbnails).toEqual(paths);
});

test("format 2 opens whole on a full disk, and after kills in mid-migration", async ({
  launch,
}) => {
  const phone = await launch({ onDisk: true });
  const { files, key, text } = copyOfSample(400);
  await phone.byId("new-project").waitFor();
  await putFiles(phone.page, files);
  await putRecords(phone.page, { [key]: text });
  const card = () =>
    expect(phone.byId("project-card")).toContainText("400 captures");
  const migrated = async () =>
    (await storedCaptures(phone.page)).filter(({ take }) => take);

  await phone.page.goto("about:blank");
  await phone.killAndRestart((page) => fillQuota(page, phone.url));
  await card();
  expect(await migrated()).toEqual([]);
  for (let kills = 0; kills < 3; kills++) {
    await phone.killAndRestart();
    await card();
  }
  await expect
    .poll(async () => key in (await storedRecords(phone.page)))
    .toBe(false);
  expect(await migrated()).toMatchObject(
    JSON.parse(text).captures.map((capture, at) => ({
      ...capture,
      take: 400 - at,
    })),
  );
  await expect(notice(phone)).toHaveCount(0);
});

test("a second tab does not write over the first one's shots", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  const other = await phone.page.context().newPage();
  await other.goto(phone.url);
  await other.getByTestId("project-card").tap();
  await phone.shoot();
  await other.getByLabel("Set cover").tap();
  await expect(
    other.getByTestId("capture-item").getByLabel("Current cover"),
  ).toBeVisible();
  await phone.byId("shutter").tap();
  await expect(other.getByTestId("capture-item").first()).toContainText(
    "Take 2",
  );
  await phone.byId("back").tap();
  await expect(
    phone.byId("capture-item").last().getByLabel("Current cover"),
  ).toBeVisible();
});
