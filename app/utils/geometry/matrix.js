// 3×3 matrices for plane transforms, as nine numbers row by row. y runs down.
// Gestures and background jobs call these, so each stands above its callers:
// worklets are not hoisted.

export const IDENTITY = [1, 0, 0, 0, 1, 0, 0, 0, 1];
/** Of a picture, in its fractions. */
export const CENTRE = { x: 0.5, y: 0.5 };
/** Likewise, clockwise from the top left. */
export const UNIT_CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

// A pivot this small, among normalised points, means that they lie on a line.
const SINGULAR = 1e-10;

export function distance(a, b) {
  "worklet";
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function translation(x, y) {
  "worklet";
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

export function scaling(x, y = x) {
  "worklet";
  return [x, 0, 0, 0, y, 0, 0, 0, 1];
}

/** Clockwise, about the origin. */
export function rotation(degrees) {
  "worklet";
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}

/** One matrix that does each of `steps`, first to last. */
export function compose(...steps) {
  "worklet";
  return steps.reduce((b, a) => [
    a[0] * b[0] + a[1] * b[3] + a[2] * b[6],
    a[0] * b[1] + a[1] * b[4] + a[2] * b[7],
    a[0] * b[2] + a[1] * b[5] + a[2] * b[8],
    a[3] * b[0] + a[4] * b[3] + a[5] * b[6],
    a[3] * b[1] + a[4] * b[4] + a[5] * b[7],
    a[3] * b[2] + a[4] * b[5] + a[5] * b[8],
    a[6] * b[0] + a[7] * b[3] + a[8] * b[6],
    a[6] * b[1] + a[7] * b[4] + a[8] * b[7],
    a[6] * b[2] + a[7] * b[5] + a[8] * b[8],
  ]);
}

/** The same about a picture's centre, in its fractions. */
export const aboutCentre = (matrix) =>
  compose(
    translation(-CENTRE.x, -CENTRE.y),
    matrix,
    translation(CENTRE.x, CENTRE.y),
  );

/** Turns a picture clockwise, in its fractions. */
export const quarterTurns = (count) =>
  aboutCentre(rotation(count * 90).map(Math.round));

export const turnedSize = ({ width, height }, quarters) =>
  quarters % 2 ? { width: height, height: width } : { width, height };

/** A matrix between the fractions of two pictures, as one between their pixels. */
export function inPixels(matrix, from, to) {
  "worklet";
  return compose(
    scaling(1 / from.width, 1 / from.height),
    matrix,
    scaling(to.width, to.height),
  );
}

export function inFractions(matrix, from, to) {
  "worklet";
  return compose(
    scaling(from.width, from.height),
    matrix,
    scaling(1 / to.width, 1 / to.height),
  );
}

export function determinant(m) {
  "worklet";
  return (
    m[0] * (m[4] * m[8] - m[5] * m[7]) -
    m[1] * (m[3] * m[8] - m[5] * m[6]) +
    m[2] * (m[3] * m[7] - m[4] * m[6])
  );
}

export function invert(m) {
  "worklet";
  const det = determinant(m);
  return [
    (m[4] * m[8] - m[5] * m[7]) / det,
    (m[2] * m[7] - m[1] * m[8]) / det,
    (m[1] * m[5] - m[2] * m[4]) / det,
    (m[5] * m[6] - m[3] * m[8]) / det,
    (m[0] * m[8] - m[2] * m[6]) / det,
    (m[2] * m[3] - m[0] * m[5]) / det,
    (m[3] * m[7] - m[4] * m[6]) / det,
    (m[1] * m[6] - m[0] * m[7]) / det,
    (m[0] * m[4] - m[1] * m[3]) / det,
  ];
}

/** The perspective divisor at a point. Its sign changes where the plane folds. */
export function depthAt(m, point) {
  "worklet";
  return m[6] * point.x + m[7] * point.y + m[8];
}

/** How much an area at that point grows. Negative where it is mirrored. */
export function areaScaleAt(m, point) {
  "worklet";
  return determinant(m) / depthAt(m, point) ** 3;
}

/** How much a length at that point grows, on average. */
export function enlargementAt(m, point) {
  "worklet";
  return Math.sqrt(Math.abs(areaScaleAt(m, point)));
}

export function transformPoint(m, point) {
  "worklet";
  const depth = depthAt(m, point);
  return {
    x: (m[0] * point.x + m[1] * point.y + m[2]) / depth,
    y: (m[3] * point.x + m[4] * point.y + m[5]) / depth,
  };
}

/** Carries `from` to `to`, scaling by `factor` and turning by `turnDeg` about it. */
export function similarity({ from, to, factor = 1, turnDeg = 0 }) {
  "worklet";
  return compose(
    translation(-from.x, -from.y),
    scaling(factor),
    rotation(turnDeg),
    translation(to.x, to.y),
  );
}

/** Gauss-Jordan elimination on augmented rows. Null if they are singular. */
export function solve(rows) {
  "worklet";
  const size = rows.length;
  for (let column = 0; column < size; column++) {
    let best = column;
    for (let row = column + 1; row < size; row++)
      if (Math.abs(rows[row][column]) > Math.abs(rows[best][column]))
        best = row;
    const pivot = rows[best];
    if (!(Math.abs(pivot[column]) > SINGULAR)) return null;
    rows[best] = rows[column];
    rows[column] = pivot;
    for (let row = 0; row < size; row++) {
      if (row === column) continue;
      const factor = rows[row][column] / pivot[column];
      for (let at = column; at <= size; at++)
        rows[row][at] -= factor * pivot[at];
    }
  }
  return rows.map((row, at) => row[size] / row[at]);
}

function weightedMean(pairs, valueOf) {
  "worklet";
  let sum = 0;
  let total = 0;
  pairs.forEach((pair) => {
    sum += (pair.weight ?? 1) * valueOf(pair);
    total += pair.weight ?? 1;
  });
  return sum / total;
}

/** Centres one end of the pairs and scales it to a spread of 1, which keeps a fit precise. */
function normalizing(pairs, end) {
  "worklet";
  const x = weightedMean(pairs, (pair) => pair[end].x);
  const y = weightedMean(pairs, (pair) => pair[end].y);
  const variance = weightedMean(
    pairs,
    (pair) => (pair[end].x - x) ** 2 + (pair[end].y - y) ** 2,
  );
  return compose(translation(-x, -y), scaling(1 / Math.sqrt(variance)));
}

/** `equationsOf(from, to)` gives rows of coefficients, each ending in its right side. */
function leastSquares(pairs, unknowns, equationsOf, matrixOf) {
  "worklet";
  const before = normalizing(pairs, "from");
  const after = normalizing(pairs, "to");
  const total = pairs.reduce((sum, pair) => sum + (pair.weight ?? 1), 0);
  const normal = Array.from({ length: unknowns }, () =>
    new Array(unknowns + 1).fill(0),
  );
  pairs.forEach(({ from, to, weight = 1 }) =>
    equationsOf(
      transformPoint(before, from),
      transformPoint(after, to),
    ).forEach((equation) => {
      for (let row = 0; row < unknowns; row++) {
        const factor = (equation[row] * weight) / total;
        if (factor === 0) continue;
        const sums = normal[row];
        for (let at = 0; at <= unknowns; at++)
          sums[at] += factor * equation[at];
      }
    }),
  );
  const solution = solve(normal);
  return solution && compose(before, matrixOf(solution), invert(after));
}

// Each fit takes pairs of `{ from, to, weight? }`, and gives the matrix that best
// carries each `from` to its `to`, or null if the pairs do not settle it.

export function fitTranslation(pairs) {
  "worklet";
  if (pairs.length === 0) return null;
  return translation(
    weightedMean(pairs, ({ from, to }) => to.x - from.x),
    weightedMean(pairs, ({ from, to }) => to.y - from.y),
  );
}

export function fitSimilarity(pairs) {
  "worklet";
  return leastSquares(
    pairs,
    4,
    ({ x, y }, to) => [
      [x, -y, 1, 0, to.x],
      [y, x, 0, 1, to.y],
    ],
    (s) => [s[0], -s[1], s[2], s[1], s[0], s[3], 0, 0, 1],
  );
}

export function fitAffine(pairs) {
  "worklet";
  return leastSquares(
    pairs,
    6,
    ({ x, y }, to) => [
      [x, y, 1, 0, 0, 0, to.x],
      [0, 0, 0, x, y, 1, to.y],
    ],
    (solution) => solution.concat(0, 0, 1),
  );
}

export function fitHomography(pairs) {
  "worklet";
  return leastSquares(
    pairs,
    8,
    ({ x, y }, to) => [
      [x, y, 1, 0, 0, 0, -x * to.x, -y * to.x, to.x],
      [0, 0, 0, x, y, 1, -x * to.y, -y * to.y, to.y],
    ],
    (solution) => solution.concat(1),
  );
}
