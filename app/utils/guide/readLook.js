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
import {
  fitStep,
  fitTurn,
  movedShare,
  nearnessOf,
  raysOf,
  stepOf,
} from "./motion";
import { trackLooks } from "./tracks";
import { MOTION, TRACKING, WAY } from "./tuning";
import { fitWay } from "./way";

/** How near the look's patches are, by an earlier look; or else a `cause`. */
function depthFrom(sought, { grey, expected }, focal, checkpoint) {
  const searched = describe(grey, checkpoint);
  const tracked = trackLooks({ sought, searched, checkpoint });
  if (!tracked) return { cause: "lost" };
  const rays = raysOf(tracked.tracks, sought, focal);
  if (movedShare(fitTurn(rays)) < MOTION.leastMoved)
    return { cause: "noDepth" };
  const motion = fitStep(rays, expected ?? null, checkpoint);
  if (!motion) return { cause: "unclear" };
  return { motion, depths: nearnessOf(rays, motion), levels: tracked.levels };
}

function wayBy(
  depth,
  { sought, reference, found, placement, focal, checkpoint },
) {
  const pair = {
    sought,
    searched: describe(reference, checkpoint),
    checkpoint,
  };
  const frame = frameOf(pair, invert(placement));
  if (!frame || depth.depths.size < TRACKING.leastTracks) return null;
  const { searched } = pair;
  const maps = searched.mapsAt(
    searched.levelFor(depth.levels.pixel * frame.enlargement),
  );
  const levels = { ...depth.levels, maps, pixel: searched.width / maps.width };
  const lens = {
    centre: { x: sought.width / 2, y: sought.height / 2 },
    length: focal * depth.motion.zoom * Math.max(sought.width, sought.height),
  };
  return fitWay(pair, { frame, found, levels, lens }, depth.depths);
}

/**
 * `reference` is the old photo, `here` the look, and `start` the overlay's matrix between their fractions.
 * `earlier` looks, the likeliest first, are each `{ grey, expected }`: the bearing at which its spot should lie, if known.
 *
 * Gives the overlay's `placement` if the photo is found, and one of:
 * - the `way` and its `deviations`, in lengths of the `step` to the earlier look numbered `from`;
 * - a `cause`: "notFound", "lost" if the looks do not meet, "noDepth" or "unclear", with the matcher's `fit`.
 */
export function readLook(
  { reference, here, earlier, start, focal },
  isCancelled,
) {
  return cancellable(isCancelled, (checkpoint) => {
    const pair = {
      sought: prepare(reference, checkpoint),
      searched: describe(here, checkpoint),
      start: inPixels(start, reference, here),
      checkpoint,
    };
    const found = findFit(pair);
    const placement =
      found && nearestPlacement(pair.start, matrixOf(found), found);
    if (!placement) return { cause: "notFound" };
    const laid = { placement: inFractions(placement, reference, here) };

    const sought = prepare(here, checkpoint, pair.searched);
    let cause;
    for (let from = 0; from < earlier.length; from++) {
      const depth = depthFrom(sought, earlier[from], focal, checkpoint);
      const fitted =
        depth.motion &&
        wayBy(depth, {
          sought,
          reference,
          found,
          placement,
          focal,
          checkpoint,
        });
      if (fitted?.relief > WAY.leastRelief)
        return { ...laid, ...fitted, from, step: stepOf(depth.motion) };
      cause ??= depth.cause ?? (fitted ? "noDepth" : "unclear");
    }
    return {
      ...laid,
      cause,
      fit: matchOf(pair, found)?.verdict.fit ?? "sparse",
    };
  });
}
