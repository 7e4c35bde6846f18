const { randomBytes } = require("node:crypto");
const {
  contentsOf,
  editedZip,
  SAMPLE_PATH,
  sampleZip,
} = require("../test/zips");
const { setTextScale, textFaults } = require("./rig/largeText");
const { addProjects } = require("./rig/projects");
const { fillQuota, storedFiles } = require("./rig/storage");
const { test, expect } = require("./rig/test");

const importZip = ({ pick }, zip) =>
  pick(
    typeof zip === "string" ? zip : Buffer.from(zip),
    "project.zip",
    "import-project",
  );

async function exportZip({ byId, byText, download }) {
  await byId("export-project").tap();
  await expect(byText(/GPS positions/)).toBeVisible();
  return download(byId("confirm"));
}

const projectFiles = async ({ page }) =>
  Object.keys(await storedFiles(page)).filter((path) => /^proj/.test(path));

const withLongVideo = (bytes) =>
  editedZip((all) => {
    const name = Object.keys(all).find((each) => each.endsWith(".mp4"));
    all[name] = bytes.toString("base64");
  });

test("a project moves to another profile, and its new take comes back", async ({
  launch,
  launchCamera,
}) => {
  const old = await launchCamera();
  await old.slideOpacity(0.8);
  await old.shoot();
  await old.byId("back").tap();
  const zip = await exportZip(old);
  expect(zip.name).toMatch(/^Chapel [\d .-]+\.zip$/);
  const photo = await old.sharedFile();

  const fresh = await launch({ onDisk: true });
  await importZip(fresh, zip.bytes);
  await fresh.byText("Imported “Chapel”, with 1 capture.").waitFor();
  await fresh.killAndRestart();
  await fresh.byId("project-card").tap();
  expect(await fresh.sharedFile()).toEqual(photo);
  const again = contentsOf((await exportZip(fresh)).bytes);
  for (const [name, content] of Object.entries(contentsOf(zip.bytes)))
    // Its match may have been searched for meanwhile.
    if (content.registration !== null) expect(again[name]).toEqual(content);

  await fresh.openCamera();
  await expect(fresh.byId("opacity-value")).not.toContainText("50");
  await fresh.shoot();
  await fresh.byId("back").tap();
  const { bytes } = await exportZip(fresh);
  await old.byId("back").tap();
  await importZip(old, bytes);
  await old.byText("“Chapel”: added 1 capture").waitFor();
  await importZip(old, bytes);
  await old.byText("The file has nothing newer").waitFor();
  await expect(old.byId("project-card")).toContainText("2 captures");
});

test("a phone's zip shows at once, trimmed, and is exported as it came", async ({
  launch,
}) => {
  const phone = await launch();
  await importZip(phone, SAMPLE_PATH);
  await phone.byId("project-card").tap();
  await expect(phone.byId("capture-item")).toHaveCount(2);
  const shapes = () =>
    phone.page
      .locator("img:visible")
      .evaluateAll((images) =>
        images.map((each) =>
          (each.naturalWidth / each.naturalHeight).toFixed(1),
        ),
      );
  await expect.poll(shapes).toEqual(["1.4", "1.3", "1.3"]);
  const { bytes } = await exportZip(phone);
  expect(contentsOf(bytes)).toEqual(contentsOf(sampleZip()));
});

test("a cut zip is refused, and a fourth project opens Upgrade", async ({
  launch,
}) => {
  const phone = await launch();
  await importZip(phone, sampleZip().slice(0, 5000));
  await phone.byText("The file is cut off").waitFor();
  await phone.byLabel("OK").tap();
  await addProjects(phone, "A", "B", "C");
  const before = await projectFiles(phone);
  await importZip(phone, SAMPLE_PATH);
  await phone.byId("upgrade-sheet").waitFor();
  expect(await projectFiles(phone)).toEqual(before);
});

test("a full disk leaves nothing of an import", async ({ launch }) => {
  const phone = await launch({ onDisk: true });
  await phone.byId("import-project").waitFor();
  await phone.killAndRestart((page) => fillQuota(page, phone.url, 1e6));
  await importZip(phone, withLongVideo(randomBytes(3e6)));
  await phone.byText("Not enough space").waitFor();
  expect(await projectFiles(phone)).toEqual([]);
});

/** Holds up the reading of a long file until `goOn` is called in the page. */
const stallLongReads = (page) =>
  page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    const gate = new Promise((resolve) => (window.goOn = resolve));
    Blob.prototype.arrayBuffer = async function () {
      if (this.size > 1e6) await (window.isStalled = gate);
      return arrayBuffer.call(this);
    };
  });

test("Cancel, or a kill, leaves nothing of an import", async ({ launch }) => {
  const phone = await launch({ onDisk: true });
  const zip = withLongVideo(randomBytes(3e6));
  async function importHalf() {
    await stallLongReads(phone.page);
    await phone.page.evaluate(() => delete window.isStalled);
    await importZip(phone, zip);
    await phone.page.waitForFunction(() => "isStalled" in window);
    expect((await projectFiles(phone)).length).toBeGreaterThan(3);
  }
  await importHalf();
  await phone.byLabel("Cancel").tap();
  await phone.page.evaluate(() => window.goOn());
  await expect(phone.byId("progress")).toBeHidden();
  expect(await projectFiles(phone)).toEqual([]);

  await phone.page.reload();
  await importHalf();
  await phone.killAndRestart();
  await phone.byText("No projects yet").waitFor();
  await expect.poll(() => projectFiles(phone)).toEqual([]);
});

test("no word of an import or an export is lost on a small phone with large text", async ({
  launch,
}) => {
  const phone = await launch({ viewport: { width: 320, height: 568 } });
  const { page, byId, byText } = phone;
  await setTextScale(page, 2);
  async function expectWhole(control) {
    await control.waitFor();
    await expect.poll(() => textFaults(page)).toEqual([]);
  }
  await stallLongReads(page);
  await importZip(phone, withLongVideo(randomBytes(3e6)));
  await expectWhole(byId("progress"));
  await page.evaluate(() => window.goOn());
  await expectWhole(byText("Imported “Kőhegy chapel”"));
  await byId("project-card").tap();
  await byId("export-project").tap();
  await expectWhole(byId("confirm"));
});
