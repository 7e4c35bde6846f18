// Turns a patch's table of scores into the few places where the patch may be.
"worklet";
import { scoreAt, scoresFrom } from "./scoreTable";
import { PEAKS } from "./tuning";

const SAMPLES = 40;
// Steps of this sequence fall evenly over any rectangle (Roberts' R2).
const STEP_ACROSS = 0.7548776662;
const STEP_DOWN = 0.569840291;
// A peak takes in the scores within this many pixels, and so has this variance along a straight edge.
const REACH = 2;
const RIDGE_VARIANCE = 2;

function spreadOf(table, points) {
  const { columns, rows } = table;
  let sum = 0;
  let squares = 0;
  let total = 0;
  const enough = PEAKS.texture * points;
  for (let at = 0; at < SAMPLES; at++) {
    const score = scoreAt(
      table,
      (((at * STEP_ACROSS) % 1) * columns) | 0,
      (((at * STEP_DOWN) % 1) * rows) | 0,
    );
    const weight =
      score < enough ? PEAKS.blank + ((1 - PEAKS.blank) * score) / enough : 1;
    total += weight;
    sum += weight * score;
    squares += weight * score * score;
  }
  const mean = sum / total;
  const variance =
    PEAKS.ownVariance * (squares / total - mean * mean) +
    PEAKS.pointVariance * points;
  return { mean, deviation: Math.sqrt(variance), textured: total / SAMPLES };
}

/** Sums the odds about a pixel, and clears them so that no other peak counts them. */
function takePeak(odds, at, stride) {
  let mass = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let y = -REACH; y <= REACH; y++)
    for (let x = -REACH, from = at + y * stride + x; x <= REACH; x++, from++) {
      const each = odds[from];
      if (each === 0) continue;
      odds[from] = 0;
      mass += each;
      sumX += each * x;
      sumY += each * y;
      sumXX += each * x * x;
      sumXY += each * x * y;
      sumYY += each * y * y;
    }
  const x = sumX / mass;
  const y = sumY / mass;
  const xx = sumXX / mass - x * x;
  const yy = sumYY / mass - y * y;
  // An edge runs on past the reach, so a long peak is longer still.
  const stretch = 1 + (PEAKS.ridgeStretch * (xx + yy)) / RIDGE_VARIANCE;
  return {
    column: (at % stride) - REACH,
    row: ((at / stride) | 0) - REACH,
    x: (at % stride) - REACH + x,
    y: ((at / stride) | 0) - REACH + y,
    xx: stretch * xx,
    xy: stretch * (sumXY / mass - x * y),
    yy: stretch * yy,
    share: mass,
    sign: 0,
  };
}

/**
 * Up to `most` peaks, best first, each with its place and covariance in the table's
 * pixels, and its `share` of the chance that the patch, if it is in the table, is there.
 * The table's `area` leaves out what is blank, or any patch would be drawn to the rest.
 */
export function peaksOf(table, points, most) {
  const { columns, rows } = table;
  const { mean, deviation, textured } = spreadOf(table, points);
  const area = textured * columns * rows;
  // A wide table has more good scores by luck, so it keeps only better ones.
  const from = PEAKS.from + PEAKS.fromWide * Math.log(1 + area / 1024);
  const least = Math.floor(mean + from * deviation) + 1;
  const stride = columns + 2 * REACH;
  const odds = new Float32Array(stride * (rows + 2 * REACH));
  const byScore = [];
  const oddsOf = [];
  for (let score = least; score <= points; score++) {
    byScore.push([]);
    oddsOf.push(Math.exp((PEAKS.contrast * (score - mean)) / deviation));
  }
  // The scores below the least add about this much between them.
  let total = area * Math.exp(from - 0.5);
  const found = scoresFrom(table, least);
  for (let next = 0; next < found.length; next += 3) {
    const pixel = (found[next + 1] + REACH) * stride + found[next] + REACH;
    const excess = found[next + 2] - least;
    total += odds[pixel] = oddsOf[excess];
    byScore[excess].push(pixel);
  }
  const peaks = [];
  for (let rank = byScore.length - 1; rank >= 0; rank--) {
    const pixels = byScore[rank];
    for (let at = 0; at < pixels.length && peaks.length < most; at++)
      if (odds[pixels[at]] > 0) peaks.push(takePeak(odds, pixels[at], stride));
  }
  peaks.forEach((peak) => (peak.share /= total));
  return { peaks: peaks.sort((a, b) => b.share - a.share), area };
}
