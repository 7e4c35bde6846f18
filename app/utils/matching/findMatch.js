// Lays an old photo on a picture of the same scene, from a rough placement.
"worklet";
import {
  compose,
  distance,
  fitSimilarity,
  scaling,
  transformPoint,
} from "../geometry/matrix";
import { correlate } from "./correlate";
import { fitPlacement } from "./fit";
import { buildLevel, overlapOf } from "./levels";
import { searchPlacements } from "./search";

/** The long side at which to read both pictures. */
export const MATCH_SIDE = { shot: 768, snap: 512 };

const RANGES = {
  shot: { shift: 0.07, logSize: 0.08, turn: 0.06 },
  snap: { shift: 0.17, logSize: 0.26, turn: 0.1 },
};
const COARSE = 160;
const COARSE_PATCH = 16;
const COARSE_MOST = 48;
const MIDDLE = 320;
const MIDDLE_PATCH = 24;
const MIDDLE_MOST = 80;
const MIDDLE_TABLE = 20;
const FINE = 512;
const FINE_PATCH = 32;
const FINE_MOST = 128;
const CANDIDATES = 6;
const MIDDLE_SIGMAS = [2.5, 2, 1.5, 1, 1];
const FINE_SIGMAS = [2.5, 2.5, 2, 1.5, 1.5];
const MOST_EVIDENCE = 3;
const LEAST_LEAD = 8;
const LEAST_OVERLAP = 48;

function match({ reference, scene, start: placed, mode }, checkpoint) {
  const start = compose(
    scaling(1 / reference.width, 1 / reference.height),
    placed,
    scaling(scene.width, scene.height),
  );
  const overlap = overlapOf(reference, scene, start);
  if (!(overlap.side >= LEAST_OVERLAP)) return null;
  const range = RANGES[mode];
  const reach =
    range.shift *
    Math.min(Math.max(scene.width, scene.height), 1.4 * overlap.side);
  const pair = { reference, scene, start, overlap, reach };
  const shift = Math.ceil((reach * COARSE) / overlap.side);
  const coarse = buildLevel(
    pair,
    {
      side: COARSE,
      patch: { side: COARSE_PATCH, most: COARSE_MOST },
      margin: 2 * shift + 12,
    },
    checkpoint,
  );
  const placements = searchPlacements(
    coarse,
    { shift, logSize: range.logSize, turn: range.turn },
    CANDIDATES,
    checkpoint,
  );
  if (placements.length === 0) return null;
  const refine = (level, { base, terms, matrix }, side, sigmas) => {
    const tables = correlate(level, level.enter(matrix), side, checkpoint);
    const fit = fitPlacement(
      level,
      tables,
      { base: level.enter(base), terms },
      sigmas,
      checkpoint,
    );
    const evidence = fit.sightings.reduce(
      (sum, each) => sum + Math.min(MOST_EVIDENCE, each.evidence),
      0,
    );
    return {
      base,
      terms: fit.terms,
      matrix: level.leave(fit.matrix),
      local: fit.matrix,
      sightings: fit.sightings,
      evidence,
    };
  };
  const middle = buildLevel(
    pair,
    {
      side: MIDDLE,
      patch: { side: MIDDLE_PATCH, most: MIDDLE_MOST },
      margin: MIDDLE_TABLE / 2,
    },
    checkpoint,
  );
  const fits = placements.map(({ matrix }) =>
    refine(
      middle,
      { base: matrix, matrix, terms: new Array(8).fill(0) },
      MIDDLE_TABLE,
      MIDDLE_SIGMAS,
    ),
  );
  const best = fits.reduce((a, b) => (b.evidence > a.evidence ? b : a));
  const seen = best.sightings.filter(({ belief }) => belief > 0.6);
  const apart = (matrix) =>
    seen.reduce(
      (sum, { from, to }) => sum + distance(to, transformPoint(matrix, from)),
      0,
    ) / seen.length;
  const rival = Math.max(
    0,
    ...fits.filter((fit) => apart(fit.local) > 4).map((fit) => fit.evidence),
  );
  const lead = best.evidence - rival;
  if (lead < LEAST_LEAD) return null;
  let found;
  if (mode === "snap") {
    const move = fitSimilarity(
      seen.map(({ from, to, belief }) => ({
        from: transformPoint(middle.start, from),
        to,
        weight: belief,
      })),
    );
    if (!move) return null;
    found = middle.leave(compose(middle.start, move));
  } else {
    const fine = buildLevel(
      pair,
      { side: FINE, patch: { side: FINE_PATCH, most: FINE_MOST }, margin: 10 },
      checkpoint,
    );
    found = refine(fine, best, 20, FINE_SIGMAS).matrix;
  }
  return {
    matrix: compose(
      scaling(reference.width, reference.height),
      found,
      scaling(1 / scene.width, 1 / scene.height),
    ),
    confidence: lead / (lead + LEAST_LEAD),
  };
}

/**
 * `start` and the result's `matrix` carry fractions of `reference`, the old photo, to
 * fractions of `scene`. Null if the evidence is not good, or once `isCancelled()`.
 */
export function findMatch(input, isCancelled) {
  const cancelled = {};
  try {
    return match(input, () => {
      if (isCancelled()) throw cancelled;
    });
  } catch (thrown) {
    if (thrown === cancelled) return null;
    throw thrown;
  }
}
