import { captureWith } from "../../../test/captures";
import { IDENTITY, translation } from "../geometry/matrix";
import { bestTakeOf } from "./bestTake";
import { autoRegistration, registrationWithPins } from "./registration";

const takeWith = (fit, misfit, sharpness = 0.6, matrix = IDENTITY) =>
  captureWith(
    {},
    {
      kind: "photo",
      registration: autoRegistration(
        fit === "none" ? null : { matrix, verdict: { fit, misfit, sharpness } },
      ),
    },
  );

const bestAmong = (takes, overlayUri = "old.jpg") =>
  takes.indexOf(bestTakeOf({ overlayUri, trims: {} }, takes));

test.each([
  ["the closer of two whole fits", 1, ["whole", 5], ["whole", 1]],
  ["a whole fit before any other", 1, ["sparse", 0], ["whole", 7], ["none"]],
  ["the nearer of two wrong spots", 0, ["parallax", 12], ["parallax", 40]],
  ["the only one that was found", 1, ["none"], ["sparse", 1]],
  ["not a blurred one", 1, ["whole", 0, 0.22], ["parallax", 30]],
  ["nor one far softer than another", 1, ["whole", 0, 0.4], ["whole", 3, 0.7]],
  ["none if all are blurred", -1, ["whole", 0, 0.2], ["whole", 1, 0.25]],
  ["none if the spot cannot be told", -1, ["sparse", 0], ["parallax", 9]],
  ["none of one take", -1, ["whole", 0]],
  [
    "not one that cuts off a third of the old photo",
    1,
    ["whole", 0, 0.6, translation(0.33, 0)],
    ["whole", 4],
  ],
])("marks %s", (name, best, ...takes) => {
  expect(bestAmong(takes.map((each) => takeWith(...each)))).toBe(best);
});

test("keeps the mark on a take that gets a pin", () => {
  const take = takeWith("whole", 1);
  const pin = { from: { x: 0.5, y: 0.5 }, to: { x: 0.51, y: 0.5 } };
  const pinned = { ...take, registration: registrationWithPins(take, [pin]) };
  expect(bestAmong([takeWith("whole", 5), pinned])).toBe(1);
});

test("leaves out takes of an old photo that was replaced", () => {
  const takes = [takeWith("whole", 1), takeWith("whole", 2)];
  expect(bestAmong(takes, "new.jpg")).toBe(-1);
});
