// Asks each patch's table whether the patch is at a predicted place. A patch has either
// gone from the scene or lies near that place, and its scores tell which is likelier.
"worklet";
import { transformPoint } from "../geometry/matrix";
import { clamp } from "../numbers";

// A surviving patch scores about this many standard deviations above its table's mean.
const CONTRAST = 2;
const MOST_DEVIATIONS = 6;
const STEPS_A_DEVIATION = 16;
// The share of an old photo's patches that are expected to be recognisable.
const SURVIVING = 0.09;
// The odds at which a patch pulls with half its force. At chance, which is 1, it hardly pulls.
const EVEN_BELIEF = 3.6;
// No one patch may settle a match.
const MOST_EVIDENCE = 4;
// These damp a fit's steps along a straight edge, where a table says nothing.
const LEAST_FIRMNESS = 0.15;
const MOST_CORRELATION = 0.85;

/** The likelihood ratio of each score above a table's mean. */
const ODDS = Array.from(
  { length: STEPS_A_DEVIATION * MOST_DEVIATIONS },
  (_, step) => Math.exp(CONTRAST * (step / STEPS_A_DEVIATION - CONTRAST / 2)),
);

/** The moments of a table's odds about the place `to`, under a Gaussian of `sigma` pixels. */
function momentsAbout({ scores, side, mean, spread, x, y }, to, sigma) {
  const column = to.x - x + side / 2;
  const row = to.y - y + side / 2;
  const reach = 2.2 * sigma + 0.3;
  const left = Math.max(0, Math.ceil(column - reach));
  const right = Math.min(side - 1, Math.floor(column + reach));
  const top = Math.max(0, Math.ceil(row - reach));
  const bottom = Math.min(side - 1, Math.floor(row + reach));
  const bell = (away) => Math.exp((-0.5 * away * away) / (sigma * sigma));
  const across = [];
  for (let at = left; at <= right; at++) across.push(bell(at - column));
  const gain = STEPS_A_DEVIATION / spread;
  const last = ODDS.length - 1;

  const sums = { total: Number.EPSILON, x: 0, y: 0, xx: 0, xy: 0, yy: 0 };
  for (let line = top; line <= bottom; line++) {
    let total = 0;
    let first = 0;
    let second = 0;
    for (let at = left, from = line * side; at <= right; at++) {
      if (scores[from + at] <= mean) continue;
      const step = ((scores[from + at] - mean) * gain) | 0;
      const weight = ODDS[step < last ? step : last] * across[at - left];
      const dx = at - column;
      total += weight;
      first += weight * dx;
      second += weight * dx * dx;
    }
    const dy = line - row;
    const down = bell(dy);
    sums.total += down * total;
    sums.x += down * first;
    sums.y += down * total * dy;
    sums.xx += down * second;
    sums.xy += down * first * dy;
    sums.yy += down * total * dy * dy;
  }
  return sums;
}

function sightingOf(table, to, sigma) {
  const { total, x, y, xx, xy, yy } = momentsAbout(table, to, sigma);
  const variance = sigma * sigma;
  const odds = total / (2 * Math.PI * variance);
  const pull = { x: x / total, y: y / total };
  const firmX = Math.max(
    LEAST_FIRMNESS,
    1 - (xx / total - pull.x ** 2) / variance,
  );
  const firmY = Math.max(
    LEAST_FIRMNESS,
    1 - (yy / total - pull.y ** 2) / variance,
  );
  const most = MOST_CORRELATION * Math.sqrt(firmX * firmY);
  const firmXY = clamp((pull.x * pull.y - xy / total) / variance, -most, most);
  return {
    from: table.patch,
    to,
    evidence: Math.min(
      MOST_EVIDENCE,
      Math.log(1 - SURVIVING + SURVIVING * odds),
    ),
    belief: odds ** 2 / (odds ** 2 + EVEN_BELIEF ** 2),
    pull,
    firmness: { xx: firmX, xy: firmXY, yy: firmY },
  };
}

/**
 * For each patch that `matrix` carries `from` the old photo `to` the scene, give or take
 * `sigma` pixels: the log-likelihood ratio `evidence`, a `belief` from 0 to 1 that it is there,
 * its `pull` toward a better place, and the `firmness` of that pull in each direction.
 */
export function sightingsOf(tables, matrix, sigma) {
  return tables.map((table) =>
    sightingOf(table, transformPoint(matrix, table.patch), sigma),
  );
}
