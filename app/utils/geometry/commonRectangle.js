// The largest upright rectangle that several pictures all fill.
import { determinant, invert } from "./matrix";

const WIDEST_LOG_ASPECT = 7;
const SEARCH_STEPS = 50;
const GOLDEN = (Math.sqrt(5) - 1) / 2;
const ROUNDING = 1e-12;

/** A picture's four edges, each `[a, b, c]` with ax + by + c ≥ 0 inside. This holds past a horizon too. */
function edgesOf(m) {
  return [0, 3].flatMap((row) => {
    const edge = m.slice(row, row + 3);
    return [edge, edge.map((value, at) => m[6 + at] - value)];
  });
}

const dot = (m, row, v) =>
  m[row] * v[0] + m[row + 1] * v[1] + m[row + 2] * v[2];

/** For one shape, the largest rectangle touches three edges, so each three are tried. */
function largestOfShape(edges, logAspect) {
  const stretch = Math.exp(logAspect / 2);
  const limits = edges.map(([a, b, c]) => [
    a,
    b,
    -(Math.abs(a) * stretch + Math.abs(b) / stretch) / 2,
    -c,
  ]);
  let best = [0, 0, 0];
  for (let i = 0; i < limits.length; i++)
    for (let j = 0; j < i; j++)
      for (let k = 0; k < j; k++) {
        const [p, q, r] = [limits[i], limits[j], limits[k]];
        const system = [p[0], p[1], p[2], q[0], q[1], q[2], r[0], r[1], r[2]];
        if (determinant(system) === 0) continue;
        const inverse = invert(system);
        const sides = [p[3], q[3], r[3]];
        if (dot(inverse, 6, sides) <= best[2]) continue;
        const found = [0, 3, 6].map((row) => dot(inverse, row, sides));
        if (
          limits.every((limit) => dot(limit, 0, found) >= limit[3] - ROUNDING)
        )
          best = found;
      }
  const [x, y, side] = best;
  const [width, height] = [side * stretch, side / stretch];
  return { left: x - width / 2, top: y - height / 2, width, height };
}

/**
 * Each of `matrices` carries the plane to fractions of one picture. Where they
 * do not meet, the rectangle has no size.
 */
export function commonRectangle(matrices) {
  const edges = matrices.flatMap(edgesOf);
  const areaAt = (logAspect) => {
    const { width, height } = largestOfShape(edges, logAspect);
    return width * height;
  };
  // The overlap is convex, so the area has one peak: a golden-section search finds it.
  let [near, far] = [-WIDEST_LOG_ASPECT, WIDEST_LOG_ASPECT];
  let best = far + GOLDEN * (near - far);
  let bestArea = areaAt(best);
  for (let step = 0; step < SEARCH_STEPS; step++) {
    const probe = near + GOLDEN * (far - near);
    const area = areaAt(probe);
    if (area > bestArea) [near, best, bestArea] = [best, probe, area];
    else [near, far] = [probe, near];
  }
  return largestOfShape(edges, best);
}

/** The same, but as wide as it is high. */
export const commonSquare = (matrices) =>
  largestOfShape(matrices.flatMap(edgesOf), 0);
