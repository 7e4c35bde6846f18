// Describes a picture by the directions of its edges, which outlast light, colour
// and fading. A direction has no sign, so a negative equals its print.
"worklet";
import { boxBlur, gradients } from "./greyImage";
import { packMap, wholeWords } from "./windowSums";

/** Half a turn is cut into this many directions. */
export const DIRECTIONS = 8;
const FINE_DIRECTIONS = 32;
const STRENGTHS = 8;
/** A map's value where the scene has no edge, and beyond the scene. */
const NEUTRAL = 7;
const SHARPNESS = 0;

const NEIGHBOURHOOD = 6;
// Grey levels a pixel. Slopes well below this are grain.
const NOISE = 1;
const LEAST_STRENGTH = 0.4;
const FULL_STRENGTH = 0.7;
const LEAST_POINTS = 12;

/** Slopes, with the mean slope `around` each pixel that an edge must stand out from. */
export function findEdges(image, checkpoint) {
  const edges = gradients(image);
  checkpoint();
  const { magnitude, width, height } = edges;
  edges.around = boxBlur(
    { data: magnitude, width, height },
    NEIGHBOURHOOD,
  ).data;
  return edges;
}

/** The crests of the edges within a box, each placed to a fraction of a pixel. */
function crestsIn({ dx, dy, magnitude, around, width }, box) {
  const points = [];
  const { left, top, right, bottom } = box;
  for (let y = top; y < bottom; y++)
    for (let x = left, at = y * width + x; x < right; x++, at++) {
      const slope = magnitude[at];
      const strength = slope / (slope + around[at] + NOISE);
      if (strength < LEAST_STRENGTH) continue;
      const isUpright = dx[at] * dx[at] > dy[at] * dy[at];
      const step = isUpright ? 1 : width;
      const before = magnitude[at - step];
      const after = magnitude[at + step];
      if (slope <= before || slope < after) continue;
      const crest = (after - before) / (2 * (2 * slope - before - after));
      points.push({
        x: x + 0.5 + (isUpright ? crest : 0),
        y: y + 0.5 + (isUpright ? 0 : crest),
        dx: dx[at],
        dy: dy[at],
        strength,
      });
    }
  return points;
}

/** Cuts the picture into squares of about `side`, and keeps the `most` strongest edge points of each. */
export function edgePatches(edges, { side, most }, checkpoint) {
  const cuts = (length) => {
    const count = Math.max(1, Math.round(length / side));
    return Array.from({ length: count + 1 }, (_, at) =>
      Math.round(2 + (at * (length - 4)) / count),
    );
  };
  const columns = cuts(edges.width);
  const rows = cuts(edges.height);
  const patches = [];
  for (let row = 1; row < rows.length; row++) {
    checkpoint();
    for (let column = 1; column < columns.length; column++) {
      const points = crestsIn(edges, {
        left: columns[column - 1],
        top: rows[row - 1],
        right: columns[column],
        bottom: rows[row],
      })
        .sort((a, b) => b.strength - a.strength || a.x - b.x || a.y - b.y)
        .slice(0, most);
      if (points.length < LEAST_POINTS) continue;
      patches.push({
        x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
        y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
        points,
      });
    }
  }
  return patches;
}

/** How well an edge of each strength and fine direction agrees with each direction. */
function agreementTable() {
  const table = [];
  for (let strength = 0; strength < STRENGTHS; strength++)
    for (let fine = 0; fine < FINE_DIRECTIONS; fine++)
      for (let direction = 0; direction < DIRECTIONS; direction++) {
        const turn =
          2 * Math.PI * (fine / FINE_DIRECTIONS - direction / DIRECTIONS);
        const agreement =
          (1 - SHARPNESS) * Math.cos(turn) + SHARPNESS * Math.cos(2 * turn);
        table.push(
          Math.round(NEUTRAL * (1 + (agreement * strength) / (STRENGTHS - 1))),
        );
      }
  return new Uint8Array(table);
}

/**
 * One map for each direction, of how well each pixel's edge agrees with it. The maps
 * lie one below the other, each with a neutral `margin`.
 */
export function directionMaps(edges, margin, checkpoint) {
  const { dx, dy, magnitude, around, width, height } = edges;
  const stride = wholeWords(width + 2 * margin);
  const rows = height + 2 * margin;
  const area = stride * rows;
  const size = DIRECTIONS * area;
  const bytes = new Uint8Array(size).fill(NEUTRAL);
  const table = agreementTable();
  const { atan2 } = Math;
  const finePerRadian = FINE_DIRECTIONS / Math.PI;
  for (let y = 0; y < height; y++) {
    checkpoint();
    const shift = (y + margin) * stride + margin - y * width;
    for (let at = y * width, end = at + width; at < end; at++) {
      const slope = magnitude[at];
      let strength =
        (((STRENGTHS / FULL_STRENGTH) * slope) / (slope + around[at] + NOISE)) |
        0;
      if (strength === 0) continue;
      if (strength >= STRENGTHS) strength = STRENGTHS - 1;
      const fine =
        (atan2(dy[at], dx[at]) * finePerRadian + FINE_DIRECTIONS + 0.5) &
        (FINE_DIRECTIONS - 1);
      let from = (strength * FINE_DIRECTIONS + fine) * DIRECTIONS;
      for (let to = at + shift; to < size; to += area)
        bytes[to] = table[from++];
    }
  }
  return { map: packMap(bytes, stride, rows), stride, rows, margin };
}
