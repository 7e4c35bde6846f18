// Weighs a correspondence against a predicted place. A patch has either gone from
// the scene or lies near that place, and its peaks tell which is likelier.
"worklet";
import { SURVIVAL } from "./tuning";

// In variances. A peak further off adds nothing.
const GATE = 14;
const TURN = 2 * Math.PI;

/** The sums over the peaks within the gate, or null if there are none. */
function momentsOf(correspondence, { x, y, xx, xy, yy }, polarity) {
  const { peaks } = correspondence;
  const gate = GATE * (xx + yy + correspondence.widest);
  let sums = null;
  for (let at = peaks.length - 1; at >= 0; at--) {
    const peak = peaks[at];
    const dx = peak.x - x;
    if (dx * dx > gate) continue;
    const dy = peak.y - y;
    if (dy * dy > gate) continue;
    const sumXX = xx + peak.xx;
    const sumXY = xy + peak.xy;
    const sumYY = yy + peak.yy;
    const determinant = sumXX * sumYY - sumXY * sumXY;
    const u = (sumYY * dx - sumXY * dy) / determinant;
    const v = (sumXX * dy - sumXY * dx) / determinant;
    const square = u * dx + v * dy;
    if (square > GATE) continue;
    const share = peak.share * (1 + polarity * peak.sign);
    const odds =
      (correspondence.area * share * Math.exp(-square / 2)) /
      (TURN * Math.sqrt(determinant));
    sums ??= { odds: 0, x: 0, y: 0, xx: 0, xy: 0, yy: 0, uu: 0, uv: 0, vv: 0 };
    sums.odds += odds;
    sums.x += odds * u;
    sums.y += odds * v;
    sums.xx += (odds * sumYY) / determinant;
    sums.xy -= (odds * sumXY) / determinant;
    sums.yy += (odds * sumXX) / determinant;
    sums.uu += odds * u * u;
    sums.uv += odds * u * v;
    sums.vv += odds * v * v;
  }
  return sums;
}

/**
 * For a patch that survives with the chance `survival`, and is `predicted` at (x, y) with
 * the covariance xx, xy, yy. `polarity` is -1 for a negative. Null where that place was not searched.
 *
 * Gives the likelihood `ratio` against chance, and the inlier `weight`. With a weight come
 * `moments`, which times `gain` are: the log-likelihood's slope (x, y), the peaks'
 * precision (xx, xy, yy), and the scatter of their slopes (uu, uv, vv).
 */
export function weigh(correspondence, predicted, survival, polarity) {
  const { x, y } = predicted;
  const isSearched =
    x > correspondence.left &&
    x < correspondence.right &&
    y > correspondence.top &&
    y < correspondence.bottom;
  if (!isSearched) return null;
  const moments = momentsOf(correspondence, predicted, polarity);
  const odds = moments ? moments.odds : 0;
  const ratio = 1 + survival * (odds + correspondence.elsewhere - 1);
  const gain = survival / ratio;
  return { ratio, weight: gain * odds, gain, moments };
}

/** A prediction that may be `noise` off in any direction, and further along its own slide, if it has one. */
export function roughly({ x, y, slideX = 0, slideY = 0 }, noise) {
  const xx = noise * noise + slideX * slideX;
  return { x, y, xx, xy: slideX * slideY, yy: noise * noise + slideY * slideY };
}

/**
 * What survives lies together. `note` records a patch's inlier weight,
 * and `chanceOf` gives a patch's chance to survive, by its neighbours noted so far.
 */
export function survivalMap({ rows, columns }) {
  const stride = columns + 2;
  const weights = new Float32Array(stride * (rows + 2));
  const noted = new Uint8Array(weights.length);
  const around = (map, at) =>
    map[at - stride - 1] +
    map[at - stride] +
    map[at - stride + 1] +
    map[at - 1] +
    map[at + 1] +
    map[at + stride - 1] +
    map[at + stride] +
    map[at + stride + 1];
  const { alone, doubt, beside } = SURVIVAL;
  return {
    note({ row, column }, weight) {
      const at = (row + 1) * stride + column + 1;
      weights[at] = weight;
      noted[at] = 1;
    },
    chanceOf({ row, column }) {
      const at = (row + 1) * stride + column + 1;
      return (
        alone + (beside * around(weights, at)) / (doubt + around(noted, at))
      );
    },
  };
}
