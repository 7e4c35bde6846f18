// How a picture is resampled through a matrix, the same on every platform. The result is drawn
// in tiles, which bounds the memory and lets the filtering follow a perspective.
import { clamp } from "../numbers";
import {
  compose,
  depthAt,
  inPixels,
  invert,
  scaling,
  transformPoint,
  translation,
  UNIT_CORNERS,
} from "./matrix";

/** Mitchell's filter for halving, by the pixels from the middle outward. Both sides add up to 128. */
export const HALVING_WEIGHTS = [50, 17, -2, -1];

// A stride is how many source pixels lie between two of the result's.
// Past this one a cubic filter skips pixels, and fine patterns turn to moiré.
const MAX_CUBIC_STRIDE = 1 / 0.6;
// What the cubic filter is left with in a picture that is past that anywhere.
const FILTERED_STRIDE = 1.25;
// Of an axis. Only the rim of a horizon would need more.
const MAX_HALVINGS = { before: 8, after: 3 };
const TILE_SIDE = { least: 32, most: 512, inSource: 1024 };
// How far past a pixel the filters read: one cubic, and any run of halvings, in halved pixels.
const REACH = { cubic: 3, halvings: 3 };

function cornersOf({ left = 0, top = 0, width, height }) {
  "worklet";
  return UNIT_CORNERS.map(({ x, y }) => ({
    x: left + x * width,
    y: top + y * height,
  }));
}

/** The most that `m` stretches a step along each axis, at any of the `points`. */
function stretchOf(m, points) {
  "worklet";
  const along = (column) =>
    Math.max(
      ...points.map((point) => {
        const { x, y } = transformPoint(m, point);
        const slope = m[6 + column];
        return (
          Math.hypot(m[column] - x * slope, m[3 + column] - y * slope) /
          Math.abs(depthAt(m, point))
        );
      }),
    );
  return { x: along(0), y: along(1) };
}

/** The box of whole pixels around `points`, with a `margin`, within `size`. It starts on a multiple of `unit`. */
function boxAround(points, margin, size, unit) {
  "worklet";
  const span = (axis, length) => {
    const values = points.map((point) => point[axis]);
    const first = (Math.min(...values) - margin[axis]) / unit[axis];
    const start = clamp(Math.floor(first) * unit[axis], 0, length);
    const end = Math.ceil(Math.max(...values) + margin[axis]);
    return [start, clamp(end, 0, length) - start];
  };
  const [left, width] = span("x", size.width);
  const [top, height] = span("y", size.height);
  return { left, top, width, height };
}

function perAxis(valueOf) {
  "worklet";
  return { x: valueOf("x"), y: valueOf("y") };
}

/** Halvings that shrink by these factors, each named by its axis. */
function halvingsBy({ x, y }) {
  "worklet";
  return ("y".repeat(Math.log2(y)) + "x".repeat(Math.log2(x))).split("");
}

/** The powers of two by which a tile's source is shrunk before the warp, and its drawing after it. */
function shrinkingOf(place, { forth, back }) {
  "worklet";
  const corners = cornersOf(place);
  const scale = stretchOf(
    forth,
    corners.map((corner) => transformPoint(back, corner)),
  );
  const factor = (halvings, most) => 2 ** clamp(halvings, 0, most);
  // The last halving is left for after the warp, where it cuts at the result's own resolution.
  const before = perAxis((axis) =>
    factor(
      Math.floor(-Math.log2(scale[axis] * FILTERED_STRIDE)),
      MAX_HALVINGS.before,
    ),
  );
  const stride = stretchOf(
    compose(back, scaling(1 / before.x, 1 / before.y)),
    corners,
  );
  const after = perAxis((axis) =>
    factor(
      Math.ceil(Math.log2(stride[axis] / FILTERED_STRIDE)),
      MAX_HALVINGS.after,
    ),
  );
  return { before, after };
}

function planTile(place, warp) {
  "worklet";
  const one = { x: 1, y: 1 };
  const { before, after } = warp.isFiltered
    ? shrinkingOf(place, warp)
    : { before: one, after: one };
  const reachOf = (factor) => (factor > 1 ? REACH.halvings : 0);
  const drawn = boxAround(
    cornersOf(place),
    perAxis((axis) => reachOf(after[axis])),
    warp.to,
    one,
  );
  const source = boxAround(
    cornersOf(drawn).map((corner) => transformPoint(warp.back, corner)),
    perAxis((axis) => (REACH.cubic + reachOf(before[axis])) * before[axis]),
    warp.from,
    before,
  );
  return {
    source,
    before: halvingsBy(before),
    matrix: compose(
      scaling(before.x, before.y),
      translation(source.left, source.top),
      warp.forth,
      translation(-drawn.left, -drawn.top),
      scaling(after.x, after.y),
    ),
    size: { width: drawn.width * after.x, height: drawn.height * after.y },
    after: halvingsBy(after),
    drawn,
    place,
  };
}

/**
 * The tiles that draw a picture of size `from` at size `to`, through a `matrix` in fractions.
 * For each: cut out its `source` box, halve that along each axis of `before`, draw it at `size`
 * through its `matrix` with a Catmull-Rom filter, and halve that along each axis of `after`.
 * This gives the result's `drawn` box, of which only the `place` box is to be kept.
 */
export function planWarp(matrix, from, to) {
  "worklet";
  const forth = inPixels(matrix, from, to);
  const back = invert(forth);
  const { x, y } = stretchOf(back, cornersOf(to));
  const stride = Math.max(x, y);
  const warp = { forth, back, from, to, isFiltered: stride > MAX_CUBIC_STRIDE };
  const { least, most, inSource } = TILE_SIDE;
  const side = clamp(Math.round(inSource / stride), least, most);
  const tiles = [];
  for (let top = 0; top < to.height; top += side)
    for (let left = 0; left < to.width; left += side) {
      const width = Math.min(side, to.width - left);
      const height = Math.min(side, to.height - top);
      tiles.push(planTile({ left, top, width, height }, warp));
    }
  return tiles.filter(({ source }) => source.width > 0 && source.height > 0);
}

export function halvedSize({ width, height }, axis) {
  "worklet";
  return axis === "x"
    ? { width: Math.ceil(width / 2), height }
    : { width, height: Math.ceil(height / 2) };
}
