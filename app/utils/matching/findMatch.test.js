import {
  aged,
  grained,
  handError,
  landmarksOf,
  meanError,
  paint,
  seededRandom,
  spots,
  sway,
  town,
  warped,
  withTrees,
} from "../../../test/scenes";
import {
  compose,
  IDENTITY,
  inFractions,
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
    expect(match.verdict.fit).toBe("whole");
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

  test("does not let one slanted wall's perspective wreck the rest", () => {
    const slant = [1, 0, 0, 0, 1, 0, 0.0005, 0, 1];
    const wall = (picture) =>
      mapped(picture, (level, x) => (x < 150 ? level : 200));
    const match = attempt({
      reference: aged(TOWN, 4),
      scene: wall(warped(TOWN, slant)),
      hand: EXACT,
    });
    const far = { x: 0.95, y: 0.5 };
    const byWall = transformPoint(inFractions(slant, SIZE, SIZE), far);
    expect(byWall.x).toBeLessThan(0.8);
    expect(transformPoint(match.matrix, far).x).toBeGreaterThan(0.85);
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

describe("with no placing", () => {
  const CORNER = compose(scaling(0.4), translation(10, 20));

  test.each([
    ["a third of the frame", compose(scaling(0.34), translation(290, 200))],
    ["the whole frame", IDENTITY],
    ["1.6 times the frame", compose(scaling(1.6), translation(-190, -80))],
  ])("finds a photo of %s", (_, truth) => {
    const isLarge = truth[0] > 1;
    const pair = isLarge
      ? { truth, scene: grained(warped(TOWN, truth), 3, 4) }
      : photoLaidBy(truth);
    const match = attempt({
      ...pair,
      placed: CORNER,
      hand: EXACT,
      mode: "snap",
    });
    expect(match.error).toBeLessThan(2);
  });

  test.each([
    ["off the frame", translation(900, 0)],
    ["at a slant", compose(rotation(30), CORNER)],
  ])("finds it from %s", (_, placed) => {
    expect(attempt({ placed, hand: EXACT, mode: "snap" }).error).toBeLessThan(
      1,
    );
  });
});

describe("like windows", () => {
  const PERIOD = 60;
  const wall = paint(SIZE, (x, y) =>
    (x % PERIOD) + (y % 70) / 3 < 34 && y % 70 < 40 ? 40 : 190,
  );
  const part = compose(scaling(0.5), translation(120, 90));
  const pair = {
    reference: aged(warped(wall, invert(part)), 9),
    scene: grained(wall, 10, 4),
    mode: "snap",
  };

  test.each([0, 1])("are settled by the placement, %i along", (windows) => {
    const truth = compose(part, translation(windows * PERIOD, 0));
    const hand = { ...EXACT, dx: 16, dy: 10 };
    expect(attempt({ ...pair, truth, hand }).error).toBeLessThan(2);
  });

  test("are left alone where the overlay lies half way between two", () => {
    const truth = compose(part, translation(PERIOD / 2, 0));
    expect(attempt({ ...pair, truth, hand: EXACT })).toBeNull();
  });
});

describe("the verdict", () => {
  /** The old photo, with a house of another town before it, `shift` pixels from where it stands today. */
  function withNearHouse(shift) {
    const near = town(8, SIZE);
    const before = (picture, left) =>
      mapped(picture, (level, x, y) =>
        x >= left && x < left + 110 && y > 190
          ? near.data[y * SIZE.width + x - left + 100]
          : level,
      );
    return {
      reference: aged(before(TOWN, 180 + shift), 4),
      scene: grained(before(TOWN, 180), 3, 4),
    };
  }

  test("is whole from the right spot", () => {
    expect(attempt(withNearHouse(0)).verdict.fit).toBe("whole");
  });

  test.each([10, -30, 68])("tells of a near house %i px out", (shift) => {
    const { verdict } = attempt(withNearHouse(shift));
    expect(verdict.fit).toBe("parallax");
    expect(verdict.misfit).toBeGreaterThan(Math.abs(shift));
  });

  test("does not praise a fit of which one corner survives", () => {
    const trees = [1, 2, 3, 4].reduce(
      withTrees,
      paint(SIZE, () => 200),
    );
    const scene = mapped(TOWN, (level, x, y) =>
      x < 200 && y > 180 ? level : trees.data[y * SIZE.width + x],
    );
    expect(attempt({ scene }).verdict.fit).toBe("sparse");
  });

  test.each([LONG_AGO, mapped(LONG_AGO, (level) => 255 - level)])(
    "of a Snap is that of the shot that follows",
    (reference) => {
      const snap = attempt({ reference, mode: "snap" });
      const input = { reference, scene: TODAY, start: snap.matrix };
      const shot = findMatch({ ...input, mode: "shot" }, () => false);
      expect([snap.verdict.fit, shot.verdict.fit]).toEqual(["whole", "whole"]);
    },
  );
});

describe("over many seeds", () => {
  const seeds = (count) => Array.from({ length: count }, (_, seed) => seed);

  test("a town is found from any rough start, and fits throughout", () => {
    const fits = seeds(12).map((seed) => {
      const random = seededRandom(seed);
      const own = town(100 + seed, SIZE);
      const match = attempt({
        reference: aged(own, seed),
        scene: grained(withTrees(own, seed), 50 + seed, 4),
        mode: "snap",
        hand: {
          dx: random(-110, 110),
          dy: random(-110, 110),
          scale: 1.25 ** random(-1, 1),
          degrees: random(-5, 5),
        },
      });
      return match?.error < 1 && match.verdict.fit;
    });
    expect(fits).toEqual(seeds(12).map(() => "whole"));
  });

  test.each([
    ["town", town],
    ["three spots", spots],
  ])("of 20 pairs of one %s and another, at most one is moved", (_, draw) => {
    const moved = seeds(20).filter((seed) =>
      attempt({
        reference: aged(draw(200 + seed, SIZE), seed),
        scene: grained(draw(300 + seed, SIZE), 50 + seed, 4),
      }),
    );
    expect(moved.length).toBeLessThanOrEqual(1);
  });
});

describe("the old photo is left alone", () => {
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
      "on a bare horizon",
      () => ({ reference: aged(horizon, 11), scene: grained(horizon, 12, 4) }),
    ],
    ["with a blank old photo", () => ({ reference: paint(SIZE, () => 180) })],
    [
      "with the old photo the wrong way round",
      () => ({ truth: compose(scaling(-1, 1), translation(480, 0)) }),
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
    expect(attempt(pair())).toBeNull();
  });

  test("once cancelled, at the next poll", () => {
    let polls = 0;
    expect(attempt({ isCancelled: () => ++polls >= 300 })).toBeNull();
    expect(polls).toBe(300);
  });
});
