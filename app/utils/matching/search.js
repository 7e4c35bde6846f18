// Tries every move, size and turn within a range, and lets each patch vote on each.
// No patch has to be right alone, so new trees and repeated windows do little harm.
"worklet";
import {
  compose,
  distance,
  similarity,
  transformPoint,
  translation,
} from "../geometry/matrix";
import { clamp } from "../numbers";
import { correlate } from "./correlate";
import { MAP_MAX, packMap, sumWindows, wholeWords } from "./windowSums";

// A patch votes for scores between these many standard deviations above its mean.
const VOTE_FROM = 0.5;
const VOTE_TO = 4;
// From one size or turn to the next, a patch at the radius moves this many pixels.
const POSE_STEP = 2;
// A patch still looks the same when its log size is off by half of this.
const SIZE_BAND = 0.18;
// Candidates closer than this many pixels are one.
const DISTINCT = 4;

/** The middles of the fewest equal parts of ±`reach` that are at most `step` wide. */
function stepsWithin(reach, step) {
  const count = Math.ceil((2 * reach) / step);
  return Array.from(
    { length: count },
    (_, at) => reach * ((2 * at + 1) / count - 1),
  );
}

/** Every table as votes, one below the other. */
function ballotsOf(tables, side, checkpoint) {
  const area = side * side;
  const bytes = new Uint8Array(tables.length * area);
  tables.forEach(({ scores, mean, spread }, index) => {
    checkpoint();
    const least = Math.round(mean + VOTE_FROM * spread);
    const gain = Math.round(
      (1024 * MAP_MAX) / ((VOTE_TO - VOTE_FROM) * spread),
    );
    const first = index * area;
    for (let at = 0; at < area; at++) {
      if (scores[at] <= least) continue;
      const vote = ((scores[at] - least) * gain + 512) >> 10;
      bytes[first + at] = vote < MAP_MAX ? vote : MAP_MAX;
    }
  });
  return packMap(bytes, side, side);
}

/** The local maxima among the votes that come near the highest. */
function peaksOf(votes, side) {
  const peaks = [];
  let least = 0;
  for (let at = side, end = votes.length - side; at < end; at++) {
    const vote = votes[at];
    if (vote <= least) continue;
    if (
      vote < votes[at - 1] ||
      vote < votes[at + 1] ||
      vote < votes[at - side] ||
      vote < votes[at + side]
    )
      continue;
    least = Math.max(least, vote - (vote >> 3));
    peaks.push({
      vote,
      x: (at % side) - side / 2,
      y: Math.floor(at / side) - side / 2,
    });
  }
  return peaks.filter(({ vote }) => vote > least);
}

function posed({ centre }, logSize, turn) {
  return similarity({
    from: centre,
    to: centre,
    factor: Math.exp(logSize),
    turnDeg: (turn * 180) / Math.PI,
  });
}

/** The peaks for each size within `band.reach` of `band.logSize`, which share their tables. */
function searchBand(level, band, { shift, turn: turnReach }, checkpoint) {
  const votesSide = wholeWords(2 * shift + 1);
  const slack =
    2 * Math.ceil((level.radius * Math.hypot(band.reach, turnReach)) / 2);
  const side = votesSide + 2 * slack;
  const tables = correlate(
    level,
    compose(level.start, posed(level, band.logSize, 0)),
    side,
    checkpoint,
  );
  const ballots = ballotsOf(tables, side, checkpoint);
  const step = POSE_STEP / level.radius;
  return stepsWithin(band.reach, step).flatMap((offset) =>
    stepsWithin(turnReach, step).flatMap((turn) => {
      checkpoint();
      const logSize = band.logSize + offset;
      const matrix = compose(level.start, posed(level, logSize, turn));
      const corners = tables.map((table, index) => {
        const { x, y } = transformPoint(matrix, table.patch);
        const left = clamp(Math.round(x - table.x), -slack, slack) + slack;
        const top = clamp(Math.round(y - table.y), -slack, slack) + slack;
        return (index * side + top) * side + left;
      });
      return peaksOf(sumWindows(ballots, corners, votesSide), votesSide).map(
        ({ vote, x, y }) => ({ vote, x, y, logSize, turn, matrix }),
      );
    }),
  );
}

/**
 * The `count` distinct placements with the most votes, best first. The range is a
 * `shift` in pixels, a `logSize` and a `turn` in radians, each either way.
 */
export function searchPlacements(level, range, count, checkpoint) {
  const bands = stepsWithin(range.logSize, SIZE_BAND);
  const reach = range.logSize / bands.length;
  let peaks = bands.flatMap((logSize) =>
    searchBand(level, { logSize, reach }, range, checkpoint),
  );
  const apartFrom = (best) => (peak) =>
    Math.hypot(
      distance(peak, best),
      level.radius * (peak.logSize - best.logSize),
      level.radius * (peak.turn - best.turn),
    ) > DISTINCT;
  const placements = [];
  while (peaks.length > 0 && placements.length < count) {
    const best = peaks.reduce((a, b) => (b.vote > a.vote ? b : a));
    placements.push({
      matrix: level.leave(compose(best.matrix, translation(best.x, best.y))),
      vote: best.vote,
    });
    peaks = peaks.filter(apartFrom(best));
  }
  return placements;
}
