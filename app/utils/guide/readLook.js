// Guide's slow job: what one look, with those before it, tells of the way to the old camera.
"worklet";
import { cancellable } from "../cancellable";
import { inFractions, inPixels, invert } from "../geometry/matrix";
import { findFit } from "../matching/candidates";
import { describe } from "../matching/describe";
import { matchOf, nearestPlacement } from "../matching/findMatch";
import { frameOf } from "../matching/frames";
import { prepare } from "../matching/prepare";
import { matrixOf } from "../matching/verify";
import { smoothed } from "./depth";
import {
  fitStep,
  fitTurn,
  movedShare,
  nearnessOf,
  raysOf,
  stepOf,
} from "./motion";
import { trackLooks } from "./tracks";
import { ADVICE, MOTION, TRACKING, TRUST } from "./tuning";
import { fitWay } from "./way";

/** How near the patches of the `sought` look are, by an earlier one; or else a `cause`. */
function depthFrom({ sought, checkpoint }, { grey, expected }, focal) {
  const searched = describe(grey, checkpoint);
  const tracked = trackLooks({ sought, searched, checkpoint });
  if (!tracked) return { cause: "unclear" };
  const rays = raysOf(tracked.tracks, sought, focal);
  if (movedShare(fitTurn(rays)) < MOTION.leastMoved)
    return { cause: "noDepth" };
  const motion = fitStep(rays, expected ?? null, checkpoint);
  const depths = motion && smoothed(nearnessOf(rays, motion), tracked.levels);
  if (!(depths?.size >= TRACKING.leastTracks)) return { cause: "unclear" };
  const { width, height } = sought;
  const lens = {
    centre: { x: width / 2, y: height / 2 },
    length: focal * motion.zoom * Math.max(width, height),
  };
  return { depths, level: tracked.levels.level, lens, step: stepOf(motion) };
}

/** `isFound` says that the matcher itself vouches for the old photo. */
function isTrusted({ way, deviations, merit, rarity, relief }, isFound) {
  if (merit < (isFound ? TRUST.leastMerit : TRUST.unaidedMerit)) return false;
  const oddness = Math.max(0, rarity - TRUST.usualRarity);
  if (relief > TRUST.leastRelief + TRUST.reliefARarity * oddness) return true;
  const isLong = [0, 2].some(
    (axis) => Math.abs(way[axis]) > TRUST.strongDeviations * deviations[axis],
  );
  return isFound && isLong && merit > TRUST.strongMerit;
}

/** Near things are easily lost over a long walk, and the far ones that are left fit from anywhere nearby. */
const endsLongWalk = ({ way }, { asked }) =>
  asked > ADVICE.leastYardstick &&
  asked * Math.hypot(way[0], way[2]) < ADVICE.thereAtMost;

function read({ reference, here, earlier, start, focal }, checkpoint) {
  const pair = {
    sought: prepare(reference, checkpoint),
    searched: describe(here, checkpoint),
    start: inPixels(start, reference, here),
    checkpoint,
  };
  // From the wrong spot no one wall may convince the matcher, though all of them together do.
  const candidates = [];
  const sure = findFit(pair, { candidates });
  const found = sure ?? candidates[0];
  const laid = found && nearestPlacement(pair.start, matrixOf(found), found);
  const back = {
    sought: prepare(here, checkpoint, pair.searched),
    searched: describe(reference, checkpoint, pair.sought),
    checkpoint,
  };
  const frame = laid && frameOf(back, invert(laid));
  if (!frame) return { cause: "notFound" };
  const placement = inFractions(laid, reference, here);

  const verdictNow = () => sure && matchOf(pair, sure)?.verdict.fit;
  const causes = [];
  for (let from = 0; from < earlier.length; from++) {
    const depth = depthFrom(back, earlier[from], focal);
    causes.push(depth.cause ?? "unclear");
    if (depth.cause) continue;
    const fit = fitWay(back, { frame, found, lens: depth.lens }, depth);
    if (!fit || !isTrusted(fit, sure !== null)) break;
    if (endsLongWalk(fit, earlier[from]) && verdictNow() === "parallax")
      return { placement, cause: "unclear" };
    const { way, deviations } = fit;
    return { placement, way, deviations, from, step: depth.step };
  }
  if (!sure) return { cause: "notFound" };
  return { placement, cause: causes[0], isWhole: verdictNow() === "whole" };
}

/**
 * `reference` is the old photo, `here` the look, and `start` the overlay's matrix between their fractions.
 * `earlier` looks, newest first, are each `{ grey, expected, asked }`: where a way was given from there,
 * the bearing at which its spot should lie, and the steps that were asked for.
 *
 * Gives the overlay's `placement` if the photo is found, and one of:
 * - the `way` and its `deviations`, in lengths of the `step` to the earlier look numbered `from`;
 * - a `cause`: "notFound", "noDepth" or "unclear", and whether the photo fits throughout, `isWhole`.
 */
export function readLook(input, isCancelled) {
  return cancellable(isCancelled, (checkpoint) => read(input, checkpoint));
}
