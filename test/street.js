// A street with depth, which can be seen from any spot, today or long ago.
// Lengths are metres from the old camera: x runs right, y down and z ahead.
import { compose, invert, rotation } from "../app/utils/geometry/matrix";
import { pyramidOf } from "../app/utils/image/pyramid";
import { aged, grained, paint, seededRandom, town, withTrees } from "./scenes";

export const STEP = 0.7;
/** The phone's lens, in long sides of its picture. */
export const FOCAL = 0.75;
const EYE_HEIGHT = 1.6;
const TEXTURE = { width: 512, height: 320 };
const SKY = 225;

/** An upright wall from the point `[x, z]` on its left to that on its right. */
function wallBetween([x, z], [toX, toZ], height) {
  return {
    corner: [x, EYE_HEIGHT - height, z],
    across: [toX - x, 0, toZ - z],
    down: [0, height, 0],
  };
}

/** Five walls, 18 to 120 m off, far ones first. Each seed is another street. */
function layoutOf(seed) {
  const random = seededRandom(seed);
  const side = Math.sign(random(-1, 1));
  const facing = (x, z, width, height) =>
    wallBetween([x - width / 2, z], [x + width / 2, z], height);
  return [
    facing(random(-10, 10), random(100, 120), 110, 52),
    facing(side * random(12, 18), random(55, 70), 28, 18),
    wallBetween([random(-19, -15), 24], [random(-12, -9), random(40, 46)], 13),
    wallBetween([random(9, 12), random(42, 50)], [random(17, 21), 27], 14),
    facing(-side * random(1.5, 4), random(18, 21), 6.5, 4.6),
  ];
}

function drawnPair(seed) {
  const picture = town(seed, TEXTURE);
  return { then: picture, now: withTrees(picture, seed) };
}

function groundOf(seed) {
  const cobbles = (own) => {
    const random = seededRandom(own);
    const levels = Array.from({ length: 128 * 128 }, () => random(105, 135));
    return paint(
      { width: 512, height: 512 },
      (x, y) => levels[(y >> 2) * 128 + (x >> 2)],
    );
  };
  return {
    corner: [-60, EYE_HEIGHT, 100],
    across: [120, 0, 0],
    down: [0, 0, -120],
    then: cobbles(2 * seed),
    now: cobbles(2 * seed + 1),
  };
}

/**
 * `pairs` are what the five walls wear: each `{ then, now }`, two grey pictures in register.
 * The street is its `walls` and the `oldCamera`, whose lens, aim and crop are its own.
 */
export function streetOf(seed, pairs) {
  const random = seededRandom(1000 + seed);
  const walls = layoutOf(seed).map((wall, at) => ({
    ...wall,
    ...(pairs?.[at] ?? drawnPair(10 * seed + at)),
  }));
  const oldCamera = {
    yaw: random(-3, 3),
    pitch: random(4, 9),
    roll: random(-1, 1),
    focal: random(0.8, 1.1),
    width: 768,
    height: Math.round(random(500, 580)),
  };
  return { seed, walls: [groundOf(seed), ...walls], oldCamera };
}

/** Walls that stand for people, somewhere else for each seed. */
export function passersBy(seed, count) {
  const random = seededRandom(seed);
  return Array.from({ length: count }, (_, at) => {
    const [x, z] = [random(-8, 8), random(8, 17)];
    const coat = paint({ width: 24, height: 72 }, (column, row) =>
      row < 12 ? 170 : 30 + 40 * ((at + (row >> 4) + (column >> 3)) % 3),
    );
    return { ...wallBetween([x, z], [x + 0.6, z], 1.8), now: coat };
  });
}

/** Carries a point of the street, from the camera's place, to its pixel times its distance ahead. */
function lensOf({ yaw = 0, pitch = 0, roll = 0, focal, width, height }) {
  const nextAxis = [0, 0, 1, 1, 0, 0, 0, 1, 0];
  const length = focal * Math.max(width, height);
  return compose(
    ...[-yaw, -pitch, -roll].flatMap((degrees) => [
      nextAxis,
      rotation(degrees),
    ]),
    [length, 0, width / 2, 0, length, height / 2, 0, 0, 1],
  );
}

function levelAt({ data, width, height }, u, v) {
  const x = Math.min(Math.max(u * width - 0.5, 0), width - 1.001);
  const y = Math.min(Math.max(v * height - 0.5, 0), height - 1.001);
  const at = (y | 0) * width + (x | 0);
  const along = (from) => data[from] + (x % 1) * (data[from + 1] - data[from]);
  return along(at) + (y % 1) * (along(at + width) - along(at));
}

const pyramids = new WeakMap();

function drawWall(view, nearness, { corner, across, down }, texture, camera) {
  if (!pyramids.has(texture))
    pyramids.set(
      texture,
      pyramidOf(texture, () => {}),
    );
  const { imageAt, levelFor } = pyramids.get(texture);
  const { x = 0, y = 0, z = 0 } = camera;
  const from = [corner[0] - x, corner[1] - y, corner[2] - z];
  const onWall = [0, 1, 2].flatMap((axis) => [
    across[axis],
    down[axis],
    from[axis],
  ]);
  const [a, b, c, d, e, f, g, h, i] = invert(compose(onWall, lensOf(camera)));
  const area = Math.abs(
    a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g),
  );
  const texels = area * texture.width * texture.height;
  for (let row = 0.5, at = 0; row < view.height; row++)
    for (let column = 0.5; column < view.width; column++, at++) {
      const near = g * column + h * row + i;
      if (near <= nearness[at]) continue;
      const u = (a * column + b * row + c) / near;
      const v = (d * column + e * row + f) / near;
      if (u < 0 || u > 1 || v < 0 || v > 1) continue;
      nearness[at] = near;
      const pixel = Math.sqrt(texels / (near * near * near));
      view.data[at] = levelAt(imageAt(levelFor(pixel)), u, v) + 0.5;
    }
}

/**
 * The grey picture that a camera takes of `walls`, which wear their texture named `era`. A camera has
 * `x`, `y`, `z`; `yaw` to the right, `pitch` up and `roll`, in degrees; `focal`, `width` and `height`.
 */
export function viewOf(walls, camera, era = "now", sky = SKY) {
  const { width, height } = camera;
  const view = {
    data: new Uint8Array(width * height).fill(sky),
    width,
    height,
  };
  const nearness = new Float32Array(width * height);
  walls
    .toReversed()
    .forEach((wall) => drawWall(view, nearness, wall, wall[era], camera));
  return view;
}

export const oldPhotoOf = ({ walls, oldCamera, seed }) =>
  aged(viewOf(walls, oldCamera, "then"), seed);

/** What a phone sees from `spot`, a camera's place and aim. `seed` is for its grain. */
export const lookAt = (walls, spot, seed) =>
  grained(
    viewOf(walls, { focal: FOCAL, width: 768, height: 576, ...spot }),
    seed,
    3,
  );

/**
 * Someone who stands `distance` from the old camera's spot, and follows words with a human's error:
 * 10° in direction and 15% in length, as standard deviations. After a move they aim down the street again.
 */
export function walkerOf(seed, distance) {
  const random = seededRandom(2000 + seed);
  const normal = () => random(-1, 1) + random(-1, 1) + random(-1, 1);
  const aim = () => ({
    yaw: 2 * normal(),
    pitch: 6 + 1.5 * normal(),
    roll: normal(),
  });
  // Never so far ahead as to stand among the walls.
  const bearing = random(0, 2 * Math.PI);
  const ahead = distance * Math.cos(bearing);
  const walker = {
    spot: {
      x: distance * Math.sin(bearing),
      z: ahead > 6 ? -ahead : ahead,
      ...aim(),
    },
    distance: () => Math.hypot(walker.spot.x, walker.spot.z),
    /** In steps, as they face. */
    walk({ right = 0, ahead: forward = 0 }) {
      const { x, z, yaw } = walker.spot;
      const length = STEP * Math.hypot(right, forward) * (1 + 0.15 * normal());
      const heading =
        Math.atan2(right, forward) + ((yaw + 10 * normal()) * Math.PI) / 180;
      walker.spot = {
        x: x + length * Math.sin(heading),
        z: z + length * Math.cos(heading),
        ...aim(),
      };
    },
    /** Their spot as an unsteady hand holds it, by `degrees` and a centimetre or two. */
    trembling(degrees) {
      const { x, z, yaw, pitch, roll } = walker.spot;
      const sway = () => degrees * normal();
      return {
        x: x + 0.03 * sway(),
        y: 0.03 * sway(),
        z,
        yaw: yaw + sway(),
        pitch: pitch + sway(),
        roll: roll + sway(),
      };
    },
  };
  return walker;
}
