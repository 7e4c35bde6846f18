// Scores a patch of the old photo against the scene, at every shift around its place.
"worklet";
import { transformPoint } from "../geometry/matrix";
import { DIRECTIONS } from "./edges";
import { sumWindows } from "./windowSums";

const LEAST_POINTS_SEEN = 12;
const SAMPLES = 200;
// Keeps a blank stretch of the scene from making much of its grain.
const LEAST_SPREAD = 2;

/** The mean and the standard deviation of about `SAMPLES` of the scores. */
function spreadOf(scores, side, count) {
  let step = Math.ceil(scores.length / SAMPLES) | 1;
  while (step > 1 && side % step === 0) step += 2;
  let sum = 0;
  let squares = 0;
  let samples = 0;
  for (let at = 0; at < scores.length; at += step, samples++) {
    sum += scores[at];
    squares += scores[at] * scores[at];
  }
  const mean = sum / samples;
  const variance = squares / samples - mean * mean;
  return { mean, spread: Math.sqrt(variance + count * LEAST_SPREAD ** 2) };
}

/**
 * A table of `side` by `side` scores, whose entry (side / 2, side / 2) is for the patch
 * at (x, y), within half a pixel of where `matrix` lays it. Null if that is off the scene.
 */
function correlatePatch(patch, matrix, { map, stride, rows, margin }, side) {
  const centre = transformPoint(matrix, patch);
  const right = transformPoint(matrix, { x: patch.x + 1, y: patch.y });
  const below = transformPoint(matrix, { x: patch.x, y: patch.y + 1 });
  const xx = right.x - centre.x;
  const yx = right.y - centre.y;
  const xy = below.x - centre.x;
  const yy = below.y - centre.y;
  const inset = margin - side / 2;
  const originX = centre.x - xx * patch.x - xy * patch.y + inset;
  const originY = centre.y - yx * patch.x - yy * patch.y + inset;
  const perRadian = DIRECTIONS / Math.PI;
  const corners = [];
  let roundingX = 0;
  let roundingY = 0;
  for (let at = 0; at < patch.points.length; at++) {
    const { x, y, dx, dy } = patch.points[at];
    const left = originX + xx * x + xy * y;
    const top = originY + yx * x + yy * y;
    if (!(left >= 0 && top >= 0 && left < stride - side && top < rows - side))
      continue;
    const angle = Math.atan2(yx * dx + yy * dy, xx * dx + xy * dy);
    const direction = (angle * perRadian + DIRECTIONS + 0.5) & (DIRECTIONS - 1);
    corners.push((direction * rows + (top | 0)) * stride + (left | 0));
    roundingX += (left | 0) + 0.5 - left;
    roundingY += (top | 0) + 0.5 - top;
  }
  const count = corners.length;
  if (count < LEAST_POINTS_SEEN) return null;
  const scores = sumWindows(map, corners, side);
  const { mean, spread } = spreadOf(scores, side, count);
  return {
    patch,
    x: centre.x + roundingX / count,
    y: centre.y + roundingY / count,
    scores,
    side,
    count,
    mean,
    spread,
  };
}

export function correlate({ patches, maps }, matrix, side, checkpoint) {
  return patches
    .map((patch) => {
      checkpoint();
      return correlatePatch(patch, matrix, maps, side);
    })
    .filter(Boolean);
}
