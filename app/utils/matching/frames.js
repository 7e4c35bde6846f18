// Where the old photo is sought: about the user's placement, or anywhere in the view.
// A frame is a `start` matrix in pixels, its `enlargement`, and the `centre` and `radius` of the overlap that it gives.
"worklet";
import {
  compose,
  determinant,
  enlargementAt,
  rotation,
  scaling,
  similarity,
  transformPoint,
  translation,
} from "../geometry/matrix";
import { clamp } from "../numbers";

// Makes a 4:3 picture two radii wide.
const RADIUS_A_DIAGONAL = 0.4;
// In pixels, and in radii. With less there is nothing to recognise.
const LEAST_RADIUS = 24;
const LEAST_BREADTH = 0.2;

function middleOf({ width, height }) {
  return { x: width / 2, y: height / 2 };
}

export function cornersOf({ width, height }) {
  return [0, width].flatMap((x) => [0, height].map((y) => ({ x, y })));
}

/** Null if either picture has too few pixels where they overlap. */
export function frameOf({ sought, searched }, start) {
  const corners = cornersOf(sought).map((corner) =>
    transformPoint(start, corner),
  );
  const xs = corners.map(({ x }) => clamp(x, 0, searched.width));
  const ys = corners.map(({ y }) => clamp(y, 0, searched.height));
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const across = Math.max(...xs) - left;
  const down = Math.max(...ys) - top;
  const radius = RADIUS_A_DIAGONAL * Math.hypot(across, down);
  const centre = { x: left + across / 2, y: top + down / 2 };
  const enlargement = enlargementAt(start, middleOf(sought));
  const isEnough =
    enlargement > 0 &&
    radius >= LEAST_RADIUS * Math.max(1, enlargement) &&
    Math.min(across, down) >= LEAST_BREADTH * radius;
  return isEnough ? { start, enlargement, centre, radius } : null;
}

/** The placement, grown by `factor` about its overlap's centre. */
export function resized(pair, start, factor) {
  const from = frameOf(pair, start)?.centre;
  return from
    ? frameOf(pair, compose(start, similarity({ from, to: from, factor })))
    : null;
}

/**
 * The photo in the middle of the view, at `size` times the size that just fits.
 * It is mirrored if `start` is, and stands at the quarter turn nearest to `start`'s.
 */
export function centred(pair, start, size) {
  const { sought, searched } = pair;
  const mirror = determinant(start) < 0 ? -1 : 1;
  const quarters = Math.round(
    Math.atan2(mirror * start[3], mirror * start[0]) / (Math.PI / 2),
  );
  const [across, down] =
    quarters % 2
      ? [sought.height, sought.width]
      : [sought.width, sought.height];
  const scale =
    size * Math.min(searched.width / across, searched.height / down);
  return frameOf(
    pair,
    compose(
      translation(-sought.width / 2, -sought.height / 2),
      scaling(mirror * scale, scale),
      rotation(90 * quarters),
      translation(searched.width / 2, searched.height / 2),
    ),
  );
}
