// A capture as its two sides, Then and Now. A side is `{ file, matrix, size }`:
// `matrix` carries fractions of the file to fractions of what is shown of it,
// and `size` is that in pixels.
import { commonRectangle } from "../geometry/commonRectangle";
import {
  areaScaleAt,
  CENTRE,
  compose,
  IDENTITY,
  invert,
  rotation,
  scaling,
  translation,
} from "../geometry/matrix";
import { matrixInUse } from "./registration";

/** The gutter, the dividing line, and what shows through a transparent old photo. */
export const PAPER = "#fff";
/** An export holds the whole shot and its own pixels in memory at once. */
export const MAX_EXPORT_PIXELS = 25e6;
// The pictures barely overlap when the common part is less than this of each.
const LEAST_OVERLAP = 0.15;

function exportSize(shape, pixels = shape.width * shape.height) {
  const factor = Math.sqrt(
    Math.min(pixels, MAX_EXPORT_PIXELS) / (shape.width * shape.height),
  );
  return {
    width: Math.max(1, Math.round(shape.width * factor)),
    height: Math.max(1, Math.round(shape.height * factor)),
  };
}

/** The whole old photo, flipped as the user flipped it and turned by the nearest quarter turn. */
export function wholeThen({ overlay, rotationDeg, flipH, flipV }) {
  const { uri, width, height } = overlay;
  const quarters = Math.round(rotationDeg / 90);
  return {
    file: uri,
    matrix: compose(
      translation(-CENTRE.x, -CENTRE.y),
      scaling(flipH ? -1 : 1, flipV ? -1 : 1),
      rotation(quarters * 90).map(Math.round),
      translation(CENTRE.x, CENTRE.y),
    ),
    size: quarters % 2 ? { width: height, height: width } : { width, height },
  };
}

/** Both sides cut to the rectangle that both fill, or each whole where they barely overlap. */
export function pairOf(capture) {
  const then = wholeThen(capture.alignmentSnapshot);
  const toShot = compose(invert(then.matrix), matrixInUse(capture));
  const { left, top, width, height } = commonRectangle([IDENTITY, toShot]);
  const uncut = compose(scaling(width, height), translation(left, top));
  const shareOfShot = areaScaleAt(compose(uncut, toShot), CENTRE);
  const file = capture.fileUri;
  if (!(Math.max(width * height, shareOfShot) >= LEAST_OVERLAP))
    return {
      then,
      now: { file, matrix: IDENTITY, size: exportSize(capture) },
      overlaps: false,
    };
  const size = exportSize(
    { width: width * then.size.width, height: height * then.size.height },
    shareOfShot * capture.width * capture.height,
  );
  return {
    then: { ...then, matrix: compose(then.matrix, invert(uncut)), size },
    now: { file, matrix: invert(compose(uncut, toShot)), size },
    overlaps: true,
  };
}
