// Refines a fit on all correspondences at once. Where no patch speaks, the
// prior keeps the photo's shape, so a fit does not run wild over empty sky.
"worklet";
import { solve } from "../geometry/matrix";
import { roughly, survivalMap, weigh } from "./likelihood";
import { WEIGHTS } from "./tuning";

const MOST_TRUSTED = 2;

/** Adds one patch to the upper half of the normal equations. */
function addObservation(normal, { gain, moments }, across, down) {
  const count = across.length;
  for (let row = 0; row < count; row++) {
    const sums = normal[row];
    const x = gain * (moments.xx * across[row] + moments.xy * down[row]);
    const y = gain * (moments.xy * across[row] + moments.yy * down[row]);
    for (let at = row; at < count; at++)
      sums[at] += x * across[at] + y * down[at];
    sums[count] += gain * (across[row] * moments.x + down[row] * moments.y);
  }
}

/** Weighs every correspondence under a fit, and sums the normal equations of a step toward them. */
function observeAll(search, { model, terms, polarity }, noise, survivors) {
  const count = terms.length;
  const across = new Float64Array(count);
  const down = new Float64Array(count);
  const normal = model.stiffnessOf(terms).map((stiffness, at) => {
    const sums = new Float64Array(count + 1);
    sums[at] = stiffness;
    sums[count] = -stiffness * terms[at];
    return sums;
  });
  model.constraintsOf?.(terms).forEach(({ residual, slopes, weight }) =>
    normal.forEach((sums, row) => {
      for (let at = row; at < count; at++)
        sums[at] += weight * slopes[row] * slopes[at];
      sums[count] -= weight * slopes[row] * residual;
    }),
  );
  const inliers = [];
  let evidence = 0;
  search.correspondences.forEach((correspondence) => {
    const { patch } = correspondence;
    const to = roughly(model.locate(terms, patch, across, down), noise);
    const survival = survivors.chanceOf(patch);
    const seen = weigh(correspondence, to, survival, polarity);
    if (!seen) return;
    const { weight } = seen;
    survivors.note(patch, weight);
    const own = Math.log(seen.ratio);
    evidence += own;
    if (weight > WEIGHTS.inlier)
      inliers.push({
        correspondence,
        patch,
        to,
        trust: survival * Math.min(own, MOST_TRUSTED),
      });
    if (weight > WEIGHTS.least) addObservation(normal, seen, across, down);
  });
  normal.forEach((sums, row) => {
    for (let at = 0; at < row; at++) sums[at] = normal[at][row];
  });
  return { inliers, evidence, normal };
}

/**
 * Takes a step from `guess`, a fit, for each of `noises`. Each inlier of the new fit has the
 * place that it is carried `to` and the `trust` that it earns, which is little for a stray one. The `normal` equations hold the terms' precision.
 */
export function refine(search, guess, noises, checkpoint) {
  const { model, polarity } = guess;
  const survivors = survivalMap(search);
  return noises.reduce((fit, noise) => {
    checkpoint();
    const seen = observeAll(search, fit, noise * search.pixel, survivors);
    const change = solve(seen.normal.map((row) => row.slice()));
    const terms = fit.terms.map((term, at) => term + (change?.[at] ?? 0));
    return { ...seen, model, terms, polarity, search };
  }, guess);
}
