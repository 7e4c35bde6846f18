import { grained, paint, town } from "../../../test/scenes";
import { sharpnessOf } from "./sharpness";

const SIZE = { width: 384, height: 288 };
const LENGTH = 6;

/** As a phone that moved `LENGTH` pixels that way would take it. */
const shaken = (picture, [across, down]) =>
  paint(picture, (x, y, at) => {
    let sum = 0;
    for (let step = 0; step < LENGTH; step++)
      sum += picture.data[at + step * (down * SIZE.width + across)] ?? 0;
    return sum / LENGTH;
  });

test.each([1, 2, 3, 4])("tells a shaken town %i, and not a dim one", (seed) => {
  const picture = town(seed, SIZE);
  const measure = (each) => sharpnessOf(grained(each, seed, 2));
  const dim = paint(picture, (x, y, at) => picture.data[at] / 3);
  expect(measure(picture)).toBeGreaterThan(0.6);
  expect(measure(dim)).toBeGreaterThan(0.6);
  for (const way of [
    [1, 0],
    [0, 1],
    [-1, 1],
  ])
    expect(measure(shaken(picture, way))).toBeLessThan(0.3);
});

test("gives a blank picture none", () => {
  expect(sharpnessOf(paint(SIZE, () => 90))).toBe(0);
});
