import * as fc from "fast-check";
import { captureWith, CORNERS } from "../../../test/captures";
import { compose, distance, scaling, transformPoint } from "../geometry/matrix";
import { fitPins } from "./pins";
import {
  autoRegistration,
  registrationWithPins,
  snapshotMatrix,
} from "./registration";

const capture = captureWith({ flipH: true, rotationDeg: 12, scale: 0.8 });
const { overlay } = capture.alignmentSnapshot;
const base = snapshotMatrix(capture);

/** Pins near the corners, each dragged by its `[dx, dy]`. */
const pinsDragged = (...drags) =>
  drags.map(([dx, dy], at) => {
    const spot = { x: 0.2 + 0.6 * CORNERS[at].x, y: 0.2 + 0.6 * CORNERS[at].y };
    return {
      from: { x: spot.x + dx, y: spot.y + dy },
      to: transformPoint(base, spot),
    };
  });

test("one to four pins all hold", () => {
  const nudge = fc.integer({ min: -50, max: 50 }).map((n) => n / 1000);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(nudge, nudge), { minLength: 1, maxLength: 4 }),
      (drags) => {
        const pins = pinsDragged(...drags);
        const matrix = fitPins(base, overlay, pins);
        for (const { from, to } of pins)
          expect(distance(transformPoint(matrix, from), to)).toBeLessThan(1e-9);
      },
    ),
  );
});

test("two pins scale and turn, but do not shear", () => {
  const [a, b, , c, d] = compose(
    scaling(1 / overlay.width, 1 / overlay.height),
    fitPins(base, overlay, pinsDragged([0, 0], [0.1, 0.2])),
    scaling(capture.width, capture.height),
  );
  expect([a + d, b - c]).toEqual([expect.closeTo(0), expect.closeTo(0)]);
});

test.each([
  [
    "two on one spot",
    [
      [0, 0],
      [-0.6, 0],
    ],
  ],
  [
    "a third across the line of the others",
    [
      [0, 0.2],
      [0, 0.2],
      [0, -0.7],
    ],
  ],
  [
    "a fourth inside the others",
    [
      [0, 0],
      [0, 0],
      [0, 0],
      [0.4, -0.4],
    ],
  ],
])("%s would fold the picture", (_, drags) => {
  expect(fitPins(base, overlay, pinsDragged(...drags))).toBeNull();
});

test.each([null, autoRegistration({ matrix: compose(base, scaling(1.02)) })])(
  "removing pins takes back what each did",
  (registration) => {
    const pins = pinsDragged([0.01, 0], [0, 0.05]);
    const step = (current, count) =>
      registrationWithPins(
        { ...capture, registration: current },
        pins.slice(0, count),
      );
    const one = step(registration, 1);
    expect(step(step(one, 2), 1)).toEqual(one);
    expect(step(step(one, 2), 0)).toBe(registration);
  },
);
