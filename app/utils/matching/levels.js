// Cuts both pictures to where they can meet, and brings them to one scale.
"worklet";
import {
  compose,
  determinant,
  invert,
  scaling,
  transformPoint,
  translation,
} from "../geometry/matrix";
import { clamp } from "../numbers";
import { directionMaps, edgePatches, findEdges } from "./edges";
import { resize } from "./greyImage";

/** The upright box, within `picture`, around where `matrix` carries `box`, grown by `margin`. */
function boxWithin(picture, box, matrix, margin) {
  const corners = [box.left, box.right].flatMap((x) =>
    [box.top, box.bottom].map((y) => transformPoint(matrix, { x, y })),
  );
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  return {
    left: clamp(Math.floor(Math.min(...xs) - margin), 0, picture.width),
    top: clamp(Math.floor(Math.min(...ys) - margin), 0, picture.height),
    right: clamp(Math.ceil(Math.max(...xs) + margin), 0, picture.width),
    bottom: clamp(Math.ceil(Math.max(...ys) + margin), 0, picture.height),
  };
}

/** Where the old photo lies on the scene, in scene pixels. `side` is the long side of a 4:3 box of that area. */
export function overlapOf(reference, scene, start) {
  const whole = {
    left: 0,
    top: 0,
    right: reference.width,
    bottom: reference.height,
  };
  const box = boxWithin(scene, whole, start, 0);
  return {
    box,
    centre: { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 },
    side: Math.sqrt(((box.right - box.left) * (box.bottom - box.top) * 4) / 3),
    radius: 0.4 * Math.hypot(box.right - box.left, box.bottom - box.top),
  };
}

/** A box of a picture at `scale`, with the matrix that carries the picture's pixels into it. */
function viewOf(picture, box, scale) {
  const width = Math.max(1, Math.round((box.right - box.left) * scale));
  const height = Math.max(1, Math.round((box.bottom - box.top) * scale));
  return {
    image: resize(picture, width, height, box),
    matrix: compose(
      translation(-box.left, -box.top),
      scaling(width / (box.right - box.left), height / (box.bottom - box.top)),
    ),
  };
}

export function buildLevel(
  { reference, scene, start, overlap, reach },
  plan,
  checkpoint,
) {
  const scale = plan.side / overlap.side;
  const size = Math.sqrt(Math.abs(determinant(start)));
  const old = viewOf(
    reference,
    boxWithin(reference, overlap.box, invert(start), reach / size),
    scale * size,
  );
  checkpoint();
  const now = viewOf(
    scene,
    boxWithin(scene, overlap.box, scaling(1), 1.5 * reach),
    scale,
  );
  checkpoint();
  return {
    scale,
    patches: edgePatches(
      findEdges(old.image, checkpoint),
      plan.patch,
      checkpoint,
    ),
    maps: directionMaps(
      findEdges(now.image, checkpoint),
      plan.margin,
      checkpoint,
    ),
    centre: transformPoint(now.matrix, overlap.centre),
    radius: overlap.radius * scale,
    start: compose(invert(old.matrix), start, now.matrix),
    enter: (matrix) => compose(invert(old.matrix), matrix, now.matrix),
    leave: (matrix) => compose(old.matrix, matrix, invert(now.matrix)),
  };
}
