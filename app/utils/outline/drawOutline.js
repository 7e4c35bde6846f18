// From an old photo's grey pixels to a transparent picture of its lines.
"worklet";
import { resize } from "../image/greyImage";
import { denoise } from "./denoise";
import { findLines } from "./findLines";
import { DRAWINGS, SHEET_WIDENING } from "./sheet";
import { paintLines } from "./strokes";
import { thinOut } from "./thinOut";

// A little finer than the largest viewfinder's points.
const SOURCE = { long: 720, short: 540 };
// A smaller photo is enlarged, or its windows would be too short to count as lines.
const MIN_SOURCE_SIDE = 400;
// Beyond this an edge becomes an even ramp, which has no crest.
const MAX_ENLARGEMENT = 4;
const OUTLINE_SIDE = 1440;

/** The long side at which to read a photo. A squarer one gets no more pixels, so takes no longer. */
export function outlineSourceSide({ width, height }) {
  const aspect = Math.max(width / height, height / width);
  const sameArea = Math.sqrt(SOURCE.long * SOURCE.short * aspect);
  return Math.min(SOURCE.long, Math.round(sameArea));
}

function scaledToward({ width, height }, longSide, maxScale) {
  const scale = Math.min(maxScale, longSide / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

function enlargedIfSmall(grey) {
  const { width, height } = scaledToward(
    grey,
    MIN_SOURCE_SIDE,
    MAX_ENLARGEMENT,
  );
  return width > grey.width ? resize(grey, width, height) : grey;
}

/** Every second point, averaged with its neighbours. */
function smoothed(points) {
  const line = [points[0]];
  for (let at = 2; at < points.length - 1; at += 2)
    line.push({
      x: (points[at - 1].x + points[at].x + points[at + 1].x) / 3,
      y: (points[at - 1].y + points[at].y + points[at + 1].y) / 3,
    });
  line.push(points[points.length - 1]);
  return line;
}

/** The lines for a drawing `size` times as large: the longest, as far as they have room there. */
function shrunk(lines, { width, height }, size) {
  const small = lines
    .map((line) =>
      line
        .filter((_, at) => (at * size) % 1 === 0)
        .map(({ x, y }) => ({ x: x * size, y: y * size })),
    )
    .sort((a, b) => b.length - a.length);
  const room = {
    width: Math.ceil(width * size),
    height: Math.ceil(height * size),
  };
  return thinOut(small, room, size);
}

/** The outline's sheet, as RGBA `{ data, width, height }`. Null if the photo has no lines, or once cancelled. */
export function drawOutline(grey, isCancelled) {
  const print = denoise(enlargedIfSmall(grey));
  if (isCancelled()) return null;
  const lines = thinOut(findLines(print), print.image, 1);
  if (lines.length === 0 || isCancelled()) return null;
  const first = scaledToward(grey, OUTLINE_SIDE, Infinity);
  const width = Math.round(first.width * SHEET_WIDENING);
  const { height } = first;
  const scaleX = width / SHEET_WIDENING / print.image.width;
  const scaleY = height / print.image.height;
  const onSheet = DRAWINGS.flatMap(({ size, x: left, y: top }) =>
    (size === 1 ? lines : shrunk(lines, print.image, size)).map((line) =>
      smoothed(line).map(({ x, y }) => ({
        x: left * width + x * scaleX,
        y: top * height + y * scaleY,
      })),
    ),
  );
  return paintLines(onSheet, width, height);
}
