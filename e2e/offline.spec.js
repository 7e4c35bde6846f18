const fs = require("node:fs/promises");
const { generateSW } = require("workbox-build");
const workboxConfig = require("../workbox.config");
const { exported, shootAndCompare } = require("./rig/compare");
const { DIST } = require("./rig/phone");
const { dottedPhoto } = require("./rig/targets");
const { test, expect } = require("./rig/test");

const INSTALLING = { onDisk: true, serviceWorkers: "allow" };

const installed = ({ page }) =>
  page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === "activated",
  );

async function expectPairExported(phone) {
  await phone.createProject("Chapel", await dottedPhoto());
  await phone.openCamera();
  await shootAndCompare(phone);
  const then = await exported(phone, "share-then");
  const now = await exported(phone, "share-now");
  expect([now.width, now.height]).toEqual([then.width, then.height]);
  expect(then.red).toBeTruthy();
  expect(now.green).toBeTruthy();
  expect((await exported(phone, "compare-share")).width).toBeGreaterThan(500);
}

for (const subPath of ["", "apps/camera/"])
  test(`installed from /${subPath}, a cold start with no network goes from a new project to an exported pair`, async ({
    launch,
  }, testInfo) => {
    test.slow();
    const site = testInfo.outputPath("site");
    await fs.cp(DIST, `${site}/${subPath}`, { recursive: true });
    const phone = await launch({ ...INSTALLING, site, subPath });
    await installed(phone);
    const session = await phone.page.context().newCDPSession(phone.page);
    expect(await session.send("Page.getInstallabilityErrors")).toEqual({
      installabilityErrors: [],
    });
    const { manifest } = await session.send("Page.getAppManifest");
    expect([manifest.startUrl, manifest.scope]).toEqual([phone.url, phone.url]);

    phone.stopServer();
    await expect(fetch(phone.url)).rejects.toThrow();
    await phone.quitAndRestart();
    await phone.byId("new-project").waitFor();
    await phone.page.waitForLoadState("networkidle");
    const failed = [];
    phone.page.context().on("requestfailed", (request) => {
      const { errorText } = request.failure();
      // Chromium asks its HTTP cache alone for a font, and then asks again.
      if (request.url().startsWith(phone.url) && !/CACHE_MISS/.test(errorText))
        failed.push(`${request.url()} ${errorText}`);
    });
    await phone.page.goto(`${phone.url}?from=a-friend`);
    await expectPairExported(phone);
    expect(
      await phone.page.evaluate(() =>
        [...document.fonts].map(({ status }) => status),
      ),
    ).toEqual(["loaded", "loaded", "loaded"]);
    expect(failed).toEqual([]);
  });

const SCRIPTS = "_expo/static/js/web";

/** Replaces the site by a version whose every script has another name. */
async function release(site) {
  const renamed = (text) => text.replace(/(-[0-9a-f]{32})\.js/g, "$1-new.js");
  const scripts = await fs.readdir(`${site}/${SCRIPTS}`);
  for (const name of ["index.html", ...scripts.map((s) => `${SCRIPTS}/${s}`)]) {
    const text = await fs.readFile(`${site}/${name}`, "utf8");
    await fs.rm(`${site}/${name}`);
    await fs.writeFile(`${site}/${renamed(name)}`, renamed(text));
  }
  await generateSW({
    ...workboxConfig,
    globDirectory: site,
    swDest: `${site}/sw.js`,
  });
  return scripts;
}

async function versionOf(page) {
  await page.getByTestId("new-project").waitFor({ state: "attached" });
  const source = await page.locator("script[src]").first().getAttribute("src");
  return source.endsWith("-new.js") ? "new" : "old";
}

/** The first page stays open while a second one finds the new version. */
async function launchBeforeUpdate(launch, testInfo) {
  const site = testInfo.outputPath("site");
  await fs.cp(DIST, site, { recursive: true });
  const phone = await launch({ ...INSTALLING, site });
  await installed(phone);
  const oldScripts = await release(site);
  const other = await phone.page.context().newPage();
  await other.goto(phone.url);
  await other.evaluate(async () =>
    (await navigator.serviceWorker.ready).update().then(() => {}),
  );
  await expect
    .poll(() =>
      other.evaluate(async () =>
        Boolean((await navigator.serviceWorker.ready).waiting),
      ),
    )
    .toBe(true);
  await other.reload();
  expect(await versionOf(other)).toBe("old");
  await other.close();
  return { phone, oldScripts };
}

test("a new version leaves an open page whole, and takes over when the last page is reloaded", async ({
  launch,
}, testInfo) => {
  test.slow();
  const { phone, oldScripts } = await launchBeforeUpdate(launch, testInfo);
  const loadable = () =>
    phone.page.evaluate(
      (paths) => Promise.all(paths.map(async (path) => (await fetch(path)).ok)),
      oldScripts.map((name) => `${SCRIPTS}/${name}`),
    );
  expect(await loadable()).not.toContain(false);
  await expectPairExported(phone);

  await phone.page.reload({ waitUntil: "commit" });
  expect(await versionOf(phone.page)).toBe("new");
  await expect(phone.byId("project-card")).toContainText("1 capture");
  expect(await loadable()).not.toContain(true);
});

test("a new version that was fetched takes over at the next launch, with no network", async ({
  launch,
}, testInfo) => {
  test.slow();
  const { phone } = await launchBeforeUpdate(launch, testInfo);
  phone.stopServer();
  await phone.quitAndRestart();
  expect(await versionOf(phone.page)).toBe("new");
});
