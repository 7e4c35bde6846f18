// Prepares the picture that is sought, as patches of edge points at each level.
"worklet";
import { perLevel, pyramidOf } from "../image/pyramid";
import { ANGLE_BITS, ANGLES, DIRECTIONS, edgesOf, STRENGTHS } from "./edges";
import { GROUP } from "./scoreTable";
import { PATCHES } from "./tuning";

const STRONG = PATCHES.weakest * ANGLES;
const HALF_TURN = ANGLES / 2;
// Level, upright and the two slants.
const BUNDLES = 4;
const GOLDEN_SECTION = 0.618;
// A pixel's index and its rank share one integer, which sorts quickly.
const INDEX_BITS = 21;

/**
 * Erases the outer lines of pixels that are mostly one straight edge at `angle`. Such
 * is a print's border, which would cling to any horizon or kerb.
 */
function eraseBorder(edges, angle, lines, along) {
  for (let line = 0; line < lines.count; line++) {
    if (Math.min(line, lines.count - line) > PATCHES.border * lines.count)
      continue;
    const parallel = [];
    const end = line * lines.stride + along.count * along.stride;
    for (let at = line * lines.stride; at < end; at += along.stride)
      if (edges[at] >= STRONG && (edges[at] - angle + 2) % HALF_TURN <= 4)
        parallel.push(at);
    if (parallel.length > along.count / 2)
      parallel.forEach((index) => (edges[index] = 0));
  }
}

/** The strong pixels in a box, by strength and bundle. They are taken as on a chessboard, since neighbours say much the same. */
function binnedPixels({ data, width }, { left, top, right, bottom }) {
  const bins = [];
  const bundleWidth = HALF_TURN / BUNDLES;
  for (let y = top; y < bottom; y++) {
    const end = y * width + right;
    for (let at = y * width + left + ((left + y) & 1); at < end; at += 2) {
      const edge = data[at];
      if (edge < STRONG) continue;
      const bundle = (edge / bundleWidth + 0.5) & (BUNDLES - 1);
      (bins[(edge >> ANGLE_BITS) * BUNDLES + bundle] ??= []).push(at);
    }
  }
  return bins;
}

/** The strongest pixels of each bundle of directions in turn, so that one long line does not take them all. */
function strongestPixels(bins) {
  const ranked = [];
  const loss = PATCHES.balance / PATCHES.points;
  for (let bundle = 0; bundle < BUNDLES; bundle++) {
    let taken = 0;
    for (
      let strength = STRENGTHS - 1;
      strength >= PATCHES.weakest;
      strength--
    ) {
      const pixels = bins[strength * BUNDLES + bundle];
      if (!pixels) continue;
      for (let at = 0; at < pixels.length; at++) {
        // Takes equals from all over the box, not from its top.
        const turn = taken + pixels.length * ((at * GOLDEN_SECTION) % 1);
        const rank = 128 * (STRENGTHS - (strength + 0.5) / (1 + loss * turn));
        ranked.push((rank << INDEX_BITS) | pixels[at]);
      }
      taken += pixels.length;
    }
  }
  const count = ranked.length - (ranked.length % GROUP);
  return new Int32Array(ranked)
    .sort()
    .subarray(0, Math.min(PATCHES.points, count));
}

function patchWithin(edges, box, pixel) {
  const ranked = strongestPixels(binnedPixels(edges, box));
  const count = ranked.length;
  if (count < PATCHES.leastPoints) return null;
  const { data, width } = edges;
  const points = new Float32Array(3 * count);
  let sumX = 0;
  let sumY = 0;
  let strength = 0;
  for (let at = 0, to = 0; at < count; at++) {
    const index = ranked[at] & ((1 << INDEX_BITS) - 1);
    sumX += points[to++] = ((index % width) + 0.5) * pixel.x;
    sumY += points[to++] = (((index / width) | 0) + 0.5) * pixel.y;
    points[to++] = ((data[index] % ANGLES) * DIRECTIONS) / HALF_TURN;
    strength += data[index] >> ANGLE_BITS;
  }
  return {
    x: sumX / count,
    y: sumY / count,
    row: box.row,
    column: box.column,
    points,
    strength: strength / count,
  };
}

function spansOf(length) {
  const count = Math.max(1, Math.round(length / PATCHES.side));
  const cut = (at) => Math.round((at * length) / count);
  return Array.from({ length: count }, (_, at) => [cut(at), cut(at + 1)]);
}

function patchesOf(image, picture, checkpoint) {
  const { width, height } = image;
  const edges = edgesOf(image, checkpoint);
  const rows = { count: height, stride: width };
  const columns = { count: width, stride: 1 };
  eraseBorder(edges.data, ANGLES / 4, rows, columns);
  eraseBorder(edges.data, 0, columns, rows);
  const pixel = { x: picture.width / width, y: picture.height / height };
  const down = spansOf(height);
  const across = spansOf(width);
  const patches = down.flatMap(([top, bottom], row) => {
    checkpoint();
    return across.map(([left, right], column) =>
      patchWithin(edges, { left, top, right, bottom, row, column }, pixel),
    );
  });
  return {
    patches: patches.filter(Boolean),
    rows: down.length,
    columns: across.length,
  };
}

/**
 * The picture's pyramid, with `patchesAt(level)`: a grid of `rows` by `columns`, and its `patches`
 * that are not blank. A patch's `points` are the x, y and direction of each of its edges
 * in turn, in the picture's pixels, and (x, y) is their mean. A pyramid that is `made` already saves time.
 */
export function prepare(picture, checkpoint, made) {
  const pyramid = made ?? pyramidOf(picture, checkpoint);
  return {
    ...pyramid,
    patchesAt: perLevel((level) =>
      patchesOf(pyramid.imageAt(level), picture, checkpoint),
    ),
  };
}
