// Tells the edges of things from those of texture. A thing's edge runs straight,
// and is steeper than the clutter on at least one of its sides.
"worklet";

// As shares of `fullSlope`, which is that of a step from the print's black to its white.
const CLUTTER_FLOOR = 0.002;
const FAINT_SLOPE = 0.016;
const USUAL_SLOPE = 0.08;

// An edge this many times as steep as its clutter neither gains nor loses by it.
const CLUTTER_RATIO = 2.9;
// Clutter is sampled three times on each side, this many sigmas apart.
const CLUTTER_STEP = 3.3;
const UNKNOWN_CLUTTER = 255;
// How far along the curve, in points, its clutter and its bend are averaged.
const REACH = 5;
// The spread of a curve's normals, times sigma, that is neither straight nor crooked.
const USUAL_BEND = 0.035;
const SLOPE_WEIGHT = 0.3;
// So that a line earns its place by its length, however clear it is.
export const MAX_MERIT = 1.5;

function movingAverage(values) {
  const count = values.length;
  const sums = [0];
  for (let at = 0; at < count; at++) sums.push(sums[at] + values[at]);
  return values.map((_, at) => {
    const from = at > REACH ? at - REACH : 0;
    const to = at + REACH < count ? at + REACH + 1 : count;
    return (sums[to] - sums[from]) / (to - from);
  });
}

/**
 * Slopes that cross the curve count in full. Those that run with it count up to
 * `faint` above the even fall of the light, so that ribbed paper and a vignette
 * are clutter, and the other edges of a cornice are not.
 */
function clutterBeside(curve, { dx, dy, width, height }, step, faint) {
  const { abs, max, min } = Math;
  const clutter = curve.map(({ x, y, normalX, normalY }) => {
    let crossing = 0;
    let parallel = 0;
    let fall = 0;
    for (let steps = 1; steps <= 3; steps++) {
      const column = (x + normalX * step * steps) | 0;
      const row = (y + normalY * step * steps) | 0;
      // Nothing is known of a side that leaves the picture.
      if (column < 1 || row < 1 || column > width - 2 || row > height - 2)
        return UNKNOWN_CLUTTER;
      const across = dx[row * width + column];
      const down = dy[row * width + column];
      const alongNormal = across * normalX + down * normalY;
      crossing += abs(across * normalY - down * normalX);
      parallel = max(parallel, alongNormal, -alongNormal);
      fall += alongNormal;
    }
    return max(crossing / 3, min(parallel, faint + max(0, fall / 3)));
  });
  return movingAverage(clutter);
}

/** For each point of the curve, how much speaks for drawing it (above 0) or against. */
export function meritsOf(curve, slopes, { fullSlope, sigma, grain }) {
  const faint = FAINT_SLOPE * fullSlope;
  const left = clutterBeside(curve, slopes, CLUTTER_STEP * sigma, faint);
  const right = clutterBeside(curve, slopes, -CLUTTER_STEP * sigma, faint);
  const meanX = movingAverage(curve.map(({ normalX }) => normalX));
  const meanY = movingAverage(curve.map(({ normalY }) => normalY));
  return curve.map(({ slope }, at) => {
    const clutter =
      Math.max(grain, Math.min(left[at], right[at])) +
      CLUTTER_FLOOR * fullSlope;
    const bend = 1 - meanX[at] * meanX[at] - meanY[at] * meanY[at];
    const clearness = Math.log(slope / (CLUTTER_RATIO * clutter));
    const strength = SLOPE_WEIGHT * Math.log(slope / (USUAL_SLOPE * fullSlope));
    const straightness = 2 / (1 + (bend * sigma) / USUAL_BEND) - 1;
    return Math.min(MAX_MERIT, clearness + strength + straightness);
  });
}
