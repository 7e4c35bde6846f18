import {
  carryOverlay,
  DEFAULT_PLACEMENT,
  frameOf,
  overlayMatrix,
} from "./alignment";
import {
  CENTRE,
  compose,
  fitSimilarity,
  scaling,
  transformPoint,
} from "./matrix";
import { trimmedSize, trimming, untrimming } from "./trim";

const STEPS = 8;
const GRID = Array.from({ length: STEPS ** 2 }, (_, at) => ({
  x: ((at % STEPS) + 0.5) / STEPS,
  y: (Math.floor(at / STEPS) + 0.5) / STEPS,
}));

/** Points of the whole photo that both trims hold. */
function sharedPoints(trims) {
  const spread = trims
    .map(untrimming)
    .flatMap((matrix) => GRID.map((point) => transformPoint(matrix, point)));
  return trims.map(trimming).reduce(
    (points, matrix) =>
      points.filter((point) => {
        const { x, y } = transformPoint(matrix, point);
        return Math.min(x, y) >= 0 && Math.max(x, y) <= 1;
      }),
    spread,
  );
}

/**
 * The alignment that leaves the old photo where it lay, as nearly as fingers could, when its
 * trim changes from `before` to `after`. If the two share nothing, it starts afresh.
 */
export function retrimmedAlignment(alignment, whole, before, after) {
  const { orientation } = alignment;
  const frame = frameOf(orientation, 1);
  const toFrame = (trim) =>
    compose(
      overlayMatrix(alignment, trimmedSize(whole, trim), orientation),
      scaling(frame.width, frame.height),
    );
  const [lies, lay] = [after, before].map((trim) =>
    compose(trimming(trim), toFrame(trim)),
  );
  const back = fitSimilarity(
    sharedPoints([before, after]).map((point) => ({
      from: transformPoint(lies, point),
      to: transformPoint(lay, point),
    })),
  );
  if (!back) return { ...alignment, ...DEFAULT_PLACEMENT };
  const from = transformPoint(toFrame(after), CENTRE);
  const motion = {
    from,
    to: transformPoint(back, from),
    factor: Math.hypot(back[0], back[3]),
    turnDeg: (Math.atan2(back[3], back[0]) * 180) / Math.PI,
  };
  return carryOverlay(alignment, motion, frame, trimmedSize(whole, after));
}
