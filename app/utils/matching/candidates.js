// Gathers the fits that compete, searching further only while none stands out.
"worklet";
import { judge } from "./judge";
import { placementCost } from "./placement";
import { searchAnywhere, searchFine, searchNear, searchRough } from "./search";
import { CANDIDATES, CHECKS } from "./tuning";
import { centreOf, gapBetween, matrixOf, rivalsOf, verify } from "./verify";

/** A verified fit, with the evidence that it was `grown` with, the `cost` of the user's placement under it, and its `score`. */
function candidateOf(pair, proposal) {
  const fit = verify(pair, proposal, CHECKS.first);
  if (fit.inliers.length === 0) return null;
  const cost = placementCost(pair, matrixOf(fit), centreOf(fit));
  const score =
    fit.evidence +
    CANDIDATES.grownWeight * proposal.evidence -
    fit.model.rarityOf(fit.terms) -
    CANDIDATES.placementWeight * cost;
  return { ...fit, grown: proposal.evidence, cost, score };
}

/** Checks the best few proposals that are not among the `candidates` already, and adds them. Gives the proposals. */
function addBest(pair, proposals, candidates) {
  proposals.sort((a, b) => b.evidence - a.evidence);
  let checked = 0;
  proposals.forEach((proposal) => {
    const least = CANDIDATES.leastShare * proposals[0].evidence;
    if (checked === CANDIDATES.most || proposal.evidence < least) return;
    const twin = candidates.find(
      (other) => gapBetween(proposal, other, 0.5) < CANDIDATES.same,
    );
    if (twin && twin.grown >= proposal.evidence) return;
    checked++;
    const candidate = candidateOf(pair, proposal);
    if (candidate) candidates.push(candidate);
  });
  candidates.sort((a, b) => b.score - a.score);
  return proposals;
}

function standsOut(best, proposals) {
  const rival = Math.max(
    0,
    ...rivalsOf(best, proposals).map(({ evidence }) => evidence),
  );
  const { clear, timesRival, decisive } = CANDIDATES;
  return best.score >= Math.min(decisive, clear + timesRival * rival);
}

/**
 * The fit that `judge` accepts, or null. After a coarse search, only what stands out is judged. The
 * near and fine ones are for old photos of which little survives. If the photo `isPlaced`, the near
 * search is always made, so that a coarse match of another depth cannot beat the one that was meant.
 *
 * A `pair` is the `sought` picture from `prepare`, the `searched` one from `describe`, a `start`
 * matrix between their pixels, and a `checkpoint`. `candidates` is filled with all the fits, best first.
 */
export function findFit(pair, { isPlaced = false, candidates = [] } = {}) {
  const stages = isPlaced
    ? [[searchNear, searchRough], [searchAnywhere], [searchFine]]
    : [[searchRough], [searchAnywhere], [searchNear], [searchFine]];
  const coarse = stages.length - 2;
  let judged;
  let fit = null;
  stages.some((searches, at) => {
    const proposals = searches.flatMap((search) =>
      addBest(pair, search(pair), candidates),
    );
    const [best] = candidates;
    if (best === judged || (at < coarse && !standsOut(best, proposals)))
      return false;
    judged = best;
    fit = judge(pair, candidates);
    return fit !== null;
  });
  return fit;
}
