// Fits where the old camera stood, by the matcher's stages and a model with depth.
"worklet";
import { invert, solve } from "../geometry/matrix";
import { correspond, levelsAt } from "../matching/correspond";
import { propose } from "../matching/propose";
import { refine } from "../matching/refine";
import { PATCHES } from "../matching/tuning";
import { matrixOf } from "../matching/verify";
import { quantileOf } from "../numbers";
import { carryDepths, reliefOf, spreadOf } from "./depth";
import { parallaxModel, WAY_TERMS } from "./parallaxModel";
import { WAY } from "./tuning";

const SAMPLES = 20;

/** The nearness of the patches on which `found`, the matcher's fit, lays its inliers. */
function matchedNearness(found, depths) {
  const known = Array.from(depths.keys());
  const every = Math.ceil(found.inliers.length / SAMPLES);
  const values = found.inliers
    .filter((inlier, at) => at % every === 0)
    .map(({ to }) => {
      const awayOf = ({ x, y }) => Math.abs(x - to.x) + Math.abs(y - to.y);
      const nearest = known.reduce((a, b) => (awayOf(b) < awayOf(a) ? b : a));
      return depths.get(nearest).nearness;
    });
  return quantileOf(values, 0.5);
}

/** Lays the patches of the wall that the matcher found by its fit, in their right shape, and the rest by the frame. */
function firstLayOf(found, frame, pixel) {
  const onWall = invert(matrixOf(found));
  const reach = (1.5 * PATCHES.side * pixel) / frame.enlargement;
  return ({ x, y }) => {
    const near = found.inliers.filter(
      ({ to }) => Math.abs(to.x - x) < reach && Math.abs(to.y - y) < reach,
    );
    return near.length >= 2 ? onWall : frame.start;
  };
}

/** The best `count` fits that differ in their way. Each gets its `merit`. */
function bestOf(fits, count) {
  const differs = (one, other) =>
    Math.hypot(
      ...WAY_TERMS.map((term) => one.terms[term] - other.terms[term]),
    ) >
    WAY.distinct * one.model.spreads[WAY_TERMS[0]];
  return fits
    .map((fit) => ({
      ...fit,
      merit: fit.evidence - fit.model.rarityOf(fit.terms),
    }))
    .sort((a, b) => b.merit - a.merit)
    .filter((fit, at, all) =>
      all.slice(0, at).every((better) => differs(fit, better)),
    )
    .slice(0, count);
}

function varianceOf({ normal }, term) {
  const rows = normal.map((row, at) => {
    const copy = row.slice();
    copy[normal.length] = at === term ? 1 : 0;
    return copy;
  });
  return solve(rows)?.[term] ?? Infinity;
}

function deviationsOf(fits) {
  const [best] = fits;
  const { wayOf } = best.model;
  const way = wayOf(best.terms);
  const rivals = fits
    .filter(({ merit }) => merit > WAY.rivalShare * best.merit)
    .map(({ terms }) => wayOf(terms));
  return WAY_TERMS.map((term, axis) =>
    Math.max(
      Math.hypot(
        WAY.doubt * Math.sqrt(varianceOf(best, term)),
        WAY.leak * Math.hypot(...way),
      ),
      ...rivals.map((other) => Math.abs(other[axis] - way[axis]) / 2),
    ),
  );
}

/**
 * `pair` seeks the look in the old photo, from the `frame` and the fit `found` that the matcher gave.
 * `depths` are for the look's patches at `level`. Gives the `way` as right, down and ahead, in lengths of the
 * step that the depths came of, with its `deviations`, `merit`, `rarity` and `relief`. Null if no way fits.
 */
export function fitWay(pair, { frame, found, lens }, { depths, level }) {
  const { checkpoint } = pair;
  const coarse = levelsAt(pair, level, frame.enlargement);
  const fine = levelsAt(pair, Math.max(0, level - 1), frame.enlargement);
  const all = carryDepths(depths, pair.sought, coarse, fine);
  const model = parallaxModel(frame, lens, all, {
    base: matchedNearness(found, depths),
    usualWay: WAY.usualParallax / spreadOf(depths),
  });
  const seek = (levels, layOf, within) => {
    const patches = levels.patches.filter((patch) => all.has(patch));
    return correspond(pair, { ...levels, patches }, layOf, within);
  };
  const checkAt = (levels) => (guess) => {
    const reach = WAY.close.reach * levels.pixel;
    const search = seek(
      levels,
      (patch) => model.matrixAt(guess.terms, all.get(patch).nearness),
      { across: reach, down: reach, peaks: WAY.close.peaks },
    );
    return refine(search, guess, WAY.noises, checkpoint);
  };

  const across = WAY.wide.across * 2 * frame.radius;
  const wide = seek(coarse, firstLayOf(found, frame, coarse.pixel), {
    across,
    down: WAY.wide.down * 2 * frame.radius,
    peaks: WAY.wide.peaks,
  });
  const proposals = propose(
    wide,
    model,
    WAY.wide.seeds,
    () => across ** -2,
    checkpoint,
  )
    .filter(({ polarity }) => polarity === found.polarity)
    .slice(0, WAY.refined)
    .map((proposal) =>
      refine(wide, proposal, WAY.noises.slice(0, -1), checkpoint),
    );
  const checked = bestOf(proposals, WAY.checked).map(checkAt(coarse));
  const finalists = bestOf(checked, WAY.checkedFinely).filter(
    ({ merit }, at, [first]) => at === 0 || merit > 0.7 * first.merit,
  );
  const fits = bestOf(finalists.map(checkAt(fine)), WAY.checkedFinely);
  const [best] = fits;
  if (!(best?.inliers.length > 0)) return null;
  return {
    way: model.wayOf(best.terms),
    deviations: deviationsOf(fits),
    merit: best.merit,
    rarity: model.rarityOf(best.terms),
    relief: reliefOf(best.inliers, all),
  };
}
