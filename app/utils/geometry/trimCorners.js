// A trim's corners while they are being set, in fractions of the whole old photo.
import { clamp } from "../numbers";
import { distance, UNIT_CORNERS } from "./matrix";
import { cornerSines } from "./trim";
import { trueAspect } from "./trueAspect";

const LEAST_SIDE = 0.06;
// No corner is sharper than 20°, or blunter than 160°.
const LEAST_SINE = 0.34;
const HALVINGS = 16;

function isUsable(corners) {
  "worklet";
  return (
    cornerSines(corners).every((sine) => sine >= LEAST_SINE) &&
    corners.every(
      (corner, at) => distance(corner, corners[(at + 1) % 4]) >= LEAST_SIDE,
    )
  );
}

function withCorner(corners, index, point) {
  "worklet";
  return corners.map((corner, at) => (at === index ? point : corner));
}

/** Takes one corner as far along the straight way to `goal` as it can go. */
function advance(corners, index, goal) {
  "worklet";
  let [near, far] = [corners[index], goal];
  if (isUsable(withCorner(corners, index, goal))) near = goal;
  else
    for (let step = 0; step < HALVINGS; step++) {
      const middle = { x: (near.x + far.x) / 2, y: (near.y + far.y) / 2 };
      if (isUsable(withCorner(corners, index, middle))) near = middle;
      else far = middle;
    }
  return withCorner(corners, index, near);
}

/** Moves one corner to `point`. It stops short of leaving the photo, crossing over or collapsing the trim. */
export function moveCorner(corners, index, point) {
  "worklet";
  const goal = { x: clamp(point.x, 0, 1), y: clamp(point.y, 0, 1) };
  // From where it is stopped, it slides along the limit.
  const stopped = advance(corners, index, goal);
  const slid = advance(stopped, index, { x: goal.x, y: stopped[index].y });
  return advance(slid, index, { x: slid[index].x, y: goal.y });
}

/** For a quarter turn clockwise, after which the bottom left is the top left. */
export const turnCorners = ([a, b, c, d]) => [d, a, b, c];

export const isSameCorners = (one, other) =>
  one.every((corner, at) => distance(corner, other[at]) < 1e-9);

/** Null if the corners leave the `whole` photo as it is. */
export const trimAt = (corners, whole) =>
  isSameCorners(corners, UNIT_CORNERS)
    ? null
    : { corners, aspect: trueAspect(corners, whole) };
