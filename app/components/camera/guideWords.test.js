import { stepsIn } from "../../../e2e/rig/guideWords";
import { guideWords } from "./guideWords";

test.each([
  [{ right: -3, ahead: -1.5 }, "3 steps left, 1½ back"],
  [{ right: 0.5, ahead: 12 }, "½ step right, 12 forward"],
  [{ right: 1, ahead: 0 }, "1 step right"],
  [{ right: -0, ahead: -2.5 }, "2½ steps back"],
])("%j is “%s”, which a walker reads back", (steps, words) => {
  expect(guideWords({ kind: "way", steps }).headline).toBe(words);
  expect(stepsIn(words)).toEqual({ ...steps, right: steps.right + 0 });
});

test.each([
  [{ kind: "way", steps: { right: 1 }, height: "lower" }, /was lower/],
  [{ kind: "here", height: "higher" }, /was higher/],
  [{ kind: "here", isFlat: true }, /any spot nearby/],
  [{ kind: "here", framing: { fault: "aside", aim: ["up"] } }, /aim up/],
  [{ kind: "here", height: null, framing: null }, /Take the shot/],
])("%j adds %s", (advice, detail) => {
  expect(guideWords(advice).detail).toMatch(detail);
});
