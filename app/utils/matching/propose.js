// Grows fits from single correspondences. Each patch in turn, outward from the seed, is sought
// where the fit so far predicts it, and tightens the fit: a Kalman filter. So one surviving
// house is enough to begin with, and no range of perspective has to be stepped through.
"worklet";
import { roughly, survivalMap, weigh } from "./likelihood";
import { seedsIn } from "./seeds";
import { GROWTH, SEEDS, WEIGHTS } from "./tuning";

function filterFor({ locate, spreads }, noise, polarity) {
  const count = spreads.length;
  const terms = new Float64Array(count);
  const covariance = new Float64Array(count * count);
  spreads.forEach((spread, at) => (covariance[at * (count + 1)] = spread ** 2));
  const [across, down, gainX, gainY] = [0, 1, 2, 3].map(
    () => new Float64Array(count),
  );

  const predict = (patch) => {
    const predicted = roughly(locate(terms, patch, across, down), noise);
    for (let row = 0, at = 0; row < count; row++) {
      let sumX = 0;
      let sumY = 0;
      for (let column = 0; column < count; column++) {
        const entry = covariance[at++];
        sumX += entry * across[column];
        sumY += entry * down[column];
      }
      gainX[row] = sumX;
      gainY[row] = sumY;
      predicted.xx += sumX * across[row];
      predicted.xy += sumX * down[row];
      predicted.yy += sumY * down[row];
    }
    return predicted;
  };

  const update = ({ gain, moments }) => {
    const x = gain * moments.x;
    const y = gain * moments.y;
    // Peaks that disagree leave the fit less sure than one peak would.
    const xx = gain * (moments.xx - moments.uu) + x * x;
    const xy = gain * (moments.xy - moments.uv) + x * y;
    const yy = gain * (moments.yy - moments.vv) + y * y;
    for (let row = 0, at = 0; row < count; row++) {
      terms[row] += gainX[row] * x + gainY[row] * y;
      const u = gainX[row] * xx + gainY[row] * xy;
      const v = gainX[row] * xy + gainY[row] * yy;
      for (let column = 0; column < count; column++)
        covariance[at++] -= u * gainX[column] + v * gainY[column];
    }
  };

  const observe = (correspondence, survival) => {
    const predicted = predict(correspondence.patch);
    const seen = weigh(correspondence, predicted, survival, polarity);
    if (seen && seen.weight > WEIGHTS.least) update(seen);
    return seen;
  };
  return { terms, observe };
}

function outwardFrom({ row, column }, correspondences) {
  const keys = correspondences.map(
    ({ patch }, at) =>
      (((patch.row - row) ** 2 + (patch.column - column) ** 2) << 16) | at,
  );
  return new Int32Array(keys).sort();
}

export function grow(search, model, { own, peak, odds, polarity }, noise) {
  const { correspondences, pixel } = search;
  const { terms, observe } = filterFor(model, noise * pixel, polarity);
  const survivors = survivalMap(search);
  const certain = { peaks: [peak], elsewhere: 0 };
  const everywhere = {
    left: -Infinity,
    top: -Infinity,
    right: Infinity,
    bottom: Infinity,
  };
  observe({ ...own, ...certain, ...everywhere }, 1);
  survivors.note(own.patch, 1);
  const order = outwardFrom(own.patch, correspondences);
  const inliers = [own];
  let evidence = 0;
  for (let at = 1; at < order.length; at++) {
    const next = correspondences[order[at] & 0xffff];
    const seen = observe(next, survivors.chanceOf(next.patch));
    if (!seen) continue;
    survivors.note(next.patch, seen.weight);
    evidence += Math.log(seen.ratio);
    if (seen.weight > WEIGHTS.inlier) inliers.push(next);
    if (at >= GROWTH.trial && evidence < GROWTH.leastGain * Math.sqrt(at))
      break;
  }
  evidence += Math.log(odds);
  return { model, terms: Array.from(terms), polarity, inliers, evidence };
}

/**
 * Up to `count` fits of `model` to a `search` from `correspond`, best first. A fit has its `model`,
 * `terms`, `polarity`, `inliers` and `evidence`. `densityAt(patch, place)` is the prior of a seed.
 */
export function propose(search, model, count, densityAt, checkpoint) {
  const unused = new Float64Array(model.spreads.length);
  const near = (SEEDS.explained * search.pixel) ** 2;
  const fits = [];
  const isExplained = ({ own, peak }) =>
    fits.some(({ terms, inliers }) => {
      if (!inliers.includes(own)) return false;
      const { x, y } = model.locate(terms, own.patch, unused, unused);
      return (x - peak.x) ** 2 + (y - peak.y) ** 2 < near;
    });
  const seeds = seedsIn(search, densityAt, checkpoint);
  for (let at = 0; at < seeds.length && fits.length < count; at++) {
    checkpoint();
    if (!isExplained(seeds[at]))
      fits.push(grow(search, model, seeds[at], GROWTH.noise));
  }
  return fits
    .filter(({ evidence }) => evidence > 0)
    .sort((a, b) => b.evidence - a.evidence);
}
