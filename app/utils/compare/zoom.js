// A zoom is a matrix from fractions of a whole side to fractions of its pane.
import { compose, similarity } from "../geometry/matrix";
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
