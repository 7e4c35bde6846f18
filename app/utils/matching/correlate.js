// Scores each patch of the old photo against the scene, at every shift around its place.
"worklet";
import { transformPoint } from "../geometry/matrix";
import { DIRECTIONS } from "./edges";
import { sumWindows } from "./windowSums";

const LEAST_POINTS = 10;
const SAMPLES = 200;
// Added to the variance for each point, so that a blank wall makes nothing of its grain.
const LEAST_VARIANCE = 2;

/** The mean and the standard deviation of a table, from about `SAMPLES` of its scores. */
function spreadOf(scores, side, points) {
  let step = Math.floor(scores.length / SAMPLES) | 1;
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
  return { mean, spread: Math.sqrt(variance + points * LEAST_VARIANCE) };
}

/** Null if the patch lies off the scene. Only its points are carried by `matrix`: no picture is ever warped. */
function correlatePatch(patch, matrix, { map, rows, margin }, side) {
  const { points } = patch;
  const { stride } = map;
  // Within one patch, the matrix is as good as affine.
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
  const handedness = Math.sign(xx * yy - xy * yx);
  const turn = (Math.atan2(yx, xx) / Math.PI + 2) * DIRECTIONS + 0.5;

  const corners = [];
  let roundedOffX = 0;
  let roundedOffY = 0;
  for (let at = 0; at < points.length; at += 3) {
    const left = originX + xx * points[at] + xy * points[at + 1];
    const top = originY + yx * points[at] + yy * points[at + 1];
    if (!(left >= 0 && top >= 0 && left < stride - side && top < rows - side))
      continue;
    const direction = (handedness * points[at + 2] + turn) & (DIRECTIONS - 1);
    corners.push((direction * rows + (top | 0)) * stride + (left | 0));
    roundedOffX += left - (left | 0);
    roundedOffY += top - (top | 0);
  }
  if (corners.length < LEAST_POINTS) return null;

  const scores = sumWindows(map, corners, side);
  const { mean, spread } = spreadOf(scores, side, corners.length);
  const x = centre.x + 0.5 - roundedOffX / corners.length;
  const y = centre.y + 0.5 - roundedOffY / corners.length;
  return { patch, x, y, scores, side, mean, spread };
}

/**
 * A table for each patch, of `side` by `side` scores. The entry (side / 2, side / 2) is
 * for the patch at (x, y), which is within half a pixel of where `matrix` lays it.
 */
export function correlate({ patches, maps }, matrix, side, checkpoint) {
  return patches
    .map((patch) => {
      checkpoint();
      return correlatePatch(patch, matrix, maps, side);
    })
    .filter(Boolean);
}
