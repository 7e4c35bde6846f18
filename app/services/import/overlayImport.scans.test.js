// A picture is shown right, or refused with its cause.
import sharp from "sharp";
import phone, { isIOS } from "../../../test/fakes/phone";
import { draftOf } from "../../../test/library";
import { storedPixels } from "../../../test/pictures";
import { meanError, pngOf, scans, turned } from "../../../test/scans";
import { bmpOf, tiffOf } from "../../../test/scans/writers";
import { toUserError } from "../storage/diskSpace";
import { draftOverlay } from "./overlayImport";

async function expectToLookLike(bytes, look) {
  const draft = await draftOf(bytes);
  const expected = await storedPixels(await pngOf(look));
  const { width, height } = expected;
  expect(draft).toMatchObject({ width, height });
  for (const { uri } of [draft.working, draft.thumb])
    expect(
      meanError(await storedPixels(phone.read(uri)), expected),
    ).toBeLessThan(2.5);
  expect([phone.files.size, phone.nativeObjects.size]).toEqual([3, 0]);
}

async function expectRefusal(bytes, words) {
  await expect(draftOf(bytes)).rejects.toThrow(words);
  expect([...phone.files.keys()]).toEqual([]);
}

const grain = (side) =>
  sharp(
    Buffer.from(
      Array.from({ length: side * side * 3 }, (_, at) => (at * at) % 251),
    ),
    { raw: { width: side, height: side, channels: 3 } },
  );

test.each(scans)("a %s %s looks as it should", async (look, _, make) =>
  expectToLookLike(await make(), look),
);

test.each(["jpeg", "png", "tiff", "webp"])(
  "a %s comes out upright from every orientation",
  async (format) => {
    for (let orientation = 2; orientation <= 8; orientation++) {
      phone.reset();
      await expectToLookLike(await turned(format, orientation), "colour");
    }
  },
);

test.each([false, true])(
  "a JPEG that lacks more than its end marker is refused (progressive: %s)",
  async (progressive) => {
    const bytes = await grain(96).jpeg({ progressive }).toBuffer();
    for (const kept of [0.05, 0.2, 0.5, 0.8, 0.95])
      await expectRefusal(bytes.subarray(0, bytes.length * kept), /missing/);
    await expectRefusal(bytes.fill(0, bytes.length >> 1), /missing/);
  },
);

test("a BMP that is cut off is refused", async () => {
  const bytes = bmpOf([], { width: 9, height: 6 });
  for (const length of [20, 54, bytes.length - 9])
    await expectRefusal(bytes.subarray(0, length), /missing/);
});

test("a BMP with a profile, which Android would ignore, is refused unless that is sRGB", async () => {
  const profiled = (name) => {
    const bytes = Buffer.concat([bmpOf([], { width: 1, height: 1 })], 200);
    bytes.writeUInt32LE(138, 10);
    bytes.writeUInt32LE(124, 14);
    bytes.write("DEBM", 70);
    bytes.writeUInt32LE(128, 126);
    bytes.write(name, 150, "utf16le");
    return bytes;
  };
  await expectRefusal(profiled("Adobe RGB"), /a BMP with a colour profile/);
  expect(await draftOf(profiled("sRGB built-in"))).toMatchObject({ width: 1 });
});

test("a damaged PNG is called damaged, before a decoder can show half of it", async () => {
  const bytes = await grain(32).png().toBuffer();
  bytes[bytes.length >> 1] ^= 1;
  await expectRefusal(
    bytes,
    "Part of this PNG file cannot be read. Download or copy it again.",
  );
  expect(phone.steps).not.toContain("decode");
});

test.each([
  ["\0\0\0\x0cjP  \r\n\x87\n", /JPEG 2000 files. Save it as JPEG or PNG/],
  ["\xff\x4f\xff\x51\0\x2f", /JPEG 2000 files/],
  ["%PDF-1.7", /PDF files. Export the page/],
  ["\xef\xbb\xbf%PDF-1.4", /PDF files/],
  ["AT&TFORM\0\0", /DjVu files. Export the page/],
  ["\xff\n\xfa\x7f", /JPEG XL files/],
  ["8BPS\0\x01", /Photoshop files/],
  ["II+\0\x08\0", /BigTIFF files/],
])("a file that starts with %j is refused by name", (start, words) =>
  expectRefusal(Buffer.from(start, "latin1"), words),
);

test.each([
  ["WebP compression", () => grain(32).tiff({ compression: "webp" })],
  ["a CMYK colour profile", () => grain(32).withIccProfile("cmyk").tiff()],
])(
  "a TIFF with %s is left to iOS, and refused by that name elsewhere",
  async (feature, make) => {
    const bytes = await make().toBuffer();
    if (isIOS) expect(await draftOf(bytes)).toMatchObject({ width: 32 });
    else await expectRefusal(bytes, `a TIFF with ${feature}. Save it as JPEG`);
  },
);

// An extra sample takes it through the app's own code on both phones.
const tallTiff = () =>
  tiffOf([Buffer.alloc(600)], {
    width: 1,
    height: 300,
    photometric: 1,
    samples: 2,
    extraSamples: 0,
  });

test("a disk that fills while a TIFF is converted is not taken for damage, and nothing is left", async () => {
  phone.fault = { at: "open", kind: "full" };
  const { title } = await draftOf(tallTiff()).catch(toUserError);
  expect([title, phone.files.size]).toEqual(["Not enough space", 0]);
});

test("a conversion that is cancelled stops, and leaves nothing", async () => {
  const controller = new AbortController();
  const draft = draftOverlay(
    { uri: phone.putInCache("tif", tallTiff()) },
    controller,
  );
  controller.abort();
  await expect(draft).rejects.toMatchObject({ name: "AbortError" });
  expect([phone.steps.includes("decode"), phone.files.size]).toEqual([
    false,
    0,
  ]);
});
