// Cuts both pictures to where they can meet, and describes them at several resolutions.
"worklet";
import {
  compose,
  determinant,
  IDENTITY,
  invert,
  scaling,
  transformPoint,
  translation,
} from "../geometry/matrix";
import { clamp } from "../numbers";
import { directionMaps, edgePatches } from "./edges";
import { resize } from "../image/greyImage";

// Makes a 4:3 picture two radii wide.
const RADIUS_A_DIAGONAL = 0.4;
// In pixels, and in radii. With less there is nothing to recognise.
const LEAST_RADIUS = 24;
const LEAST_BREADTH = 0.2;

export function cornersOf({ left, top, right, bottom }) {
  return [left, right].flatMap((x) => [top, bottom].map((y) => ({ x, y })));
}

export function boxOf({ width, height }) {
  return { left: 0, top: 0, right: width, bottom: height };
}

/** The upright box, within `picture`, around where `matrix` carries `box`, grown by `margin`. */
function boxWithin(picture, box, matrix, margin) {
  const corners = cornersOf(box).map((corner) =>
    transformPoint(matrix, corner),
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

/** The frame, in scene pixels, where `start` lays the old photo. Null if either picture has too few pixels there. */
export function overlapOf(reference, scene, start) {
  const box = boxWithin(scene, boxOf(reference), start, 0);
  const across = box.right - box.left;
  const down = box.bottom - box.top;
  const radius = RADIUS_A_DIAGONAL * Math.hypot(across, down);
  const enlargement = Math.sqrt(Math.abs(determinant(start)));
  const isEnough =
    enlargement > 0 &&
    radius >= LEAST_RADIUS * Math.max(1, enlargement) &&
    Math.min(across, down) >= LEAST_BREADTH * radius;
  if (!isEnough) return null;
  const centre = { x: box.left + across / 2, y: box.top + down / 2 };
  return { reference, scene, start, box, centre, radius, enlargement };
}

/**
 * A `box` of a picture at each of `scales`, finest first, with the matrix that carries
 * the picture's pixels into each. Each is made from the one before, which is quicker.
 */
function pyramidOf(picture, box, scales, checkpoint) {
  const across = box.right - box.left;
  const down = box.bottom - box.top;
  let image = picture;
  return scales.map((scale, at) => {
    const width = Math.max(1, Math.round(across * scale));
    const height = Math.max(1, Math.round(down * scale));
    image = resize(
      image,
      width,
      height,
      at === 0 ? box : boxOf(image),
      checkpoint,
    );
    return {
      image,
      matrix: compose(
        translation(-box.left, -box.top),
        scaling(width / across, height / down),
      ),
    };
  });
}

/**
 * For each of `plans`, finest first, a function that builds its level: a frame of the
 * plan's `radius`, with the old photo's `patches` and the scene's `maps`, out to `reach` radii past the overlap.
 */
export function levelBuilders(overlap, reach, plans, checkpoint) {
  const { reference, scene, start, box, centre, radius, enlargement } = overlap;
  const scales = plans.map((plan) => plan.radius / radius);
  const olds = pyramidOf(
    reference,
    boxWithin(
      reference,
      box,
      invert(start),
      (reach * radius) / enlargement / 2,
    ),
    scales.map((scale) => scale * enlargement),
    checkpoint,
  );
  const nows = pyramidOf(
    scene,
    boxWithin(scene, box, IDENTITY, reach * radius),
    scales,
    checkpoint,
  );
  return plans.map((plan, at) => () => ({
    ...plan,
    start: compose(invert(olds[at].matrix), start, nows[at].matrix),
    centre: transformPoint(nows[at].matrix, centre),
    patches: edgePatches(olds[at].image, plan, checkpoint),
    maps: directionMaps(
      nows[at].image,
      plan.isSearched ? Math.ceil(2 * reach * plan.radius) : plan.tableSide / 2,
      checkpoint,
    ),
  }));
}
