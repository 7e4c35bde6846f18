const sharp = require("sharp");
const { compareReady, exported, shiftBetween } = require("./rig/compare");
const { LANDSCAPE } = require("./rig/phone");
const { distance, likeness, pixelsOf } = require("./rig/pixels");
const { borderShare, skewedPostcard } = require("./rig/postcard");
const { removeFile, storedFiles } = require("./rig/storage");
const { liningUp, streetLongAgo, streetToday } = require("./rig/street");
const { carryDots, dotsIn, dottedPhoto, motion } = require("./rig/targets");
const { test, expect, expectAt, expectWithin } = require("./rig/test");

async function openTrim(phone) {
  await phone.byId("trim-overlay").tap();
  await phone.byId("trim-picture").waitFor();
  await phone.painted();
}

async function cornerAt(phone, index) {
  await phone.painted();
  const box = await phone.byId("trim-corner").nth(index).boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

const moved = ({ x, y }, dx, dy) => ({ x: x + dx, y: y + dy });

/** Each is taken by its rim. */
async function dragCorners(phone, corners) {
  for (const [index, { x, y }] of corners.entries())
    await phone.fingers.gesture(
      [moved(await cornerAt(phone, index), 9, -7)],
      [moved(await phone.pointOn("trim-picture", x, y), 9, -7)],
    );
}

async function finishTrim(phone) {
  await phone.byId("trim-done").tap();
  await phone.byId("trim-done").waitFor({ state: "detached" });
}

async function goBack(phone) {
  await phone.byId("back").tap();
  await phone.byId("open-camera").waitFor();
}

const small = async (bytes) =>
  pixelsOf(
    await sharp(bytes).resize(300, 225, { fit: "fill" }).png().toBuffer(),
  );

test("a bordered, skewed postcard goes in, and every take comes out as the same straight pair with no border", async ({
  launch,
}) => {
  const postcard = await skewedPostcard();
  const phone = await launch({
    scene: await streetToday(),
    viewport: LANDSCAPE,
  });
  await phone.byId("new-project").tap();
  await phone.byId("project-name").fill("Street");
  await phone.pick(postcard.bytes, "postcard.jpg");
  await openTrim(phone);
  await dragCorners(phone, postcard.corners);
  await finishTrim(phone);
  await phone.byId("save-project").tap();
  await phone.openCamera();
  const [from, [left, right]] = liningUp(
    await phone.byId("viewfinder").boundingBox(),
  );
  const roughly = [moved(left, 6, -8), moved(right, 10, -4)];
  await phone.fingers.gesture(from, roughly);
  await phone.shoot();
  await phone.fingers.gesture(roughly, [moved(left, -7, 5), right]);
  await phone.byId("snap").tap();
  await phone.byId("fit-whole").waitFor();
  await phone.byId("shutter").tap();
  await goBack(phone);
  await expect(phone.byId("fit-whole")).toHaveCount(2, { timeout: 60000 });

  const print = await small(await streetLongAgo());
  const sizes = [];
  for (const row of [0, 1]) {
    await phone.byId("capture-compare").nth(row).tap();
    await compareReady(phone);
    await expect(phone.byId("fit-whole")).toBeVisible();
    const then = await exported(phone, "share-then");
    const now = await exported(phone, "share-now");
    sizes.push([then.width, then.height], [now.width, now.height]);
    expectWithin("border, per mille", 1000 * borderShare(then), 5);
    expectWithin("border past the rim", 1000 * borderShare(then, 3), 0.01);
    expectWithin(
      "shape error",
      Math.abs(then.width / then.height - 4 / 3),
      0.01,
    );
    expectWithin(
      "unlikeness",
      1 - likeness(await small(then.bytes), print),
      0.01,
    );
    for (const across of [0.12, 0.45, 0.62])
      expectWithin(
        "trimmed export error",
        await shiftBetween(then, now, { across, down: 0.6 }),
        1.5,
      );
    await goBack(phone);
  }
  expect(sizes).toEqual(Array(4).fill(sizes[0]));
});

test("a flipped overlay and an earlier take stay where they lay through a turned trim, a lost cache and an undo", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await phone.tapTool("Flip horizontal");
  await carryDots(phone, motion({ factor: 0.8, degrees: 12 }));
  const lay = await dotsIn(phone);
  await phone.shoot();
  await goBack(phone);
  async function expectUnmoved() {
    await phone.openCamera();
    const lies = await dotsIn(phone);
    for (const dot of ["red", "blue"])
      expectAt("overlay drift", lies[dot], lay[dot], 1);
    await goBack(phone);
  }
  /** How far Then's red dot is from Now's green one, in the shot's pixels. */
  async function exportedPair() {
    await phone.byId("capture-compare").tap();
    await compareReady(phone);
    const { red, height } = await exported(phone, "share-then");
    const { green } = await exported(phone, "share-now");
    await goBack(phone);
    return { gap: moved(red, -green.x, -green.y), height };
  }
  const before = await exportedPair();

  await openTrim(phone);
  await dragCorners(phone, [
    { x: 0.1, y: 0.1 },
    { x: 0.9, y: 0.1 },
    { x: 0.9, y: 0.9 },
    { x: 0.1, y: 0.9 },
  ]);
  await phone.byLabel("Turn").tap();
  await finishTrim(phone);
  await expectUnmoved();
  const after = await exportedPair();
  expect(after.height).toBeLessThan(before.height * 0.9);
  expectAt("take drift", after.gap, before.gap, 2);

  const paths = Object.keys(await storedFiles(phone.page));
  await removeFile(
    phone.page,
    paths.find((path) => /trim-.*picture/.test(path)),
  );
  await phone.page.reload();
  await phone.byId("project-card").tap();
  await expectUnmoved();

  await openTrim(phone);
  await phone.byLabel("Reset").tap();
  await finishTrim(phone);
  await expectUnmoved();
});

test("corners forgive a real hand", async ({ launch }) => {
  const phone = await launch();
  const { fingers, page } = phone;
  await phone.createProject("Chapel", await dottedPhoto());
  await openTrim(phone);
  const start = await cornerAt(phone, 0);
  expectAt("corner", start, await phone.pointOn("trim-picture", 0, 0), 0.5);
  const expectCorner = async (index, place) =>
    expectAt("corner", await cornerAt(phone, index), place, 0.5);

  // A finger that rests outside the photo, and trembles, changes nothing.
  const outside = moved(start, -15, -15);
  await fingers.down([outside]);
  await fingers.move([moved(outside, 1, 0.7)]);
  await fingers.move([moved(outside, -0.5, 0.5)]);
  await expect(phone.byId("magnifier")).toHaveCSS("opacity", "1");
  await fingers.up();
  await expect(phone.byId("magnifier")).toHaveCSS("opacity", "0");
  await expect(phone.byLabel("Reset")).toBeDisabled();

  // A second finger on another corner takes nothing.
  const other = await cornerAt(phone, 2);
  await fingers.down([outside]);
  await fingers.down([outside, other]);
  await fingers.glide(
    [outside, other],
    [moved(outside, 30, 20), moved(other, -50, -50)],
  );
  await fingers.up();
  await expectCorner(0, moved(start, 30, 20));
  await expectCorner(2, other);

  // The mouse, far past the opposite corner and out of the room, and back.
  await page.mouse.move(start.x + 30, start.y + 20);
  await page.mouse.down();
  await page.mouse.move(other.x, 830, { steps: 5 });
  expect(distance(await cornerAt(phone, 0), other)).toBeGreaterThan(40);
  await page.mouse.move(start.x + 50, start.y + 40, { steps: 5 });
  await page.mouse.up();
  await phone.byId("trim-corner").first().press("ArrowRight");
  await expectCorner(0, moved(start, 51, 40));

  // The phone is turned under a finger.
  const name = () =>
    phone.byId("trim-corner").first().getAttribute("aria-label");
  const placed = await name();
  const finger = moved(start, 51, 40);
  await fingers.down([finger]);
  await page.setViewportSize(LANDSCAPE);
  await expect(phone.byId("magnifier")).toHaveCSS("opacity", "0");
  await fingers.glide([finger], [moved(finger, 60, 30)]);
  await fingers.up();
  expect(await name()).toBe(placed);

  await phone.byId("back").tap();
  await phone.byId("confirm").tap();
  await openTrim(phone);
  await expect(phone.byLabel("Reset")).toBeDisabled();
});
