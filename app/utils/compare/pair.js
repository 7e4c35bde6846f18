// A capture as its two sides, Then and Now. A side is `{ file, matrix, size }`:
// `matrix` carries fractions of the file to fractions of what is shown of it,
// and `size` is that in pixels.
import { commonRectangle, commonSquare } from "../geometry/commonRectangle";
import {
  aboutCentre,
  areaScaleAt,
  CENTRE,
  compose,
  depthAt,
  IDENTITY,
  invert,
  quarterTurns,
  scaling,
  transformPoint,
  translation,
  turnedSize,
  UNIT_CORNERS,
} from "../geometry/matrix";
import { tiltOf, trimmedSize, trimming } from "../geometry/trim";
import { matrixInUse } from "./registration";

/** The gutter, the dividing line, and what shows through a transparent old photo. */
export const PAPER = "#fff";
/** An export holds the whole shot and its own pixels in memory at once. */
export const MAX_EXPORT_PIXELS = 25e6;
// The pictures barely overlap when the common part is less than this of each.
const LEAST_OVERLAP = 0.15;
// A shot that misses no more than this of Then's side keeps its shape, and closes in.
const HAIR = 0.02;
// Takes whose resolutions differ by no more than this factor are exported at one size.
const SERIES_SPREAD = 4 / 3;
const ROUNDING = 1e-9;
const ALL = { left: 0, top: 0, width: 1, height: 1 };
const ALL_BUT_A_HAIR = {
  left: HAIR,
  top: HAIR,
  width: 1 - 2 * HAIR,
  height: 1 - 2 * HAIR,
};

function exportSize(shape, pixels = shape.width * shape.height) {
  const factor = Math.sqrt(
    Math.min(pixels, MAX_EXPORT_PIXELS) / (shape.width * shape.height),
  );
  return {
    width: Math.max(1, Math.round(shape.width * factor)),
    height: Math.max(1, Math.round(shape.height * factor)),
  };
}

/** All of the trimmed old photo, flipped as the user flipped it and turned by the nearest quarter turn. */
export function wholeThen({ alignmentSnapshot, trim }) {
  const { overlay, rotationDeg, flipH, flipV } = alignmentSnapshot;
  const tiltSince =
    tiltOf(overlay, trim) - tiltOf(overlay, alignmentSnapshot.trim);
  const quarters = Math.round(
    (rotationDeg + (flipH === flipV ? tiltSince : -tiltSince)) / 90,
  );
  return {
    file: overlay.uri,
    matrix: compose(
      trimming(trim),
      aboutCentre(scaling(flipH ? -1 : 1, flipV ? -1 : 1)),
      quarterTurns(quarters),
    ),
    size: turnedSize(trimmedSize(overlay, trim), quarters),
  };
}

const thenToShot = (capture, then = wholeThen(capture)) =>
  compose(invert(then.matrix), matrixInUse(capture));

const uncutting = ({ left, top, width, height }) =>
  compose(scaling(width, height), translation(left, top));

function covers(toShot, part) {
  const matrix = compose(uncutting(part), toShot);
  return UNIT_CORNERS.every((corner) => {
    const { x, y } = transformPoint(matrix, corner);
    const reach = Math.max(Math.abs(x - CENTRE.x), Math.abs(y - CENTRE.y));
    return depthAt(matrix, corner) > 0 && reach <= 0.5 + ROUNDING;
  });
}

/** All of Then if the shot covers it, or a hair less in the same shape. Otherwise null. */
function fullFraming(toShot) {
  if (covers(toShot, ALL)) return ALL;
  if (!covers(toShot, ALL_BUT_A_HAIR)) return null;
  const part = commonSquare([IDENTITY, toShot]);
  if (!(part.width >= 1 - HAIR)) return null;
  const middle = (1 - part.width) / 2;
  const centred = [{ left: middle }, { top: middle }];
  return (
    centred
      .map((shift) => ({ ...part, ...shift }))
      .find((each) => covers(toShot, each)) ?? part
  );
}

const shareOfShot = (toShot, part) =>
  areaScaleAt(compose(uncutting(part), toShot), CENTRE);

/** How many of its own pixels a shot has in the full framing, or null if it does not fill that. */
function pixelsInFullFraming(capture) {
  const toShot = thenToShot(capture);
  const part = fullFraming(toShot);
  return part && shareOfShot(toShot, part) * capture.width * capture.height;
}

/**
 * The pixels of the first take that `capture` can form a series with: one in the same framing, at
 * about the same resolution. Later takes never change it. `captures` has the last take first.
 */
export function seriesPixelsOf(capture, captures) {
  const own = capture.kind === "photo" && pixelsInFullFraming(capture);
  if (!own) return null;
  const { uri } = capture.alignmentSnapshot.overlay;
  for (const other of [...captures].reverse()) {
    if (other.take >= capture.take) break;
    if (other.kind !== "photo" || other.alignmentSnapshot.overlay.uri !== uri)
      continue;
    const pixels = pixelsInFullFraming({ ...other, trim: capture.trim });
    if (Math.max(pixels / own, own / pixels) <= SERIES_SPREAD ** 2)
      return pixels;
  }
  return own;
}

/** The whole shot on paper of Then's shape. */
function unrelatedPair(then, capture) {
  const { width, height } = then.size;
  const [across, down] = [capture.width / width, capture.height / height];
  const factor = Math.max(across, down);
  const size = exportSize({ width: width * factor, height: height * factor });
  const matrix = aboutCentre(scaling(across / factor, down / factor));
  return {
    then: { ...then, size },
    now: { file: capture.fileUri, matrix, size },
    overlaps: false,
  };
}

/**
 * Both sides at one size: in the old photo's own framing if the shot covers it, else cut to the
 * rectangle that both fill, or each whole where they barely overlap. The capture brings its old
 * photo's present `trim`, and its `seriesPixels`.
 */
export function pairOf(capture) {
  const then = wholeThen(capture);
  const toShot = thenToShot(capture, then);
  const full = fullFraming(toShot);
  const part = full ?? commonRectangle([IDENTITY, toShot]);
  const share = shareOfShot(toShot, part);
  if (!(Math.max(part.width * part.height, share) >= LEAST_OVERLAP))
    return unrelatedPair(then, capture);
  const { width, height } = full ? ALL : part;
  const size = exportSize(
    { width: width * then.size.width, height: height * then.size.height },
    (full && capture.seriesPixels) || share * capture.width * capture.height,
  );
  const uncut = uncutting(part);
  return {
    then: { ...then, matrix: compose(then.matrix, invert(uncut)), size },
    now: {
      file: capture.fileUri,
      matrix: invert(compose(uncut, toShot)),
      size,
    },
    overlaps: true,
  };
}
