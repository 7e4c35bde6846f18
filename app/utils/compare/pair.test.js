import * as fc from "fast-check";
import { captureWith, CORNERS } from "../../../test/captures";
import {
  areaScaleAt,
  compose,
  distance,
  IDENTITY,
  invert,
  transformPoint,
} from "../geometry/matrix";
import { MAX_EXPORT_PIXELS, pairOf } from "./pair";
import { autoRegistration, snapshotMatrix } from "./registration";

const between = (min, max) =>
  fc.integer({ min: 0, max: 1000 }).map((n) => min + ((max - min) * n) / 1000);

const matchedCapture = fc
  .tuple(
    fc.record({
      scale: between(0.2, 4),
      rotationDeg: between(-180, 180),
      offsetX: between(-0.2, 0.2),
      offsetY: between(-0.2, 0.2),
      flipH: fc.boolean(),
      flipV: fc.boolean(),
    }),
    between(-0.08, 0.08),
    between(-0.08, 0.08),
  )
  .map(([placement, tiltX, tiltY]) => {
    const tilt = [1, 0, 0, 0, 1, 0, tiltX, tiltY, 1];
    const matrix = compose(snapshotMatrix(captureWith(placement)), tilt);
    return captureWith(placement, {
      registration: autoRegistration({ matrix }),
    });
  });

test("both sides are full, in register and of one size; Then is straight and undistorted, and Now is never mirrored", () => {
  fc.assert(
    fc.property(matchedCapture, (capture) => {
      const { then, now, overlaps } = pairOf(capture);
      expect([overlaps, then.size]).toEqual([true, now.size]);
      for (const corner of CORNERS) {
        const [inOld, inShot] = [then, now].map(({ matrix }) =>
          transformPoint(invert(matrix), corner),
        );
        for (const value of [inOld.x, inOld.y, inShot.x, inShot.y])
          expect(Math.abs(value - 0.5)).toBeLessThan(0.5 + 1e-9);
        expect(
          distance(transformPoint(capture.registration.matrix, inOld), inShot),
        ).toBeLessThan(1e-9);
      }
      const [a, b, , c, d, , ...depth] = then.matrix.map(Math.abs);
      expect([a * b, c * d, depth[0], depth[1]]).toEqual([0, 0, 0, 0]);
      const { width, height } = then.size;
      expect(
        (a * width + c * height) / 1200 / ((b * width + d * height) / 900),
      ).toBeCloseTo(1, 2);
      const { flipH, flipV } = capture.alignmentSnapshot;
      expect(
        [then, now].map(({ matrix }) => areaScaleAt(matrix, CORNERS[0]) < 0),
      ).toEqual([flipH !== flipV, false]);
    }),
    { numRuns: 60 },
  );
});

test.each([
  ["all of the shot", {}, {}, [4000, 3000]],
  [
    "the shot's own pixels under a small photo",
    { scale: 0.5 },
    {},
    [2000, 1500],
  ],
  ["the shot, under a large photo", { scale: 3 }, {}, [4000, 3000]],
  [
    "upright after a quarter turn",
    { rotationDeg: 90, scale: 0.75 },
    {},
    [2250, 3000],
  ],
  ["capped", {}, { width: 8064, height: 6048 }, [5774, 4330]],
])("the size is %s", (_, placement, fields, [width, height]) => {
  expect(pairOf(captureWith(placement, fields)).now.size).toEqual({
    width,
    height,
  });
  expect(width * height).toBeLessThan(MAX_EXPORT_PIXELS * 1.001);
});

test("a registration that is not in use changes nothing", () => {
  const matrix = [0.9, 0, 0, 0, 0.9, 0, 0, 0, 1];
  const registration = { ...autoRegistration({ matrix }), inUse: false };
  expect(pairOf(captureWith({}, { registration }))).toEqual(
    pairOf(captureWith()),
  );
});

test.each([0.9, 1.5])(
  "an old photo %s frames aside is shown whole, beside the whole shot",
  (offsetX) => {
    const { then, now, overlaps } = pairOf(captureWith({ offsetX }));
    expect([overlaps, then.size, now.size, now.matrix]).toEqual([
      false,
      { width: 1200, height: 900 },
      { width: 4000, height: 3000 },
      IDENTITY,
    ]);
  },
);
