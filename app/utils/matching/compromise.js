// One homography for a scene that no one homography fits.
"worklet";
import { distance, fitHomography, transformPoint } from "../geometry/matrix";
import { cornersOf } from "./frames";
import { COMPROMISE } from "./tuning";
import { matrixOf } from "./verify";

const ROUNDS = 6;
// Anchors stand at every so many patches.
const ANCHOR_EVERY = 3;

/** The homography that leaves all the layers' inliers least far off. */
export function betweenLayers({ sought }, layers) {
  const first = matrixOf(layers[0]);
  const { radius } = layers[0].model.frame;
  const inliers = layers.flatMap((layer) => layer.inliers);
  const anchors = cornersOf(sought).map((from) => ({
    from,
    to: transformPoint(first, from),
    weight: COMPROMISE.cornerWeight,
  }));
  const reweighted = (matrix) =>
    inliers
      .map(({ patch, to, trust }) => {
        const residual = distance(transformPoint(matrix, patch), to) / radius;
        const damping =
          Math.max(1, residual / COMPROMISE.even) *
          (1 + (residual / COMPROMISE.far) ** 2);
        return { from: patch, to, weight: trust / damping };
      })
      .concat(anchors);
  let best = first;
  for (let round = 0; round < ROUNDS; round++)
    best = fitHomography(reweighted(best)) ?? best;
  return best;
}

/**
 * One wall seen from another spot can need a perspective that wrecks the rest of the photo.
 * This draws the rest back to within a hand's error of `placement`, and moves the wall least.
 */
export function restrained(matrix, layers, placement) {
  const [{ model, search }] = layers;
  const hand = COMPROMISE.hand * model.frame.radius;
  const held = layers
    .flatMap((layer) => layer.inliers)
    .map(({ patch, trust }) => ({
      from: patch,
      to: transformPoint(matrix, patch),
      weight: trust,
    }));
  const rest = search.patches.filter((patch, at) => at % ANCHOR_EVERY === 0);
  const total = held.reduce((sum, { weight }) => sum + weight, 0);
  const weight = (COMPROMISE.restShare * total) / rest.length;
  const isWithin = rest.every(
    (patch) =>
      distance(
        transformPoint(matrix, patch),
        transformPoint(placement, patch),
      ) <= hand,
  );
  if (isWithin) return matrix;
  const anchors = rest.map((from) => {
    const fitted = transformPoint(matrix, from);
    const placed = transformPoint(placement, from);
    const share = Math.min(1, hand / distance(fitted, placed));
    return {
      from,
      weight,
      to: {
        x: placed.x + share * (fitted.x - placed.x),
        y: placed.y + share * (fitted.y - placed.y),
      },
    };
  });
  return fitHomography(held.concat(anchors)) ?? matrix;
}
