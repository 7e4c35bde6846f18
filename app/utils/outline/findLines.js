// The stretches of a print's edges that are worth drawing.
"worklet";
import { coarsened } from "./denoise";
import { ontoEdge, traceEdges } from "./edges";
import { MAX_MERIT, meritsOf } from "./merit";

// `minSlope` is a share of the print's full slope, and a line's points must add
// up to `minMerit`. The coarse pass is for skylines too ragged for the fine one.
const FINE = { minSlope: 0.008, minMerit: 10 };
const COARSE = { minSlope: 0.025, minMerit: 16 };
// In grey levels a pixel, so that the bands of a smooth sky are no edges.
const BANDING_SLOPE = 0.45;
// In grains, so that a print of little but grain does not make its grain look strong.
const MIN_FULL_SLOPE = 40;
// A rib of the paper is so long that the least merit would add up.
const MIN_MEAN_MERIT = 0.2;
// What fits in this many pixels is dust, or a leaf.
const SPECK = 7;

/** The run of merits within a span that has the greatest sum, by Kadane's method. */
function bestRun(merits, from, to) {
  let best = { from, to: from, merit: 0 };
  for (let at = from, start = from, sum = 0; at < to; at++) {
    sum += merits[at];
    if (sum <= 0) {
      sum = 0;
      start = at + 1;
    } else if (sum > best.merit) best = { from: start, to: at + 1, merit: sum };
  }
  return best;
}

function isSpeck(points) {
  const [first] = points;
  return points.every(
    ({ x, y }) => Math.hypot(x - first.x, y - first.y) < SPECK,
  );
}

function worthyStretches(curve, merits, minMerit) {
  const stretches = [];
  const spans = [{ from: 0, to: curve.length }];
  while (spans.length > 0) {
    const { from, to } = spans.pop();
    const run = bestRun(merits, from, to);
    if (run.merit < minMerit) continue;
    stretches.push({ points: curve.slice(run.from, run.to), merit: run.merit });
    spans.push({ from, to: run.from }, { from: run.to, to });
  }
  return stretches;
}

function linesOf({ slopes, sigma, contrast, grain }, { minSlope, minMerit }) {
  const fullSlope = Math.max(contrast / sigma, MIN_FULL_SLOPE * grain);
  const curves = traceEdges(slopes, {
    minSlope: Math.max(BANDING_SLOPE, grain, minSlope * fullSlope),
    // The blur smears the outermost pixels this far in.
    margin: Math.round(2 * sigma),
  });
  return curves
    .filter((curve) => curve.length * MAX_MERIT >= minMerit)
    .flatMap((curve) => {
      const merits = meritsOf(curve, slopes, { sigma, fullSlope, grain });
      return worthyStretches(curve, merits, minMerit);
    })
    .filter(({ points, merit }) => merit >= MIN_MEAN_MERIT * points.length)
    .sort((a, b) => b.merit - a.merit)
    .map(({ points }) => points)
    .filter((points) => !isSpeck(points));
}

/** Lists of points in the denoised print's pixels, best first. */
export function findLines(print) {
  const coarse = coarsened(print);
  const scaleX = print.image.width / coarse.image.width;
  const scaleY = print.image.height / coarse.image.height;
  const skylines = linesOf(coarse, COARSE).map((line) =>
    line.map((point) =>
      ontoEdge(print.slopes, {
        ...point,
        x: point.x * scaleX,
        y: point.y * scaleY,
      }),
    ),
  );
  return linesOf(print, FINE).concat(skylines);
}
