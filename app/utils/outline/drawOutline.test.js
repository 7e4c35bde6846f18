import * as fc from "fast-check";
import {
  cutFrom,
  greyPicture,
  housePrint,
  measureOutline,
  noise,
  PRINTINGS,
} from "../../../test/prints";
import { runInBackground } from "../../services/background/runInBackground";
import { drawOutline, outlineSourceSide } from "./drawOutline";
import { DRAWINGS } from "./sheet";

// As a phone runs it, which proves that all of it is worklets.
async function draw(grey, drawing = DRAWINGS[0]) {
  const sheet = await runInBackground("drawOutline", grey);
  return sheet && cutFrom(sheet, drawing);
}

function rowOf({ data, width, height }, down) {
  const start = Math.floor(down * height) * width;
  return Array.from({ length: width }, (_, x) => {
    const [red, green, , alpha] = data.subarray(4 * (start + x));
    if (alpha === 0) return " ";
    if (alpha === 255 && red + green === 0) return "#";
    return alpha === 255 && red + green > 480 ? "o" : ".";
  }).join("");
}

const shareOf = (row, pattern) => row.match(pattern).length / row.length;

// A speck or a dot that touches an edge moves the print's own edge.
const RAGGED = ["dusty", "in coarse halftone"];

test.each(Object.keys(PRINTINGS))(
  "a print that is %s gives the roof, windows and skyline in place, and nothing else",
  async (printing) => {
    const found = measureOutline(await draw(await housePrint(printing)));
    expect(found.drawn).toBeGreaterThan(0.98);
    expect(found.stray).toBeLessThan(0.01);
    expect(found.meanError).toBeLessThan(0.4);
    expect(found.worstError).toBeLessThan(RAGGED.includes(printing) ? 2 : 1);
  },
);

test.each(DRAWINGS)(
  "at a size of $size, a line is as wide as ever, bright with a dark edge on each side, and all else is clear",
  async (drawing) => {
    const outline = await draw(
      greyPicture(400, 200, (x) => (x < 100 ? 40 : 200)),
      drawing,
    );
    const row = rowOf(outline, 0.5);
    expect(row).toMatch(/^ +\.?#+\.?o{3,5}\.?#+\.? +$/);
    expect(Math.abs(row.indexOf("o") + 2 - row.length / 4)).toBeLessThan(2);
  },
);

test.each([
  [8, 6],
  [90, 60],
  [720, 40],
  [40, 720],
])(
  "a picture of %i × %i keeps its shape, and its edge in place",
  async (width, height) => {
    const outline = await draw(
      greyPicture(width, height, (x) => (x < width / 2 ? 40 : 200)),
    );
    expect(outline.width / outline.height).toBeCloseTo(width / height);
    const row = rowOf(outline, 0.5);
    const middle = (row.indexOf("o") + row.lastIndexOf("o") + 1) / 2;
    expect(Math.abs(middle - row.length / 2)).toBeLessThanOrEqual(1);
  },
);

test("a ragged skyline is drawn from end to end", async () => {
  const leaf = (x, y) => noise(x >> 1, y >> 1);
  const outline = await draw(
    greyPicture(720, 200, (x, y) =>
      y > 100 + 5 * leaf(y, x) ? 80 + 60 * leaf(x, y) : 220,
    ),
  );
  const rows = Array.from({ length: 30 }, (_, at) =>
    rowOf(outline, (185 + at) / 400),
  );
  const crossed = [...rows[0]].filter((_, x) =>
    rows.some((row) => row[x] === "o"),
  );
  expect(crossed.length / outline.width).toBeGreaterThan(0.95);
});

test.each(DRAWINGS)(
  "at a size of $size, the scene still shows through a picture that is all edges",
  async (drawing) => {
    const outline = await draw(
      greyPicture(720, 200, (x) => (x % 24 < 12 ? 40 : 200)),
      drawing,
    );
    expect(shareOf(rowOf(outline, 0.5), / /g)).toBeGreaterThan(2 / 3);
  },
);

test.each([
  ["blank", () => 128],
  ["a smooth sky", (_, y) => 150 + y / 30],
  ["grain", (x, y) => 128 + 40 * noise(x, y)],
])("a picture that is only %s has no outline", async (_, levelAt) => {
  expect(await draw(greyPicture(400, 300, levelAt))).toBeNull();
});

test("a sliver of any size gives whole pixels or none", () => {
  const length = fc.constantFrom(1, 2, 3, 5, 9, 720);
  return fc.assert(
    fc.asyncProperty(
      length,
      fc.constantFrom(1, 2, 3, 5, 9),
      fc.boolean(),
      async (long, short, isWide) => {
        const [width, height] = isWide ? [long, short] : [short, long];
        const outline = await draw(
          greyPicture(
            width,
            height,
            (x, y) => 128 + 127 * noise(x >> 2, y >> 2),
          ),
        );
        if (outline)
          expect(outline.data).toHaveLength(4 * outline.width * outline.height);
      },
    ),
    {
      numRuns: 10,
      examples: [
        [1, 1, true],
        [720, 1, true],
        [720, 1, false],
      ],
    },
  );
});

test("it stops once it is cancelled", async () => {
  const halves = greyPicture(400, 40, (x) => (x < 200 ? 40 : 200));
  expect(drawOutline(halves, () => false)).not.toBeNull();
  expect(drawOutline(halves, () => true)).toBeNull();
});

test.each([
  [4000, 3000, 720],
  [300, 4000, 720],
  [3000, 3000, 624],
])("a photo of %i × %i is read at %i px", (width, height, side) => {
  expect(outlineSourceSide({ width, height })).toBe(side);
});
