import * as fc from "fast-check";
import { captureFileName, exportFileName, sideFileName } from "./fileNames";

const capture = { takenAt: "2026-01-15T17:00:07.000Z", fileUri: "a/b.mov" };
const SIDE = { file: "a.jpg", matrix: [1, 0], size: { width: 4, height: 3 } };
const PAIR = { then: SIDE, now: SIDE };

test.each([
  ["Kőhegy #3 100%", "Kőhegy #3 100% "],
  ["St Mary's, ~1900!", "St Mary’s, 1900 "],
  ["../../a\\b:c\n", "a b c "],
  ["???", ""],
  ["a".repeat(60), `${"a".repeat(60)} `],
  [`${"𠮷".repeat(59)}2`, `${"𠮷".repeat(24)}…${"𠮷".repeat(24)}2 `],
])("%j stays text in a file name", (name, start) => {
  expect([
    captureFileName(name, capture),
    exportFileName(name, capture, "then"),
  ]).toEqual([
    `${start}2026-01-15 13.30.07.mov`,
    `${start}2026-01-15 13.30.07 then.jpg`,
  ]);
});

test("any name fits a file system's 255 bytes", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "grapheme", minLength: 40, maxLength: 60 }),
      (name) =>
        Buffer.byteLength(sideFileName(name, capture, PAIR, "then")) <= 255,
    ),
  );
});

test("two sides share a name only if they are of one take, cut and fitted one way", () => {
  const nameOf = (change, take = capture) =>
    sideFileName("Chapel", take, { ...PAIR, ...change }, "now");
  const names = [
    nameOf(),
    nameOf({ then: { ...SIDE, matrix: [1, 0.001] } }),
    nameOf({ now: { ...SIDE, matrix: [1, 0.001] } }),
    nameOf({ now: { ...SIDE, size: { width: 4, height: 2 } } }),
    nameOf({}, { ...capture, id: "of the same second" }),
  ];
  expect(new Set(names).size).toBe(names.length);
  expect(names[0]).toMatch(
    /^Chapel 2026-01-15 13.30.07 pair-[\da-f]{6} now.jpg$/,
  );
  expect(nameOf({ now: { ...SIDE, file: "with a position.jpg" } })).toBe(
    names[0],
  );
});
