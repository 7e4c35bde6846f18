// Tests a proposal afresh: its patches, now in their right shape and at a finer level, are sought again.
"worklet";
import { distance, transformPoint } from "../geometry/matrix";
import { quantileOf } from "../numbers";
import { correspond, levelsFor } from "./correspond";
import { roughly, weigh } from "./likelihood";
import { refine } from "./refine";
import { CANDIDATES, JUDGING } from "./tuning";

const SLIDES = 12;

export function matrixOf({ model, terms }) {
  return model.matrixOf(terms);
}

/** The fit that `proposal` becomes under a `check` of the tuning's. Evidence compares fairly only at like `ownLevels`. */
export function verify(pair, proposal, check, ownLevels) {
  const { side, reach, peaks, noises } = check;
  const levels = ownLevels ?? levelsFor(pair, proposal.model.frame, side);
  const within = reach * levels.pixel;
  const search = correspond(pair, levels, matrixOf(proposal), {
    across: within,
    down: within,
    peaks,
  });
  return refine(search, proposal, noises, pair.checkpoint);
}

/** The middle of what a fit matched, in the sought picture. */
export function centreOf({ inliers }) {
  const sumOf = (valueOf) =>
    inliers.reduce((sum, each) => sum + each.trust ** 2 * valueOf(each), 0);
  const meanOf = (axis) => sumOf(({ patch }) => patch[axis]) / sumOf(() => 1);
  return { x: meanOf("x"), y: meanOf("y") };
}

/** In radii: `other` lays this `share` of the inliers of `fit` no further than this from where `fit` does. */
export function gapBetween(fit, other, share) {
  const own = matrixOf(fit);
  const theirs = matrixOf(other);
  const gaps = fit.inliers.map(({ patch }) =>
    distance(transformPoint(own, patch), transformPoint(theirs, patch)),
  );
  return quantileOf(gaps, share) / fit.model.frame.radius;
}

/** Those of `others` that lay most of what `fit` matched somewhere else. */
export function rivalsOf(fit, others) {
  return others.filter(
    (other) => gapBetween(fit, other, 0.25) > CANDIDATES.rival,
  );
}

/** Whether a fit could slide along its edges and lose little, as on a bare horizon. */
export function canSlide({ inliers, search, polarity }) {
  const evidenceAt = (dx, dy) =>
    inliers.reduce((sum, { correspondence, to }) => {
      const moved = roughly({ x: to.x + dx, y: to.y + dy }, search.pixel);
      return (
        sum + Math.log(weigh(correspondence, moved, 0.5, polarity)?.ratio ?? 1)
      );
    }, 0);
  const enough = JUDGING.slideShare * evidenceAt(0, 0);
  const length = JUDGING.slide * search.pixel;
  return Array.from(
    { length: SLIDES },
    (_, at) => (2 * Math.PI * at) / SLIDES,
  ).some(
    (angle) =>
      evidenceAt(length * Math.cos(angle), length * Math.sin(angle)) >= enough,
  );
}
