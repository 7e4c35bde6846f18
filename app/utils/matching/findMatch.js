// Lays an old photo on a picture of the same scene, from a rough placement.
// docs/matching.md gives the method.
"worklet";
import { compose, scaling } from "../geometry/matrix";
import { bestOf, candidateFits, CAREFUL_HAND } from "./candidates";
import { confidenceOf, isUnfolded } from "./confidence";
import { corrected, termsOf } from "./correction";
import { fit, nearestSimilarity } from "./fit";
import { levelBuilders, overlapOf } from "./levels";

/** The long side at which to read both pictures. */
export const MATCH_SIDE = { shot: 768, snap: 512 };

const LEAST_CONFIDENCE = 0.5;

// The levels, in their own pixels. `sigmas` are how far a patch may be from its place at each step of a fit.
const FINE = {
  radius: 256,
  patchSide: 34,
  pixelStep: 1,
  tableSide: 20,
  sigmas: [3, 2.5, 2, 2, 1.5, 1.5, 1.5, 1.5, 1.5],
};
const MIDDLE = {
  radius: 160,
  patchSide: 28,
  tableSide: 16,
  sigmas: [2, 1.5, 1.5, 1, 1],
};
const COARSE = {
  radius: 80,
  patchSide: 19,
  tableSide: 16,
  sigmas: [1, 0.7],
  isSearched: true,
};
const ROUGH = { radius: 62, patchSide: 13, isSearched: true };

const USUAL_SHAPE = { stretch: 0.017, shear: 0.013, pan: 0.013, tilt: 0.018 };

// Each mode's levels, finest first, the `range` of its first search, and the `usual` sizes of a correction's terms.
const MODES = {
  shot: {
    plans: { fine: FINE, middle: MIDDLE, coarse: COARSE },
    range: { ...CAREFUL_HAND, count: 12, keep: 6 },
    usual: termsOf({ move: 0.06, size: 0.022, turn: 0.018, ...USUAL_SHAPE }),
  },
  snap: {
    plans: {
      middle: { ...MIDDLE, radius: 144, patchSide: 26 },
      coarse: COARSE,
      rough: ROUGH,
    },
    range: { move: 0.35, size: 0.26, turn: 0.11, count: 10, keep: 3 },
    usual: termsOf({ move: 0.3, size: 0.2, turn: 0.07, ...USUAL_SHAPE }),
  },
};

// A hand errs by a share of the frame, so a small overlay is sought up to this many times further.
const MOST_REACH = 2;
// Scaling and turning carry a patch this much further than the move alone.
const OVERSHOOT = 1.5;

/** Gives `{ terms, confidence }`, or null. */
function correctionFor(overlap, mode, checkpoint) {
  const isSnap = mode === "snap";
  const { plans, range, usual } = MODES[mode];
  const { scene, radius } = overlap;
  const frameSize = Math.max(scene.width, scene.height) / (2 * radius);
  const move = range.move * Math.min(frameSize, MOST_REACH);
  const builders = levelBuilders(
    overlap,
    OVERSHOOT * move,
    Object.values(plans),
    checkpoint,
  );
  const build = (name) => ({
    ...builders[Object.keys(plans).indexOf(name)](),
    usual,
  });
  const middle = build("middle");
  const coarse = build("coarse");
  const rough = isSnap ? build("rough") : null;

  const fits = candidateFits(
    { rough, coarse, middle },
    { ...range, move },
    checkpoint,
  );
  if (fits.length === 0) return null;
  const best = bestOf(fits);
  const confidence = confidenceOf(middle, best, fits);
  if (confidence < LEAST_CONFIDENCE) return null;
  const terms = isSnap
    ? nearestSimilarity(middle, best.sightings)
    : fit(build("fine"), best.terms, checkpoint).terms;
  return terms && { terms, confidence };
}

function match({ reference, scene, start, mode }, checkpoint) {
  const startInPixels = compose(
    scaling(1 / reference.width, 1 / reference.height),
    start,
    scaling(scene.width, scene.height),
  );
  const overlap = overlapOf(reference, scene, startInPixels);
  const found = overlap && correctionFor(overlap, mode, checkpoint);
  if (!found) return null;
  const matrix = corrected(overlap, found.terms);
  if (!isUnfolded(overlap, matrix)) return null;
  return {
    matrix: compose(
      scaling(reference.width, reference.height),
      matrix,
      scaling(1 / scene.width, 1 / scene.height),
    ),
    confidence: found.confidence,
  };
}

/**
 * Gives `{ matrix, confidence }`, or null if the evidence is not good or once `isCancelled()`.
 * `start` and `matrix` carry fractions of `reference`, the old photo, to fractions of `scene`.
 * In `mode` "shot" the fit is a homography; "snap" looks further, and only moves, scales and turns.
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
