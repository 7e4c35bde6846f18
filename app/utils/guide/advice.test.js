import { adviceFor } from "./advice";

const SURE = [0.05, 0.05, 0.1];

test.each([
  [[-3.1, 0, -1.4], { right: -3, ahead: -1.5 }],
  [[0.1, 0, 7.4], { right: 0, ahead: 7 }],
  [[0.45, 0, 0], { right: 0.5, ahead: 0 }],
])("tells %j as %j", (way, steps) => {
  expect(adviceFor(way, SURE)).toEqual({ kind: "way", steps, height: null });
});

test("gives only left and right where forward and back cannot be told", () => {
  expect(adviceFor([2, 0, -1.5], [0.1, 0.1, 2]).steps).toEqual({
    right: 2,
    ahead: 0,
  });
});

test("says here only if the spot is surely near", () => {
  expect(adviceFor([0.2, 0, -0.2], SURE).kind).toBe("here");
  expect(adviceFor([0.1, 0, 0.6], [0.1, 0.1, 2]).kind).toBe("unsure");
  expect(adviceFor([0, 0, 0.6], [0.1, 0.1, 0.6]).kind).toBe("unsure");
});

test("tells a height, but not one that a tilted phone makes of a long way", () => {
  expect(adviceFor([0, -1.5, 0], SURE)).toMatchObject({
    kind: "here",
    height: "higher",
  });
  expect(adviceFor([1, 1.5, 0], SURE).height).toBe("lower");
  expect(adviceFor([0, 1.5, 8], SURE).height).toBeNull();
});
