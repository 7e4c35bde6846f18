import {
  aged,
  grained,
  handError,
  inFractions,
  landmarksOf,
  meanError,
  paint,
  sway,
  town,
  warped,
  withTrees,
} from "../../../test/scenes";
import {
  compose,
  IDENTITY,
  invert,
  rotation,
  scaling,
  transformPoint,
  translation,
} from "../geometry/matrix";
import { findMatch } from "./findMatch";
import { resize } from "../image/greyImage";

const SIZE = { width: 480, height: 360 };
const CAREFUL = { dx: 22, dy: -17, scale: 1.035, degrees: -1.8 };
const ROUGH = { dx: -110, dy: 95, scale: 0.82, degrees: 4.5 };
const EXACT = { dx: 0, dy: 0, scale: 1, degrees: 0 };
const SWAY = sway(SIZE, { yaw: 2, pitch: -2, roll: 1 });

const TOWN = town(1, SIZE);
const TODAY = grained(withTrees(TOWN, 2), 3, 4);
const LONG_AGO = aged(TOWN, 4);

/** Matches from `truth`, in pixels, off by a hand's error. `error` is in thousandths of the scene's long side. */
function attempt({
  reference = LONG_AGO,
  scene = TODAY,
  truth = IDENTITY,
  placed = truth,
  mode = "shot",
  hand = mode === "shot" ? CAREFUL : ROUGH,
  isCancelled = () => false,
}) {
  const start = inFractions(
    compose(placed, handError(scene, hand)),
    reference,
    scene,
  );
  const match = findMatch({ reference, scene, start, mode }, isCancelled);
  if (!match) return null;
  const landmarks = landmarksOf(inFractions(truth, reference, scene));
  return { ...match, start, error: meanError(match.matrix, landmarks, scene) };
}

/** An old photo of `size` that `truth` lays on the town. */
const photoLaidBy = (truth, size = SIZE) => ({
  reference: aged(warped(TOWN, invert(truth), size), 5),
  truth,
});

const mapped = (picture, levelOf) =>
  paint(picture, (x, y, at) => levelOf(picture.data[at], x, y));

const framed = (picture, margin, level) =>
  mapped(picture, (own, x, y) =>
    Math.min(x, y, picture.width - x, picture.height - y) < margin
      ? level
      : own,
  );

describe("after a shot", () => {
  test("undoes a sway to half a pixel in a thousand", () => {
    const match = attempt({
      ...photoLaidBy(SWAY),
      placed: IDENTITY,
      hand: EXACT,
    });
    expect(match.error).toBeLessThan(0.5);
    expect(match.confidence).toBeGreaterThan(0.8);
    expect(match.confidence).toBeLessThan(1);
  });

  test("leaves a right start right", () => {
    expect(attempt({ hand: EXACT }).error).toBeLessThan(0.3);
  });

  test("stands up walls that lean, as under a phone tilted by 8°", () => {
    const tilt = sway(SIZE, { yaw: 0, pitch: 8, roll: 0 });
    const level = translation(
      0,
      transformPoint(tilt, { x: 240, y: 180 }).y - 180,
    );
    expect(attempt({ ...photoLaidBy(tilt), placed: level }).error).toBeLessThan(
      1,
    );
  });

  test("keeps the photo's shape where only one corner of the scene survives", () => {
    const scene = mapped(TOWN, (level, x, y) =>
      x < 170 && y > 220 ? level : 200,
    );
    expect(attempt({ scene }).error).toBeLessThan(6);
  });

  test.each([
    [
      "a negative",
      () => ({ reference: mapped(LONG_AGO, (level) => 255 - level) }),
    ],
    [
      "a print faded to twelve grey levels",
      () => ({ reference: mapped(LONG_AGO, (level) => 200 + level / 14) }),
    ],
    [
      "a postcard with a border and a caption",
      () => ({
        reference: mapped(framed(LONG_AGO, 30, 250), (level, x, y) =>
          y > 338 && y < 350 && x > 120 && x < 360 && x % 9 < 4 ? 20 : level,
        ),
      }),
    ],
    [
      "a mirrored photo",
      () => photoLaidBy(compose(scaling(-1, 1), translation(480, 0))),
    ],
    [
      "a photo on its side",
      () =>
        photoLaidBy(compose(rotation(90), translation(480, 0)), {
          width: 360,
          height: 480,
        }),
    ],
    [
      "a mirrored photo at a slant",
      () =>
        photoLaidBy(
          compose(
            translation(-240, -180),
            scaling(0.7, -0.7),
            rotation(-35),
            translation(240, 180),
          ),
        ),
    ],
    [
      "a close-up of a ninth of the scene",
      () => photoLaidBy(compose(scaling(1 / 3), translation(200, 150))),
    ],
    [
      "a panorama",
      () => photoLaidBy(translation(0, 140), { width: 480, height: 90 }),
    ],
    [
      "a photo that spills far over an upright frame",
      () => {
        const truth = compose(translation(-180, -130), scaling(3));
        return {
          truth,
          scene: warped(TOWN, truth, { width: 360, height: 480 }),
        };
      },
    ],
    [
      "a thumbnail",
      () => ({ reference: resize(LONG_AGO, 96, 72), truth: scaling(5) }),
    ],
  ])("matches %s", (_, pair) => {
    expect(attempt(pair()).error).toBeLessThan(2);
  });
});

describe("Snap", () => {
  test.each([ROUGH, { dx: 150, dy: 0, scale: 1.25, degrees: -5 }])(
    "finds the scene from %j",
    (hand) => {
      expect(attempt({ mode: "snap", hand }).error).toBeLessThan(1);
    },
  );

  test("only moves, scales and turns, though perspective would fit better", () => {
    const mirror = compose(scaling(-1, 1), translation(480, 0));
    const { matrix, start, error } = attempt({
      ...photoLaidBy(compose(mirror, SWAY)),
      placed: mirror,
      mode: "snap",
    });
    const move = compose(
      scaling(1 / 480, 1 / 360),
      invert(start),
      matrix,
      scaling(480, 360),
    );
    const [cos, , x, sin, , y] = move;
    expect(move).toEqual(
      [cos, -sin, x, sin, cos, y, 0, 0, 1].map((term) =>
        expect.closeTo(term, 9),
      ),
    );
    expect(error).toBeLessThan(6);
  });
});

describe.each(["shot", "snap"])("a %s is left alone", (mode) => {
  const windows = paint(SIZE, (x, y) =>
    x % 24 < 11 && y % 60 < 30 ? 40 : 190,
  );
  const horizon = paint(SIZE, (x, y) => (y < 170 ? 210 : 90));

  test.each([
    ["on another street", () => ({ scene: town(6, SIZE) })],
    [
      "on another street in a frame like the print's",
      () => ({
        reference: framed(LONG_AGO, 30, 250),
        scene: framed(town(7, SIZE), 30, 0),
      }),
    ],
    ["on a blank wall", () => ({ scene: paint(SIZE, () => 180) })],
    [
      "at night",
      () => ({
        scene: grained(
          paint(SIZE, () => 8),
          8,
          8,
        ),
      }),
    ],
    [
      "on a row of like windows",
      () => ({ reference: aged(windows, 9), scene: grained(windows, 10, 4) }),
    ],
    [
      "on a bare horizon",
      () => ({ reference: aged(horizon, 11), scene: grained(horizon, 12, 4) }),
    ],
    ["with a blank old photo", () => ({ reference: paint(SIZE, () => 180) })],
    ["with the overlay off the frame", () => ({ truth: translation(900, 0) })],
    [
      "with a sliver of the overlay in the frame",
      () => ({ truth: translation(478, 0), hand: EXACT }),
    ],
    [
      "with an old photo of one pixel",
      () => ({
        reference: paint({ width: 1, height: 1 }, () => 9),
        truth: scaling(360),
      }),
    ],
    ["with a start that is not a number", () => ({ truth: scaling(NaN) })],
  ])("%s", (_, pair) => {
    expect(attempt({ ...pair(), mode })).toBeNull();
  });

  test("once cancelled, at the next poll", () => {
    let polls = 0;
    expect(attempt({ mode, isCancelled: () => ++polls >= 3000 })).toBeNull();
    expect(polls).toBe(3000);
  });
});
