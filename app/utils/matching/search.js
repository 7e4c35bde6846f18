// The ranges in which the old photo is sought. Each search gives proposals.
"worklet";
import {
  compose,
  fitSimilarity,
  scaling,
  transformPoint,
  translation,
} from "../geometry/matrix";
import { perspectiveModel } from "./correction";
import { correspond, levelsFor } from "./correspond";
import { centred, frameOf, resized } from "./frames";
import { placeDensityFor } from "./placement";
import { propose } from "./propose";
import { SEARCHES } from "./tuning";
import { centreOf, matrixOf } from "./verify";

/** Proposals from one frame, by a `plan` with a `side`, a reach `across` and `down`, `peaks` and `seeds`. */
export function searchFrame(pair, frame, plan, densityAt) {
  const levels = levelsFor(pair, frame, plan.side);
  const search = correspond(pair, levels, frame.start, plan);
  const model = perspectiveModel(frame);
  return propose(search, model, plan.seeds, densityAt, pair.checkpoint);
}

/** A hand errs by a share of the view, but a small overlay is sought no further than one of half its size. */
function reachOf({ searched }, frame, plan) {
  const view = Math.max(searched.width, searched.height);
  return plan.reach * Math.min(view, 4 * frame.radius);
}

function searchAboutStart(pair, plan) {
  return plan.sizes.flatMap((size) => {
    const frame = resized(pair, pair.start, size);
    if (!frame) return [];
    const reach = reachOf(pair, frame, plan);
    const within = { ...plan, across: reach, down: reach };
    return searchFrame(pair, frame, within, placeDensityFor(pair));
  });
}

export function searchRough(pair) {
  return searchAboutStart(pair, SEARCHES.rough);
}

export function searchNear(pair) {
  return searchAboutStart(pair, SEARCHES.near);
}

/** About the start, unless that is small or far aside. People aim so that the scene about fills the view, so then it is sought there. */
export function searchFine(pair) {
  const plan = SEARCHES.fine;
  const placed = frameOf(pair, pair.start);
  const filling = centred(pair, pair.start, plan.filling);
  const isPlaced =
    !filling ||
    (placed !== null && placed.radius > plan.leastSize * filling.radius);
  return searchAboutStart(
    isPlaced ? pair : { ...pair, start: filling.start },
    plan,
  );
}

export function searchAnywhere(pair) {
  const plan = SEARCHES.anywhere;
  const { sought, searched } = pair;
  const reachIn = (view, photo) =>
    Math.abs(view - photo) / 2 + plan.overhang * Math.min(view, photo);
  return plan.sizes.flatMap((size, at) => {
    const frame = centred(pair, pair.start, size);
    if (!frame) return [];
    const [xx, xy, , yx, yy] = frame.start.map(Math.abs);
    const within = {
      ...plan,
      side: plan.sides[at],
      across: reachIn(searched.width, xx * sought.width + xy * sought.height),
      down: reachIn(searched.height, yx * sought.width + yy * sought.height),
    };
    return searchFrame(pair, frame, within, placeDensityFor(pair));
  });
}

/** Seeks the photo mirrored about the middle of what `fit` matched, as a symmetrical house would fit. */
export function searchMirrored(pair, fit) {
  const { start } = fit.model.frame;
  const { x } = centreOf(fit);
  const moved = fitSimilarity(
    fit.inliers.map(({ patch, to, trust }) => ({
      from: transformPoint(start, patch),
      to,
      weight: trust,
    })),
  );
  const mirror = compose(translation(-x, 0), scaling(-1, 1), translation(x, 0));
  const frame = moved && frameOf(pair, compose(mirror, start, moved));
  if (!frame) return [];
  const plan = SEARCHES.mirror;
  const across = reachOf(pair, frame, plan);
  const within = { ...plan, across, down: across / 3 };
  return searchFrame(pair, frame, within, () => 1 / (across * across));
}

/** The evidence that the patches which `fit` matched find near their place: as they are, or with `flip` -1, upside down. */
export function evidenceOfPart(pair, fit, flip) {
  const { y } = centreOf(fit);
  const start = compose(
    translation(0, -y),
    scaling(1, flip),
    translation(0, y),
    matrixOf(fit),
  );
  const plan = SEARCHES.upsideDown;
  const { frame } = fit.model;
  const down = plan.reach * frame.radius;
  const patches = fit.inliers.map(({ patch }) => patch);
  const within = { ...plan, across: 0, down };
  const search = correspond(pair, { ...fit.search, patches }, start, within);
  const model = perspectiveModel({ ...frame, start });
  const best = propose(
    search,
    model,
    plan.seeds,
    () => down ** -2,
    pair.checkpoint,
  ).find(({ polarity }) => polarity === fit.polarity);
  return best?.evidence ?? 0;
}
