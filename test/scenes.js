// Seeded grey pictures for the matcher, and what time and an unsteady hand do to them.
// Matrices here are in pixels, unless they are named as fractions.
import {
  compose,
  distance,
  invert,
  rotation,
  scaling,
  similarity,
  transformPoint,
  translation,
} from "../app/utils/geometry/matrix";
import { gaussianBlur } from "../app/utils/image/greyImage";

// A phone's main lens, as a share of the picture's long side.
const FOCAL_LENGTH = 0.75;

/** Gives a function that draws evenly between its two arguments. */
export function seededRandom(seed) {
  let state = seed;
  return (low, high) => {
    state = (state + 0x9e3779b9) | 0;
    const once = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
    return low + ((high - low) * (twice >>> 0)) / 2 ** 32;
  };
}

export function paint({ width, height }, levelAt) {
  const data = new Uint8ClampedArray(width * height);
  for (let y = 0, at = 0; y < height; y++)
    for (let x = 0; x < width; x++, at++) data[at] = levelAt(x, y, at);
  return { data: new Uint8Array(data.buffer), width, height };
}

/** Draws the shapes, each a box with a `level` and an optional `holds(across, down)` of its fractions. */
function drawn(background, shapes) {
  const { width, height } = background;
  const data = background.data.slice();
  for (const { left, top, wide, tall, level, holds } of shapes)
    for (let y = Math.max(0, Math.ceil(top)); y < top + tall && y < height; y++)
      for (
        let x = Math.max(0, Math.ceil(left));
        x < left + wide && x < width;
        x++
      )
        if (!holds || holds((x - left) / wide, (y - top) / tall))
          data[y * width + x] = level;
  return { data, width, height };
}

const gable = (across, down) => down > 2 * across - 1 && down > 1 - 2 * across;
const oval = (across, down) => (across - 0.5) ** 2 + (down - 0.5) ** 2 < 0.25;

function house(random, left, ground, wide) {
  const tall = wide * random(0.8, 1.6);
  const top = ground - tall;
  const roof = wide * random(0.2, 0.6);
  const [bays, floors] = [random(2, 5), random(2, 5)].map(Math.floor);
  const glass = random(10, 70);
  const [paneWide, paneTall] = [random(0.25, 0.7), random(0.25, 0.7)];
  return [
    { left, top, wide, tall, level: random(110, 220) },
    {
      left,
      top: top - roof,
      wide,
      tall: roof,
      level: random(40, 100),
      holds: gable,
    },
    ...Array.from({ length: bays * floors }, (_, at) => ({
      left: left + (((at % bays) + (1 - paneWide) / 2) * wide) / bays,
      top: top + ((Math.floor(at / bays) + 0.2) * tall) / floors,
      wide: (paneWide * wide) / bays,
      tall: (paneTall * tall) / floors,
      level: glass,
    })),
  ];
}

/** Three terraces of houses on a hillside. Each seed is another town. */
export function town(seed, size) {
  const random = seededRandom(seed);
  const unit = Math.sqrt(size.width * size.height);
  const shapes = [];
  for (const terrace of [0.45, 0.7, 0.95])
    for (let left = 0; left < size.width;) {
      const wide = unit * random(0.1, 0.2);
      shapes.push(
        ...house(
          random,
          left,
          size.height * (terrace + random(-0.05, 0.05)),
          wide,
        ),
      );
      left += wide * random(1, 1.3);
    }
  return drawn(
    paint(size, (x, y) => 235 - (120 * y) / size.height),
    shapes,
  );
}

/** Three round spots on a plain ground, which any other three resemble. */
export function spots(seed, size) {
  const random = seededRandom(seed);
  const spot = () => {
    const wide = size.width * random(0.1, 0.2);
    return {
      left: random(0, size.width - wide),
      top: random(0, size.height - wide),
      wide,
      tall: wide,
      level: random(20, 90),
      holds: oval,
    };
  };
  return drawn(
    paint(size, () => 190),
    Array.from({ length: 3 }, spot),
  );
}

export function withTrees(picture, seed) {
  const random = seededRandom(seed);
  const { width, height } = picture;
  const crown = () => {
    const [x, y] = [random(0, width), random(0.3 * height, height)];
    return Array.from({ length: 80 }, () => ({
      left: x + width * random(-0.07, 0.07),
      top: y + width * random(-0.07, 0.07),
      wide: width * random(0.01, 0.04),
      tall: width * random(0.01, 0.04),
      level: random(20, 120),
      holds: oval,
    }));
  };
  return drawn(picture, Array.from({ length: 5 }, crown).flat());
}

export function grained(picture, seed, amount) {
  const random = seededRandom(seed);
  return paint(
    picture,
    (x, y, at) =>
      picture.data[at] + random(-amount, amount) + random(-amount, amount),
  );
}

/** Toned, blurred and grained. */
export function aged(picture, seed) {
  const { data } = gaussianBlur(
    picture,
    Math.max(picture.width, picture.height) / 600,
  );
  return grained(
    paint(picture, (x, y, at) => 50 + 160 * (data[at] / 255) ** 0.7),
    seed,
    10,
  );
}

/** The picture carried by `matrix` into a frame of `size`, on mid grey. */
export function warped(
  { data, width, height },
  matrix,
  size = { width, height },
) {
  const back = invert(matrix);
  return paint(size, (column, row) => {
    const from = transformPoint(back, { x: column + 0.5, y: row + 0.5 });
    const x = from.x - 0.5;
    const y = from.y - 0.5;
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 128;
    const along = (at) => data[at] + (x % 1) * (data[at + 1] - data[at]);
    const at = (y | 0) * width + (x | 0);
    return along(at) + (y % 1) * (along(at + width) - along(at));
  });
}

/** What turning the camera by these degrees does to its picture. */
export function sway({ width, height }, { yaw, pitch, roll }) {
  const toRays = compose(
    translation(-width / 2, -height / 2),
    scaling(1 / (FOCAL_LENGTH * Math.max(width, height))),
  );
  const nextAxis = [0, 1, 0, 0, 0, 1, 1, 0, 0];
  return compose(
    toRays,
    ...[roll, pitch, yaw].flatMap((degrees) => [rotation(degrees), nextAxis]),
    invert(toRays),
  );
}

/** A hand's error about the frame's centre. `dx` and `dy` are in thousandths of its long side. */
export function handError({ width, height }, { dx, dy, scale, degrees }) {
  const unit = Math.max(width, height) / 1000;
  const from = { x: width / 2, y: height / 2 };
  const to = { x: from.x + dx * unit, y: from.y + dy * unit };
  return similarity({ from, to, factor: scale, turnDeg: degrees });
}

/** Landmarks, in fractions, all over the part of the old photo that `truth`, in fractions, lays within the scene. */
export function landmarksOf(truth) {
  const steps = [0.1, 0.3, 0.4, 0.5, 0.6, 0.7, 0.9];
  return steps
    .flatMap((x) =>
      steps.map((y) => ({
        from: { x, y },
        to: transformPoint(truth, { x, y }),
      })),
    )
    .filter(({ to }) => to.x > 0 && to.x < 1 && to.y > 0 && to.y < 1);
}

/** How far a matrix in fractions leaves the landmarks apart on average, in thousandths of the scene's long side. */
export function meanError(matrix, landmarks, { width, height }) {
  const unit = Math.max(width, height) / 1000;
  const placed = ({ x, y }) => ({
    x: (x * width) / unit,
    y: (y * height) / unit,
  });
  const errors = landmarks.map(({ from, to }) =>
    distance(placed(transformPoint(matrix, from)), placed(to)),
  );
  return errors.reduce((sum, error) => sum + error) / errors.length;
}
