import sharp from "sharp";
import phone, { isIOS } from "../../../test/fakes/phone";
import { draftOf } from "../../../test/library";
import {
  cornersOf,
  edit,
  quarters,
  storedPixels,
  UPRIGHT,
} from "../../../test/pictures";

const picture = (width = 90, height = 60) => edit(quarters(width, height));
const workingPixels = (draft) =>
  storedPixels(phone.read((draft.working ?? draft.original).uri));

const FORMATS = {
  JPEG: () => picture().jpeg(),
  "progressive JPEG": () => picture().jpeg({ progressive: true }),
  PNG: () => picture().png(),
  "16-bit PNG": () => picture().removeAlpha().toColourspace("rgb16").png(),
  WebP: () => picture().removeAlpha().webp(),
  GIF: () => picture().gif(),
  TIFF: () => picture().tiff({ compression: "lzw" }),
};

test.each(Object.keys(FORMATS))(
  "%s imports upright, whatever its name, and its original is kept",
  async (name) => {
    const bytes = await FORMATS[name]().toBuffer();
    const draft = await draftOf(bytes);
    expect(draft).toMatchObject({ width: 90, height: 60 });
    expect(cornersOf(await workingPixels(draft))).toEqual(UPRIGHT);
    expect(Buffer.from(phone.read(draft.original.uri)).equals(bytes)).toBe(
      true,
    );
    expect(phone.nativeObjects.size).toBe(0);
  },
);

test.each(Object.keys(FORMATS))(
  "%s that is cut off is refused, and leaves nothing",
  async (name) => {
    const bytes = await FORMATS[name]().toBuffer();
    for (const kept of [0.3, 0.6, 0.9])
      await expect(
        draftOf(bytes.subarray(0, bytes.length * kept)),
      ).rejects.toMatchObject({ title: "The file is cut off" });
    expect([...phone.files.keys()]).toEqual([]);
  },
);

test.each(["png", "webp", "tiff"])(
  "%s keeps its transparency",
  async (format) => {
    const clear = sharp({
      create: { width: 9, height: 6, channels: 4, background: "#ff000080" },
    });
    const draft = await draftOf(
      await clear
        .toFormat(format, format === "tiff" ? { compression: "lzw" } : {})
        .toBuffer(),
    );
    expect((await workingPixels(draft)).data[3]).toBe(128);
  },
);

test("a JPEG with data after its end, as a motion photo has, imports", async () => {
  const bytes = Buffer.concat([
    await picture().jpeg().toBuffer(),
    Buffer.alloc(5000, "ftypmp42\xd9", "latin1"),
  ]);
  expect(await draftOf(bytes)).toMatchObject({ width: 90 });
});

test("a large scan is never decoded at full size, but for a GIF, which Android needs so", async () => {
  expect(
    await draftOf(await picture(8192, 16).jpeg().toBuffer()),
  ).toMatchObject({ width: 4096, height: 8 });
  expect(phone.decodes).toEqual([4096]);
  expect(await draftOf(await picture(8192, 16).gif().toBuffer())).toMatchObject(
    { width: 4096, height: 8 },
  );
});

test("TIFF goes to the system on iOS, and through a PNG on Android", async () => {
  await draftOf(await FORMATS.TIFF().toBuffer());
  expect(phone.steps.includes("write")).toBe(!isIOS);
});

async function claiming(width, height) {
  const bytes = await picture().png().toBuffer();
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return bytes;
}

test.each([
  ["The file is empty", () => []],
  ["The file is too large", () => new Uint8Array(50 * 1024 * 1024 + 1)],
  ["The picture has too many pixels", () => claiming(20000, 10001)],
  [
    "This is not a picture that the app can read",
    () => Buffer.from("<html>Not found</html>"),
  ],
])("%s: said before any decoding, with nothing left", async (title, make) => {
  await expect(draftOf(await make())).rejects.toMatchObject({ title });
  expect([phone.steps.includes("decode"), [...phone.files.keys()]]).toEqual([
    false,
    [],
  ]);
});

test.each([
  ["webp", /Part of this WebP file cannot be read. Download or copy it again/],
  ["avif", /cannot read this AVIF file on this device. Save it as JPEG or PNG/],
])(
  "a %s that the system cannot decode says what to do",
  async (format, words) => {
    phone.fault = { at: "decode", kind: "error" };
    await expect(
      draftOf(await picture().toFormat(format).toBuffer()),
    ).rejects.toThrow(words);
  },
);

test("a JPEG in a coding that the system lacks is not called damaged", async () => {
  const bytes = await picture().jpeg().toBuffer();
  bytes[bytes.indexOf("ffc0", 0, "hex") + 1] = 0xc9;
  phone.fault = { at: "decode", kind: "error" };
  await expect(draftOf(bytes)).rejects.toThrow(/arithmetic-coded JPEG/);
});
