// The phone's Skia and the browser's JavaScript, each drawing the one plan.
import sharp from "sharp";
import phone from "../../../test/fakes/phone";
import { moireOf, PERIODS, spanOf, stripes } from "../../../test/stripes";
import {
  aboutCentre,
  compose,
  fitHomography,
  IDENTITY,
  quarterTurns,
  rotation,
  scaling,
  UNIT_CORNERS,
} from "../../utils/geometry/matrix";
import { planWarp } from "../../utils/geometry/warpPlan";
import { warpTile } from "../../utils/image/warpTile";
import { warpToFile } from "./warp";

async function rgbaOf(bytes) {
  const { data, info } = await sharp(bytes)
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

async function withSkia(bytes, matrix, size) {
  const file = { uri: phone.putInCache("png", bytes) };
  const { uri } = await warpToFile({ file, matrix, size }, "png");
  return rgbaOf(phone.read(uri));
}

/** Copies `box`, between two pictures that each have their own `left` and `top`. */
function copyBox(box, from, to) {
  const startIn = ({ left = 0, top = 0, width }, y) =>
    4 * ((box.top + y - top) * width + box.left - left);
  for (let y = 0; y < box.height; y++) {
    const start = startIn(from, y);
    to.data.set(
      from.data.subarray(start, start + 4 * box.width),
      startIn(to, y),
    );
  }
  return to;
}

async function inJavaScript(bytes, matrix, size) {
  const blank = (box) => ({
    ...box,
    data: new Uint8ClampedArray(4 * box.width * box.height),
  });
  const [whole, result] = [await rgbaOf(bytes), blank(size)];
  for (const tile of planWarp(matrix, whole, size)) {
    const cut = copyBox(tile.source, whole, blank(tile.source));
    copyBox(tile.place, { ...tile.drawn, ...warpTile(cut, tile) }, result);
  }
  return result;
}

const straightening = (...corners) =>
  fitHomography(
    corners.map(([x, y], at) => ({ from: { x, y }, to: UNIT_CORNERS[at] })),
  );
const SLIGHT = straightening([0, 0], [1, 0.01], [0.99, 1], [0, 0.99]);
// Its bottom is shrunk two and a half times as much as its top.
const STEEP = straightening([0.3, 0], [0.7, 0], [1, 1], [0, 1]);
// Long enough for two tiles.
const WIDE = { width: 1200, height: 60 };
const THIRD = { width: 400, height: 20 };

describe.each([
  ["Skia", withSkia],
  ["JavaScript", inJavaScript],
])("in %s", (_, warp) => {
  test.each(PERIODS.map((levels) => [levels.length, levels]))(
    "stripes %i px apart become an even grey at a third of their size, in perspective",
    async (_, levels) => {
      for (const axis of ["x", "y"])
        expect(
          moireOf(await warp(await stripes(WIDE, levels, axis), SLIGHT, THIRD)),
        ).toBe(0);
    },
  );

  test.each([
    [
      "the shrinking differs across the picture",
      STEEP,
      { width: 160, height: 60 },
    ],
    ["only one axis shrinks", SLIGHT, { width: 400, height: 60 }],
    [
      "the picture is turned",
      compose(SLIGHT, quarterTurns(1)),
      { width: 60, height: 400 },
    ],
    ["they shrink to an eleventh", SLIGHT, { width: 109, height: 12 }],
  ])("stripes become an even grey where %s", async (_, matrix, size) => {
    for (const levels of PERIODS)
      expect(
        moireOf(await warp(await stripes(WIDE, levels), matrix, size)),
      ).toBe(0);
  });

  test("an axis that does not shrink stays sharp", async () => {
    const bytes = await stripes(WIDE, [255, 0], "y");
    const size = { ...WIDE, width: 300 };
    expect(spanOf(await warp(bytes, IDENTITY, size))).toEqual({
      least: 0,
      most: 255,
    });
  });

  test("clear parts stay clear, and lend their colour to no edge", async () => {
    const data = Buffer.alloc(4 * 90 * 9).map(
      (_, at) =>
        ((at >> 2) % 90 < 44 ? [0, 255, 0, 0] : [255, 0, 0, 255])[at % 4],
    );
    const raw = { width: 90, height: 9, channels: 4 };
    const bytes = await sharp(data, { raw }).png().toBuffer();
    const result = await warp(bytes, IDENTITY, { width: 30, height: 3 });
    const pixel = (x) => [...result.data.subarray(4 * x, 4 * x + 4)];
    expect([pixel(0)[3], pixel(29)]).toEqual([0, [255, 0, 0, 255]]);
    expect(pixel(14).slice(0, 3)).toEqual([255, 0, 0]);
    expect(pixel(14)[3]).toBeLessThan(128);
  });
});

test.each([1.3, 0.9, 0.4, 0.15])(
  "at %f of the size both draw the same pixels to a level or two, with no seam or gap",
  async (scale) => {
    const raw = { width: 900, height: 60, channels: 3 };
    const waves = Buffer.alloc(3 * raw.width * raw.height).map(
      (_, at) =>
        128 + 100 * Math.sin((at / 3) * scale * (0.3 + (at % 3) * 0.2)),
    );
    const bytes = await sharp(waves, { raw }).png().toBuffer();
    const matrix = compose(
      SLIGHT,
      aboutCentre(compose(rotation(1), scaling(1.05))),
    );
    const size = {
      width: Math.round(900 * scale),
      height: Math.round(60 * scale),
    };
    const [skia, plain] = [
      await withSkia(bytes, matrix, size),
      await inJavaScript(bytes, matrix, size),
    ];
    const errors = skia.data.map((level, at) =>
      Math.abs(level - plain.data[at]),
    );
    expect(errors.reduce((a, b) => Math.max(a, b))).toBeLessThanOrEqual(2);
    expect(plain.data.every((level, at) => at % 4 < 3 || level === 255)).toBe(
      true,
    );
  },
);
