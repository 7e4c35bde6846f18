// Lays an old photo on a picture of the same scene, and says how well it fits.
// docs/matching.md gives the method.
"worklet";
import { cancellable } from "../cancellable";
import {
  compose,
  fitSimilarity,
  inFractions,
  inPixels,
  transformPoint,
} from "../geometry/matrix";
import { sharpnessOf } from "../image/sharpness";
import { findFit } from "./candidates";
import { betweenLayers, restrained } from "./compromise";
import { describe } from "./describe";
import { isUnfolded } from "./judge";
import { prepare } from "./prepare";
import { layersAbout } from "./survey";
import { CHECKS, COMPROMISE } from "./tuning";
import { verdictOf } from "./verdict";
import { matrixOf, verify } from "./verify";

/** The long side at which to read both pictures. */
export const MATCH_SIDE = 768;

/** What comes nearest to `matrix` at a fit's inliers, by moving, scaling and turning `start`. */
export function nearestPlacement(start, matrix, { inliers }) {
  const moved = fitSimilarity(
    inliers.map(({ patch, trust }) => ({
      from: transformPoint(start, patch),
      to: transformPoint(matrix, patch),
      weight: trust,
    })),
  );
  return moved && compose(start, moved);
}

/**
 * What the fit that was `found` comes to, in pixels, or null: its `layers`, the homography
 * `matrix`, the nearest `placement` that fingers could give, and the `verdict`.
 */
export function matchOf(pair, found) {
  const survey = layersAbout(pair, found);
  const { layers } = survey;
  const [main] = layers;
  const matrix =
    layers.length > 1 ? betweenLayers(pair, layers) : matrixOf(main);
  const placement = nearestPlacement(pair.start, matrix, main);
  if (!placement) return null;
  const verdict = verdictOf(pair, survey, matrix);
  return { layers, matrix, placement, verdict };
}

/** A match's homography at its most exact, or its placement if that would fold either picture. */
function exactMatrix(pair, found, { layers, matrix, placement, verdict }) {
  const [main] = layers;
  const exact =
    layers.length > 1 ? matrix : matrixOf(verify(pair, main, CHECKS.fine));
  const anchor = found.cost <= COMPROMISE.carefulCost ? pair.start : placement;
  const held =
    verdict.fit === "whole" ? exact : restrained(exact, layers, anchor);
  return isUnfolded(pair, held, main) ? held : placement;
}

/**
 * Gives `{ matrix, verdict }`, or null if the photo is not found or once `isCancelled()`.
 * `start` and `matrix` carry fractions of `reference`, the old photo, to fractions of `scene`.
 * In `mode` "shot" the matrix is a homography, and the verdict has the scene's `sharpness`;
 * for "snap" the matrix only moves, scales and turns.
 */
export function findMatch({ reference, scene, start, mode }, isCancelled) {
  return cancellable(isCancelled, (checkpoint) => {
    const pair = {
      sought: prepare(reference, checkpoint),
      searched: describe(scene, checkpoint),
      start: inPixels(start, reference, scene),
      checkpoint,
    };
    const found = findFit(pair, { isPlaced: mode === "shot" });
    const match = found && matchOf(pair, found);
    if (!match) return null;
    const { placement, verdict } = match;
    if (mode === "snap")
      return { matrix: inFractions(placement, reference, scene), verdict };
    return {
      matrix: inFractions(exactMatrix(pair, found, match), reference, scene),
      verdict: { ...verdict, sharpness: sharpnessOf(scene) },
    };
  });
}
