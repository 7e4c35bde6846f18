// A correction is the homography that follows a placement, as eight terms: a move across
// and down, a size, a turn, a stretch, a shear, and the perspective of a pan and of a tilt.
// It acts about a frame's `centre`, in units of its `radius`, after its `start` matrix.
"worklet";
import { compose, invert, scaling, translation } from "../geometry/matrix";
import { PRIOR } from "./tuning";

const SHAPE_FROM = 4;

function toRadii({ centre, radius }) {
  return compose(translation(-centre.x, -centre.y), scaling(1 / radius));
}

function corrected(frame, terms) {
  const [x, y, size, turn, stretch, shear, pan, tilt] = terms;
  const inward = toRadii(frame);
  // prettier-ignore
  const shape = [
    1 + size + stretch, shear - turn, 0,
    shear + turn, 1 + size - stretch, 0,
    -pan, -tilt, 1,
  ];
  return compose(frame.start, inward, shape, translation(x, y), invert(inward));
}

function locatorFor(frame) {
  const { centre, radius } = frame;
  const [xx, xy, x0, yx, yy, y0, wx, wy, w0] = compose(
    frame.start,
    toRadii(frame),
  );
  return (terms, point, across, down) => {
    const w = wx * point.x + wy * point.y + w0;
    const x = (xx * point.x + xy * point.y + x0) / w;
    const y = (yx * point.x + yy * point.y + y0) / w;
    const depth = 1 - terms[6] * x - terms[7] * y;
    const toX =
      ((1 + terms[2] + terms[4]) * x + (terms[5] - terms[3]) * y) / depth;
    const toY =
      ((terms[5] + terms[3]) * x + (1 + terms[2] - terms[4]) * y) / depth;
    const gainX = (radius * x) / depth;
    const gainY = (radius * y) / depth;
    across[0] = down[1] = radius;
    across[2] = across[4] = down[3] = down[5] = gainX;
    across[5] = down[2] = gainY;
    across[3] = down[4] = -gainY;
    across[6] = gainX * toX;
    across[7] = gainY * toX;
    down[6] = gainX * toY;
    down[7] = gainY * toY;
    return {
      x: centre.x + radius * (toX + terms[0]),
      y: centre.y + radius * (toY + terms[1]),
    };
  };
}

// The four terms of shape follow one Student's distribution: most retakes need
// next to none of them, and those from another spot or lens need all at once.
function oddnessOf(terms, usualShape) {
  return usualShape.reduce(
    (sum, usual, at) => sum + (terms[SHAPE_FROM + at] / usual) ** 2,
    PRIOR.tails,
  );
}

/**
 * What `propose` and `refine` need to fit corrections in a frame.
 * - `locate(terms, point, across, down)` gives where the point lands, and fills the last two with the Jacobian.
 * - `spreads` are the terms' standard deviations before any patch is seen.
 * - `stiffnessOf(terms)` is how firmly the prior holds each to zero, and `rarityOf(terms)` its cost in evidence.
 * - A model may add `constraintsOf(terms)`: sums that should be nothing, each a `residual`, its `slopes` and a `weight`.
 */
export function perspectiveModel(frame, ownShape) {
  const usualShape = ownShape ?? PRIOR.usualShape;
  const power = PRIOR.tails + usualShape.length;
  return {
    frame,
    locate: locatorFor(frame),
    matrixOf: (terms) => corrected(frame, terms),
    spreads: [1, 1, PRIOR.size, PRIOR.turn].concat(PRIOR.openShape),
    stiffnessOf: (terms) =>
      [1, 1, (2 * PRIOR.size) ** -2, (2 * PRIOR.turn) ** -2].concat(
        usualShape.map(
          (usual) => power / oddnessOf(terms, usualShape) / usual ** 2,
        ),
      ),
    rarityOf: (terms) =>
      (power / 2) * Math.log(oddnessOf(terms, usualShape) / PRIOR.tails),
  };
}
