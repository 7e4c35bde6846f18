import { normalizeDetails, validateDetails } from "./projectRules";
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
  "\u200b",
  "\u200c \u200d\u2060\ufeff",
  "\u200e\u202e\u00ad",
  "\u3164\u115f\uffa0",
  "\ufe0f\u034f\u{e0041}",
  "\u2800\ufffc\u0007\u3000",
])("text that cannot be seen is no name and no note, case %#", (text) => {
  const details = { name: text, note: text };
  expect(validateDetails(details)).toEqual({
    name: "Give the project a name.",
  });
  expect(normalizeDetails(details).note).toBeNull();
});

test.each([
  "👨\u200d👩\u200d👧 🏛\ufe0f",
  "خانه\u200cها",
  "ශ්\u200dරී ලංකා",
  "അവന്\u200d",
  "大\ufa10",
  "Cafe\u0301",
  "?",
])("the name %s stays as typed", (name) => {
  expect(normalizeDetails({ name: ` ${name} `, note: "" }).name).toBe(name);
});

test("a readout never says -0.0", () => {
  expect([-0.01, -0.06, 12].map(formatTenths)).toEqual(["0.0", "-0.1", "12.0"]);
});
