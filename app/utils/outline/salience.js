// Tells the edges of things from those of texture. A thing's edge is long, runs
// straight, and is stronger than the clutter on at least one of its sides.
"worklet";

const CLUTTER_FLOOR = 0.002;
const CLUTTER_RATIO = 3.2;
const CLUTTER_REACH = 6;
const BEND_REACH = 5;
const HALF_BEND = 0.0345;
const STRAIGHT_WEIGHT = 1;
const USUAL_SLOPE = 0.08;
const SLOPE_WEIGHT = 0.25;
const MAX_MERIT = 1.3;
const LINE_COST = 9;
const INK = 22;

function movingAverage(values, reach) {
  const sums = [0];
  for (let at = 0; at < values.length; at++) sums.push(sums[at] + values[at]);
  return values.map((_, at) => {
    const from = Math.max(0, at - reach);
    const to = Math.min(values.length, at + reach + 1);
    return (sums[to] - sums[from]) / (to - from);
  });
}

/** The slope along the curve, 1 to 3 `step`s beside it. Lines that run with it add nothing. */
function clutterBeside(curve, { dx, dy, width }, step) {
  const clutter = curve.map(({ x, y, normalX, normalY }) => {
    let sum = 0;
    for (let steps = 1; steps <= 3; steps++) {
      const away = steps * step;
      const at =
        ((y + normalY * away) | 0) * width + ((x + normalX * away) | 0);
      sum += Math.abs(dx[at] * normalY - dy[at] * normalX) || 0;
    }
    return sum / 3;
  });
  return movingAverage(clutter, CLUTTER_REACH);
}

/** For each point, how much speaks for drawing it (above 0) or against. */
function meritsOf(curve, slopes, { contrast, sigma }) {
  const left = clutterBeside(curve, slopes, 3.3 * sigma);
  const right = clutterBeside(curve, slopes, -3.3 * sigma);
  const meanX = movingAverage(
    curve.map((point) => point.normalX),
    BEND_REACH,
  );
  const meanY = movingAverage(
    curve.map((point) => point.normalY),
    BEND_REACH,
  );
  const unit = contrast / sigma;
  return curve.map(({ slope }, at) => {
    const clutter = Math.min(left[at], right[at]) + CLUTTER_FLOOR * unit;
    const bend = 1 - meanX[at] * meanX[at] - meanY[at] * meanY[at];
    const straightness = 2 / (1 + (bend * sigma) / HALF_BEND) - 1;
    return Math.min(
      MAX_MERIT,
      Math.log(slope / clutter / CLUTTER_RATIO) +
        SLOPE_WEIGHT * Math.log(slope / unit / USUAL_SLOPE) +
        STRAIGHT_WEIGHT * straightness,
    );
  });
}

/** The run of merits within a span that has the greatest sum, by Kadane's method. */
function bestRun(merits, from, to) {
  const best = { from, to: from, merit: 0 };
  for (let at = from, start = from, sum = 0; at < to; at++) {
    sum += merits[at];
    if (sum <= 0) {
      sum = 0;
      start = at + 1;
    } else if (sum > best.merit) {
      best.from = start;
      best.to = at + 1;
      best.merit = sum;
    }
  }
  return best;
}

function worthyStretches(curve, merits) {
  const stretches = [];
  const spans = [[0, curve.length]];
  while (spans.length > 0) {
    const [from, to] = spans.pop();
    const run = bestRun(merits, from, to);
    if (run.merit < LINE_COST) continue;
    stretches.push({ points: curve.slice(run.from, run.to), merit: run.merit });
    spans.push([from, run.from], [run.to, to]);
  }
  return stretches;
}

/** The stretches of `curves` that are worth drawing, best first. */
export function chooseLines(curves, slopes, print) {
  let ink = INK * Math.sqrt(slopes.width * slopes.height);
  return curves
    .filter((curve) => curve.length * MAX_MERIT >= LINE_COST)
    .flatMap((curve) => worthyStretches(curve, meritsOf(curve, slopes, print)))
    .sort((a, b) => b.merit - a.merit || a.points[0].at - b.points[0].at)
    .map(({ points }) => points)
    .filter((points) => (ink -= points.length) > 0);
}
