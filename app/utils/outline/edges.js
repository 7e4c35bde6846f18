// Canny's edges, placed between pixels as Devernay does, and chained into curves.
"worklet";

// The cosine of the most that a curve turns from one point to the next.
const MIN_AGREEMENT = 0.55;
// How many pixels a wider blur can push an edge aside.
const MAX_DRIFT = 3;

/** The crests of the slope, each at the top of a parabola through three pixels. */
function findEdgePoints(
  { dx, dy, magnitude, width, height },
  { minSlope, margin },
) {
  const points = [];
  for (let y = margin; y < height - margin; y++)
    for (let x = margin, at = y * width + x; x < width - margin; x++, at++) {
      const slope = magnitude[at];
      if (slope < minSlope) continue;
      const across = dx[at];
      const down = dy[at];
      const isUpright = across * across > down * down;
      const step = isUpright ? 1 : width;
      const before = magnitude[at - step];
      const after = magnitude[at + step];
      if (slope <= before || slope < after) continue;
      const shift = (after - before) / (2 * (2 * slope - before - after));
      points.push({
        at,
        x: x + 0.5 + (isUpright ? shift : 0),
        y: y + 0.5 + (isUpright ? 0 : shift),
        normalX: across / slope,
        normalY: down / slope,
        slope,
      });
    }
  return points;
}

/** The offsets of the pixels on the square `radius` away from a pixel. */
function ringOffsets(radius, width) {
  const offsets = [];
  for (let y = -radius; y <= radius; y++)
    for (let x = -radius; x <= radius; x++)
      if (Math.max(Math.abs(x), Math.abs(y)) === radius)
        offsets.push(y * width + x);
  return offsets;
}

/** The nearest free point on `ring` that lies ahead of `from` and faces as it does. */
function nextPoint({ points, free }, from, way, ring) {
  const { at, normalX, normalY } = from;
  let next = null;
  let nearest = Infinity;
  for (let each = 0, count = ring.length; each < count; each++) {
    const number = free[at + ring[each]];
    if (number === 0) continue;
    const to = points[number - 1];
    if (normalX * to.normalX + normalY * to.normalY < MIN_AGREEMENT) continue;
    const x = to.x - from.x;
    const y = to.y - from.y;
    const ahead = way * (x * normalY - y * normalX);
    const aside = Math.abs(x * normalX + y * normalY);
    if (ahead > aside && ahead + aside < nearest) {
      nearest = ahead + aside;
      next = to;
    }
  }
  return next;
}

/** Claims the points that carry on from `start`. `way` is 1 or -1. */
function follow(field, start, way) {
  const chain = [];
  for (let point = start; point;) {
    field.free[point.at] = 0;
    point =
      nextPoint(field, point, way, field.nearRing) ??
      nextPoint(field, point, way, field.farRing);
    if (point) chain.push(point);
  }
  return chain;
}

/** Curves, as lists of `{ x, y, normalX, normalY, slope }`. */
export function traceEdges(slopes, limits) {
  const points = findEdgePoints(slopes, limits);
  // For each pixel, the number from 1 of its point while no curve has it.
  const free = new Int32Array(slopes.magnitude.length);
  points.forEach((point, index) => (free[point.at] = index + 1));
  const field = {
    points,
    free,
    nearRing: ringOffsets(1, slopes.width),
    // A curve may jump a pixel.
    farRing: ringOffsets(2, slopes.width),
  };
  const curves = [];
  for (const point of points)
    if (free[point.at])
      curves.push(
        follow(field, point, -1)
          .reverse()
          .concat(point, follow(field, point, 1)),
      );
  return curves;
}

/** A point found under a wider blur, moved along its normal to where `slopes` are steepest. */
export function ontoEdge({ dx, dy, width }, { x, y, normalX, normalY }) {
  let total = 0;
  let moment = 0;
  for (let away = -MAX_DRIFT; away <= MAX_DRIFT; away++) {
    const at = ((y + normalY * away) | 0) * width + ((x + normalX * away) | 0);
    const slope = Math.max(0, dx[at] * normalX + dy[at] * normalY);
    const weight = slope * slope * slope;
    total += weight;
    moment += weight * away;
  }
  const shift = total > 0 ? moment / total : 0;
  return { x: x + normalX * shift, y: y + normalY * shift };
}
