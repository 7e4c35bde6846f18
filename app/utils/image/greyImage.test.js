import { boxBlur, gaussianBlur, gradients, resize } from "./greyImage";

const drawn = (width, height, greyAt) => ({
  data: Float32Array.from({ length: width * height }, (_, at) =>
    greyAt((at % width) + 0.5, Math.floor(at / width) + 0.5),
  ),
  width,
  height,
});
const pixel = ({ data, width }, x, y) => data[y * width + x];

const ramp = drawn(40, 30, (x, y) => 3 * x + 4 * y);
const spot = drawn(21, 15, (x, y) => (x === 10.5 && y === 7.5 ? 900 : 0));

test("resizing keeps everything in its place", () => {
  expect(pixel(resize(ramp, 20, 10), 7, 4)).toBeCloseTo(3 * 15 + 4 * 13.5);
  const region = { left: 10, top: 6, right: 30, bottom: 26 };
  expect(pixel(resize(ramp, 10, 10, region), 0, 9)).toBeCloseTo(
    3 * 11 + 4 * 25,
  );
});

test("shrinking averages stripes that are too fine to keep", () => {
  const stripes = drawn(60, 4, (x) => (x % 2 < 1 ? 0 : 200));
  expect(Math.abs(pixel(resize(stripes, 13, 1), 5, 0) - 100)).toBeLessThan(5);
});

test("the blurs spread a spot by their own shapes", () => {
  const boxed = boxBlur(spot, 1);
  expect([8, 9, 10, 11, 12].map((x) => pixel(boxed, x, 6))).toEqual([
    0, 100, 100, 100, 0,
  ]);
  const soft = gaussianBlur(spot, 2);
  expect(pixel(soft, 12, 7) / pixel(soft, 10, 7)).toBeCloseTo(Math.exp(-0.5));
  expect(pixel(soft, 10, 5)).toBeCloseTo(pixel(soft, 12, 7));
});

test.each([
  [1, 1],
  [9, 2],
])("a flat %i×%i image stays flat up to its edges", (width, height) => {
  const flat = drawn(width, height, () => 80);
  for (const { data } of [
    resize(flat, 3, 5),
    gaussianBlur(flat, 3),
    boxBlur(flat, 4),
  ])
    data.forEach((grey) => expect(grey).toBeCloseTo(80));
});

test("gradients are in grey levels a pixel", () => {
  const { dx, dy, magnitude } = gradients(ramp);
  for (const at of [41, 40 * 28 + 38])
    expect([dx[at], dy[at], magnitude[at]]).toEqual([3, 4, 5]);
  expect(magnitude[40]).toBe(0);
});
