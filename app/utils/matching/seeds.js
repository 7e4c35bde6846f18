// Picks the peaks that are worth growing a fit from.
"worklet";
import { weigh } from "./likelihood";
import { GROWTH, SEEDS } from "./tuning";

// Most peaks are luck, and their nearest neighbours show it.
const NEAREST = 8;

/** For each correspondence, those within `reach` rows and columns, nearest first. */
export function neighboursIn({ correspondences, columns }, reach) {
  const stride = columns + reach;
  const indexOf = ({ patch }) =>
    (patch.row + reach) * stride + patch.column + reach;
  const grid = [];
  correspondences.forEach((each) => (grid[indexOf(each)] = each));
  const steps = [];
  for (let y = -reach; y <= reach; y++)
    for (let x = -reach; x <= reach; x++)
      steps.push({ square: x * x + y * y, offset: y * stride + x });
  const offsets = steps
    .filter(({ square }) => square > 0 && square <= reach * reach + 1)
    .sort((a, b) => a.square - b.square || a.offset - b.offset)
    .map(({ offset }) => offset);
  return correspondences.map((own) => {
    const index = indexOf(own);
    return offsets.map((offset) => grid[index + offset]).filter(Boolean);
  });
}

/** The likelihood ratio that `others` give to their having moved as `own` did to `peak`. */
function supportOf({ own, peak, polarity }, others, noise) {
  let ratio = 1;
  for (let at = 0; at < others.length; at++) {
    if (at === NEAREST && ratio < 1) break;
    const other = others[at];
    const dx = other.x - own.x;
    const dy = other.y - own.y;
    const variance = noise * noise + SEEDS.strain ** 2 * (dx * dx + dy * dy);
    const predicted = {
      x: peak.x + dx,
      y: peak.y + dy,
      xx: variance + peak.xx,
      xy: peak.xy,
      yy: variance + peak.yy,
    };
    ratio *= weigh(other, predicted, SEEDS.survival, polarity)?.ratio ?? 1;
  }
  return ratio;
}

/**
 * Each patch's best peaks, likeliest first by how well their neighbours bear out the same shift.
 * `densityAt(patch, place)` is the prior. A seed's `odds` are those of its peak alone.
 */
export function seedsIn(search, densityAt, checkpoint) {
  const neighbours = neighboursIn(search, SEEDS.reach);
  const noise = GROWTH.noise * search.pixel;
  return search.correspondences
    .flatMap((own, index) => {
      checkpoint();
      return own.peaks.slice(0, SEEDS.peaksAPatch).map((peak) => {
        const polarity = peak.sign < SEEDS.negativeBelow ? -1 : 1;
        const odds =
          (polarity < 0 ? SEEDS.negatives : 1) *
          (1 + polarity * peak.sign) *
          peak.share *
          own.area *
          densityAt(own.patch, peak);
        const seed = { own, peak, polarity, odds, promise: 0 };
        seed.promise = odds * supportOf(seed, neighbours[index], noise);
        return seed;
      });
    })
    .sort((a, b) => b.promise - a.promise);
}
