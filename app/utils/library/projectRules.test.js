import { validateDetails } from "./projectRules";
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

test("a readout never says -0.0", () => {
  expect([-0.01, -0.06, 12].map(formatTenths)).toEqual(["0.0", "-0.1", "12.0"]);
});
