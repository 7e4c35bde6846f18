import { deflateSync } from "node:zlib";
import * as fc from "fast-check";
import sharp from "sharp";
import { storedPixels } from "../../../../test/pictures";
import { meanError, pngOf } from "../../../../test/scans";
import { tiffOf } from "../../../../test/scans/writers";
import { UserError } from "../../errors";
import { readPage } from "./page";
import { unsupportedFeature } from "./support";
import { tiffToPng } from "./tiffToPng";

async function decode(file) {
  const bytes = new Uint8Array(file);
  const parts = [];
  await tiffToPng(bytes, readPage(bytes), {
    pause() {},
    write: (part) => parts.push(part),
  });
  return storedPixels(Buffer.concat(parts));
}

const greysOf = async (file) => [
  ...(await decode(file)).data.filter((_, at) => at % 4 === 0),
];

let picture;
beforeAll(async () => (picture = await pngOf("colour")));
const colour = () => sharp(picture).removeAlpha();
const LZW = { compression: "lzw" };
const TWO_PIXELS = { width: 2, height: 1, photometric: 1 };

test.each([
  ["uncompressed", () => colour().tiff({ compression: "none" })],
  ["deflate", () => colour().tiff({ compression: "deflate" })],
  ["PackBits", () => colour().tiff({ compression: "packbits" })],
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
])("%s TIFF decodes as libtiff does", async (_, make) => {
  const file = await make().toBuffer();
  const [ours, theirs] = [await decode(file), await storedPixels(file)];
  expect(ours).toMatchObject({ width: 75, height: 53 });
  expect(meanError(ours, theirs)).toBeLessThan(0.5);
});

test.each([
  [
    "CMYK with no profile",
    [255, 0, 0, 0, 0, 0, 0, 255],
    { photometric: 5, samples: 4 },
    [0, 255, 255, 255, 0, 0, 0, 255],
  ],
  [
    "a palette",
    [0b01000000],
    { photometric: 3, bits: 1, palette: [0, 65535, 2570, 0, 0, 5140] },
    [0, 10, 0, 255, 255, 0, 20, 255],
  ],
  [
    "a palette of 8-bit colours",
    [0b01000000],
    { photometric: 3, bits: 1, palette: [0, 255, 10, 0, 0, 20] },
    [0, 10, 0, 255, 255, 0, 20, 255],
  ],
])("%s comes out in the right colours", async (_, strip, tags, rgba) => {
  const file = tiffOf([Buffer.from(strip)], { ...TWO_PIXELS, ...tags });
  expect([...(await decode(file)).data]).toEqual(rgba);
});

test.each([
  ["12-bit samples", [0x33, 0x3f, 0xff], [{ bits: 12 }]],
  ["no strip lengths", [51, 255], [{ lengths: undefined }]],
  ["no photometric tag", [51, 255], [{ photometric: undefined }]],
  ["a stale EXIF pointer", [51, 255], [{ exifPointer: 99999 }]],
  ["a predictor but no compression", [51, 255], [{ predictor: 2 }]],
  [
    "a preview before the picture",
    [51, 255],
    [{ subfileType: 1, width: 1 }, {}],
  ],
])("a TIFF with %s is read", async (_, strip, pages) => {
  const file = tiffOf(
    [Buffer.from(strip)],
    ...pages.map((tags) => ({ ...TWO_PIXELS, ...tags })),
  );
  expect(await greysOf(file)).toEqual([51, 255]);
});

// The strips are libtiff's.
test.each([
  ["Huffman", "35cf6035a6ed0010715d0e8760", { compression: 2 }],
  ["Group 3", "00135cf60009ad37680044000b8ae8743b", { compression: 3 }],
  [
    "two-dimensional, padded Group 3",
    "00019ae7b000015aa800018800011714ba23a23b",
    { compression: 3, faxOptions: 5 },
  ],
  ["Group 4", "26b93db551165c52e88e88ec004004", { compression: 4 }],
])("a %s fax is read", async (_, strip, tags) => {
  const file = tiffOf([Buffer.from(strip, "hex")], {
    width: 20,
    height: 4,
    bits: 1,
    photometric: 0,
    ...tags,
  });
  const drawn = (await greysOf(file)).map((level) => (level ? "." : "#"));
  expect(drawn.join("").match(/.{20}/g)).toEqual([
    "##..........###.....",
    "###........####....#",
    "....................",
    "..########..#.#.####",
  ]);
});

test("every run length of a fax has its code", async () => {
  const width = 5400;
  // A blank row between them, so that no run can be told by the one above.
  const rows = Array.from({ length: 106 }, (_, at) => {
    const run = at < 64 ? at : (at - 63) * 64;
    return Buffer.alloc(width * 2, 255).fill(0, run, run * 2 + Number(!run));
  });
  const levels = Buffer.concat(rows);
  const file = await sharp(levels, {
    raw: { width, height: rows.length * 2, channels: 1 },
  })
    .toColourspace("b-w")
    .tiff({ compression: "ccittfax4", bitdepth: 1, miniswhite: true })
    .toBuffer();
  expect(Buffer.from(await greysOf(file)).equals(levels)).toBe(true);
});

test.each([
  ["Zstandard compression", { compression: 50000 }],
  ["unusual compression", { compression: 9 }],
  ["Lab colour", { photometric: 8, samples: 3 }],
  ["YCbCr colour", { photometric: 6, samples: 3 }],
  ["16-bit signed samples", { bits: 16, sampleFormat: 2 }],
  ["24-bit float samples", { bits: 24, sampleFormat: 3 }],
  ["JPEG compression in 2 channels", { compression: 7, samples: 2 }],
])("%s is named as the reason to refuse", (feature, tags) => {
  const file = tiffOf([Buffer.of(1, 2)], { ...TWO_PIXELS, ...tags });
  expect(unsupportedFeature(readPage(file))).toBe(feature);
});

test("a camera's raw file is refused, and not shown as its tiny preview", async () => {
  const file = tiffOf([Buffer.of(1, 2)], { ...TWO_PIXELS, subfileType: 1 });
  await expect(decode(file)).rejects.toThrow(/camera raw/);
});

test("floats on a scale of their own are refused, and not shown white", async () => {
  const strip = Buffer.from(Float32Array.of(20, 200).buffer);
  const file = tiffOf([strip], { ...TWO_PIXELS, bits: 32, sampleFormat: 3 });
  await expect(decode(file)).rejects.toThrow(/float samples go far above 1/);
});

test.each([
  ["too few bytes", 1, [7]],
  ["a fax code that does not exist", 4, [0, 0]],
  ["LZW that ends early", 5, [0x80, 0x01, 0xe0, 0x20]],
  [
    "a wrong Deflate checksum",
    8,
    [...deflateSync(Buffer.of(1, 2)).subarray(0, -1), 0],
  ],
  ["PackBits that ends early", 32773, [0, 7]],
])(
  "a strip with %s is damage, and not shown as black",
  async (_, compression, strip) => {
    const file = tiffOf([Buffer.from(strip)], { ...TWO_PIXELS, compression });
    await expect(decode(file)).rejects.toMatchObject({
      title: "The file is damaged",
    });
  },
);

test("whichever byte of its tags is wrong, a TIFF is read or refused in the user's words", () => {
  const file = tiffOf([Buffer.of(1, 2)], TWO_PIXELS);
  fc.assert(
    fc.property(fc.nat(file.length - 1), fc.nat(255), (at, byte) => {
      try {
        return readPage(new Uint8Array(file).fill(byte, at, at + 1)).width > 0;
      } catch (error) {
        return error instanceof UserError;
      }
    }),
  );
});

test.each(["lzw", "deflate", "packbits", "ccittfax4"])(
  "one big %s strip is decoded between pauses, not before the first",
  async (compression) => {
    const levels = Buffer.alloc(256 * 256).map((_, at) => (at * at) % 65521);
    const file = await sharp(levels, {
      raw: { width: 256, height: 256, channels: 1 },
    })
      .toColourspace("b-w")
      .tiff({
        compression,
        tileHeight: 256,
        ...(compression === "ccittfax4" && { bitdepth: 1 }),
      })
      .toBuffer();
    const bytes = new Uint8Array(file);
    const page = readPage(bytes);
    const [{ start, end }, ...others] = page.blocks;
    expect(others).toEqual([]);
    // What is spoilt at the first pause can only matter if it was not yet read.
    const pause = () => bytes.fill(128, (start + end) >> 1, end);
    await expect(tiffToPng(bytes, page, { pause, write() {} })).rejects.toThrow(
      /cannot be read/,
    );
  },
);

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
