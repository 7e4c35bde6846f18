// Fits a homography to the patches' tables of scores. Each patch is either gone from
// the scene or lies near its predicted place, and pulls only across its edges.
"worklet";
import {
  compose,
  invert,
  scaling,
  transformPoint,
  translation,
} from "../geometry/matrix";

// A score one standard deviation higher is e to this power times likelier to be the place.
const CONTRAST = 2;
const MOST_DEVIATIONS = 6;
// The share of an old photo's patches that are expected to be there still.
const SURVIVING = 0.3;
// The usual sizes of a correction's terms, in radii: a move, a size and a turn, then
// a stretch and a shear, then perspective. Where evidence is lacking these decide.
const USUAL_SIMILARITY = 0.05;
const USUAL_STRETCH = 0.012;
const USUAL_PERSPECTIVE = 0.012;
const LEAST_FIRMNESS = 0.15;

/** What a table says about the place `to`, give or take `sigma` pixels. */
function weigh({ scores, side, mean, spread, x, y }, to, sigma, odds) {
  const column = to.x - x + side / 2;
  const row = to.y - y + side / 2;
  const reach = 2.2 * sigma + 0.3;
  const left = Math.max(0, Math.ceil(column - reach));
  const right = Math.min(side - 1, Math.floor(column + reach));
  const top = Math.max(0, Math.ceil(row - reach));
  const bottom = Math.min(side - 1, Math.floor(row + reach));
  const falloff = -0.5 / (sigma * sigma);
  const across = [];
  for (let at = left; at <= right; at++)
    across.push(Math.exp(falloff * (at - column) ** 2));
  const gain = Math.round((16 * 256) / spread);
  const zero = Math.round(mean);
  const last = odds.length - 1;
  let total = 1e-9;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let line = top; line <= bottom; line++) {
    const dy = line - row;
    let sum = 0;
    let first = 0;
    let second = 0;
    for (let at = left, from = line * side; at <= right; at++) {
      const excess = scores[from + at] - zero;
      if (excess <= 0) continue;
      const step = (excess * gain) >> 8;
      const weight = odds[step < last ? step : last] * across[at - left];
      const dx = at - column;
      sum += weight;
      first += weight * dx;
      second += weight * dx * dx;
    }
    const down = Math.exp(falloff * dy * dy);
    total += down * sum;
    sumX += down * first;
    sumXX += down * second;
    sumY += down * sum * dy;
    sumXY += down * first * dy;
    sumYY += down * sum * dy * dy;
  }
  const dx = sumX / total;
  const dy = sumY / total;
  const variance = sigma * sigma;
  const present = (SURVIVING * total) / (2 * Math.PI * variance);
  const xx = Math.max(LEAST_FIRMNESS, 1 - (sumXX / total - dx * dx) / variance);
  const yy = Math.max(LEAST_FIRMNESS, 1 - (sumYY / total - dy * dy) / variance);
  const most = 0.85 * Math.sqrt(xx * yy);
  return {
    evidence: Math.log(1 - SURVIVING + present),
    belief: present / (1 - SURVIVING + present),
    dx,
    dy,
    xx,
    yy,
    xy: Math.max(-most, Math.min(most, (dx * dy - sumXY / total) / variance)),
  };
}

/** The priors make the augmented rows positive definite, so they need no pivoting. */
function solve(rows) {
  rows.forEach((pivot, column) =>
    rows.forEach((row) => {
      const factor = row === pivot ? 0 : row[column] / pivot[column];
      pivot.forEach((value, at) => (row[at] -= factor * value));
    }),
  );
  return rows.map((row, at) => row[rows.length] / row[at]);
}

function correctionOf([x, y, size, turn, stretch, shear, tiltX, tiltY]) {
  return [
    1 + size + stretch,
    shear - turn,
    x,
    shear + turn,
    1 + size - stretch,
    y,
    -tiltX,
    -tiltY,
    1,
  ];
}

/**
 * Corrects `placement.base` by one Newton step for each of `sigmas`, from its `terms`.
 */
export function fitPlacement(
  { centre, radius },
  tables,
  placement,
  sigmas,
  checkpoint,
) {
  const toRadii = compose(
    translation(-centre.x, -centre.y),
    scaling(1 / radius),
  );
  const matrixOf = (terms) =>
    compose(placement.base, toRadii, correctionOf(terms), invert(toRadii));
  const odds = Array.from({ length: 16 * MOST_DEVIATIONS }, (_, step) =>
    Math.exp(CONTRAST * (step / 16 - CONTRAST / 2)),
  );
  const usual = [
    1,
    1,
    USUAL_SIMILARITY,
    USUAL_SIMILARITY,
    USUAL_STRETCH,
    USUAL_STRETCH,
    USUAL_PERSPECTIVE,
    USUAL_PERSPECTIVE,
  ];
  let sightings;
  const terms = sigmas.reduce((before, sigma) => {
    checkpoint();
    const matrix = matrixOf(before);
    const rows = usual.map((size, row) => {
      const stiffness = (sigma / (radius * size)) ** 2;
      const sums = new Array(9).fill(0);
      sums[row] = stiffness;
      sums[8] = -stiffness * before[row];
      return sums;
    });
    sightings = tables.map((table) => {
      const to = transformPoint(matrix, table.patch);
      const sighting = weigh(table, to, sigma, odds);
      const { belief, dx, dy, xx, xy, yy } = sighting;
      sighting.from = table.patch;
      sighting.to = to;
      if (belief < 0.1) return sighting;
      const { x, y } = transformPoint(toRadii, to);
      const alongX = [1, 0, x, -y, x, y, x * x, x * y];
      const alongY = [0, 1, y, x, -y, x, x * y, y * y];
      for (let row = 0; row < 8; row++) {
        const sums = rows[row];
        const pullX = belief * (xx * alongX[row] + xy * alongY[row]);
        const pullY = belief * (xy * alongX[row] + yy * alongY[row]);
        for (let at = 0; at <= row; at++)
          sums[at] += pullX * alongX[at] + pullY * alongY[at];
        sums[8] += (belief * (alongX[row] * dx + alongY[row] * dy)) / radius;
      }
      return sighting;
    });
    for (let row = 0; row < 8; row++)
      for (let at = 0; at < row; at++) rows[at][row] = rows[row][at];
    const change = solve(rows);
    return change ? before.map((term, at) => term + change[at]) : before;
  }, placement.terms);
  return { base: placement.base, terms, matrix: matrixOf(terms), sightings };
}
