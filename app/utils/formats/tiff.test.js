import sharp from "sharp";
import {
  bitmapPixels,
  edit,
  quarters,
  storedPixels,
} from "../../../test/pictures";
import { inspectTiff, tiffToBitmap } from "./tiff";

async function decode(file) {
  const bytes = new Uint8Array(file);
  return bitmapPixels(
    (await tiffToBitmap(bytes, inspectTiff(bytes), () => {})).bytes,
  );
}

const meanError = (a, b) =>
  a.data.reduce((sum, level, at) => sum + Math.abs(level - b.data[at]), 0) /
  a.data.length;
const colour = () => edit(quarters(100, 70)).removeAlpha();
const LZW = { compression: "lzw" };

test.each([
  ["uncompressed", () => colour().tiff({ compression: "none" })],
  ["deflate", () => colour().tiff({ compression: "deflate" })],
  ["PackBits", () => colour().tiff({ compression: "packbits" })],
  ["JPEG", () => colour().tiff({ compression: "jpeg", quality: 80 })],
  ["RGB JPEG", () => colour().tiff({ compression: "jpeg", quality: 100 })],
  [
    "tiled",
    () => colour().tiff({ ...LZW, tile: true, tileWidth: 32, tileHeight: 32 }),
  ],
  ["16-bit", () => colour().toColourspace("rgb16").tiff(LZW)],
  ["grey", () => colour().toColourspace("b-w").tiff(LZW)],
  ["16-bit grey", () => colour().toColourspace("grey16").tiff(LZW)],
  [
    "16-bit grey with alpha",
    () => colour().ensureAlpha(0.5).toColourspace("grey16").tiff(LZW),
  ],
  [
    "4-bit grey",
    () =>
      colour().toColourspace("b-w").tiff({ compression: "none", bitdepth: 4 }),
  ],
  [
    "fax",
    () =>
      colour()
        .toColourspace("b-w")
        .tiff({ compression: "ccittfax4", bitdepth: 1, miniswhite: true }),
  ],
])("%s TIFF decodes as libtiff does", async (_, make) => {
  const file = await make().toBuffer();
  const [ours, theirs] = [await decode(file), await storedPixels(file)];
  expect(ours).toMatchObject({ width: 100, height: 70 });
  expect(meanError(ours, theirs)).toBeLessThan(3);
});

/** A TIFF of two pixels, with the samples at byte 8. */
function tinyTiff(samples, tags) {
  const entries = Object.entries({
    256: [2],
    257: [1],
    258: [8],
    259: [1],
    ...tags,
  });
  const file = Buffer.alloc(
    32 + 2 + entries.length * 12 + 4 + entries.length * 8,
  );
  file.write("II*\0 ", "latin1");
  file.set(samples, 8);
  file.writeUInt16LE(entries.length, 32);
  entries.forEach(([tag, values], index) => {
    const at = 34 + index * 12;
    const valuesAt =
      values.length > 2 ? 38 + entries.length * 12 + index * 8 : at + 8;
    [Number(tag), 3, values.length, 0, valuesAt].forEach((word, n) =>
      file.writeUInt16LE(word, at + 2 * n),
    );
    values.forEach((value, n) => file.writeUInt16LE(value, valuesAt + 2 * n));
  });
  return file;
}

test.each([
  [
    "separate planes",
    [1, 2, 3, 4, 5, 6],
    { 262: [2], 277: [3], 284: [2], 273: [8, 10, 12], 279: [2, 2, 2] },
    [1, 3, 5, 255, 2, 4, 6, 255],
  ],
  [
    "CMYK",
    [255, 0, 0, 0, 0, 0, 0, 255],
    { 262: [5], 277: [4], 273: [8], 279: [8] },
    [0, 255, 255, 255, 0, 0, 0, 255],
  ],
])("%s come out in the right colours", async (_, samples, tags, rgba) => {
  expect([...(await decode(tinyTiff(samples, tags))).data]).toEqual(rgba);
});

test.each([
  ["an unknown compression", { 259: [50000], 262: [1] }],
  ["Lab colour", { 262: [8] }],
])("%s is refused, not painted blank", async (_, tags) => {
  await expect(
    decode(tinyTiff([1, 2], { 273: [8], 279: [2], ...tags })),
  ).rejects.toThrow(/cannot decode this TIFF/);
});

test("a very wide scan is reduced by averaging", async () => {
  const stripes = Buffer.alloc(8000 * 4, Buffer.of(0, 200));
  const pixels = await decode(
    await sharp(stripes, { raw: { width: 8000, height: 4, channels: 1 } })
      .tiff(LZW)
      .toBuffer(),
  );
  expect(pixels).toMatchObject({ width: 4000, height: 2 });
  expect(new Set(pixels.data)).toEqual(new Set([100, 255]));
});
