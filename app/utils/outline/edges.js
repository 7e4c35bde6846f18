// Canny's edges, placed between pixels as Devernay does, and chained into curves.
"worklet";

// The cosine of the most that a curve turns from one point to the next.
const MIN_AGREEMENT = 0.7;
// A curve may jump a pixel, so its next point lies at most this far off.
const REACH = 2;

/** The crests of the slope, each at the top of a parabola through three pixels. */
function findEdgePoints({ dx, dy, magnitude, width, height }, minSlope) {
  const points = [];
  for (let y = REACH; y < height - REACH; y++)
    for (let x = REACH, at = y * width + x; x < width - REACH; x++, at++) {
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
export function traceEdges(slopes, minSlope) {
  const points = findEdgePoints(slopes, minSlope);
  // For each pixel, the number from 1 of its point while no curve has it.
  const free = new Int32Array(slopes.magnitude.length);
  points.forEach((point, index) => (free[point.at] = index + 1));
  const field = {
    points,
    free,
    nearRing: ringOffsets(1, slopes.width),
    farRing: ringOffsets(REACH, slopes.width),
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
