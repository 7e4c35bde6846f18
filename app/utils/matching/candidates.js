// Gathers the fits that compete: the likeliest corrections, and rivals to the best of them.
"worklet";
import { similarPart, termsOf } from "./correction";
import { fit } from "./fit";
import { areDistinct, search } from "./search";

/** How far off a careful hand and another lens can leave a photo, in a correction's terms. */
export const CAREFUL_HAND = {
  move: 0.14,
  size: 0.08,
  turn: 0.06,
  stretch: 0.04,
  tilt: 0.09,
};
const AFTER_ROUGH = { ...CAREFUL_HAND, move: 0.09, count: 7, keep: 3 };
// The best fit, moved to the next best places however poor they are.
const FOR_RIVALS = { move: 0.2, count: 3, peakShare: 0.2 };

export function bestOf(fits) {
  return fits.reduce((a, b) => (b.evidence > a.evidence ? b : a));
}

/**
 * Fits at the `middle` level, with the evidence of the `coarse` one added. The first search is
 * of `range`, at the `rough` level if there is one. Of a search's `count` results, `keep` are fitted in full.
 */
export function candidateFits({ rough, coarse, middle }, range, checkpoint) {
  const fits = [];
  const add = (guess) => {
    const found = fit(middle, guess, checkpoint);
    found.evidence += fit(coarse, found.terms, checkpoint).evidence;
    fits.push(found);
  };
  const explore = (level, around, within) =>
    search(level, around, within, checkpoint)
      .map((guess) => fit(coarse, guess, checkpoint))
      .sort((a, b) => b.evidence - a.evidence)
      .map(({ terms }) => terms)
      .filter((terms, at, all) =>
        all.slice(0, at).every((better) => areDistinct(middle, terms, better)),
      )
      .slice(0, within.keep)
      .forEach(add);

  explore(rough ?? coarse, termsOf({}), range);
  if (fits.length === 0) return fits;
  if (rough) explore(coarse, similarPart(bestOf(fits).terms), AFTER_ROUGH);
  search(coarse, bestOf(fits).terms, FOR_RIVALS, checkpoint)
    .filter((guess) =>
      fits.every(({ terms }) => areDistinct(coarse, guess, terms)),
    )
    .forEach(add);
  // Tables centred on the best fit reach patches that its first guess left too far off.
  add(bestOf(fits).terms);
  return fits;
}
