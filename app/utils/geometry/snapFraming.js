// Whether a frame in which the old photo lies on the scene would make a good pair.
import { overlayMatrix, suitsOtherOrientation } from "./alignment";
import { transformPoint } from "./matrix";

// Shares of the old photo: what must be in the frame, and what a change of aim must bring in.
const LEAST_INSIDE = 0.8;
const LEAST_GAIN = 0.04;
// The share of the frame's width or height below which the old photo is small.
const SMALL = 0.6;
const SAMPLES = 40;

/** The share of a picture that `matrix` carries into the frame. */
export function shareInside(matrix) {
  let inside = 0;
  for (let row = 0.5; row < SAMPLES; row++)
    for (let column = 0.5; column < SAMPLES; column++) {
      const sample = { x: column / SAMPLES, y: row / SAMPLES };
      const { x, y } = transformPoint(matrix, sample);
      if (Math.min(x, y) >= 0 && Math.max(x, y) <= 1) inside++;
    }
  return inside / SAMPLES ** 2;
}

const spanOf = ([xx, xy, , yx, yy]) =>
  Math.max(Math.abs(xx) + Math.abs(xy), Math.abs(yx) + Math.abs(yy));

/**
 * Null if the framing is good, or else its `fault`:
 *
 * - "aside": much of the old photo is outside, and `aim` is the way to it, such as ["up", "left"];
 * - "turned", "zoomed": likewise, since the phone is held the other way, or is zoomed in;
 * - "wide": likewise, and nothing helps;
 * - "small": zooming in would give a better pair.
 */
export function framingOf(alignment, photo) {
  const { orientation, offsetX, offsetY, cameraZoom } = alignment;
  const matrixWith = (change) =>
    overlayMatrix({ ...alignment, ...change }, photo, orientation);
  const inside = shareInside(matrixWith());
  if (inside >= LEAST_INSIDE)
    return spanOf(matrixWith()) < SMALL && cameraZoom < 1
      ? { fault: "small" }
      : null;

  const helps = (change) =>
    shareInside(matrixWith(change)) - inside >= LEAST_GAIN;
  const aim = [
    helps({ offsetY: 0 }) && (offsetY < 0 ? "up" : "down"),
    helps({ offsetX: 0 }) && (offsetX < 0 ? "left" : "right"),
  ].filter(Boolean);
  if (aim.length > 0) return { fault: "aside", aim };
  if (suitsOtherOrientation(alignment, photo, orientation))
    return { fault: "turned" };
  return { fault: cameraZoom > 0 ? "zoomed" : "wide" };
}
