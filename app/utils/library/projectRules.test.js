import { validateDetails } from "./projectRules";
import { sharedFileName } from "../fileNames";
import { formatTenths } from "../text";

test.each([
  [" ", "", ["name"]],
  [` ${"a".repeat(60)} `, "n".repeat(500), []],
  ["a".repeat(61), "n".repeat(501), ["name", "note"]],
  ["𠮷".repeat(60), "🏛".repeat(500), []],
  ["e\u0301".repeat(60), "", []],
  ["القاهرة ١٩٢٠", "", []],
])("name and note rules, case %#", (name, note, fields) => {
  expect(Object.keys(validateDetails({ name, note }))).toEqual(fields);
});

test.each([
  ["Kőhegy #3 100%", "Kőhegy #3 100% "],
  ["../../a\\b:c\n", "a b c "],
  ["???", ""],
  ["𠮷".repeat(60), `${"𠮷".repeat(50)} `],
])("%j stays text in a file name", (name, start) => {
  const fileName = sharedFileName(
    name,
    "2026-01-15T17:00:00.000Z",
    " then and now.jpg",
  );
  expect(fileName).toBe(`${start}2026-01-15 13.30.00 then and now.jpg`);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test("a readout never says -0.0", () => {
  expect([-0.01, -0.06, 12].map(formatTenths)).toEqual(["0.0", "-0.1", "12.0"]);
});
