// Fits where the old camera stood: the matcher's eight terms, and three more for the way to it.
// A patch at x, of nearness ρ, is seen from there at (x − ρ·(right, down)) / (1 − ρ·ahead).
// The homography then takes up the old camera's aim, lens and crop, so none need be known.
"worklet";
import { compose, scaling, solve, translation } from "../geometry/matrix";
import { perspectiveModel } from "../matching/correction";
import { correspond } from "../matching/correspond";
import { propose } from "../matching/propose";
import { refine } from "../matching/refine";
import { WAY } from "./tuning";

const RIGHT = 8;
const DOWN = 9;
const AHEAD = 10;
const WAY_TERMS = [RIGHT, DOWN, AHEAD];

/** `depths` are nearness less that of the plane on which the frame's start holds. */
function parallaxModel(frame, lens, depths, usualWay) {
  const plane = perspectiveModel(frame);
  const { centre, length } = lens;
  const wayspreads = [usualWay, WAY.downShare * usualWay, usualWay];
  const [xx, xy, , yx, yy] = frame.start;
  const locate = (terms, patch, across, down) => {
    const { nearness, deviation } = depths.get(patch);
    const gain = 1 / Math.max(0.2, 1 - nearness * terms[AHEAD]);
    const x = gain * (patch.x - centre.x - nearness * length * terms[RIGHT]);
    const y = gain * (patch.y - centre.y - nearness * length * terms[DOWN]);
    const to = plane.locate(
      terms,
      { x: centre.x + x, y: centre.y + y },
      across,
      down,
    );
    const lever = gain * nearness * (1 + terms[2]);
    across[RIGHT] = -lever * length * xx;
    down[RIGHT] = -lever * length * yx;
    across[DOWN] = -lever * length * xy;
    down[DOWN] = -lever * length * yy;
    across[AHEAD] = lever * (xx * x + xy * y);
    down[AHEAD] = lever * (yx * x + yy * y);
    // The further the way, the more a patch's own doubt of depth blurs its place.
    const slideX =
      gain * deviation * (x * terms[AHEAD] - length * terms[RIGHT]);
    const slideY = gain * deviation * (y * terms[AHEAD] - length * terms[DOWN]);
    to.slideX = xx * slideX + xy * slideY;
    to.slideY = yx * slideX + yy * slideY;
    return to;
  };
  const matrixAt = (terms, patch) => {
    const { nearness } = depths.get(patch);
    const shift = (term) => -nearness * length * terms[term];
    return compose(
      translation(shift(RIGHT) - centre.x, shift(DOWN) - centre.y),
      scaling(1 / Math.max(0.2, 1 - nearness * terms[AHEAD])),
      translation(centre.x, centre.y),
      plane.matrixOf(terms),
    );
  };
  const spreads = plane.spreads.concat(wayspreads);
  spreads[2] = WAY.size;
  return {
    ...plane,
    locate,
    matrixAt,
    spreads,
    stiffnessOf: (terms) =>
      plane.stiffnessOf(terms).concat(wayspreads.map((spread) => spread ** -2)),
  };
}

function deviationOf({ normal }, term) {
  const rows = normal.map((row, at) => {
    const copy = row.slice();
    copy[normal.length] = at === term ? 1 : 0;
    return copy;
  });
  return WAY.doubt * Math.sqrt(solve(rows)?.[term] ?? Infinity);
}

function quantileOf(values, share) {
  return new Float64Array(values).sort()[Math.floor(share * values.length)];
}

/** How far patches stand out from the plane that fits them best, in their own deviations. */
function reliefOf(patches, depths) {
  const rowOf = (patch) => [patch.x, patch.y, 1, depths.get(patch).nearness];
  const normal = [0, 1, 2].map(() => [0, 0, 0, 0]);
  patches.forEach((patch) => {
    const row = rowOf(patch);
    const weight = depths.get(patch).deviation ** -2;
    normal.forEach((sums, at) =>
      row.forEach(
        (value, column) => (sums[column] += weight * row[at] * value),
      ),
    );
  });
  const plane = solve(normal);
  if (!plane) return 0;
  const heights = patches.map((patch) => {
    const { nearness, deviation } = depths.get(patch);
    return (
      Math.abs(plane[0] * patch.x + plane[1] * patch.y + plane[2] - nearness) /
      deviation
    );
  });
  return quantileOf(heights, 0.75);
}

/** The spread of nearness, over the patches that show theirs best. */
function spreadOf(depths) {
  const all = Array.from(depths.values());
  const most = quantileOf(
    all.map(({ deviation }) => deviation),
    0.7,
  );
  const values = all
    .filter(({ deviation }) => deviation <= most)
    .map(({ nearness }) => nearness);
  return quantileOf(values, 0.9) - quantileOf(values, 0.1);
}

/** The nearness of the patches on which `found`, the matcher's fit, lays its inliers. */
function matchedNearness(found, depths) {
  const known = Array.from(depths.keys());
  const every = Math.ceil(found.inliers.length / 20);
  const values = found.inliers
    .filter((inlier, at) => at % every === 0)
    .map(({ to }) => {
      const awayOf = (patch) =>
        Math.abs(patch.x - to.x) + Math.abs(patch.y - to.y);
      return depths.get(known.reduce((a, b) => (awayOf(b) < awayOf(a) ? b : a)))
        .nearness;
    });
  return quantileOf(values, 0.5);
}

/**
 * `pair` seeks the look in the old photo, from the `frame` and the fit `found` that the matcher gave.
 * Gives the `way` as right, down and ahead, in lengths of the step that `depths` came of, the `deviations`
 * of those, and the `relief` of what survives. Null if no way fits.
 */
export function fitWay(pair, { frame, found, levels, lens }, depths) {
  const { checkpoint } = pair;
  const base = matchedNearness(found, depths);
  const relative = new Map();
  depths.forEach((depth, patch) =>
    relative.set(patch, { ...depth, nearness: depth.nearness - base }),
  );
  const model = parallaxModel(
    frame,
    lens,
    relative,
    WAY.usualParallax / spreadOf(depths),
  );
  const known = { ...levels, patches: Array.from(depths.keys()) };
  const long = 2 * frame.radius;
  const across = WAY.wide.across * long;
  const wide = correspond(pair, known, frame.start, {
    ...WAY.wide,
    across,
    down: WAY.wide.down * long,
  });
  const within = WAY.close.reach * levels.pixel;
  const check = (guess) => {
    const search = correspond(
      pair,
      known,
      (patch) => model.matrixAt(guess.terms, patch),
      { ...WAY.close, across: within, down: within },
    );
    const fit = refine(search, guess, WAY.noises, checkpoint);
    return { ...fit, merit: fit.evidence - model.rarityOf(fit.terms) };
  };
  const fits = propose(
    wide,
    model,
    WAY.wide.seeds,
    () => across ** -2,
    checkpoint,
  )
    .filter(({ polarity }) => polarity === found.polarity)
    .slice(0, 2 * WAY.checked)
    .map((proposal) =>
      refine(wide, proposal, WAY.noises.slice(0, 3), checkpoint),
    )
    .sort((a, b) => b.evidence - a.evidence)
    .filter((fit, at, all) =>
      all
        .slice(0, at)
        .every(
          (better) =>
            Math.hypot(
              ...WAY_TERMS.map(
                (term) =>
                  (fit.terms[term] - better.terms[term]) / model.spreads[RIGHT],
              ),
            ) > 0.04,
        ),
    )
    .slice(0, WAY.checked)
    .map(check)
    .sort((a, b) => b.merit - a.merit);
  const [best] = fits;
  const wayOf = ({ terms }) =>
    WAY_TERMS.map((term) => terms[term] / (1 + base * terms[AHEAD]));
  if (!(best?.merit > WAY.leastEvidence)) return null;
  const way = wayOf(best);
  const rivals = fits
    .filter(({ merit }) => merit > WAY.rivalShare * best.merit)
    .map(wayOf);
  return {
    way,
    deviations: WAY_TERMS.map((term, axis) =>
      Math.max(
        deviationOf(best, term),
        ...rivals.map((other) => Math.abs(other[axis] - way[axis]) / 2),
      ),
    ),
    relief: reliefOf(
      best.inliers.map(({ patch }) => patch),
      depths,
    ),
  };
}
