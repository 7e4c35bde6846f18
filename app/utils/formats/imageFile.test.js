import { deflateSync } from "node:zlib";
import * as fc from "fast-check";
import sharp from "sharp";
import { bmpOf, tiffOf } from "../../../test/scans/writers";
import { UserError } from "../errors";
import { inspectImage } from "./imageFile";
import { pngProfile } from "./png";
import { jpegOfBlock } from "./tiff/jpegBlocks";

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "white" } });
const tiff = (tags, strips = [Buffer.alloc(8, 255)]) =>
  tiffOf(strips, { photometric: 0, ...tags });
const FAX = { compression: 4, bits: 1 };
const LARGE = { width: 14000, height: 14000 };

function refusalOf(file) {
  try {
    inspectImage(new Uint8Array(file));
    return null;
  } catch (error) {
    expect(error).toBeInstanceOf(UserError);
    return error.title;
  }
}

async function jpegClaiming(width, height) {
  const jpeg = await blank(16, 16).jpeg().toBuffer();
  const frame = jpeg.indexOf("ffc0", 0, "hex");
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  return jpeg;
}

test.each([
  [200e6, 1, "The picture is too long"],
  [1, 200e6, "The picture is too long"],
  [65536, 1, "The picture is too long"],
  [65535, 1, null],
])("a tiny Group 4 TIFF of %i × %i gives %s", (width, height, title) =>
  expect(refusalOf(tiff({ ...FAX, width, height }))).toBe(title),
);

test("the limit on a side holds for other formats too", async () =>
  expect(refusalOf(await blank(65536, 1).png().toBuffer())).toBe(
    "The picture is too long",
  ));

test.each([1, 2, 3, 4, 5, 7, 8, 32773])(
  "a TIFF with compression %i that is too short for its size is refused from its tags",
  (compression) =>
    expect(
      refusalOf(tiff({ ...LARGE, compression, bits: compression < 5 ? 1 : 8 })),
    ).toBe("The file is damaged"),
);

test("a fax cannot claim deep samples", () =>
  expect(refusalOf(tiff({ ...FAX, width: 60000, height: 8, bits: 32 }))).toBe(
    "The file is damaged",
  ));

test("a tag cannot claim more values than the file has bytes", () => {
  const file = tiff({ width: 1, height: 1 });
  file.writeUInt32LE(2 ** 31, file.readUInt32LE(4) + 6);
  const allocate = jest.spyOn(global, "Uint16Array");
  expect(refusalOf(file)).toBe("The file is cut off");
  expect(allocate).not.toHaveBeenCalled();
  allocate.mockRestore();
});

test("a JPEG or PNG that is too short for its size is refused", async () => {
  const png = await blank(16, 16).png().toBuffer();
  [16, 20].forEach((at) => png.writeUInt32BE(LARGE.width, at));
  const jpeg = await jpegClaiming(LARGE.width, LARGE.height);
  expect([png, jpeg].map(refusalOf)).toEqual(
    Array(2).fill("The file is cut off"),
  );
});

test.each([
  ["its bytes", [14000, 14000], 1],
  ["its strip", [16, 400], 2],
])("a JPEG in a TIFF cannot be larger than %s", async (_, size, strips) => {
  const file = tiff(
    { width: 16, height: 16 * strips, rowsPerStrip: 16, compression: 7 },
    Array(strips).fill(await jpegClaiming(...size)),
  );
  const { page } = inspectImage(file);
  expect(() => jpegOfBlock(file, page, page.blocks[0])).toThrow(
    /cannot be read/,
  );
});

test.each([
  ["JPEG", (page) => page.jpeg({ quality: 1, mozjpeg: true })],
  ["PNG", (page) => page.png({ compressionLevel: 9, colours: 2 })],
  ...["lzw", "deflate", "packbits", "jpeg", "ccittfax4"].map((compression) => [
    `${compression} TIFF`,
    (page) =>
      page.tiff({
        compression,
        tileHeight: 3008,
        ...(compression === "ccittfax4" && { bitdepth: 1 }),
      }),
  ]),
])("a blank page as a %s, which packs tightest, is accepted", async (_, as) =>
  expect(
    refusalOf(await as(blank(3000, 3000).toColourspace("b-w")).toBuffer()),
  ).toBeNull(),
);

test.each([
  ["sound", deflateSync(Buffer.alloc(40000)), 40000],
  ["damaged", Buffer.from("not Deflate"), 0],
  ["huge", deflateSync(Buffer.alloc(30e6)), 0],
])("a PNG's %s colour profile is read within bounds", (_, packed, length) => {
  const head = Buffer.from("\0\0\0\0\0\0\0\0sizeiCCPa\0\0");
  head.writeUInt32BE(packed.length + 3, 8);
  const png = Buffer.concat([head, packed, Buffer.alloc(4)]);
  expect(pngProfile(png)).toHaveLength(length);
});

test("however its head is spoilt or cut, a file is read or refused in the user's words", async () => {
  const files = [
    bmpOf(Buffer.alloc(48), { width: 4, height: 4 }),
    tiff({ width: 2, height: 2 }),
    ...(await Promise.all(
      ["jpeg", "png", "gif", "webp", "avif"].map((format) =>
        blank(8, 8).toFormat(format).toBuffer(),
      ),
    )),
  ];
  const profiled = Buffer.alloc(100, files[0]);
  profiled[14] = 124;
  profiled.write("DEBM", 70);
  profiled.writeUInt32LE(0, 10);
  expect(refusalOf(profiled)).toBe("The file is damaged");
  for (const file of files)
    fc.assert(
      fc.property(fc.nat(60), fc.nat(255), fc.nat(400), (at, byte, length) => {
        const spoilt = new Uint8Array(file).fill(byte, at, at + 1);
        refusalOf(spoilt.slice(0, length));
      }),
    );
});
