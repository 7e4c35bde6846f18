// Decides whether the best fit may be used. A wrong match is worse than none.
"worklet";
import { depthAt, distance, invert, transformPoint } from "../geometry/matrix";
import { clamp } from "../numbers";
import { corrected } from "./correction";
import { boxOf, cornersOf } from "./levels";

// Unrelated pictures seldom give more evidence than this.
const CHANCE = 3;
// The lead in evidence that gives a confidence of one half.
const LEAST_LEAD = 4;
// Like windows match nearly as well one window along, so a lead must also be a share of the rival's evidence.
const MARGIN_SHARE = 0.33;
// In radii: fits closer than the first always agree, and fits further than the second never do.
const AGREEING = 0.02;
const DISAGREEING = 0.06;
// No corner of either picture may come nearer to the fold than this share of the centre's depth.
const LEAST_DEPTH = 0.25;

/** How far from where a fit sighted its patches `matrix` lays them, in radii. */
function missOf(matrix, { sightings }, radius) {
  let sum = 0;
  let total = Number.EPSILON;
  sightings.forEach(({ from, to, evidence }) => {
    if (evidence <= 0) return;
    sum += evidence * distance(to, transformPoint(matrix, from));
    total += evidence;
  });
  return sum / total / radius;
}

/**
 * How far the best fit could lead a rival by luck. As in Vuong's test, a lead that rests
 * on a few patches counts for less than one on which many agree.
 */
function marginOver(rival, best) {
  const variance = best.sightings.reduce((sum, { from, evidence }) => {
    const theirs = rival.sightings.find((each) => each.from === from);
    return sum + (evidence - (theirs?.evidence ?? 0)) ** 2;
  }, 0);
  return Math.max(Math.sqrt(variance), MARGIN_SHARE * rival.evidence);
}

/**
 * From 0 to 1, by the best fit's lead over chance and over its rivals. A rival is a fit
 * by which the best would be no better than the start: another window, or another depth.
 */
export function confidenceOf(level, best, fits) {
  const { start, radius } = level;
  const matrix = corrected(level, best.terms);
  const isRival = (other) =>
    missOf(matrix, other, radius) >
    clamp(missOf(start, other, radius), AGREEING, DISAGREEING);
  const rival = Math.max(
    CHANCE,
    ...fits
      .filter(isRival)
      .map((other) => other.evidence + marginOver(other, best)),
  );
  const lead = Math.max(0, best.evidence - rival);
  return lead / (lead + LEAST_LEAD);
}

/** Whether a matrix in pixels keeps both whole pictures well clear of the line where the plane folds. */
export function isUnfolded({ reference, scene, centre }, matrix) {
  const back = invert(matrix);
  const holds = (carry, picture, middle) =>
    cornersOf(boxOf(picture)).every(
      (corner) => depthAt(carry, corner) / depthAt(carry, middle) > LEAST_DEPTH,
    );
  return (
    holds(matrix, reference, transformPoint(back, centre)) &&
    holds(back, scene, centre)
  );
}
