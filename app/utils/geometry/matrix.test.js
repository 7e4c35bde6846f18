import * as fc from "fast-check";
import {
  compose,
  fitAffine,
  fitHomography,
  fitSimilarity,
  fitTranslation,
  invert,
  rotation,
  scaling,
  similarity,
  transformPoint,
  translation,
} from "./matrix";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const points = fc.record({ x: between(0, 4000), y: between(0, 3000) });
const translations = points.map(({ x, y }) => translation(x, y));
const similarities = fc
  .record({
    from: points,
    to: points,
    factor: between(0.2, 5),
    turnDeg: between(-180, 180),
  })
  .map(similarity);
const affines = fc
  .tuple(similarities, between(0.5, 2), fc.constantFrom(1, -1))
  .map(([matrix, stretch, flip]) => compose(matrix, scaling(stretch, flip)));
const homographies = fc
  .tuple(between(-8e-5, 8e-5), between(-8e-5, 8e-5), affines)
  .map(([g, h, matrix]) => compose([1, 0, 0, 0, 1, 0, g, h, 1], matrix));

const SPREAD = [
  { x: 200, y: 300 },
  { x: 3700, y: 100 },
  { x: 3500, y: 2800 },
  { x: 400, y: 2500 },
  { x: 1500, y: 1700 },
];
const pairsOf = (matrix, sources) =>
  sources.map((from) => ({ from, to: transformPoint(matrix, from) }));
const expectSamePoint = (a, b) =>
  expect(Math.hypot(a.x - b.x, a.y - b.y)).toBeLessThan(1e-4);

test("a positive rotation is clockwise on the screen", () =>
  expectSamePoint(transformPoint(rotation(90), { x: 1, y: 0 }), {
    x: 0,
    y: 1,
  }));

test("compose does its steps from first to last", () =>
  fc.assert(
    fc.property(homographies, affines, points, (first, second, point) =>
      expectSamePoint(
        transformPoint(compose(first, second), point),
        transformPoint(second, transformPoint(first, point)),
      ),
    ),
  ));

test("the inverse carries every point back", () =>
  fc.assert(
    fc.property(homographies, points, (matrix, point) =>
      expectSamePoint(
        transformPoint(invert(matrix), transformPoint(matrix, point)),
        point,
      ),
    ),
  ));

describe.each([
  ["translation", fitTranslation, translations, 1],
  ["similarity", fitSimilarity, similarities, 2],
  ["affine transform", fitAffine, affines, 3],
  ["homography", fitHomography, homographies, 4],
])("fitting a %s", (_, fit, matrices, needed) => {
  test("finds it again from enough pairs, and ignores one of no weight", () =>
    fc.assert(
      fc.property(
        matrices,
        fc.integer({ min: needed, max: SPREAD.length }),
        points,
        (matrix, count, point) => {
          const found = fit([
            ...pairsOf(matrix, SPREAD.slice(0, count)),
            { from: point, to: SPREAD[0], weight: 0 },
          ]);
          expectSamePoint(
            transformPoint(found, point),
            transformPoint(matrix, point),
          );
        },
      ),
    ));

  test("gives null from too few", () =>
    fc.assert(
      fc.property(matrices, (matrix) => {
        expect(fit(pairsOf(matrix, SPREAD.slice(0, needed - 1)))).toBeNull();
      }),
    ));
});

test("points on one line settle no affine transform and no homography", () => {
  const line = [1, 2, 3, 5, 8].map((at) => ({ x: at, y: 2 * at + 1 }));
  expect(fitAffine(pairsOf(rotation(10), line))).toBeNull();
  expect(fitHomography(pairsOf(rotation(10), line))).toBeNull();
});
