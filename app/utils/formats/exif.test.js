import * as exifr from "exifr";
import * as fc from "fast-check";
import sharp from "sharp";
import { edit, oldPhoto, quarters, storedPixels } from "../../../test/pictures";
import { exifFor, readExif } from "./exif";
import { withExif } from "./jpeg";

const CAPTURE = { takenAt: "2026-07-01T01:02:03.000Z", width: 90, height: 60 };
const stamp = (jpeg, fix, capture = CAPTURE) =>
  Buffer.from(withExif(jpeg, exifFor(capture, fix)));

test("an independent reader finds any position to within 6 cm", async () => {
  const jpeg = await oldPhoto();
  const degrees = (max) =>
    fc.oneof(
      fc.constantFrom(0, max, -max, 9.99999999, -0.00001),
      fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((n) => n / 1e7),
    );
  await fc.assert(
    fc.asyncProperty(degrees(90), degrees(180), async (lat, lon) => {
      expect(await exifr.gps(stamp(jpeg, { lat, lon, accuracy: 4.2 }))).toEqual(
        { latitude: expect.closeTo(lat, 6), longitude: expect.closeTo(lon, 6) },
      );
    }),
  );
});

test.each([
  ["2026-07-01T01:02:03.000Z", "2026:06:30 22:32:03", "-02:30"],
  ["2026-01-15T17:00:00.000Z", "2026:01:15 13:30:00", "-03:30"],
])(
  "%s is written in local time with its offset",
  async (takenAt, DateTimeOriginal, OffsetTimeOriginal) => {
    const tags = await exifr.parse(
      stamp(await oldPhoto(), null, { ...CAPTURE, takenAt }),
      { reviveValues: false },
    );
    expect(tags).toMatchObject({ DateTimeOriginal, OffsetTimeOriginal });
  },
);

test("the encoder's own metadata goes, and the pixels and colour profile stay", async () => {
  const jpeg = await edit(quarters(90, 60))
    .withIccProfile("p3")
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
    .toBuffer();
  const stamped = stamp(jpeg, null);
  expect((await exifr.parse(stamped)).GPSLatitude).toBeUndefined();
  expect((await sharp(stamped).metadata()).icc).toEqual(
    (await sharp(jpeg).metadata()).icc,
  );
  expect(await storedPixels(stamped)).toEqual(await storedPixels(jpeg));
});

describe("reading it back", () => {
  const PLACE = { lat: -33.85, lon: 151.2, accuracy: 12.5 };

  test.each([PLACE, { lat: 47.4575, lon: -0.5 }, null])(
    "gives the time, the size and the position %j",
    async (fix) => {
      expect(readExif(stamp(await oldPhoto(), fix))).toEqual({
        ...CAPTURE,
        accuracy: null,
        ...(fix ?? { lat: null, lon: null }),
      });
    },
  );

  test("is not misled by a tag that claims four billion values", () => {
    const block = Buffer.from(exifFor(CAPTURE, PLACE));
    const widthTag = block.indexOf(Buffer.from([0xa0, 0x02, 0, 4]));
    block.writeUInt32BE(0xffffffff, widthTag + 4);
    expect(readExif(block)).toEqual({ ...CAPTURE, ...PLACE });
  });

  test("gives all of its fields or none, wherever the block is damaged", () => {
    const whole = exifFor(CAPTURE, PLACE);
    const counts = [...whole.keys()].map(
      (at) =>
        Object.keys(readExif(whole.slice().fill(0x7f, at, at + 1))).length,
    );
    expect(new Set(counts)).toEqual(new Set([0, 6]));
  });
});
