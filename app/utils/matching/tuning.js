// Every constant of the matcher that was set by trial. docs/matching.md says on what.
// Evidence is a log-likelihood ratio. A `side` is the pixels across the overlap at the level
// that is used, and a `noise` is how far a patch may be from its place, in those pixels.
"worklet";

export const EDGES = {
  // Slopes below this many grey levels, or this share of the picture's mean, are grain.
  leastGrain: 0.5,
  grainShare: 0.3,
  // Strengths run from 0 to 7.
  weakest: 3,
  // An edge agrees with a direction if its strength along it exceeds this.
  agreement: 2.8,
};

export const PATCHES = {
  side: 17,
  points: 32,
  leastPoints: 16,
  weakest: 4,
  // How much a direction's points lose by being many.
  balance: 1.5,
  // The share of each side of a print that may be border.
  border: 0.15,
};

export const PEAKS = {
  // Where less than this share of points meets an edge, the scene is blank, and counts this much.
  texture: 0.12,
  blank: 0.1,
  // The scores' variance is part the table's own, and part so much for each point.
  ownVariance: 0.7,
  pointVariance: 0.06,
  // In deviations: where peaks begin, and how much later for each e-fold of a table's area.
  from: 1.2,
  fromWide: 0.45,
  // The log of the odds for each deviation.
  contrast: 2.4,
  ridgeStretch: 0.7,
  // How far edges that brighten the same way, or the other, raise or lower a peak's odds.
  signGain: 0.15,
  signTrust: 0.8,
};

// A patch's chance to survive is `alone`, and up to `beside` more among surviving neighbours.
export const SURVIVAL = { alone: 0.04, beside: 0.85, doubt: 1 };

// Standard deviations of a correction's terms. Shapes are stretch, shear, pan and tilt.
export const PRIOR = {
  size: 0.06,
  turn: 0.045,
  openShape: [0.05, 0.05, 0.12, 0.15],
  usualShape: [0.015, 0.015, 0.025, 0.035],
  tails: 1.5,
};

// A careful hand, a rough one, and none. Moves are in long sides of the view, and sizes are logs.
export const HANDS = [
  { share: 0.5, move: 0.025, size: 0.06 },
  { share: 0.35, move: 0.09, size: 0.16 },
  { share: 0.15, move: 0.4, size: 0.6 },
];

export const SEEDS = {
  peaksAPatch: 4,
  // A seed's support comes from patches this many away, which may be off by this share of their distance.
  reach: 2,
  strain: 0.05,
  survival: 0.4,
  // The share of old photos that are negatives, and the sign at which a seed supposes one.
  negatives: 0.03,
  negativeBelow: -0.4,
  // In pixels. A seed this near to an earlier fit's place adds nothing.
  explained: 3,
};

export const GROWTH = {
  noise: 0.9,
  // After a trial of so many patches, a fit dies whose evidence is below this times the root of their number.
  trial: 10,
  leastGain: 0.3,
};

// A patch of less inlier weight does not move a fit, and one of more is an inlier.
export const WEIGHTS = { least: 0.08, inlier: 0.5 };

// A `reach` is in long sides of the view. `peaks` are kept for each patch, and `seeds` grown at each size.
export const SEARCHES = {
  rough: { side: 265, reach: 0.2, peaks: 20, seeds: 8, sizes: [0.89, 1.12] },
  near: { side: 370, reach: 0.085, peaks: 16, seeds: 14, sizes: [1] },
  fine: {
    side: 370,
    reach: 0.155,
    peaks: 16,
    seeds: 10,
    sizes: [0.87, 1, 1.15],
    // The size that is tried in place of a start whose overlap is less than that share of it.
    filling: 0.87,
    leastSize: 0.75,
  },
  mirror: { side: 265, reach: 0.16, peaks: 12, seeds: 4 },
  // Its reach is in radii.
  upsideDown: { reach: 0.3, peaks: 10, seeds: 4 },
  anywhere: {
    // The share of the photo, or of the view, that may lie outside the other.
    overhang: 0.15,
    peaks: 20,
    seeds: 5,
    sizes: [0.36, 0.45, 0.56, 0.7, 0.87, 1.08, 1.3, 1.55],
    sides: [140, 190, 190, 190, 190, 190, 160, 130],
  },
};

// A `reach` is in the level's pixels.
export const CHECKS = {
  first: { side: 380, reach: 12, peaks: 6, noises: [1.8, 1.3, 1, 0.8, 0.8] },
  fine: { side: 540, reach: 10, peaks: 4, noises: [1.5, 1, 0.8, 0.8] },
};

export const CANDIDATES = {
  // From each search, so many proposals are checked, of those with this share of the best's evidence.
  most: 3,
  leastShare: 0.35,
  // In radii: fits nearer than this are one, and fits further than that are rivals.
  same: 0.012,
  rival: 0.04,
  // What counts in a fit's score, besides the evidence of its first check.
  grownWeight: 0.6,
  placementWeight: 1.5,
  // No further search is made past a `clear` score and so many times the best rival's, or a `decisive` one.
  clear: 45,
  timesRival: 4,
  decisive: 130,
  // Below this score none is a match.
  hopeless: -6,
};

export const JUDGING = {
  // No look-alike reaches this evidence in its growth and first check.
  certain: 250,
  // Below it, a total must exceed `least` and so many times chance, and more for each unit of placement cost.
  least: 19,
  // A pair that is rich in wrong fits, as like windows are, needs a wider margin over them.
  timesChance: { from: 3.2, rise: 0.2, most: 6.3 },
  placementShare: 0.06,
  // Chance is the mean evidence of so many rivals and the mirror image.
  rivals: 3,
  // A mirror image with this share of the evidence may well be the right way round.
  mirrorShare: 0.8,
  poorMirror: 0.12,
  // A part that keeps this share upside down is a round spot or a plain grid, which any other resembles.
  upsideDownShare: 0.65,
  // Rivals with this share tie, and the placement settles it if it is this much likelier, and no rarer than that.
  tieShare: 0.88,
  placementLead: 0.5,
  mostPlacementCost: 4,
  // Moved by `slide` pixels, a fit may keep this share of its evidence. A bare horizon keeps all.
  slide: 6,
  slideShare: 0.5,
};

// Lengths are in radii.
export const SURVEY = {
  across: 0.34,
  down: 0.15,
  peaks: 12,
  usualShift: 0.06,
  seeds: 16,
  // The best fit is grown again from so many of its inliers, more loosely.
  regrowths: 3,
  regrowthNoise: 1.5,
  // That fit is taken if it leads by this much, and keeps this share of the inliers in place.
  widerLead: 4,
  widerKeeps: 0.8,
  widening: [2.2, 1.7, 1.5],
  noises: [1.3, 1, 0.8],
  // The evidence at which another layer withholds praise, and at which it is believed.
  doubtful: 8,
  firm: 12,
};

// Lengths are in radii.
export const COMPROMISE = {
  // Between layers, residuals beyond `even` pull no harder, and those beyond `far` ever less.
  even: 0.012,
  far: 0.12,
  cornerWeight: 0.03,
  // Where nothing was matched, a fit may stray this far from the placement. Beyond, it is drawn back with this share of its weight.
  hand: 0.09,
  restShare: 0.1,
  // A start that costs more than this was no careful placement.
  carefulCost: 3.5,
};

export const VERDICT = {
  // The misfit is the residual that so many inliers, and this share of them, exceed.
  outliers: 4,
  outlierShare: 0.04,
  // In thousandths of the overlap's long side.
  mostMisfit: 8,
  // Patches of this strength or less hold no detail. Of the rest, this share must fit.
  blank: 4.5,
  leastCover: 0.42,
};
