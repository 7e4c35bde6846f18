import * as fc from "fast-check";
import { project } from "../../../e2e/rig/postcard";
import { quantileOf } from "../numbers";
import { newAlignment, overlayMatrix } from "./alignment";
import { compose, distance, transformPoint, UNIT_CORNERS } from "./matrix";
import { retrimmedAlignment } from "./retrim";
import { cornerSines, tiltOf, trimmedSize, trimming } from "./trim";
import { moveCorner, trimAt, turnCorners } from "./trimCorners";
import { trueAspect } from "./trueAspect";

const WHOLE = { width: 1600, height: 1200 };
const between = (min, max) =>
  fc.integer({ min: 0, max: 1000 }).map((n) => min + ((max - min) * n) / 1000);
const SEEDED = { numRuns: 150, seed: 1, unbiased: true };

/** The corners of a print of that `aspect`, each off by `slips` in long sides. */
function cornersSeen({ aspect, lens, slips = [], ...angles }) {
  const focal = lens * WHOLE.width;
  const [width, height] = [900 * Math.sqrt(aspect), 900 / Math.sqrt(aspect)];
  return UNIT_CORNERS.map(({ x, y }, at) => {
    const [across, down] = project(
      { focal, distance: focal * 1.2, ...angles },
      (x - 0.45) * width,
      (y - 0.54) * height,
    ).map((each, n) => each + (slips[2 * at + n] ?? 0) * WHOLE.width);
    return { x: 0.5 + across / WHOLE.width, y: 0.5 + down / WHOLE.height };
  });
}

describe("the true aspect", () => {
  const anyCamera = {
    aspect: between(0.6, 1.8),
    lens: between(0.6, 2),
    pitch: between(-35, 35),
    yaw: between(-35, 35),
    roll: between(-20, 20),
    slips: fc.array(between(-0.003, 0.003), { minLength: 8, maxLength: 8 }),
  };
  const none = fc.constant(0);

  test.each([
    ["any lens, from any side", {}, 0.012, 0.09],
    ["a phone's main lens", { lens: between(0.7, 0.85) }, 0.01, 0.04],
    [
      "two parallel sides",
      { lens: between(0.7, 0.85), yaw: none },
      0.012,
      0.07,
    ],
    ["exact corners", { slips: fc.constant([]) }, 0.002, 0.04],
    ["a skewed scan", { pitch: none, yaw: none }, 0.005, 0.012],
  ])("is found, though fingers slip: %s", (_, change, median, nineteenth) => {
    const errors = fc
      .sample(fc.record({ ...anyCamera, ...change }), SEEDED)
      .map((view) => trueAspect(cornersSeen(view), WHOLE) / view.aspect)
      .map((ratio) => Math.abs(ratio - 1));
    expect(quantileOf(errors, 0.5)).toBeLessThan(median);
    expect(quantileOf(errors, 0.95)).toBeLessThan(nineteenth);
  });

  test("is exact for a skewed scan, and for a quarter turn", () => {
    const scan = { aspect: 1.55, lens: 1, pitch: 0, yaw: 0, roll: 6 };
    expect(trueAspect(cornersSeen(scan), WHOLE)).toBeCloseTo(1.55, 9);
    const turned = trimAt(turnCorners(UNIT_CORNERS), WHOLE);
    const { width, height } = trimmedSize(WHOLE, turned);
    expect([width, height, tiltOf(WHOLE, turned)].map(Math.round)).toEqual([
      1200, 1600, -90,
    ]);
  });
});

describe("a corner", () => {
  test("never leaves the photo, crosses over or collapses the trim, whose shape stays sane", () => {
    const point = fc.record({ x: between(-0.3, 1.3), y: between(-0.3, 1.3) });
    const drags = fc.array(fc.tuple(fc.nat(3), point), { maxLength: 12 });
    fc.assert(
      fc.property(drags, (moves) => {
        const corners = moves.reduce(
          (now, [index, to]) => moveCorner(now, index, to),
          UNIT_CORNERS,
        );
        expect(Math.min(...cornerSines(corners))).toBeGreaterThan(0.3);
        corners.forEach(({ x, y }, at) => {
          expect(Math.min(x, y, 1 - x, 1 - y)).toBeGreaterThanOrEqual(0);
          expect(distance({ x, y }, corners.at(at - 1))).toBeGreaterThan(0.05);
        });
        expect(Math.abs(Math.log(trueAspect(corners, WHOLE)))).toBeLessThan(4);
      }),
      { numRuns: 40 },
    );
  });

  test("goes exactly where it may, and four quarter turns are no trim", () => {
    const to = { x: 0.123, y: 0.234 };
    expect(moveCorner(UNIT_CORNERS, 0, to)[0]).toEqual(to);
    expect(trimAt([1, 2, 3, 4].reduce(turnCorners, UNIT_CORNERS), WHOLE)).toBe(
      null,
    );
  });
});

describe("a change of trim", () => {
  const alignments = fc
    .record({
      scale: between(0.5, 3),
      rotationDeg: between(-180, 180),
      offsetX: between(-0.3, 0.3),
      offsetY: between(-0.3, 0.3),
      flipH: fc.boolean(),
      flipV: fc.boolean(),
      orientation: fc.constantFrom("portrait", "landscape"),
    })
    .map((placement) => ({ ...newAlignment("project", "off"), ...placement }));
  const trimOf = (angles, turns) =>
    trimAt(
      Array.from({ length: turns }).reduce(
        turnCorners,
        cornersSeen({ aspect: 1.5, lens: 0.8, pitch: 0, yaw: 0, ...angles }),
      ),
      WHOLE,
    );
  /** How far the spots of `trim` are from where they lay, at worst, in fractions of the frame. */
  function drift({ corners }, ...states) {
    const [before, after] = states.map(([alignment, trim]) =>
      compose(
        trimming(trim),
        overlayMatrix(
          alignment,
          trimmedSize(WHOLE, trim),
          alignment.orientation,
        ),
      ),
    );
    return Math.max(
      ...corners.map((spot) =>
        distance(transformPoint(before, spot), transformPoint(after, spot)),
      ),
    );
  }

  test("leaves a scan exactly where it lay, however flipped and turned, and so does undoing it", () => {
    fc.assert(
      fc.property(alignments, fc.nat(3), (alignment, turns) => {
        const trim = trimOf({ roll: 9 }, turns);
        const after = retrimmedAlignment(alignment, WHOLE, null, trim);
        const undone = retrimmedAlignment(after, WHOLE, trim, null);
        for (const state of [
          [after, trim],
          [undone, null],
        ])
          expect(drift(trim, [alignment, null], state)).toBeLessThan(1e-6);
      }),
    );
  });

  test("in perspective comes back to nearly the same place when undone", () => {
    fc.assert(
      fc.property(alignments, fc.nat(3), (alignment, turns) => {
        const trim = trimOf({ pitch: 15, yaw: -10, roll: 4 }, turns);
        const after = retrimmedAlignment(alignment, WHOLE, null, trim);
        const undone = retrimmedAlignment(after, WHOLE, trim, null);
        expect(drift(trim, [alignment, null], [undone, null])).toBeLessThan(
          0.005 * alignment.scale,
        );
      }),
    );
  });

  test("to another picture on the page starts afresh", () => {
    const [left, right] = [0, 0.6].map((start) =>
      trimAt(
        UNIT_CORNERS.map(({ x, y }) => ({ x: start + 0.4 * x, y })),
        WHOLE,
      ),
    );
    const fresh = newAlignment("project", "off");
    expect(
      retrimmedAlignment({ ...fresh, scale: 2 }, WHOLE, left, right),
    ).toEqual(fresh);
  });
});
