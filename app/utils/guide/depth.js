// What is known of the scene's depth: a map from each patch to its `nearness` and that one's `deviation`.
// Across any flat wall, nearness is linear in the picture's x and y.
"worklet";
import { distance, solve } from "../geometry/matrix";
import { neighboursIn } from "../matching/seeds";
import { PATCHES } from "../matching/tuning";
import { clamp, quantileOf } from "../numbers";
import { DEPTH } from "./tuning";

// The plane that holds the most is sought from so many places, each with so many patches about it.
const PLANES = 8;
const FIRST_PATCHES = 7;
const BARELY = 1e-3;

/** The spread of nearness, over the patches that show theirs best. */
export function spreadOf(depths) {
  const all = Array.from(depths.values());
  const most = quantileOf(
    all.map(({ deviation }) => deviation),
    0.7,
  );
  const values = all
    .filter(({ deviation }) => deviation <= most)
    .map(({ nearness }) => nearness);
  return quantileOf(values, 0.9) - quantileOf(values, 0.1);
}

/** The plane through `samples` of `{ x, y, nearness, weight? }`: its nearness at the origin, and its two slopes. */
function planeThrough(samples, slopeStiffness) {
  const normal = [
    [0, 0, 0, 0],
    [0, slopeStiffness, 0, 0],
    [0, 0, slopeStiffness, 0],
  ];
  samples.forEach(({ x, y, nearness, weight = 1 }) => {
    const row = [1, x, y, nearness];
    for (let at = 0; at < 3; at++)
      for (let column = 0; column < 4; column++)
        normal[at][column] += weight * row[at] * row[column];
  });
  return solve(normal);
}

/** The depth of the wall that `own` and those of `others` that may be on it show together, or null. */
function wallDepthOf(own, others, slope) {
  const samples = others
    .concat(own)
    .flatMap(({ patch, nearness, deviation }) => {
      const x = patch.x - own.patch.x;
      const y = patch.y - own.patch.y;
      const allowed =
        DEPTH.sameWall * Math.hypot(deviation, own.deviation) +
        slope * Math.hypot(x, y);
      const isOnWall = Math.abs(nearness - own.nearness) <= allowed;
      return isOnWall ? [{ x, y, nearness, weight: deviation ** -2 }] : [];
    });
  const plane =
    samples.length >= DEPTH.leastNeighbours &&
    planeThrough(samples, slope ** -2);
  if (!plane) return null;
  const total = samples.reduce((sum, { weight }) => sum + weight, 0);
  const most = DEPTH.mostChange * own.deviation;
  return {
    nearness: clamp(plane[0], own.nearness - most, own.nearness + most),
    deviation: Math.min(own.deviation, DEPTH.doubt / Math.sqrt(total)),
    slopeX: plane[1],
    slopeY: plane[2],
  };
}

/** Left noisy, one flat wall would seem to have relief, and to show that the phone is at the spot. */
export function smoothed(depths, { columns, pixel }) {
  const all = Array.from(depths, ([patch, depth]) => ({ ...depth, patch }));
  const neighbours = neighboursIn({ correspondences: all, columns }, 2);
  const slope = (DEPTH.slope * spreadOf(depths)) / (PATCHES.side * pixel);
  return new Map(
    all
      .map((own, at) => [own.patch, wallDepthOf(own, neighbours[at], slope)])
      .filter(([, depth]) => depth),
  );
}

/** `depths`, and for each of the `fine` patches that of the `coarse` one that it lies in, along that one's slope. */
export function carryDepths(depths, { width, height }, coarse, fine) {
  const all = new Map(depths);
  const grid = [];
  depths.forEach((depth, patch) => {
    grid[patch.row * coarse.columns + patch.column] = patch;
  });
  fine.patches.forEach((patch) => {
    const row = Math.floor((patch.y / height) * coarse.rows);
    const column = Math.floor((patch.x / width) * coarse.columns);
    const over = grid[row * coarse.columns + column];
    if (!over) return;
    const { nearness, deviation, slopeX, slopeY } = depths.get(over);
    const rise = slopeX * (patch.x - over.x) + slopeY * (patch.y - over.y);
    all.set(patch, { nearness: nearness + rise, deviation });
  });
  return all;
}

/** The trust that lies with those of a fit's `inliers` which stand clear of the plane that holds the most. */
export function reliefOf(inliers, depths) {
  const margin = DEPTH.clear * spreadOf(depths);
  const samples = inliers.map(({ patch, trust }) => ({
    ...depths.get(patch),
    x: patch.x,
    y: patch.y,
    trust,
  }));
  const isOn = (plane, { x, y, nearness, deviation }) =>
    plane !== null &&
    Math.abs(plane[0] + plane[1] * x + plane[2] * y - nearness) <=
      margin + 2 * deviation;
  const reliefAbout = (centre) => {
    const nearest = samples
      .map((sample) => ({ sample, away: distance(sample, centre) }))
      .sort((a, b) => a.away - b.away)
      .slice(0, FIRST_PATCHES)
      .map(({ sample }) => sample);
    const first = planeThrough(nearest, BARELY);
    const plane = planeThrough(
      samples.filter((each) => isOn(first, each)),
      BARELY,
    );
    return samples.reduce(
      (sum, each) => sum + (isOn(plane, each) ? 0 : each.trust),
      0,
    );
  };
  const every = Math.ceil(samples.length / PLANES);
  return Math.min(
    ...samples.filter((sample, at) => at % every === 0).map(reliefAbout),
  );
}
