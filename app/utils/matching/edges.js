// Describes a picture by the directions of its edges, which outlast light, colour
// and fading. A direction has no sign, so a negative equals its print.
"worklet";
import { boxBlur, gradients } from "../image/greyImage";
import { packMap, wholeWords } from "./windowSums";

/** Half a turn is cut into this many directions, each with its own map of the scene. */
export const DIRECTIONS = 8;
// A pixel's edge is one byte: its strength times ANGLES, plus its angle.
const ANGLES = 32;
const STRENGTHS = 8;
// The strength of a slope that equals its neighbourhood's mean.
const AVERAGE_STRENGTH = 5;
const STRONG = AVERAGE_STRENGTH * ANGLES;
const NEIGHBOURHOOD = 7;
// Slopes below this share of the picture's mean, or this many grey levels a pixel, are grain.
const GRAIN_SHARE = 0.1;
const LEAST_GRAIN = 0.25;
// A map's value where the scene has no edge, and beyond the scene.
const NEUTRAL = 7;
// The share of each side of a print that may be border.
const BORDER = 0.15;

function grainOf({ data, width }) {
  let sum = 0;
  let count = 0;
  for (let at = 0; at < data.length; at += (width >> 3) + 1, count++)
    sum += data[at];
  return Math.max(LEAST_GRAIN, (GRAIN_SHARE * sum) / count);
}

/** Each pixel's edge. Strength is relative to the neighbourhood, so shade counts as much as sun. */
function edgesOf(image, checkpoint) {
  const { dx, dy, magnitude, width, height } = gradients(image, checkpoint);
  const blurred = boxBlur(
    { data: magnitude, width, height },
    NEIGHBOURHOOD,
    checkpoint,
  );
  const around = blurred.data;
  const grain = grainOf(blurred);
  const edges = new Uint8Array(width * height);
  const { atan2 } = Math;
  const perRadian = ANGLES / Math.PI;
  for (let y = 0, at = 0; y < height; y++) {
    checkpoint();
    for (const end = at + width; at < end; at++) {
      const slope = magnitude[at];
      const strength =
        ((2 * AVERAGE_STRENGTH * slope) / (slope + around[at] + grain)) | 0;
      if (strength === 0) continue;
      const angle =
        (atan2(dy[at], dx[at]) * perRadian + ANGLES + 0.5) & (ANGLES - 1);
      edges[at] =
        (strength < STRENGTHS ? strength : STRENGTHS - 1) * ANGLES + angle;
    }
  }
  return edges;
}

/**
 * Erases the outer lines of pixels that are mostly one straight edge at `angle`. Such
 * is a print's border, which would cling to any horizon or kerb.
 */
function eraseBorder(edges, angle, lines, along) {
  const isParallel = (edge) =>
    edge >= STRONG && (edge - angle + 2) % ANGLES <= 4;
  for (let line = 0; line < lines.count; line++) {
    if (Math.min(line, lines.count - line) > BORDER * lines.count) continue;
    const parallel = [];
    for (
      let step = 0, at = line * lines.stride;
      step < along.count;
      step++, at += along.stride
    )
      if (isParallel(edges[at])) parallel.push(at);
    if (parallel.length > along.count / 2)
      parallel.forEach((at) => (edges[at] = 0));
  }
}

function patchWithin(edges, width, { left, top, right, bottom }, step) {
  const points = [];
  let sumX = 0;
  let sumY = 0;
  for (let y = top; y < bottom; y++)
    for (let x = left + ((left + y) % step); x < right; x += step) {
      const edge = edges[y * width + x];
      if (edge < STRONG) continue;
      points.push(x + 0.5, y + 0.5, ((edge % ANGLES) * DIRECTIONS) / ANGLES);
      sumX += x;
      sumY += y;
    }
  const count = points.length / 3;
  return { x: sumX / count + 0.5, y: sumY / count + 0.5, points };
}

/**
 * Cuts the old photo into squares of about `patchSide`. A patch's `points` are the x, y and
 * direction of each of its stronger edge pixels in turn, and (x, y) is their mean.
 * A `pixelStep` of 2 takes them as on a chessboard, since neighbours say much the same.
 */
export function edgePatches(image, { patchSide, pixelStep = 2 }, checkpoint) {
  const edges = edgesOf(image, checkpoint);
  const rows = { count: image.height, stride: image.width };
  const columns = { count: image.width, stride: 1 };
  eraseBorder(edges, ANGLES / 2, rows, columns);
  eraseBorder(edges, 0, columns, rows);
  const spansOf = (length) => {
    const count = Math.max(1, Math.round(length / patchSide));
    const cut = (at) => Math.round((at * length) / count);
    return Array.from({ length: count }, (_, at) => [cut(at), cut(at + 1)]);
  };
  return spansOf(image.height)
    .flatMap(([top, bottom]) => {
      checkpoint();
      return spansOf(image.width).map(([left, right]) =>
        patchWithin(
          edges,
          image.width,
          { left, top, right, bottom },
          pixelStep,
        ),
      );
    })
    .filter(({ points }) => points.length > 0);
}

/** How well each possible edge agrees with each direction: the cosine of twice the angle between them. */
function agreementTable() {
  return Uint8Array.from(
    { length: STRENGTHS * ANGLES * DIRECTIONS },
    (_, at) => {
      const edge = Math.floor(at / DIRECTIONS);
      const strength = Math.floor(edge / ANGLES) / (STRENGTHS - 1);
      const between = edge / ANGLES - at / DIRECTIONS;
      return Math.round(
        NEUTRAL * (1 + strength * Math.cos(2 * Math.PI * between)),
      );
    },
  );
}

/**
 * For each direction, a map of how well the scene's edges agree with it. The maps lie
 * one below the other, each of `rows` rows that include a neutral `margin`.
 */
export function directionMaps(image, margin, checkpoint) {
  const { width, height } = image;
  const edges = edgesOf(image, checkpoint);
  const stride = wholeWords(width + 2 * margin);
  const rows = height + 2 * margin;
  const area = stride * rows;
  const size = DIRECTIONS * area;
  const bytes = new Uint8Array(size).fill(NEUTRAL);
  const table = agreementTable();
  for (let y = 0, at = 0; y < height; y++) {
    checkpoint();
    const shift = (y + margin) * stride + margin - at;
    for (const end = at + width; at < end; at++) {
      let from = edges[at] * DIRECTIONS;
      if (from === 0) continue;
      for (let to = at + shift; to < size; to += area)
        bytes[to] = table[from++];
    }
  }
  return { map: packMap(bytes, stride, rows), rows, margin };
}
