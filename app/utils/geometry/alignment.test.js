import * as fc from "fast-check";
import { clamp } from "../numbers";
import {
  clampOpacity,
  flipOverlay,
  frameOf,
  DEFAULT_PLACEMENT,
  inOrientation,
  moveOverlay,
  newAlignment,
  nudgeOverlay,
  orientationOf,
  overlayMatrix,
  overlayTransform,
  suitsOtherOrientation,
} from "./alignment";
import { motionSince, takeGrip } from "./grip";
import { invert, transformPoint } from "./matrix";
import { glideStep, snapOverlay } from "./snap";

const between = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const anyOrientation = fc.constantFrom("portrait", "landscape");
const anyFrame = fc
  .tuple(anyOrientation, between(240, 1000))
  .map((args) => frameOf(...args));
const anyPhoto = fc.record({
  width: fc.integer({ min: 400, max: 4096 }),
  height: fc.integer({ min: 400, max: 4096 }),
});
const anyPoint = (reach) =>
  fc.record({ x: between(-reach, reach), y: between(-reach, reach) });
const anyAlignment = fc.record({
  scale: between(0.3, 4),
  rotationDeg: between(-180, 180),
  offsetX: between(-0.1, 0.1),
  offsetY: between(-0.1, 0.1),
  flipH: fc.boolean(),
  flipV: fc.boolean(),
  orientation: anyOrientation,
});

const BOX = { width: 100, height: 70 };

/** Where a view engine puts a point of the overlay, given from −0.5 to 0.5 across it. */
function drawnAt(point, alignment, frame, photo) {
  const style = Object.assign(
    {},
    ...overlayTransform(alignment, frame, photo, BOX),
  );
  const turn = (parseFloat(style.rotate) * Math.PI) / 180;
  const [x, y] = [
    point.x * BOX.width * style.scaleX,
    point.y * BOX.height * style.scaleY,
  ];
  return {
    x:
      BOX.width / 2 +
      style.translateX +
      x * Math.cos(turn) -
      y * Math.sin(turn),
    y:
      BOX.height / 2 +
      style.translateY +
      x * Math.sin(turn) +
      y * Math.cos(turn),
  };
}

const near = ({ x, y }) => ({
  x: expect.closeTo(x, 3),
  y: expect.closeTo(y, 3),
});

test("the overlay's matrix puts each point where its view draws it", () => {
  fc.assert(
    fc.property(
      anyAlignment,
      anyFrame,
      anyPhoto,
      anyPoint(0.5),
      (alignment, frame, photo, point) => {
        const { x, y } = transformPoint(
          overlayMatrix(alignment, photo, orientationOf(frame)),
          { x: point.x + 0.5, y: point.y + 0.5 },
        );
        expect({ x: x * frame.width, y: y * frame.height }).toEqual(
          near(drawnAt(point, alignment, frame, photo)),
        );
      },
    ),
  );
});

test("the points under two fingers stay under them", () => {
  fc.assert(
    fc.property(
      anyAlignment,
      anyAlignment,
      anyFrame,
      anyPhoto,
      anyPoint(0.1),
      (start, other, frame, photo, shift) => {
        const goal = { ...other, flipH: start.flipH, flipV: start.flipV };
        const held = [
          { x: shift.x - 0.3, y: shift.y - 0.3 },
          { x: 0.3, y: 0.3 },
        ];
        const fingersOn = (alignment) =>
          held.map((point, id) => ({
            id,
            ...drawnAt(point, alignment, frame, photo),
          }));
        const motion = motionSince(
          takeGrip(null, fingersOn(start), start),
          fingersOn(goal).reverse(),
        );
        expect(
          fingersOn(moveOverlay(start, motion, frame, photo)),
        ).toMatchObject(fingersOn(goal).map(near));
      },
    ),
  );
});

function isInSight(alignment, photo, orientation) {
  const toPhoto = invert(overlayMatrix(alignment, photo, orientation));
  const nearest = transformPoint(toPhoto, { x: 0.5, y: 0.5 });
  const { x, y } = transformPoint(invert(toPhoto), {
    x: clamp(nearest.x, 0, 1),
    y: clamp(nearest.y, 0, 1),
  });
  return Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) < 0.46;
}

test("whatever the fingers do, values stay in range and the overlay stays in sight, either way up", () => {
  const anyMotion = fc.record({
    from: anyPoint(3000),
    to: anyPoint(3000),
    factor: fc.oneof(between(0, 50), fc.constantFrom(NaN, Infinity)),
    turnDeg: fc.oneof(between(-2000, 2000), fc.constant(NaN)),
  });
  fc.assert(
    fc.property(
      fc.array(anyMotion),
      anyFrame,
      anyPhoto,
      anyOrientation,
      (motions, frame, photo, orientation) => {
        const end = motions.reduce(
          (alignment, motion) => moveOverlay(alignment, motion, frame, photo),
          newAlignment("p", "off"),
        );
        expect(
          end.scale >= 0.1 &&
            end.scale <= 10 &&
            Math.abs(end.rotationDeg) <= 180,
        ).toBe(true);
        expect(isInSight(end, photo, orientation)).toBe(true);
        // At a limit, a new touch must not make it jump.
        const centre = { x: 0, y: 0 };
        expect(
          drawnAt(centre, nudgeOverlay(end, {}, frame, photo), frame, photo),
        ).toEqual(near(drawnAt(centre, end, frame, photo)));
      },
    ),
  );
});

test("turning the phone keeps every point on the scene, in short sides from the centre", () => {
  fc.assert(
    fc.property(
      anyAlignment,
      anyFrame,
      anyFrame,
      anyPhoto,
      anyPoint(0.5),
      anyOrientation,
      (alignment, a, b, photo, point, orientation) => {
        const inScene = (pose, frame) => {
          const { x, y } = drawnAt(point, pose, frame, photo);
          const short = Math.min(frame.width, frame.height);
          return {
            x: (x - frame.width / 2) / short,
            y: (y - frame.height / 2) / short,
          };
        };
        expect(inScene(inOrientation(alignment, orientation), b)).toEqual(
          near(inScene(alignment, a)),
        );
      },
    ),
  );
});

test.each([
  ["flipH", "x"],
  ["flipV", "y"],
])(
  "%s mirrors the screen's %s, however the overlay is turned",
  (flip, axis) => {
    fc.assert(
      fc.property(
        anyAlignment,
        anyFrame,
        anyPhoto,
        anyPoint(0.5),
        (alignment, frame, photo, point) => {
          const centre = drawnAt({ x: 0, y: 0 }, alignment, frame, photo);
          const before = drawnAt(point, alignment, frame, photo);
          expect(
            drawnAt(point, flipOverlay(alignment, flip), frame, photo),
          ).toEqual(
            near({ ...before, [axis]: 2 * centre[axis] - before[axis] }),
          );
        },
      ),
    );
  },
);

test("Snap reaches any place that moving, scaling and turning can, flipped or not", () => {
  fc.assert(
    fc.property(
      anyAlignment,
      anyAlignment,
      anyFrame,
      anyPhoto,
      anyPoint(0.5),
      (start, other, frame, photo, point) => {
        const goal = { ...other, flipH: start.flipH, flipV: start.flipV };
        const snapped = snapOverlay(
          start,
          overlayMatrix(goal, photo, orientationOf(frame)),
          frame,
          photo,
        );
        expect(drawnAt(point, snapped, frame, photo)).toEqual(
          near(drawnAt(point, goal, frame, photo)),
        );
      },
    ),
  );
});

test("Snap reaches a small print in the very corner, and a touch does not make it jump", () => {
  const photo = { width: 600, height: 1200 };
  const frame = frameOf("landscape", 300);
  const start = { ...newAlignment("p", "off"), scale: 10, offsetY: 3 };
  const goal = { scale: 0.25, offsetX: 0.45, offsetY: -0.36 };
  const matrix = overlayMatrix(
    { ...start, ...goal, orientation: "landscape" },
    photo,
    "landscape",
  );
  const snapped = snapOverlay(start, matrix, frame, photo);
  const outward = nudgeOverlay(snapped, { dx: 0.001 }, frame, photo);
  for (const alignment of [snapped, outward])
    for (const [name, value] of Object.entries(goal))
      expect(alignment[name]).toBeCloseTo(value, 4);
});

const PHOTO = { width: 1500, height: 1000 };
const FRAME = { width: 400, height: 300 };
const START = { ...DEFAULT_PLACEMENT, orientation: "landscape" };
const TOP_LEFT = { x: -0.5, y: -0.5 };

test.each([
  ["scale 1 just fits", {}, { x: 0, y: 50 / 3 }],
  [
    "offsets are fractions of the frame",
    { offsetX: 0.1, offsetY: 0.1 },
    { x: 40, y: 30 + 50 / 3 },
  ],
  [
    "a flip comes before a clockwise turn",
    { flipH: true, rotationDeg: 90 },
    { x: 200 + 400 / 3, y: 350 },
  ],
])("%s", (_, fields, corner) => {
  expect(drawnAt(TOP_LEFT, { ...START, ...fields }, FRAME, PHOTO)).toEqual(
    near(corner),
  );
});

test("fine steps are 1 px, 0.1° and 0.1%, and each changes nothing else", () => {
  const start = { ...START, scale: 2, offsetX: 0.25, rotationDeg: 179.95 };
  const after = (step, fields) => {
    const close = Object.entries({ ...start, ...fields }).map(
      ([key, value]) => [
        key,
        typeof value === "number" ? expect.closeTo(value, 9) : value,
      ],
    );
    expect(nudgeOverlay(start, step, FRAME, PHOTO)).toEqual(
      Object.fromEntries(close),
    );
  };
  after({ dx: 1 }, { offsetX: 0.2525 });
  after({ turnDeg: 0.1 }, { rotationDeg: -179.95 });
  after({ dScale: 0.001 }, { scale: 2.001 });
});

test("a glide turns the short way round", () => {
  const [from, to] = [178, -178].map((rotationDeg) => ({
    ...START,
    rotationDeg,
  }));
  expect(glideStep(from, to, 0.5).rotationDeg).toBe(-180);
});

test("two fingers on one spot only drag", () => {
  const grip = takeGrip(
    null,
    [
      { id: 0, x: 5, y: 5 },
      { id: 1, x: 5, y: 5 },
    ],
    START,
  );
  expect(
    motionSince(grip, [
      { id: 0, x: 5, y: 5 },
      { id: 1, x: 45, y: 5 },
    ]),
  ).toMatchObject({ factor: 1, turnDeg: 0 });
});

test("opacity is a whole number from 0 to 100", () => {
  expect([-5, 0.4, 49.5, 250].map(clampOpacity)).toEqual([0, 0, 50, 100]);
});

test("the hint to turn the phone follows the photo's shape as it lies", () => {
  expect(suitsOtherOrientation(START, PHOTO, "portrait")).toBe(true);
  expect(suitsOtherOrientation(START, PHOTO, "landscape")).toBe(false);
  expect(suitsOtherOrientation({ rotationDeg: -88 }, PHOTO, "portrait")).toBe(
    false,
  );
  expect(
    suitsOtherOrientation(START, { width: 105, height: 100 }, "portrait"),
  ).toBe(false);
});
