const fs = require("node:fs/promises");
const sharp = require("sharp");
const { tiffOf } = require("../test/scans/writers");
const { pngOf, scans, turned } = require("../test/scans");
const { expectedLook, importedLook, previewLook } = require("./rig/imports");
const { difference } = require("./rig/pixels");
const { streetLongAgo } = require("./rig/street");
const { test, expect } = require("./rig/test");

const old = async () => sharp(await streetLongAgo()).resize(600);

const FORMATS = {
  "grey.jpg": (picture) => picture.toColourspace("b-w").jpeg(),
  "progressive.JPEG": (picture) => picture.jpeg({ progressive: true }),
  "sideways.jpg": (picture) => picture.withMetadata({ orientation: 6 }).jpeg(),
  "mirrored.jpg": (picture) => picture.withMetadata({ orientation: 7 }).jpeg(),
  "Kőhegy #1 100%.PNG": (picture) => picture.toColourspace("rgb16").png(),
  "clear.png": (picture) => picture.ensureAlpha(0.4).png(),
  "really-webp.jpg": (picture) => picture.webp(),
  "still.gif": (picture) => picture.gif(),
  "no-extension": (picture) =>
    picture.toColourspace("rgb16").tiff({ compression: "lzw" }),
  "clear.tif": (picture) =>
    picture
      .ensureAlpha(0.4)
      .withMetadata({ orientation: 8 })
      .tiff({ compression: "deflate" }),
  "wide.jpg": (picture) => picture.resize(6000, 3000).jpeg(),
};

test("each format shows upright and right, whatever the file is called", async ({
  launch,
}) => {
  const phone = await launch();
  for (const [name, encode] of Object.entries(FORMATS)) {
    const bytes = await encode(await old()).toBuffer();
    const look = await importedLook(phone, bytes, name);
    const expected = await expectedLook(bytes);
    expect(look.size, name).toEqual(expected.size);
    expect(difference(look.pixels, expected.pixels).mean, name).toBeLessThan(3);
  }
});

test("scans in less common forms look as they should", async ({ launch }) => {
  const phone = await launch();
  const turnedScans = [
    ["webp", 6],
    ["webp", 5],
    ["png", 8],
    ["png", 2],
    ["tiff", 7],
  ].map(([format, orientation]) => [
    "colour",
    `${format} in orientation ${orientation}`,
    () => turned(format, orientation),
  ]);
  await phone.byId("new-project").tap();
  for (const [look, form, make] of [...scans, ...turnedScans]) {
    const shown = await previewLook(phone, await make());
    const expected = await expectedLook(await pngOf(look));
    const name = `${look} ${form}`;
    expect.soft(shown.size, name).toEqual(expected.size);
    expect
      .soft(difference(shown.pixels, expected.pixels).mean, name)
      .toBeLessThan(2.5);
  }
});

test("a file that cannot be used gets a message that names the cause, and the earlier pick stays", async ({
  launch,
}) => {
  const phone = await launch();
  const jpeg = await streetLongAgo();
  await phone.byId("new-project").tap();
  await phone.pick(jpeg);
  await phone.byId("overlay-preview").waitFor();
  for (const [bytes, message] of [
    [Buffer.alloc(0), "empty"],
    [jpeg.subarray(0, 9000), "cut off"],
    [Buffer.from("%PDF-1.7"), "cannot read PDF files"],
    [
      tiffOf([Buffer.of(255)], {
        width: 200e6,
        height: 1,
        bits: 1,
        compression: 4,
      }),
      "65535 pixels a side",
    ],
    [
      Buffer.from("\0\0\0\x10ftypheic\0\0\0\0\0\0\0\x10mdat12345678", "latin1"),
      "Save it as JPEG or PNG",
    ],
  ]) {
    await phone.pick(bytes, "old.jpg");
    await expect(phone.byId("form-error")).toContainText(message);
    await expect(phone.byId("overlay-preview")).toBeVisible();
  }
});

test("an overlay above 50 MB is rejected with a message", async ({
  launch,
}, info) => {
  const phone = await launch();
  await fs.writeFile(
    info.outputPath("big.jpg"),
    Buffer.concat([await streetLongAgo()], 51 * 1024 * 1024),
  );
  await phone.byId("new-project").tap();
  await phone.pick(info.outputPath("big.jpg"));
  await expect(phone.byId("form-error")).toContainText("50 MB");
  await expect(phone.byId("overlay-preview")).toHaveCount(0);
});
