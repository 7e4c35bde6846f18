import { clamp, wrapDegrees } from "../numbers";
import { carryOverlay, orientationOf, overlayMatrix } from "./alignment";
import { motionSince, takeGrip } from "./grip";
import {
  compose,
  distance,
  invert,
  scaling,
  transformPoint,
  UNIT_CORNERS,
} from "./matrix";

/** Puts the overlay where `matrix` says, as two fingers on opposite corners would. */
export function snapOverlay(alignment, matrix, frame, photo) {
  const cornersUnder = (toFrame) =>
    [0, 1].map((id) => ({
      id,
      ...transformPoint(compose(toFrame, scaling(frame.width, frame.height)), {
        x: id,
        y: id,
      }),
    }));
  const now = overlayMatrix(alignment, photo, orientationOf(frame));
  const motion = motionSince(
    takeGrip(null, cornersUnder(now)),
    cornersUnder(matrix),
  );
  return carryOverlay(alignment, motion, frame, photo);
}

/** Whether any of the overlay that is in the frame lies a pixel or more apart in two alignments. */
export function isVisibleMove(from, to, frame, photo) {
  const [before, after] = [from, to].map((alignment) =>
    compose(
      overlayMatrix(alignment, photo, orientationOf(frame)),
      scaling(frame.width, frame.height),
    ),
  );
  const move = compose(invert(before), after);
  return UNIT_CORNERS.some((corner) => {
    const { x, y } = transformPoint(before, corner);
    const seen = { x: clamp(x, 0, frame.width), y: clamp(y, 0, frame.height) };
    return distance(seen, transformPoint(move, seen)) >= 1;
  });
}

/** The alignment at `progress`, 0 to 1, of a glide. Both ends have the same orientation. */
export function glideStep(from, to, progress) {
  "worklet";
  if (progress === 1) return to;
  const left = 1 - progress;
  return {
    ...to,
    scale: to.scale + (from.scale - to.scale) * left,
    offsetX: to.offsetX + (from.offsetX - to.offsetX) * left,
    offsetY: to.offsetY + (from.offsetY - to.offsetY) * left,
    rotationDeg:
      to.rotationDeg + wrapDegrees(from.rotationDeg - to.rotationDeg) * left,
  };
}
