// A zoom is a matrix from fractions of a whole side to fractions of its pane.
import {
  CENTRE,
  compose,
  invert,
  similarity,
  transformPoint,
} from "../geometry/matrix";
import { clamp } from "../numbers";

const MAX_ZOOM = 8;

export function isZoomed(zoom) {
  "worklet";
  return zoom[0] > 1.01;
}

/** Carries what is under `from` to `to`, enlarged by `factor`, as far as the pane stays filled. */
export function zoomBy(zoom, { from, to, factor }) {
  "worklet";
  const scale = clamp(zoom[0] * factor, 1, MAX_ZOOM);
  const free = compose(zoom, similarity({ from, to, factor: scale / zoom[0] }));
  const x = clamp(free[2], 1 - scale, 0);
  const y = clamp(free[5], 1 - scale, 0);
  return [scale, 0, x, 0, scale, y, 0, 0, 1];
}

/** The zoom that keeps the same spot of the old photo in the middle, when its side is cut another way. */
export function carryZoom(zoom, before, after) {
  if (before.file !== after.file) return zoom;
  const middle = transformPoint(
    compose(invert(zoom), invert(before.matrix), after.matrix, zoom),
    CENTRE,
  );
  return zoomBy(zoom, { from: middle, to: CENTRE, factor: 1 });
}
