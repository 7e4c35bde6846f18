// The matcher's eight terms, and three more for the way to the old camera. A patch at x, of
// nearness ρ, is seen from there at (x − ρ·(right, down)) / (1 − ρ·ahead). The homography then
// takes up the old camera's aim, lens and crop, so none of them need be known.
"worklet";
import { compose, scaling, translation } from "../geometry/matrix";
import { perspectiveModel } from "../matching/correction";
import { WAY } from "./tuning";

const RIGHT = 8;
const DOWN = 9;
const AHEAD = 10;
export const WAY_TERMS = [RIGHT, DOWN, AHEAD];

const NUDGE = 1e-4;
// Nothing that was matched lies so near the old camera as to be five times as large there.
const LEAST_DEPTH = 0.2;

/** The skew and the log of the aspect of a camera's pixels, from its homography of directions. */
function distortionOf([a, b, c, d, e, f, g, h, i]) {
  const u = [b * i - c * h, c * g - a * i, a * h - b * g];
  const v = [e * i - f * h, f * g - d * i, d * h - e * g];
  const [across, down] = [u, v].map((each) => Math.hypot(...each));
  const dot = u[0] * v[0] + u[1] * v[1] + u[2] * v[2];
  return [dot / (across * down), Math.log(across / down)];
}

/** A real camera has square pixels. That tells a wall seen from elsewhere from one seen by another lens. */
function squarePixels(homographyOf) {
  const distortionAt = (terms) => distortionOf(homographyOf(terms));
  const oddnessOf = (residual) => WAY.tails + (residual / WAY.distortion) ** 2;
  return {
    constraintsOf(terms) {
      const nudged = terms.map((unused, term) =>
        distortionAt(terms.map((each, at) => each + (at === term ? NUDGE : 0))),
      );
      return distortionAt(terms).map((residual, kind) => ({
        residual,
        slopes: nudged.map((each) => (each[kind] - residual) / NUDGE),
        weight: (WAY.tails + 1) / oddnessOf(residual) / WAY.distortion ** 2,
      }));
    },
    rarityOf: (terms) =>
      ((WAY.distortionWeight * (WAY.tails + 1)) / 2) *
      distortionAt(terms).reduce(
        (sum, residual) => sum + Math.log(oddnessOf(residual) / WAY.tails),
        0,
      ),
  };
}

/**
 * A model for `propose` and `refine`, which also has `wayOf(terms)`, and `matrixAt(terms, nearness)`.
 * The look's `lens` is its `centre` and focal `length` in pixels. `base` is the nearness at
 * which the frame's start holds, and `usualWay` the way's standard deviation.
 */
export function parallaxModel(
  frame,
  { centre, length },
  depths,
  { base, usualWay },
) {
  const plane = perspectiveModel(frame, WAY.usualShape);
  const [xx, xy, , yx, yy] = frame.start;
  const gainAt = (terms, nearer) =>
    1 / Math.max(LEAST_DEPTH, 1 - nearer * terms[AHEAD]);

  const locate = (terms, patch, across, down) => {
    const { nearness, deviation } = depths.get(patch);
    const nearer = nearness - base;
    const gain = gainAt(terms, nearer);
    const x = gain * (patch.x - centre.x - nearer * length * terms[RIGHT]);
    const y = gain * (patch.y - centre.y - nearer * length * terms[DOWN]);
    const to = plane.locate(
      terms,
      { x: centre.x + x, y: centre.y + y },
      across,
      down,
    );
    const lever = gain * nearer * (1 + terms[2]);
    across[RIGHT] = -lever * length * xx;
    down[RIGHT] = -lever * length * yx;
    across[DOWN] = -lever * length * xy;
    down[DOWN] = -lever * length * yy;
    across[AHEAD] = lever * (xx * x + xy * y);
    down[AHEAD] = lever * (yx * x + yy * y);
    // The longer the way, the more a patch's own doubt of depth blurs its place.
    const slideX =
      gain * deviation * (x * terms[AHEAD] - length * terms[RIGHT]);
    const slideY = gain * deviation * (y * terms[AHEAD] - length * terms[DOWN]);
    to.slideX = xx * slideX + xy * slideY;
    to.slideY = yx * slideX + yy * slideY;
    return to;
  };

  const matrixAt = (terms, nearness) => {
    const shift = (term) => (base - nearness) * length * terms[term];
    return compose(
      translation(shift(RIGHT) - centre.x, shift(DOWN) - centre.y),
      scaling(gainAt(terms, nearness - base)),
      translation(centre.x, centre.y),
      plane.matrixOf(terms),
    );
  };

  const fromRays = [length, 0, centre.x, 0, length, centre.y, 0, 0, 1];
  const pixels = squarePixels((terms) => compose(fromRays, matrixAt(terms, 0)));
  const waySpreads = [usualWay, WAY.downShare * usualWay, usualWay];
  return {
    frame,
    locate,
    matrixAt,
    wayOf: (terms) =>
      WAY_TERMS.map((term) => terms[term] / (1 + base * terms[AHEAD])),
    spreads: [1, 1, WAY.size, WAY.turn].concat(WAY.openShape, waySpreads),
    stiffnessOf: (terms) =>
      plane.stiffnessOf(terms).concat(waySpreads.map((spread) => spread ** -2)),
    constraintsOf: pixels.constraintsOf,
    rarityOf: (terms) => plane.rarityOf(terms) + pixels.rarityOf(terms),
  };
}
