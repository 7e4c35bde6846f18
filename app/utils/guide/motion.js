// How the phone moved between two looks, and so how near each patch is.
// Places are in focal lengths from the picture's centre. A motion is the `turn` that undoes the
// other look's aim, the `bearing` and `climb` toward its spot, and the `zoom` that corrects the lens.
"worklet";
import { compose, IDENTITY, solve } from "../geometry/matrix";
import { clamp, quantileOf } from "../numbers";
import { MOTION } from "./tuning";

const TERMS = 6;
const MOST_ZOOM = 1.3;
const ZOOM_STEP = 0.01;

/** Tracks in focal lengths: each from (x, y) to (toX, toY), with its precision xx, xy, yy. */
export function raysOf(tracks, { width, height }, focal) {
  const length = focal * Math.max(width, height);
  return tracks.map(({ patch, to, precision }) => ({
    patch,
    x: (patch.x - width / 2) / length,
    y: (patch.y - height / 2) / length,
    toX: (to.x - width / 2) / length,
    toY: (to.y - height / 2) / length,
    xx: precision.xx * length * length,
    xy: precision.xy * length * length,
    yy: precision.yy * length * length,
  }));
}

/** The turn about the axis (x, y, z) by its length, by Rodrigues' formula. */
function turnAbout(x, y, z) {
  const angle = Math.hypot(x, y, z) || Number.EPSILON;
  const sin = Math.sin(angle) / angle;
  const cos = Math.cos(angle);
  const rest = (1 - cos) / (angle * angle);
  // prettier-ignore
  return [
    cos + rest * x * x, rest * x * y - sin * z, rest * x * z + sin * y,
    rest * x * y + sin * z, cos + rest * y * y, rest * y * z - sin * x,
    rest * x * z - sin * y, rest * y * z + sin * x, cos + rest * z * z,
  ];
}

/** The other look's spot as right, down and ahead: a unit long, or nothing for a turn in place. */
export function stepOf({ bearing, climb, isTurnOnly }) {
  const level = isTurnOnly ? 0 : Math.cos(climb);
  return [
    level * Math.sin(bearing),
    isTurnOnly ? 0 : Math.sin(climb),
    level * Math.cos(bearing),
  ];
}

function turnedBack({ toX, toY }, turn, zoom) {
  const gain = zoom / (turn[6] * toX + turn[7] * toY + turn[8] * zoom);
  return {
    x: gain * (turn[0] * toX + turn[1] * toY + turn[2] * zoom),
    y: gain * (turn[3] * toX + turn[4] * toY + turn[5] * zoom),
  };
}

/**
 * A ray's flow, once the turn is undone, is `parallax` times its epipolar direction, and a residual.
 * Nothing lies behind the phone, so parallax is never negative. xx, xy, yy are the precision that is left.
 */
function explain(ray, { turn, zoom }, step) {
  const to = turnedBack(ray, turn, zoom);
  const alongX = ray.x * step[2] - zoom * step[0];
  const alongY = ray.y * step[2] - zoom * step[1];
  const firmX = ray.xx * alongX + ray.xy * alongY;
  const firmY = ray.xy * alongX + ray.yy * alongY;
  const firmness = firmX * alongX + firmY * alongY + MOTION.nearness ** -2;
  const flowX = to.x - ray.x;
  const flowY = to.y - ray.y;
  const pull = Math.max(0, firmX * flowX + firmY * flowY);
  const free = pull > 0 ? 1 / firmness : 0;
  const xx = ray.xx - free * firmX * firmX;
  const xy = ray.xy - free * firmX * firmY;
  const yy = ray.yy - free * firmY * firmY;
  const square =
    xx * flowX * flowX + 2 * xy * flowX * flowY + yy * flowY * flowY;
  return {
    to,
    flowX,
    flowY,
    xx,
    xy,
    yy,
    square,
    firmness,
    parallax: pull * free,
  };
}

/** One step of Gauss and Newton, with Cauchy's weights at `scale` deviations. */
function improve(rays, motion, scale) {
  const { turn, zoom, bearing, climb } = motion;
  const step = stepOf(motion);
  // A lens that is free too soon makes up for a wrong bearing.
  const lens = motion.isRough ? 1e9 : MOTION.focal ** -2;
  const stiffness = [1, 1, 1, 1, MOTION.climb ** -2, lens];
  const offsets = [0, 0, 0, 0, climb, Math.log(zoom)];
  const normal = stiffness.map((each, at) => {
    const sums = new Float64Array(TERMS + 1);
    sums[at] = each;
    sums[TERMS] = -each * offsets[at];
    return sums;
  });
  const [right, down, ahead] = step;
  rays.forEach((ray) => {
    const seen = explain(ray, motion, step);
    const { to, parallax } = seen;
    const x = to.x / zoom;
    const y = to.y / zoom;
    const zoomed = turnedBack(ray, turn, zoom * (1 + ZOOM_STEP));
    // prettier-ignore
    const across = [
      -zoom * x * y, zoom * (1 + x * x), -zoom * y,
      parallax * (ray.x * right + zoom * ahead), parallax * ray.x * down * ahead,
      (zoomed.x - to.x) / ZOOM_STEP + parallax * zoom * right,
    ];
    // prettier-ignore
    const along = [
      -zoom * (1 + y * y), zoom * x * y, zoom * x,
      parallax * ray.y * right, parallax * (zoom + ray.y * down * ahead),
      (zoomed.y - to.y) / ZOOM_STEP + parallax * zoom * down,
    ];
    const weight = 1 / (scale * scale + seen.square);
    for (let row = 0; row < TERMS; row++) {
      const sums = normal[row];
      const u = weight * (seen.xx * across[row] + seen.xy * along[row]);
      const v = weight * (seen.xy * across[row] + seen.yy * along[row]);
      for (let at = 0; at < TERMS; at++)
        sums[at] += u * across[at] + v * along[at];
      sums[TERMS] -= u * seen.flowX + v * seen.flowY;
    }
  });
  const change = solve(normal);
  if (!change) return motion;
  return {
    ...motion,
    turn: compose(turn, turnAbout(change[0], change[1], change[2])),
    bearing: bearing + change[3],
    climb: climb + change[4],
    zoom: clamp(zoom * Math.exp(change[5]), 1 / MOST_ZOOM, MOST_ZOOM),
  };
}

function fitMotion(rays, guess, scales) {
  const motion = scales.reduce(
    (last, scale) => improve(rays, last, scale),
    guess,
  );
  const step = stepOf(motion);
  const seen = rays.map((ray) => explain(ray, motion, step));
  const cost = seen.reduce(
    (sum, { square }) => sum + Math.log(1 + square / 4) / 2,
    ((motion.climb / MOTION.climb) ** 2 +
      (Math.log(motion.zoom) / MOTION.focal) ** 2) /
      2,
  );
  return { ...motion, seen, cost };
}

/** The turn in place that best explains the rays. Its `seen` has what is left of each. */
export function fitTurn(rays) {
  const still = {
    turn: IDENTITY,
    bearing: 0,
    climb: 0,
    zoom: 1,
    isTurnOnly: true,
  };
  return fitMotion(rays, still, [100, 30].concat(MOTION.firstScales));
}

/** The share of the rays that a motion leaves unexplained. */
export function movedShare({ seen }) {
  return (
    seen.filter(({ square }) => square > MOTION.outlier ** 2).length /
    seen.length
  );
}

/** The correlation of parallax with being low in the picture. */
function groundedness(rays, { seen }) {
  const meanOf = (valueOf) =>
    rays.reduce((sum, ray, at) => sum + valueOf(ray.y, seen[at].parallax), 0) /
    rays.length;
  const low = meanOf((y) => y);
  const near = meanOf((y, parallax) => parallax);
  const spread = Math.sqrt(
    meanOf((y) => (y - low) ** 2) *
      meanOf((y, parallax) => (parallax - near) ** 2),
  );
  return meanOf((y, parallax) => (y - low) * (parallax - near)) / (spread || 1);
}

/**
 * The motion of a step, or null if the opposite step, with near and far swapped, would do as well.
 * `expected` is the bearing at which the other spot should lie, if that is known.
 */
export function fitStep(rays, expected, checkpoint) {
  const every = Math.ceil(rays.length / MOTION.sample);
  const sample = rays.filter((ray, at) => at % every === 0);
  const { turn, seen } = fitTurn(sample);
  const flows = seen.map(({ flowX, flowY }) => Math.hypot(flowX, flowY));
  // A turn in place takes up the mean parallax, which a step must have back.
  const mean = 3 * quantileOf(flows, 0.8);
  const rough = Array.from({ length: MOTION.bearings }, (_, at) => {
    checkpoint();
    const bearing = (2 * Math.PI * at) / MOTION.bearings;
    return fitMotion(
      sample,
      {
        turn: compose(turn, turnAbout(0, -mean * Math.sin(bearing), 0)),
        bearing,
        climb: 0,
        zoom: 1,
        isRough: true,
      },
      MOTION.firstScales,
    );
  }).sort((a, b) => a.cost - b.cost);
  const isApart = (one, other, cos) =>
    Math.cos(one.bearing - other.bearing) < cos;
  const [first] = rough;
  const [best, ...others] = [
    first,
    rough.find((each) => isApart(each, first, 0.8)),
    rough.find((each) => isApart(each, first, -0.5)),
  ]
    .filter(Boolean)
    .map((guess) => {
      checkpoint();
      const motion = fitMotion(
        rays,
        { ...guess, isRough: false },
        MOTION.lastScales,
      );
      const advised =
        expected === null ? 0 : Math.cos(motion.bearing - expected);
      motion.cost -=
        MOTION.advised * advised + MOTION.grounded * groundedness(rays, motion);
      return motion;
    })
    .sort((a, b) => a.cost - b.cost);
  const isClear = others.every(
    (other) =>
      !isApart(other, best, 0.8) || other.cost - best.cost > MOTION.lead,
  );
  return isClear ? best : null;
}

/** For each patch that kept still and shows its depth: its `nearness`, as one over its distance in steps, and that one's `deviation`. */
export function nearnessOf(rays, motion) {
  const ahead = stepOf(motion)[2];
  const depths = new Map();
  motion.seen.forEach(({ square, parallax, firmness }, at) => {
    const shrink = 1 / (1 + parallax * ahead);
    if (square > MOTION.outlier ** 2 || !(shrink > 0 && shrink < 3)) return;
    depths.set(rays[at].patch, {
      nearness: parallax * shrink,
      deviation: (shrink * shrink) / Math.sqrt(firmness),
    });
  });
  return depths;
}
