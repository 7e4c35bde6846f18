// Follows the patches of one look into another of the same day.
"worklet";
import { IDENTITY } from "../geometry/matrix";
import { correspond, levelsFor } from "../matching/correspond";
import { frameOf, resized } from "../matching/frames";
import { searchFrame } from "../matching/search";
import { seedsIn } from "../matching/seeds";
import { matrixOf } from "../matching/verify";
import { TRACKING } from "./tuning";

/** One over a peak's covariance. Along an edge it is nothing. */
function precisionOf({ xx, xy, yy }, pixel) {
  const mean = (xx + yy) / 2;
  const half = Math.hypot((xx - yy) / 2, xy);
  const floor = (TRACKING.noise * pixel) ** 2;
  const across = 1 / (floor + (mean - half) / 4);
  const isRidge =
    mean + half > TRACKING.ridge * (mean - half + floor) &&
    mean + half > pixel * pixel;
  const along = isRidge ? 0 : 1 / (floor + (mean + half) / 4);
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return {
    xx: along * cos * cos + across * sin * sin,
    xy: (along - across) * cos * sin,
    yy: along * sin * sin + across * cos * cos,
  };
}

/** For each patch, the peak that its neighbours bear out, if any: `{ patch, to, precision }`. */
export function tracksIn(search, checkpoint) {
  const taken = new Set();
  const evenly = () => 1 / search.correspondences[0].area;
  return seedsIn(search, evenly, checkpoint)
    .filter(({ own, promise, polarity }) => {
      if (polarity < 0 || promise < TRACKING.leastPromise || taken.has(own))
        return false;
      return taken.add(own);
    })
    .map(({ own, peak }) => ({
      patch: own.patch,
      to: peak,
      precision: precisionOf(peak, search.pixel),
    }));
}

function coarseMatrix(pair, long) {
  const plan = TRACKING.coarse;
  const across = plan.reach * long;
  const within = { ...plan, across, down: across / 2 };
  let best = null;
  plan.sizes.some((size) => {
    const frame = resized(pair, IDENTITY, size);
    const [fit] = searchFrame(pair, frame, within, () => across ** -2);
    if (fit && fit.polarity > 0 && !(best?.evidence > fit.evidence)) best = fit;
    return best?.evidence > TRACKING.decisive;
  });
  return best?.evidence > TRACKING.leastEvidence ? matrixOf(best) : null;
}

/** The `tracks` from the sought look into the searched one, and the `levels` that they were found at. Null if the looks do not meet. */
export function trackLooks(pair) {
  const { width, height } = pair.sought;
  const long = Math.max(width, height);
  const frame = frameOf(pair, IDENTITY);
  const matrix = frame && coarseMatrix(pair, long);
  if (!matrix) return null;
  const { side, across, down, peaks } = TRACKING.fine;
  const levels = levelsFor(pair, frame, side);
  const within = { across: across * long, down: down * long, peaks };
  const tracks = tracksIn(
    correspond(pair, levels, matrix, within),
    pair.checkpoint,
  );
  return tracks.length < TRACKING.leastTracks ? null : { tracks, levels };
}
