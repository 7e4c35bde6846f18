const exifr = require("exifr");
const sharp = require("sharp");
const { LANDSCAPE, PORTRAIT } = require("./rig/phone");
const { difference, findDot, pixelsOf } = require("./rig/pixels");
const { storedCaptures, storedFiles, storedRecords } = require("./rig/storage");
const { streetToday } = require("./rig/street");
const { dotsIn, dottedScene } = require("./rig/targets");
const { test, expect, expectAt } = require("./rig/test");

async function shootAndShare(phone) {
  await phone.shoot();
  await phone.byId("back").tap();
  return (await phone.sharedFile()).bytes;
}

/** The first row of the luminance table, which the quality sets. */
const quantisation = (jpeg) => [
  ...jpeg.subarray(jpeg.indexOf(Buffer.of(0xff, 0xdb, 0)) + 5).subarray(0, 8),
];

for (const [name, sensor, viewport, pinch, size] of [
  ["a 12 MP camera in landscape", [4032, 3024], LANDSCAPE, 1, [4032, 3024]],
  ["a wide camera in portrait", [1920, 1080], PORTRAIT, 1, [810, 1080]],
  ["a zoomed camera", [1600, 1600], PORTRAIT, 1.9, [630, 840]],
  ["a tiny camera, zoomed", [544, 484], LANDSCAPE, 2.3, [236, 177]],
])
  test(`the shot of ${name} is the viewfinder's scene alone, at quality 92`, async ({
    launchCamera,
  }) => {
    const phone = await launchCamera({
      scene: await dottedScene(...sensor),
      viewport,
    });
    await phone.tapTool("mode-camera");
    const { x, y } = await phone.pointOn("viewfinder");
    await phone.fingers.gesture(
      ...[50, 50 * pinch].map((half) => [
        { x: x - half, y },
        { x: x + half, y },
      ]),
    );
    await phone.tapTool("Hide overlay");
    const seen = await dotsIn(phone);
    await phone.tapTool("Hide overlay");
    await phone.tapTool("Grid: off");
    const jpeg = await shootAndShare(phone);
    const shot = await pixelsOf(jpeg);
    expect([shot.width, shot.height]).toEqual(size);
    const dot = findDot(shot, "green");
    expectAt(
      "framing error",
      {
        x: (dot.x * seen.width) / shot.width,
        y: (dot.y * seen.height) / shot.height,
      },
      seen.green,
      0.75,
    );
    expect([findDot(shot, "red"), findDot(shot, "blue")]).toEqual([null, null]);
    expect(shot.at(shot.width / 3, 10)).toEqual(shot.at(10, 10));
    expect(quantisation(jpeg)).toEqual(
      quantisation(await sharp(jpeg).jpeg({ quality: 92 }).toBuffer()),
    );
  });

test("a shot is the same whether the camera's frame is read at once, waits as a copy or is drawn", async ({
  launchCamera,
}) => {
  // Slow to encode, and its crop starts on an odd row.
  const scene = await sharp(await streetToday())
    .resize(3200, 2402)
    .toBuffer();
  const phone = await launchCamera({ scene, viewport: LANDSCAPE });
  await phone.byId("shutter").evaluate(async (shutter) => {
    for (let press = 0; press < 3; press++) {
      if (press === 2) delete window.VideoFrame;
      shutter.click();
      do await new Promise((resolve) => setTimeout(resolve, 40));
      while (shutter.ariaDisabled === "true");
      // Pressable learns that it is enabled in an effect, just after the page shows it.
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
  });
  await phone.byId("back").tap();
  await expect(phone.byId("capture-item")).toHaveCount(3);
  const shot = async (row) => pixelsOf((await phone.sharedFile(row)).bytes);
  const drawn = await shot(0);
  for (const row of [1, 2])
    expect(difference(drawn, await shot(row)).worst).toBe(0);
});

test("acceptance 7: with location granted the EXIF has GPS, and the aspect is the viewfinder's", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({
    geolocation: { latitude: -22.951916, longitude: -43.210487 },
    timezoneId: "Asia/Kathmandu",
  });
  const frame = await phone.byId("viewfinder").boundingBox();
  await phone.shoot();
  await phone.byId("back").tap();
  await expect(phone.byId("capture-item")).toContainText("GPS");
  const { bytes } = await phone.sharedFile();
  const { width, height } = await sharp(bytes).metadata();
  expect(width * frame.height).toBe(height * frame.width);
  expect(await exifr.parse(bytes)).toMatchObject({
    latitude: expect.closeTo(-22.951916, 6),
    longitude: expect.closeTo(-43.210487, 6),
    DateTimeOriginal: expect.any(Date),
    OffsetTimeOriginal: "+05:45",
  });
});

test("acceptance 8: with location denied the photo has no GPS, and a notice appears once", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({ permissions: ["camera"] });
  await phone.shoot();
  await expect(phone.byText("Saved without location")).toBeVisible();
  await phone.page.reload();
  await phone.byId("project-card").tap();
  await phone.openCamera();
  expect(await exifr.gps(await shootAndShare(phone))).toBeUndefined();
  await expect(phone.byText("Saved without location")).toHaveCount(0);
});

test("with embed location off there is no position, and the gallery gets a copy of the same file", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await phone.page.reload();
  for (const label of [
    "Settings",
    "Embed location",
    "Save copies to the gallery",
    "Back",
  ])
    await phone.byLabel(label).tap();
  await phone.byId("project-card").tap();
  await phone.openCamera();
  const copy = await phone.download(phone.byId("shutter"));
  await phone.byId("back").tap();
  expect((await phone.sharedFile()).bytes).toEqual(copy.bytes);
  expect(await exifr.gps(copy.bytes)).toBeUndefined();
  expect(
    JSON.stringify([
      await storedRecords(phone.page),
      await storedFiles(phone.page),
    ]),
  ).not.toContain("47.46");
});

test("ten quick presses and a quick exit leave ten shots, in order, after a relaunch", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  for (let press = 0; press < 10; press++) {
    await phone.byId("opacity-up").tap();
    await phone.byId("shutter").tap();
  }
  await phone.byId("back").tap();
  await phone.byId("back").tap();
  await expect(phone.byId("project-card")).toContainText("10 captures");
  await phone.page.reload();
  await expect(phone.byId("project-card")).toContainText("10 captures");
  const captures = await storedCaptures(phone.page);
  expect(captures.map((capture) => capture.alignmentSnapshot.opacity)).toEqual([
    60, 59, 58, 57, 56, 55, 54, 53, 52, 51,
  ]);
});

test("a denied camera explains itself, and works once granted with no restart; leaving releases it", async ({
  launch,
}) => {
  const phone = await launch({ permissions: [] });
  await phone.createProject("Chapel", await dottedScene());
  await phone.byId("open-camera").tap();
  await expect(phone.byText("Camera access is denied")).toBeVisible();
  await phone.byLabel("Open settings").tap();
  await expect(phone.byText("Allow the camera in this browser")).toBeVisible();
  await phone.byLabel("OK").tap();
  await phone.page.context().grantPermissions(["camera"]);
  await phone.cameraReady();
  const track = await phone.page
    .locator("video")
    .evaluateHandle((video) => video.srcObject.getVideoTracks()[0]);
  await phone.byId("back").tap();
  await expect
    .poll(() => track.evaluate(({ readyState }) => readyState))
    .toBe("ended");
});

test("a tap on the shutter straight after a flick is not dropped", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  for (const id of ["viewfinder", "opacity-slider"]) {
    await phone.fingers.gesture(
      [await phone.pointOn(id, 0.2)],
      [await phone.pointOn(id, 0.8)],
      4,
    );
    await phone.byId("shutter").tap();
  }
  await phone.byId("back").tap();
  await expect(phone.byId("capture-item")).toHaveCount(2);
});

test("a camera that has stopped gives a message, not a black photo", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await phone.page
    .locator("video")
    .evaluate((video) => video.srcObject.getTracks()[0].stop());
  await phone.byId("shutter").tap();
  await expect(phone.byText("The camera was disconnected")).toBeVisible();
  await expect(phone.byId("capture-toast")).toHaveCount(0);
});
