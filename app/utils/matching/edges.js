// Describes a picture by the directions of its edges, which outlast light, colour
// and fading.
"worklet";
import { boxBlur } from "../image/greyImage";
import { EDGES } from "./tuning";

/** A pixel's edge is its strength times ANGLES, plus the angle in which the picture brightens. */
export const ANGLE_BITS = 6;
export const ANGLES = 1 << ANGLE_BITS;
export const STRENGTHS = 8;
/** Half a turn is cut into this many directions, each with its own map of the scene. They have no sign, so a negative equals its print. */
export const DIRECTIONS = 8;

const CELL_BITS = 3;
const CELL = 1 << CELL_BITS;
// The strength of a slope that equals its neighbourhood's, and is far above the grain.
const EVEN_STRENGTH = 5;

/** For each cell, the slope that is usual around it, grain included. */
function usualSlopes({ data, width, height }, checkpoint) {
  const across = Math.ceil(width / CELL);
  const down = Math.ceil(height / CELL);
  const sums = new Float32Array(across * down);
  const counts = new Uint8Array(across * down);
  const { sqrt } = Math;
  for (let y = 1; y < height - 1; y += 2) {
    checkpoint();
    const row = (y >> CELL_BITS) * across;
    for (let x = 1 + ((y >> 1) & 1); x < width - 1; x += 3) {
      const at = y * width + x;
      const dx = data[at + 1] - data[at - 1];
      const dy = data[at + width] - data[at - width];
      sums[row + (x >> CELL_BITS)] += sqrt(dx * dx + dy * dy);
      counts[row + (x >> CELL_BITS)]++;
    }
  }
  const means = sums.map((sum, at) => sum / (counts[at] || 1));
  const mean = means.reduce((sum, each) => sum + each) / means.length;
  const grain = Math.max(EDGES.leastGrain, EDGES.grainShare * mean);
  const around = boxBlur({ data: means, width: across, height: down }, 1);
  return { slopes: around.data.map((slope) => slope + grain), across };
}

/** Each pixel's edge, or 0. Strength is relative to the neighbourhood, so shade counts as much as sun. */
export function edgesOf(image, checkpoint) {
  const { data, width, height } = image;
  const { slopes, across } = usualSlopes(image, checkpoint);
  const edges = new Uint16Array(width * height);
  const { atan2, sqrt } = Math;
  const perRadian = ANGLES / (2 * Math.PI);
  const halfPast = ANGLES + 0.5;
  const lastAngle = ANGLES - 1;
  const strongest = STRENGTHS - 1;
  const gain = 2 * EVEN_STRENGTH;
  const weakest = EDGES.weakest / (gain - EDGES.weakest);
  for (let y = 1; y < height - 1; y++) {
    checkpoint();
    const last = (y + 1) * width - 1;
    for (let cell = 0, at = y * width + 1; cell < across; cell++) {
      const usual = slopes[(y >> CELL_BITS) * across + cell];
      const least = (weakest * usual) ** 2;
      const end = Math.min(last, y * width + (cell + 1) * CELL);
      for (; at < end; at++) {
        const dx = data[at + 1] - data[at - 1];
        const dy = data[at + width] - data[at - width];
        const square = dx * dx + dy * dy;
        if (square < least) continue;
        const strength = gain / (1 + usual / sqrt(square));
        edges[at] =
          ((strength < strongest ? strength : strongest) << ANGLE_BITS) |
          ((atan2(dy, dx) * perRadian + halfPast) & lastAngle);
      }
    }
  }
  return { data: edges, width, height };
}
