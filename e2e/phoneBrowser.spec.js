// What a phone's browser does and a desktop's does not, played by stand-ins.
const sharp = require("sharp");
const { exportButton, shootAndCompare } = require("./rig/compare");
const { dottedPhoto, dottedScene } = require("./rig/targets");
const { test, expect } = require("./rig/test");

async function reloadWith({ page }, script) {
  await page.addInitScript(script);
  await page.reload();
}

async function tryToSaveProject(phone) {
  await phone.byId("new-project").tap();
  await phone.byId("project-name").fill("Chapel");
  await phone.pick(await dottedPhoto());
  await phone.byId("overlay-preview").waitFor();
  await phone.byId("save-project").tap();
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
])
  test(`photos that the browser may clear are told of, and hide nothing at ${viewport.width} × ${viewport.height}`, async ({
    launch,
  }) => {
    const phone = await launch({ viewport });
    const notice = phone.byId("storage-notice");
    const whole = { ratio: 0.99 };
    await expect(notice).toContainText(/may clear your photos.*Home Screen/);
    await expect(phone.byId("new-project")).toBeInViewport(whole);
    await phone.createProject("Chapel", await dottedPhoto());
    await phone.byId("back").tap();
    await expect(phone.byId("new-project")).toBeInViewport(whole);
    await expect(phone.byText("Chapel")).toBeInViewport(whole);
    await notice.scrollIntoViewIfNeeded();
    await expect(notice).toBeInViewport(whole);
  });

test("the notice follows the browser's answer, and does not wait for a question to the user", async ({
  launch,
}) => {
  const phone = await launch();
  await reloadWith(phone, () => {
    navigator.storage.persist = async () => true;
  });
  await phone.byId("new-project").waitFor();
  await expect(phone.byId("storage-notice")).toHaveCount(0);
  await reloadWith(phone, () => {
    navigator.storage.persist = () => new Promise(() => {});
    navigator.standalone = false;
  });
  await expect(phone.byId("storage-notice")).toContainText("It starts empty");
});

test("plain http is named at launch, and when a save fails", async ({
  launch,
}) => {
  const phone = await launch({ host: "phone.test" });
  await expect(phone.byId("storage-notice")).toContainText("plain http");
  await tryToSaveProject(phone);
  await expect(phone.byId("dialog")).toContainText("plain http");
});

test("Private Browsing is named when the browser refuses a picture as Safari does", async ({
  launch,
}) => {
  const phone = await launch();
  await reloadWith(phone, () => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (!(value instanceof Blob)) return put.call(this, value, key);
      // A second `add` fails as Safari's write does: in its request, and later.
      put.call(this, "", key);
      return Object.defineProperty(this.add("", key), "error", {
        value: new DOMException(
          "Error preparing Blob/File data to be stored in object store",
          "UnknownError",
        ),
      });
    };
  });
  await tryToSaveProject(phone);
  await expect(phone.byId("dialog")).toContainText("Private Browsing");
});

test("the screen is kept awake again after an app switch", async ({
  launch,
}) => {
  const phone = await launch();
  await reloadWith(phone, () => {
    let visibility = "visible";
    Object.defineProperty(document, "visibilityState", {
      get: () => visibility,
    });
    navigator.wakeLock.request = async () => {
      window.isAwake = visibility === "visible";
      return { release: () => (window.isAwake = false) };
    };
    window.switchTo = (next) => {
      visibility = next;
      window.isAwake = false;
      document.dispatchEvent(new Event("visibilitychange"));
    };
  });
  await phone.createProject("Chapel", await dottedPhoto());
  await phone.openCamera();
  const isAwake = () => phone.page.evaluate(() => window.isAwake);
  await expect.poll(isAwake).toBe(true);
  await phone.page.evaluate(() => window.switchTo("hidden"));
  await phone.page.evaluate(() => window.switchTo("visible"));
  await expect.poll(isAwake).toBe(true);
  // The camera keeps running through this one, as it does while a shot is taken.
  await phone.page.evaluate(() => ["hidden", "visible"].map(window.switchTo));
  await expect.poll(isAwake).toBe(true);
});

test("an export that outlasts its tap asks for another, and a file that the sheet refuses is downloaded", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  const { page } = phone;
  await shootAndCompare(phone);
  await page.evaluate(() => {
    Object.assign(window, { shared: [], hasTap: false, isRefused: false });
    // Playwright's own calls count as taps.
    Object.defineProperty(navigator.userActivation, "isActive", {
      get: () => window.hasTap,
    });
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      if (!window.hasTap || window.isRefused)
        throw new DOMException("", "NotAllowedError");
      window.shared.push((await createImageBitmap(file)).width);
    };
  });
  const shared = () => page.evaluate(() => window.shared);
  await (await exportButton(phone, "share-now")).tap();
  await expect(phone.byId("dialog")).toContainText("Ready to share", {
    timeout: 60000,
  });
  await page.evaluate(() => (window.hasTap = true));
  await phone.byId("confirm").tap();
  await expect.poll(shared).toHaveLength(1);
  await (await exportButton(phone, "share-then")).tap();
  await expect.poll(shared, { timeout: 60000 }).toHaveLength(2);
  expect(phone.downloads).toEqual([]);

  await page.evaluate(() => (window.isRefused = true));
  await phone.download(await exportButton(phone, "share-now"));
  await expect(phone.byId("dialog")).toHaveCount(0);
});

/** The mode that a browser picks, by the fitness distance of the Media Capture standard. */
function fittest(modes, wishes) {
  const gap = (actual, { ideal = actual } = {}) =>
    Math.abs(actual - ideal) / Math.max(actual, ideal);
  const distance = (mode) => {
    const [width, height] = mode.split("x").map(Number);
    return (
      gap(width, wishes.width) +
      gap(height, wishes.height) +
      gap(width / height, wishes.aspectRatio)
    );
  };
  return modes.toSorted((a, b) => distance(a) - distance(b))[0];
}

test("the camera's 4:3 mode is preferred unless it is far smaller, and a 16:9 camera is not cut down", async ({
  launchCamera,
}) => {
  const scene = await sharp(await dottedScene())
    .resize(1920, 1080)
    .toBuffer();
  const { page } = await launchCamera({ scene });
  const { size, wishes } = await page.locator("video").evaluate((video) => ({
    size: [video.videoWidth, video.videoHeight],
    wishes: video.srcObject.getVideoTracks()[0].getConstraints(),
  }));
  expect(size).toEqual([1920, 1080]);
  for (const key of ["width", "height", "aspectRatio"])
    wishes[key] = { ideal: wishes[key]?.ideal ?? wishes[key] };
  for (const [best, ...others] of [
    ["3264x2448", "3840x2160", "1600x1200"],
    ["4032x3024", "3840x2160", "3264x2448"],
    ["1440x1080", "1920x1080"],
    ["3840x2160", "640x480"],
  ])
    expect(fittest([...others, best], wishes)).toBe(best);
});
