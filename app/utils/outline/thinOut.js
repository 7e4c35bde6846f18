"worklet";

// All lines together have at most this many points for each pixel of a square picture's side.
const INK = 22;
// Lines within this many pixels of each other would run together into a patch.
const SPACING = 3;
// A line may come that close for this many points, to meet or cross another.
const JUNCTION = 3;
// Fewer points in the open than this are a stub.
const MIN_OPEN_POINTS = 5;

/** The parts of a line that run in the open, with their junctions. */
function openParts(line, isOpen) {
  const spans = [];
  line.forEach((point, at) => {
    if (!isOpen(point)) return;
    const span = spans[spans.length - 1];
    if (span && at - span.to <= 3 * JUNCTION) span.to = at + 1;
    else spans.push({ from: at, to: at + 1 });
  });
  return spans
    .filter(({ from, to }) => to - from >= MIN_OPEN_POINTS)
    .map(({ from, to }) =>
      line.slice(Math.max(0, from - JUNCTION), to + JUNCTION),
    );
}

/**
 * Keeps the scene visible: takes lines in turn until the ink is spent, without
 * the parts that hug an earlier one.
 */
export function thinOut(lines, { width, height }, inkShare) {
  const crowded = new Uint8Array(width * height);
  const pixelOf = ({ x, y }) => (y | 0) * width + (x | 0);
  let ink = inkShare * INK * Math.sqrt(width * height);
  return lines.flatMap((line) => {
    if (ink <= 0) return [];
    const parts = openParts(line, (point) => !crowded[pixelOf(point)]);
    for (const at of parts.flat().map(pixelOf)) {
      ink--;
      for (let away = -SPACING; away <= SPACING; away++)
        crowded[at + away] = crowded[at + away * width] = 1;
    }
    return parts;
  });
}
