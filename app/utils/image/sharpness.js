// How crisp a picture's edges are, whatever its contrast.
"worklet";

// A shaken phone smears one way only, so each way is measured by itself.
const WAYS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
];
// An edge's whole height is taken over this many pixels to each side.
const REACH = 4;
const EVERY = 3;
const STRONGEST = 0.005;

/** The mean of the highest of the levels that `counts` counts. */
function meanOfStrongest(counts) {
  const wanted = STRONGEST * counts.reduce((sum, count) => sum + count, 0);
  let taken = 0;
  let sum = 0;
  for (let level = counts.length - 1; level >= 0 && taken < wanted; level--) {
    const count = Math.min(counts[level], wanted - taken);
    taken += count;
    sum += count * level;
  }
  return sum / wanted;
}

function sharpnessAlong({ data, width, height }, [across, down]) {
  const next = down * width + across;
  const far = REACH * next;
  const steps = new Uint32Array(256);
  const heights = new Uint32Array(256);
  for (let y = REACH; y < height - REACH; y++) {
    const end = (y + 1) * width - REACH;
    for (let at = y * width + REACH + (y % EVERY); at < end; at += EVERY) {
      steps[Math.abs(data[at + next] - data[at])]++;
      heights[Math.abs(data[at + far] - data[at - far])]++;
    }
  }
  return meanOfStrongest(steps) / meanOfStrongest(heights) || 0;
}

/** The share of its strongest edges' height that they climb in one pixel, the way that is most smeared. */
export function sharpnessOf(grey) {
  return Math.min(...WAYS.map((way) => sharpnessAlong(grey, way)));
}
