// Refines a correction until the patches agree with it best. Where no patch speaks,
// the prior keeps the photo's shape, so a fit does not run wild over empty sky.
"worklet";
import {
  compose,
  fitSimilarity,
  solve,
  transformPoint,
} from "../geometry/matrix";
import { clamp } from "../numbers";
import {
  corrected,
  jacobianAt,
  rarityOf,
  similarPart,
  stiffnessOf,
  toRadii,
} from "./correction";
import { correlate } from "./correlate";
import { sightingsOf } from "./sightings";

const LEAST_BELIEF = 0.04;
// How much a correction's rarity counts against its evidence.
const RARITY_WEIGHT = 0.5;
// A pull is measured under a Gaussian, so its square understates the error by about this much.
const PULL_SHRINKAGE = 6;
const LEAST_VARIANCE = 0.1;

/** The variance of the patches' places: that of `sigma`, or less where they agree closely, which frees the fit from its prior. */
function varianceOf(sightings, sigma) {
  let sum = 0;
  let total = Number.EPSILON;
  sightings.forEach(({ belief, pull }) => {
    sum += belief * (pull.x ** 2 + pull.y ** 2);
    total += belief;
  });
  return clamp((PULL_SHRINKAGE * sum) / total, LEAST_VARIANCE, sigma ** 2);
}

function newtonStep(level, terms, sightings, sigma) {
  const { radius, usual } = level;
  const inward = toRadii(level);
  const placed = compose(level.start, inward);
  const count = terms.length;
  const variance = varianceOf(sightings, sigma) / radius ** 2;
  const rows = stiffnessOf(terms, usual).map((stiffness, row) => {
    const sums = new Array(count + 1).fill(0);
    sums[row] = stiffness * variance;
    sums[count] = -sums[row] * terms[row];
    return sums;
  });
  sightings.forEach(({ from, to, belief, pull, firmness: { xx, xy, yy } }) => {
    if (belief < LEAST_BELIEF) return;
    const { across, down } = jacobianAt(
      transformPoint(placed, from),
      transformPoint(inward, to),
    );
    rows.forEach((sums, row) => {
      const x = belief * (xx * across[row] + xy * down[row]);
      const y = belief * (xy * across[row] + yy * down[row]);
      for (let at = 0; at < count; at++)
        sums[at] += x * across[at] + y * down[at];
      sums[count] +=
        (belief * (across[row] * pull.x + down[row] * pull.y)) / radius;
    });
  });
  const change = solve(rows);
  return change ? terms.map((term, at) => term + change[at]) : terms;
}

/** Takes a Newton step from `guess` for each of the level's `sigmas`. Gives `{ terms, sightings, evidence }`. */
export function fit(level, guess, checkpoint) {
  const { tableSide, sigmas, usual } = level;
  const tables = correlate(
    level,
    corrected(level, guess),
    tableSide,
    checkpoint,
  );
  const sight = (terms, sigma) => {
    checkpoint();
    return sightingsOf(tables, corrected(level, terms), sigma);
  };
  const terms = sigmas.reduce(
    (before, sigma) => newtonStep(level, before, sight(before, sigma), sigma),
    guess,
  );
  const sightings = sight(terms, sigmas[sigmas.length - 1]);
  const evidence = sightings.reduce(
    (sum, each) => sum + each.evidence,
    -RARITY_WEIGHT * rarityOf(terms, usual),
  );
  return { terms, sightings, evidence };
}

/** The correction that comes nearest to a fit's sightings by moving, scaling and turning alone. */
export function nearestSimilarity(level, sightings) {
  const inward = toRadii(level);
  const placed = compose(level.start, inward);
  const matrix = fitSimilarity(
    sightings.map(({ from, to, belief }) => ({
      from: transformPoint(placed, from),
      to: transformPoint(inward, to),
      weight: belief,
    })),
  );
  return (
    matrix && similarPart([matrix[2], matrix[5], matrix[0] - 1, matrix[3]])
  );
}
