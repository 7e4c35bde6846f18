// Tries every correction within a range, and lets each patch vote on each.
// No patch has to be right alone, so new trees and lost houses do little harm.
"worklet";
import { transformPoint } from "../geometry/matrix";
import { clamp } from "../numbers";
import { corrected, rarityOf, termsOf } from "./correction";
import { correlate } from "./correlate";
import { MAP_MAX, packMap, sumWindows, wholeWords } from "./windowSums";

// A patch's vote grows between these many standard deviations above its mean score.
const VOTE_FROM = 0.8;
const VOTE_TO = 4.5;
const VOTES_A_RARITY = 1.5;
// From one trial to the next, a patch at the radius moves about this many pixels.
const STEP = { size: 2.5, turn: 2.5, stretch: 2, tilt: 5 };
// Of the moves tried with one size, turn and shape, those with less than this share of the most votes are dropped.
const PEAK_SHARE = 0.87;
// A patch's table holds while its size is off by this much.
const SIZE_TOLERANCE = 0.09;
// Corrections closer than this many pixels are one.
const DISTINCT = 3;
// How far each term moves a typical patch, in radii.
const LEVERAGE = termsOf({
  move: 1,
  size: 0.6,
  turn: 0.6,
  stretch: 0.6,
  tilt: 0.4,
});

/** An odd number of offsets about `step` apart, each in the middle of its share of ±`reach`. */
function offsetsWithin(reach, step) {
  const half = reach > 0 ? Math.round(reach / step) : 0;
  const count = 2 * half + 1;
  return Array.from(
    { length: count },
    (_, at) => (2 * reach * (at - half)) / count,
  );
}

/** `around`, with every combination of offsets to its terms but the move. */
function gridAround(around, range, radius) {
  const steps = termsOf(STEP);
  return termsOf({ ...range, move: 0 }).reduce(
    (grid, reach, at) =>
      offsetsWithin(reach, steps[at] / radius).flatMap((offset) =>
        grid.map((terms) => terms.concat(around[at] + offset)),
      ),
    [[]],
  );
}

/** One map of every table's votes, one below the other. */
function ballotsOf(tables, side, checkpoint) {
  const area = side * side;
  const bytes = new Uint8Array(tables.length * area);
  tables.forEach(({ scores, mean, spread }, index) => {
    checkpoint();
    const least = Math.round(mean + VOTE_FROM * spread);
    const gain = MAP_MAX / ((VOTE_TO - VOTE_FROM) * spread);
    for (let at = 0, first = index * area; at < area; at++) {
      if (scores[at] <= least) continue;
      const vote = (scores[at] - least) * gain + 0.5;
      bytes[first + at] = vote < MAP_MAX ? vote : MAP_MAX;
    }
  });
  return packMap(bytes, side, side);
}

/** The local maxima above a `share` of the highest, as shifts from the middle. */
function peaksOf(votes, side, share) {
  const peaks = [];
  let least = 0;
  for (let at = side, end = votes.length - side; at < end; at++) {
    const vote = votes[at];
    if (vote <= least || vote < votes[at - 1] || vote < votes[at - side])
      continue;
    if (vote <= votes[at + 1] || vote <= votes[at + side]) continue;
    least = Math.max(least, Math.floor(share * vote));
    peaks.push({
      vote,
      x: (at % side) - side / 2,
      y: Math.floor(at / side) - side / 2,
    });
  }
  return peaks.filter(({ vote }) => vote > least);
}

/** Searches a range narrow enough that one table a patch serves every correction in it. */
function searchBand(level, around, range, checkpoint) {
  const { radius, usual } = level;
  const { move, size = 0, turn = 0, stretch = 0, tilt = 0 } = range;
  const votesSide = wholeWords(2 * move * radius + 1);
  const slack =
    2 * Math.ceil((radius * Math.hypot(size, turn, stretch, tilt / 2)) / 2);
  const side = votesSide + 2 * slack;
  const tables = correlate(level, corrected(level, around), side, checkpoint);
  const ballots = ballotsOf(tables, side, checkpoint);
  return gridAround(around, range, radius).flatMap((terms) => {
    checkpoint();
    const matrix = corrected(level, terms);
    const corners = tables.map((table, index) => {
      const { x, y } = transformPoint(matrix, table.patch);
      const left = clamp(Math.round(x - table.x), -slack, slack) + slack;
      const top = clamp(Math.round(y - table.y), -slack, slack) + slack;
      return (index * side + top) * side + left;
    });
    const votes = sumWindows(ballots, corners, votesSide);
    return peaksOf(votes, votesSide, range.peakShare ?? PEAK_SHARE).map(
      ({ vote, x, y }) => {
        const moved = [terms[0] + x / radius, terms[1] + y / radius].concat(
          terms.slice(2),
        );
        return {
          terms: moved,
          vote: vote - VOTES_A_RARITY * rarityOf(moved, usual),
        };
      },
    );
  });
}

export function areDistinct({ radius }, these, those) {
  const squares = these.reduce(
    (sum, term, at) => sum + (LEVERAGE[at] * (term - those[at])) ** 2,
    0,
  );
  return radius * Math.sqrt(squares) > DISTINCT;
}

/**
 * The `range.count` distinct corrections with the most votes, best first. `range` also
 * names the terms to vary, and how far either side of `around`.
 */
export function search(level, around, range, checkpoint) {
  const { size = 0, count } = range;
  const bands = offsetsWithin(size, 2 * SIZE_TOLERANCE);
  let peaks = bands.flatMap((offset) =>
    searchBand(
      level,
      termsOf({ size: offset }).map((term, at) => term + around[at]),
      { ...range, size: size / bands.length },
      checkpoint,
    ),
  );
  const distinctFrom = (terms) => (peak) =>
    areDistinct(level, peak.terms, terms);
  const found = [];
  while (peaks.length > 0 && found.length < count) {
    checkpoint();
    const { terms } = peaks.reduce((a, b) => (b.vote > a.vote ? b : a));
    found.push(terms);
    peaks = peaks.filter(distinctFrom(terms));
  }
  return found;
}
