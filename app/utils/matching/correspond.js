// Finds, for each patch by itself, the places in the searched picture where it may be.
"worklet";
import { transformPoint } from "../geometry/matrix";
import { DIRECTIONS } from "./edges";
import { peaksOf } from "./peaks";
import { scoreTable, WORD } from "./scoreTable";
import { PEAKS } from "./tuning";

// A smaller table cannot tell a good score from an ordinary one.
const LEAST_SIDE = 8;

/** The words of `maps` on which `matrix` lays a patch's points, and the box about them. No picture is ever warped. */
function laidPoints(patch, matrix, maps, pixel) {
  const { points } = patch;
  // Within one patch, the matrix is as good as affine.
  const centre = transformPoint(matrix, patch);
  const beside = transformPoint(matrix, { x: patch.x + 1, y: patch.y });
  const below = transformPoint(matrix, { x: patch.x, y: patch.y + 1 });
  const xx = (beside.x - centre.x) / pixel.x;
  const yx = (beside.y - centre.y) / pixel.y;
  const xy = (below.x - centre.x) / pixel.x;
  const yy = (below.y - centre.y) / pixel.y;
  const handedness = Math.sign(xx * yy - xy * yx);
  const angle = Math.atan2(yx - handedness * xy, xx + handedness * yy);
  const turn = (angle / Math.PI + 4) * DIRECTIONS + 0.5;
  const originX = centre.x / pixel.x - xx * patch.x - xy * patch.y;
  const originY = centre.y / pixel.y - yx * patch.x - yy * patch.y;
  const count = points.length / 3;
  const offsets = new Int32Array(count);
  const directions = new Uint8Array(count);
  const { floor } = Math;
  const { width } = maps;
  let left = Infinity;
  let top = left;
  let right = -left;
  let bottom = right;
  let sumX = 0;
  let sumY = 0;
  for (let at = 0, to = 0; to < count; at += 3, to++) {
    const x = floor(originX + xx * points[at] + xy * points[at + 1]);
    const y = floor(originY + yx * points[at] + yy * points[at + 1]);
    const direction = (handedness * points[at + 2] + turn) & 15;
    directions[to] = direction;
    offsets[to] = ((y * width + x) << 3) | (direction & 7);
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
    sumX += x;
    sumY += y;
  }
  const mean = { x: sumX / count + 0.5, y: sumY / count + 0.5 };
  return { offsets, directions, mean, left, top, right, bottom };
}

/** From 1, if a patch's edges and the scene's brighten the same way at this shift, to -1, as for a negative. */
function signAt({ edges, signs }, { offsets, directions }, shift) {
  let sum = 0;
  for (let at = offsets.length - 1; at >= 0; at--)
    sum += signs[(edges[(offsets[at] >> 3) + shift] << 4) | directions[at]];
  return PEAKS.signTrust * Math.tanh(PEAKS.signGain * sum);
}

function correspondenceOf(patch, matrix, maps, pixel, range) {
  const laid = laidPoints(patch, matrix, maps, pixel);
  const left = Math.max(-range.across, -laid.left);
  const top = Math.max(-range.down, -laid.top);
  const columns = Math.min(range.across, maps.width - laid.right) - left;
  const rows = Math.min(range.down, maps.height - laid.bottom) - top;
  if (!(columns >= LEAST_SIDE && rows >= LEAST_SIDE)) return null;
  const first = top * maps.width + left;
  const table = scoreTable(maps, laid.offsets, first, columns, rows);
  const { peaks, area } = peaksOf(table, laid.offsets.length, range.peaks);
  const x = (laid.mean.x + left) * pixel.x;
  const y = (laid.mean.y + top) * pixel.y;
  const square = pixel.x * pixel.y;
  let elsewhere = 1;
  let widest = 0;
  peaks.forEach((peak) => {
    peak.sign = signAt(maps, laid, first + peak.row * maps.width + peak.column);
    peak.x = x + peak.x * pixel.x;
    peak.y = y + peak.y * pixel.y;
    peak.xx *= square;
    peak.xy *= square;
    peak.yy *= square;
    elsewhere -= peak.share;
    widest = Math.max(widest, peak.xx + peak.yy);
  });
  return {
    patch,
    x: laid.mean.x * pixel.x,
    y: laid.mean.y * pixel.y,
    peaks,
    elsewhere,
    widest,
    area: area * square,
    left: x - pixel.x / 2,
    top: y - pixel.y / 2,
    right: x + (columns - 0.5) * pixel.x,
    bottom: y + (rows - 0.5) * pixel.y,
  };
}

/** The sought picture's patches at `level`, and the searched one's maps to suit, were it that much larger. */
export function levelsAt({ sought, searched }, level, enlargement) {
  const maps = searched.mapsAt(
    searched.levelFor(Math.SQRT2 ** level * enlargement),
  );
  return {
    ...sought.patchesAt(level),
    level,
    maps,
    pixel: searched.width / maps.width,
  };
}

/** The levels at which a frame's overlap is about `side` pixels across. */
export function levelsFor(pair, { radius, enlargement }, side) {
  const level = pair.sought.levelFor((2 * radius) / side / enlargement);
  return levelsAt(pair, level, enlargement);
}

/**
 * Seeks each patch of `levels` within `across` and `down` of where `matrix` lays it. Gives
 * a search: the levels with their `correspondences`. Each has its `patch`, the (x, y) where that
 * was laid, the box that was searched, the `peaks` there, and the share that lies `elsewhere`.
 * Lengths are in the searched picture's pixels. `matrix` may be a function of the patch.
 */
export function correspond(pair, levels, matrix, { across, down, peaks }) {
  const { maps, patches } = levels;
  const pixel = { x: levels.pixel, y: pair.searched.height / maps.height };
  const words = Math.max(1, Math.round((2 * across) / pixel.x / WORD));
  const range = {
    across: (words * WORD) / 2,
    down: Math.round(down / pixel.y),
    peaks,
  };
  const correspondences = patches.map((patch) => {
    pair.checkpoint();
    const own = typeof matrix === "function" ? matrix(patch) : matrix;
    return correspondenceOf(patch, own, maps, pixel, range);
  });
  return { ...levels, correspondences: correspondences.filter(Boolean) };
}
