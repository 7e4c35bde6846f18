// Seeks the parts of the old photo that the best fit left out, far enough to show
// parallax. Each part that is found somewhere else is a layer, at another depth.
"worklet";
import { transformPoint } from "../geometry/matrix";
import { perspectiveModel } from "./correction";
import { correspond } from "./correspond";
import { grow, propose } from "./propose";
import { refine } from "./refine";
import { CANDIDATES, PATCHES, SURVEY } from "./tuning";
import { gapBetween, matrixOf } from "./verify";

const OWN_CELLS = 1.5;

/**
 * What has been matched, in both pictures. No part of either can be matched twice, as like windows
 * would be, but a patch may move a little among its neighbours.
 */
function claimsFor(pixel) {
  const cell = (PATCHES.side * pixel) / 2;
  const patches = new Set();
  const cells = new Set();
  const keyOf = (x, y) => Math.round(x / cell) * 4096 + Math.round(y / cell);
  return {
    add({ patch, to }) {
      patches.add(patch);
      for (let x = -0.5; x < 1; x++)
        for (let y = -0.5; y < 1; y++)
          cells.add(keyOf(to.x + x * cell, to.y + y * cell));
    },
    restOf: (search) => ({
      ...search,
      correspondences: search.correspondences
        .filter(({ patch }) => !patches.has(patch))
        .map((each) => ({
          ...each,
          peaks: each.peaks.filter(
            (peak) =>
              !cells.has(keyOf(peak.x, peak.y)) ||
              Math.hypot(peak.x - each.x, peak.y - each.y) < OWN_CELLS * cell,
          ),
        })),
    }),
  };
}

function shiftDensityFor(matrix, radius) {
  const scale = (SURVEY.usualShift * radius) ** 2;
  return (patch, place) => {
    const laid = transformPoint(matrix, patch);
    const square = (laid.x - place.x) ** 2 + (laid.y - place.y) ** 2;
    return 1 / (Math.PI * scale * (1 + square / scale) ** 2);
  };
}

/** The fit grown again over the `wide` search too, in case it had settled on one wall and a slightly other shape holds more. */
function widened(fit, wide, checkpoint) {
  const { model, polarity, inliers } = fit;
  const search = {
    ...fit.search,
    correspondences: inliers
      .map(({ correspondence }) => correspondence)
      .concat(wide.correspondences),
  };
  const regrown = Array.from({ length: SURVEY.regrowths }, (_, at) => {
    const { correspondence, to } =
      inliers[Math.floor(((at + 0.5) * inliers.length) / SURVEY.regrowths)];
    const peak = { ...to, share: 1, sign: 0 };
    const seed = { own: correspondence, peak, odds: 1, polarity };
    return grow(search, model, seed, SURVEY.regrowthNoise);
  }).sort((a, b) => b.evidence - a.evidence);
  const [own, other] = [fit, regrown[0]].map((each) =>
    refine(search, each, SURVEY.widening, checkpoint),
  );
  const meritOf = ({ evidence, terms }) => evidence - model.rarityOf(terms);
  const isWider =
    meritOf(other) > meritOf(own) + SURVEY.widerLead &&
    gapBetween(fit, other, SURVEY.widerKeeps) < CANDIDATES.same;
  return refine(search, isWider ? other : own, SURVEY.noises, checkpoint);
}

/** The `layers`: `found`, widened, and a fit for each other one. The `doubtful` are too weak to count on. */
export function layersAbout(pair, found) {
  const { checkpoint } = pair;
  const { frame } = found.model;
  const own = new Set(found.inliers.map(({ patch }) => patch));
  const patches = found.search.patches.filter((patch) => !own.has(patch));
  const start = matrixOf(found);
  const wide = correspond(pair, { ...found.search, patches }, start, {
    across: SURVEY.across * frame.radius,
    down: SURVEY.down * frame.radius,
    peaks: SURVEY.peaks,
  });
  const fit = widened(found, wide, checkpoint);
  const claims = claimsFor(wide.pixel);
  fit.inliers.forEach(claims.add);
  let search = claims.restOf(wide);
  const model = perspectiveModel({ ...frame, start });
  const densityAt = shiftDensityFor(start, frame.radius);
  const isCredible = ({ evidence, polarity }) =>
    evidence >= SURVEY.doubtful && polarity === fit.polarity;
  const layers = [fit];
  const doubtful = [];
  propose(search, model, SURVEY.seeds, densityAt, checkpoint)
    .filter(isCredible)
    .forEach((proposal) => {
      const layer = refine(search, proposal, SURVEY.noises, checkpoint);
      if (!isCredible(layer)) return;
      const evidence = Math.min(proposal.evidence, layer.evidence);
      (evidence < SURVEY.firm ? doubtful : layers).push(layer);
      layer.inliers.forEach(claims.add);
      search = claims.restOf(search);
    });
  return { layers, doubtful };
}
