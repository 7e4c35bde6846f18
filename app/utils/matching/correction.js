// A correction is the homography that follows the user's placement, as eight terms.
// It acts about the overlap's centre in units of its radius, so one correction serves
// in every frame: anything with a `start` matrix, a `centre` and a `radius`.
"worklet";
import { compose, invert, scaling, translation } from "../geometry/matrix";

// Terms follow Student's distribution with these degrees of freedom, since a view
// camera's upright walls need many times the usual tilt.
const TAILS = 3;

/** A move across and down, a size, a turn in radians, a stretch, a shear, and the perspective of a pan and of a tilt. */
export function termsOf({
  move = 0,
  size = 0,
  turn = 0,
  stretch = 0,
  shear = 0,
  pan = 0,
  tilt = 0,
}) {
  return [move, move, size, turn, stretch, shear, pan, tilt];
}

export function similarPart(terms) {
  return terms.slice(0, 4).concat(0, 0, 0, 0);
}

export function toRadii({ centre, radius }) {
  return compose(translation(-centre.x, -centre.y), scaling(1 / radius));
}

export function corrected(frame, terms) {
  const [x, y, size, turn, stretch, shear, pan, tilt] = terms;
  const inward = toRadii(frame);
  // prettier-ignore
  const correction = [
    1 + size + stretch, shear - turn, x,
    shear + turn, 1 + size - stretch, y,
    -pan, -tilt, 1,
  ];
  return compose(frame.start, inward, correction, invert(inward));
}

/** How each term moves a point that the correction carries from (x, y) to `to`, in radii. */
export function jacobianAt({ x, y }, to) {
  return {
    across: [1, 0, x, -y, x, y, x * to.x, y * to.x],
    down: [0, 1, y, x, -y, x, x * to.y, y * to.y],
  };
}

/** How firmly each term is held to zero, as one over its variance, given the terms' `usual` sizes. */
export function stiffnessOf(terms, usual) {
  return terms.map(
    (term, at) => (TAILS + 1) / (TAILS * usual[at] ** 2 + term ** 2),
  );
}

/** The log of how much rarer this correction is than none. */
export function rarityOf(terms, usual) {
  const odds = terms.reduce(
    (product, term, at) => product * (1 + (term / usual[at]) ** 2 / TAILS),
    1,
  );
  return ((TAILS + 1) / 2) * Math.log(odds);
}
