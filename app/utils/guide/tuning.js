// Guide's constants that were set by trial. docs/guide.md says on what.
// A `side`, a `noise` and evidence are as in the matcher's tuning. Reaches are in long sides.
"worklet";

export const TRACKING = {
  // The first search only finds how the phone has turned, and how much nearer it has come.
  coarse: {
    side: 190,
    reach: 0.36,
    peaks: 8,
    seeds: 4,
    sizes: [1, 0.82, 1.22],
  },
  leastEvidence: 40,
  decisive: 120,
  fine: { side: 380, across: 0.13, down: 0.06, peaks: 6 },
  // A track's peak must be this many times likelier, with its neighbours, than chance.
  leastPromise: 30,
  noise: 0.25,
  // A peak whose variance is this many times greater one way lies on an edge, and says nothing along it.
  ridge: 4,
  leastTracks: 25,
};

export const MOTION = {
  bearings: 12,
  sample: 80,
  // How far a track may be off, in its own deviations, at each step of a fit.
  firstScales: [20, 14, 10, 7, 5, 3],
  lastScales: [3, 2.5, 2, 2, 2],
  // Standard deviations: of the log of the lens's error, of a step's climb in radians, and of nearness.
  focal: 0.08,
  climb: 0.25,
  nearness: 0.2,
  // In evidence: for going the way that was advised, and for the ground's being nearer than the sky.
  advised: 6,
  grounded: 6,
  // The lead that one bearing needs over any other.
  lead: 6,
  // In deviations: a track further off has moved by itself.
  outlier: 4,
  // With less than this share of such tracks after a turn in place, the looks show no depth.
  leastMoved: 0.12,
};

export const STILLNESS = {
  side: 270,
  reach: 0.06,
  peaks: 4,
  // The phone has moved once it has turned by so many radians, or this share of its tracks fits no turn.
  turn: 0.03,
  share: 0.15,
  patienceMs: 8000,
};

export const DEPTH = {
  // Of the spread of nearness: a wall's usual slope from patch to patch, and the height that stands clear of it.
  slope: 0.08,
  clear: 0.08,
  // In deviations: neighbours further off are on another wall, and smoothing moves a patch no further than that.
  sameWall: 2.5,
  mostChange: 1,
  leastNeighbours: 3,
  // Neighbours err together, so the deviation of their mean is this many times too small.
  doubt: 2,
};

export const WAY = {
  wide: { across: 0.19, down: 0.08, peaks: 16, seeds: 16 },
  // So many proposals are refined, checked, and checked at the finer level.
  refined: 6,
  checked: 3,
  checkedFinely: 2,
  // Ways nearer than this share of a usual one are the same.
  distinct: 0.016,
  // This reach is in the level's pixels.
  close: { reach: 10, peaks: 5 },
  noises: [1.8, 1.3, 1, 0.8],
  // The prior: the size and turn, and the shapes, as in the matcher's.
  size: 0.15,
  turn: 0.045,
  openShape: [0.015, 0.015, 0.1, 0.1],
  usualShape: [0.04, 0.04, 0.08, 0.08],
  // The parallax that a usual way causes, in radians, and the share of it that is up or down.
  usualParallax: 0.2,
  downShare: 0.08,
  // The usual skew or stretch of an old print, by Student's distribution, and how much that counts.
  distortion: 0.006,
  tails: 4,
  distortionWeight: 2,
  // Patches err together, so the deviations that the fit reckons are this many times too small.
  doubt: 3.2,
  // And any part of a way is unsure by this share of the whole.
  leak: 0.11,
  // A fit with this share of the best's merit may be the right one.
  rivalShare: 0.85,
};

export const TRUST = {
  leastMerit: 25,
  // Without the matcher's own word for the photo, a way needs this merit.
  unaidedMerit: 60,
  // One wall fits from any spot, so a way needs this much trust off it, and more if the print is oddly shaped.
  leastRelief: 8,
  usualRarity: 4,
  reliefARarity: 1.2,
  // Or else this merit, and to be so many deviations long.
  strongMerit: 100,
  strongDeviations: 2.5,
};

// In steps.
export const ADVICE = {
  // A part of the way is told if it is this many deviations long.
  deviations: 1.2,
  // A way shorter than this is not told. With its deviation it must be within that, to be "here".
  there: 0.4,
  thereAtMost: 1.15,
  // A height is told from this much, and this share of the way, which a tilted phone would mistake for one.
  height: 0.8,
  heightShare: 0.3,
  // A last distance below this cannot measure the walk just made.
  leastYardstick: 1.5,
  // A walk is taken to be within these shares of what was asked.
  leastWalked: 0.2,
  mostWalked: 1.35,
};
