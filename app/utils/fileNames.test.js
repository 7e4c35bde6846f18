import * as fc from "fast-check";
import { captureFileName, exportFileName } from "./fileNames";

const capture = { takenAt: "2026-01-15T17:00:07.000Z", fileUri: "a/b.mov" };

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
        Buffer.byteLength(exportFileName(name, capture, "side-by-side")) <= 255,
    ),
  );
});
