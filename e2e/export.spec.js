const exifr = require("exifr");
const {
  dragDivider,
  exported,
  layRedOnGreen,
  shiftBetween,
  shootAndCompare,
} = require("./rig/compare");
const { LANDSCAPE } = require("./rig/phone");
const { liningUp, streetLongAgo, streetToday } = require("./rig/street");
const { plain } = require("./rig/targets");
const { test, expect, expectAt, expectWithin } = require("./rig/test");

test("a rough line-up comes out as Then and Now in register, with no network, and Now with its date", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({
    photo: await streetLongAgo(),
    scene: await streetToday(),
    viewport: LANDSCAPE,
  });
  const [from, [left, right]] = liningUp(
    await phone.byId("viewfinder").boundingBox(),
  );
  await phone.fingers.gesture(from, [
    { x: left.x + 6, y: left.y - 8 },
    { x: right.x + 10, y: right.y - 4 },
  ]);
  await shootAndCompare(phone);
  await expect(phone.byId("fit-whole")).toBeVisible();
  await phone.page.context().setOffline(true);

  const then = await exported(phone, "share-then");
  const now = await exported(phone, "share-now");
  expect(then.name).toMatch(/^Chapel [\d-]{10} [\d.]{8} pair-\w{6} then\.jpg$/);
  expect(now.name).toBe(then.name.replace("then", "now"));
  expect([then.width, then.height]).toEqual([now.width, now.height]);
  // The old photo shows 1200 px of the scene.
  expectWithin("export size error", Math.abs(now.width - 1200), 4);
  for (const across of [0.12, 0.45, 0.62])
    expectWithin(
      "matched export error",
      await shiftBetween(then, now, { across, down: 0.6 }),
      1.5,
    );
  expect(await exifr.gps(now.bytes)).toBeUndefined();
  await phone.byId("back").tap();
  await phone.byId("back").tap();
  const dateOf = ({ bytes }) =>
    exifr.parse(bytes, ["DateTimeOriginal", "OffsetTimeOriginal"]);
  const shot = await phone.sharedFile();
  expect(Object.keys(await dateOf(now))).toHaveLength(2);
  expect(await dateOf(now)).toEqual(await dateOf(shot));
  expect(await dateOf(then)).toBeUndefined();
});

test("a turned old photo leaves no wedge in any view or export", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({
    photo: await plain("#f00"),
    scene: await plain("#00f"),
  });
  const at = (across, down) => phone.pointOn("viewfinder", across, down);
  await phone.fingers.gesture(
    [await at(0.3, 0.5), await at(0.7, 0.5)],
    [await at(0.4, 0.5), await at(0.8, 0.62)],
  );
  await shootAndCompare(phone);
  /** The columns that are not plain red or plain blue from top to bottom, as fractions. */
  const otherColumns = ({ at: pixel, width, height }) =>
    Array.from({ length: width }, (_, x) => x)
      .filter((x) =>
        [0, height / 2, height - 1].some((y) => {
          const [red, green, blue] = pixel(x, y);
          return green > 40 || Math.abs(red - blue) < 200;
        }),
      )
      .map((x) => x / width);
  function expectOnlyALine(picture, { atMost }) {
    const columns = otherColumns(picture);
    expect(columns.length).toBeGreaterThan(0);
    expect(columns.filter((x) => Math.abs(x - 0.5) > atMost / 2)).toEqual([]);
  }

  for (const id of ["share-then", "share-now"])
    expect(otherColumns(await exported(phone, id))).toEqual([]);
  expectOnlyALine(await phone.see("compare-stage"), { atMost: 0.12 });
  expectOnlyALine(await exported(phone, "compare-share"), { atMost: 0.01 });
  await phone.byLabel("Side by side").tap();
  expectOnlyALine(await phone.see("compare-stage"), { atMost: 0.02 });
  expectOnlyALine(await exported(phone, "compare-share"), { atMost: 0.02 });
});

for (const deviceScaleFactor of [1, 3])
  test(`Share exports what was seen at the tap, large, with no controls and no GPS, at ${deviceScaleFactor}× density`, async ({
    launchCamera,
  }) => {
    const phone = await launchCamera({ deviceScaleFactor });
    await layRedOnGreen(phone);
    await shootAndCompare(phone);
    await phone.byId("compare-pair").tap();
    async function shared() {
      const stage = await phone.byId("compare-stage").boundingBox();
      const picture = await exported(phone, "compare-share");
      const { width, height, bytes } = picture;
      expect(Math.max(width, height)).toBeGreaterThanOrEqual(2048);
      expect(width / height).toBeCloseTo(stage.width / stage.height, 1);
      expect(await exifr.gps(bytes)).toBeUndefined();
      return picture;
    }
    await dragDivider(phone, 0.05);
    const sharing = shared();
    await phone.byLabel("Preparing the picture").waitFor();
    await dragDivider(phone, 0.95);
    expect((await sharing).red).toBeNull();
    await phone.byLabel("Side by side").tap();
    const { red, green, width, height } = await shared();
    const nowTop = (height + 0.012 * width) / 2;
    // The export is some seven times the stage's size.
    expectAt("export error", { x: red.x, y: red.y + nowTop }, green, 4);
  });

test("Blink exports both pictures whole, and the same at any moment", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({
    photo: await plain("#f00"),
    scene: await plain("#00f"),
    viewport: LANDSCAPE,
  });
  await shootAndCompare(phone);
  await phone.byLabel("Blink").tap();
  const first = await exported(phone, "compare-share");
  const second = await exported(phone, "compare-share");
  expect(first.name).toMatch(/ side-by-side\.jpg$/);
  expect(second.bytes.equals(first.bytes)).toBe(true);
  const [[red, , noBlue], [noRed, , blue]] = [9, first.width - 9].map((x) =>
    first.at(x, 9),
  );
  expect(Math.min(red, blue)).toBeGreaterThan(240);
  expect(Math.max(noRed, noBlue)).toBeLessThan(15);
});
