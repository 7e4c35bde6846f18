import * as fc from "fast-check";
import { captureWith, CORNERS } from "../../../test/captures";
import {
  areaScaleAt,
  compose,
  distance,
  invert,
  transformPoint,
} from "../geometry/matrix";
import { MAX_EXPORT_PIXELS, pairOf, seriesPixelsOf } from "./pair";
import {
  autoRegistration,
  registrationWithPins,
  snapshotMatrix,
} from "./registration";

const between = (min, max) =>
  fc.integer({ min: 0, max: 1000 }).map((n) => min + ((max - min) * n) / 1000);

/** A side's corners, in fractions of its file. */
const partShown = ({ matrix }) =>
  CORNERS.map((corner) => transformPoint(invert(matrix), corner));

const expectPoints = (found, wanted) =>
  found.forEach((point, at) =>
    expect(distance(point, wanted[at])).toBeLessThan(1e-6),
  );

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
  "an old photo %s frames aside is shown whole beside the whole shot, at one size",
  (offsetX) => {
    const overlay = { uri: "old.jpg", width: 1800, height: 900 };
    const { then, now, overlaps } = pairOf(captureWith({ offsetX, overlay }));
    const size = { width: 6000, height: 3000 };
    expect([overlaps, then.size, now.size]).toEqual([false, size, size]);
    expectPoints(partShown(then), CORNERS);
    expectPoints(
      [CORNERS[0], CORNERS[2]].map((each) => transformPoint(now.matrix, each)),
      [
        { x: 1 / 6, y: 0 },
        { x: 5 / 6, y: 1 },
      ],
    );
  },
);

describe("with a trim", () => {
  const trim = {
    corners: [
      { x: 0.2, y: 0.1 },
      { x: 0.85, y: 0.2 },
      { x: 0.8, y: 0.75 },
      { x: 0.1, y: 0.8 },
    ],
    aspect: 1.5,
  };
  const turned = {
    corners: [3, 0, 1, 2].map((at) => trim.corners[at]),
    aspect: 1 / 1.5,
  };
  const takeOf = (take, placement) =>
    captureWith({ trim, ...placement }, { kind: "photo", take, trim });

  test("every take that covers it has its framing and shape, from the untrimmed file", () => {
    const placement = fc.record({
      scale: between(0.4, 0.75),
      rotationDeg: between(-8, 8),
      offsetX: between(-0.05, 0.05),
      trim: fc.constantFrom(null, trim),
    });
    fc.assert(
      fc.property(placement, (each) => {
        const { then, now } = pairOf(takeOf(1, each));
        expect([then.file, then.size]).toEqual(["old.jpg", now.size]);
        expectPoints(partShown(then), trim.corners);
        expect(now.size.width / now.size.height).toBeCloseTo(1.5, 2);
      }),
    );
  });

  test("a take keeps its place on the shot, whatever becomes of the trim that it was shot with", () => {
    const capture = takeOf(1, { scale: 0.6, rotationDeg: 3 });
    const inShot = partShown(pairOf(capture).now);
    for (const later of [null, turned]) {
      const { then, now } = pairOf({ ...capture, trim: later });
      const toShot = compose(then.matrix, invert(now.matrix));
      expectPoints(
        trim.corners.map((corner) => transformPoint(toShot, corner)),
        inShot,
      );
    }
  });

  test.each([false, true])(
    "a quarter turn of it leaves an earlier take upright (flipped: %s)",
    (flipH) => {
      const capture = takeOf(1, { scale: 0.6, flipH });
      expectPoints(
        partShown(pairOf({ ...capture, trim: turned }).now),
        partShown(pairOf(capture).now),
      );
    },
  );

  test("a take that misses it by a hair keeps its shape and middle, and has no gap", () => {
    const { then, now } = pairOf(takeOf(1, { offsetX: 0.01 }));
    expect(now.size.width / now.size.height).toBeCloseTo(1.5, 3);
    const toTrimmed = pairOf(takeOf(1, {})).then.matrix;
    const [first, , third] = partShown(then).map((corner) =>
      transformPoint(toTrimmed, corner),
    );
    expectPoints(
      [first, third],
      [
        { x: 0, y: 0.005 },
        { x: 0.99, y: 0.995 },
      ],
    );
    expect(partShown(now)[2].x).toBeCloseTo(1, 6);
  });

  test("a series has the size of its first take, unless that is far coarser or was cut", () => {
    const takes = [
      { scale: 1.5 },
      { scale: 0.4 },
      { scale: 0.8 },
      { scale: 0.9 },
      { scale: 1, offsetX: 0.01 },
    ].map((placement, at) => takeOf(at + 1, placement));
    const widths = takes.map((capture) => {
      const seriesPixels = seriesPixelsOf(capture, [...takes].reverse());
      return pairOf({ ...capture, seriesPixels }).now.size.width;
    });
    expect(widths).toEqual([4000, 1600, 3200, 3200, 3200]);
  });

  test("two pins turn the trimmed picture without bending it", () => {
    const capture = takeOf(1, { scale: 0.6 });
    const pins = [
      { from: trim.corners[0], to: { x: 0.2, y: 0.2 } },
      { from: trim.corners[1], to: { x: 0.8, y: 0.3 } },
    ];
    const registration = registrationWithPins(capture, pins);
    const [a, b, c, d] = partShown(
      pairOf({ ...capture, registration }).now,
    ).map(({ x, y }) => ({ x: 4 * x, y: 3 * y }));
    expect(distance(a, c)).toBeCloseTo(distance(b, d), 6);
    expect(distance(a, b) / distance(a, d)).toBeCloseTo(1.5, 6);
  });
});
