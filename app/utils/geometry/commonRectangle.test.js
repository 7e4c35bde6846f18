import { commonRectangle } from "./commonRectangle";
import { CENTRE, IDENTITY, similarity, translation } from "./matrix";

const near = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      expect.closeTo(value, 6),
    ]),
  );
const about = (motion) => similarity({ from: CENTRE, to: CENTRE, ...motion });

test.each([
  ["itself", IDENTITY, [0, 0, 1, 1]],
  ["a larger one", about({ factor: 0.4, turnDeg: 20 }), [0, 0, 1, 1]],
  ["a shifted one", translation(-0.2, 0.1), [0.2, 0, 0.8, 0.9]],
  ["a sliver of one", translation(0.99, 0), [0, 0, 0.01, 1]],
  [
    "a diamond inside it",
    about({ factor: Math.SQRT2, turnDeg: 45 }),
    [0.25, 0.25, 0.5, 0.5],
  ],
])("a square and %s", (_, matrix, [left, top, width, height]) => {
  expect(commonRectangle([IDENTITY, matrix])).toEqual(
    near({ left, top, width, height }),
  );
});

test("pictures that do not meet have nothing in common", () => {
  expect(commonRectangle([IDENTITY, translation(2, 0)])).toMatchObject({
    width: 0,
    height: 0,
  });
});
