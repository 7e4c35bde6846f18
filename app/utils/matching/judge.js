// Decides whether any candidate may be used. A wrong match is worse than none.
// Chance differs from pair to pair, so it is measured on the pair's own wrong
// placements: the best fit somewhere else, and the best of the photo's mirror image.
"worklet";
import { depthAt, invert } from "../geometry/matrix";
import { cornersOf } from "./frames";
import { evidenceOfPart, searchMirrored } from "./search";
import { CANDIDATES, CHECKS, JUDGING } from "./tuning";
import { canSlide, centreOf, rivalsOf, verify } from "./verify";

// No corner of either picture may come nearer to the fold than this share of the match's own depth.
const LEAST_DEPTH = 0.1;

/** Whether the same patches fit as well in both places, as like windows do. Parts at two depths share none. */
function isTie(fit, rival) {
  const shared = fit.inliers.filter(({ patch }) =>
    rival.inliers.some((other) => other.patch === patch),
  );
  return (
    rival.evidence >= JUDGING.tieShare * fit.evidence &&
    shared.length > fit.inliers.length / 2
  );
}

/** The best candidate, or of those that tie the one that the user placed, or null. */
function winnerOf(candidates) {
  const [best] = candidates;
  const tied = rivalsOf(best, candidates).filter((each) => isTie(best, each));
  if (tied.length === 0) return best;
  const [nearest, next] = tied.concat(best).sort((a, b) => a.cost - b.cost);
  const isSettled =
    nearest.cost <= JUDGING.mostPlacementCost &&
    next.cost - nearest.cost >= JUDGING.placementLead;
  return isSettled ? nearest : null;
}

/** Whether a matrix keeps both whole pictures clear of the line where the plane folds. */
export function isUnfolded({ sought, searched }, matrix, fit) {
  const holds = (carry, picture, middle) =>
    cornersOf(picture).every(
      (corner) => depthAt(carry, corner) / depthAt(carry, middle) > LEAST_DEPTH,
    );
  return (
    holds(matrix, sought, centreOf(fit)) &&
    holds(invert(matrix), searched, fit.inliers[0].to)
  );
}

/** The evidence for the photo's mirror image. A poor proposal is not worth checking. */
function mirrorEvidence(pair, fit) {
  const [best] = searchMirrored(pair, fit);
  if (!best) return 0;
  const isPoor = best.evidence < JUDGING.poorMirror * fit.grown;
  return isPoor
    ? best.evidence
    : verify(pair, best, CHECKS.first, fit.search).evidence;
}

function isPlain(pair, fit) {
  return (
    evidenceOfPart(pair, fit, -1) >
    JUDGING.upsideDownShare * evidenceOfPart(pair, fit, 1)
  );
}

function evidenceNeeded({ cost }, rivals, mirror) {
  const wrong = rivals
    .map(({ evidence }) => evidence)
    .sort((a, b) => b - a)
    .slice(0, JUDGING.rivals)
    .concat(mirror);
  const chance =
    wrong.reduce((sum, each) => sum + Math.max(0, each), 0) /
    (JUDGING.rivals + 1);
  const { from, rise, most } = JUDGING.timesChance;
  const times = Math.min(most, from + rise * chance);
  return (JUDGING.least + times * chance) * (1 + JUDGING.placementShare * cost);
}

function beatsChance(pair, fit, rivals) {
  const soFar = fit.grown + fit.evidence;
  if (soFar >= JUDGING.certain) return true;
  if (isPlain(pair, fit)) return false;
  const mirror = mirrorEvidence(pair, fit);
  if (mirror > JUDGING.mirrorShare * fit.evidence) return false;
  const needed = evidenceNeeded(fit, rivals, mirror);
  // The fine check is slow, so it is made only where it may decide.
  if (soFar >= needed) return true;
  return soFar + verify(pair, fit, CHECKS.fine).evidence >= needed;
}

/** The fit to use, of `candidates` in order of score, or null. */
export function judge(pair, candidates) {
  if (!(candidates[0]?.score > CANDIDATES.hopeless)) return null;
  const winner = winnerOf(candidates);
  if (!winner || canSlide(winner)) return null;
  return beatsChance(pair, winner, rivalsOf(winner, candidates))
    ? winner
    : null;
}
