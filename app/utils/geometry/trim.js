// A trim is `{ corners, aspect }`: four corners in fractions of the whole old photo,
// clockwise from the new top left, and the shape of what is inside. Null is no trim.
import { wrapDegrees } from "../numbers";
import {
  distance,
  fitHomography,
  IDENTITY,
  invert,
  UNIT_CORNERS,
} from "./matrix";

/** Carries fractions of the trimmed picture to fractions of the whole. */
export const untrimming = (trim) =>
  trim
    ? fitHomography(
        trim.corners.map((to, at) => ({ from: UNIT_CORNERS[at], to })),
      )
    : IDENTITY;

export const trimming = (trim) => invert(untrimming(trim));

export const cornersInPixels = ({ corners }, { width, height }) =>
  corners.map(({ x, y }) => ({ x: x * width, y: y * height }));

/** In the `whole` photo's pixels, unrounded: large enough that no side loses detail. */
export function trimmedSize(whole, trim) {
  if (!trim) return { width: whole.width, height: whole.height };
  const [a, b, c, d] = cornersInPixels(trim, whole);
  const width = Math.max(
    distance(a, b),
    distance(d, c),
    distance(a, d) * trim.aspect,
    distance(b, c) * trim.aspect,
  );
  return { width, height: width / trim.aspect };
}

/** How far clockwise the trimmed picture lies in the whole, in degrees. */
export function tiltOf(whole, trim) {
  if (!trim) return 0;
  const [a, b, c, d] = cornersInPixels(trim, whole);
  const radians = Math.atan2(b.y - a.y + c.y - d.y, b.x - a.x + c.x - d.x);
  return wrapDegrees((radians * 180) / Math.PI);
}

/** The sine of each corner's angle. All are positive if the corners run clockwise and none is dented. */
export function cornerSines(corners) {
  "worklet";
  return corners.map((corner, at) => {
    const [next, last] = [corners[(at + 1) % 4], corners[(at + 3) % 4]];
    const cross =
      (next.x - corner.x) * (last.y - corner.y) -
      (next.y - corner.y) * (last.x - corner.x);
    return cross / (distance(corner, next) * distance(corner, last));
  });
}
