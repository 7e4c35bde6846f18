// Guide's constants that were set by trial. docs/guide.md says on what.
// A `side`, a `noise` and evidence are as in the matcher's tuning. A `reach` is in long sides.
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
  enoughEvidence: 40,
  fine: { side: 380, across: 0.13, down: 0.06, peaks: 6 },
  // A track's peak must be this many times likelier, with its neighbours, than chance.
  leastPromise: 30,
  noise: 0.25,
  // A peak this many times longer than wide lies on an edge, and says nothing along it.
  ridge: 4,
  leastTracks: 25,
};

export const MOTION = {
  bearings: 12,
  sample: 100,
  // How far a track may be off, in its own deviations, at each step of a fit.
  firstScales: [20, 14, 10, 7, 5, 4, 3],
  lastScales: [3, 2.5, 2, 2, 2, 2],
  // Standard deviations: of the log of the lens's error, of a step's climb in radians, and of nearness.
  focal: 0.08,
  climb: 0.25,
  nearness: 0.2,
  // In evidence: for going the way that was advised, and for the ground's being nearer than the sky.
  advised: 12,
  grounded: 12,
  // The lead that one way needs over the opposite one.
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

export const WAY = {
  wide: { across: 0.19, down: 0.08, peaks: 16, seeds: 14 },
  // So many proposals are checked, in tables that reach this many pixels.
  checked: 3,
  close: { reach: 12, peaks: 6 },
  noises: [1.8, 1.3, 1, 0.8, 0.8],
  size: 0.15,
  // The parallax that a usual way causes, in radians, and the share of it that is up or down.
  usualParallax: 0.2,
  downShare: 0.08,
  // Patches err together, so the deviations that the fit reckons are this many times too small.
  doubt: 2.5,
  leastEvidence: 25,
  // A fit with this share of the best's evidence may be the right one.
  rivalShare: 0.85,
  // What survives must stand out from one plane by this many times the tracks' noise.
  leastRelief: 3,
};

// In steps.
export const ADVICE = {
  // A part of the way is told if it is this many deviations long.
  deviations: 2,
  there: 0.45,
  thereAtMost: 1.3,
  // A height is told from this much, and this share of the way, which a tilted phone would mistake for one.
  height: 0.8,
  heightShare: 0.3,
  // A last distance below this cannot measure the walk just made.
  leastYardstick: 1.5,
};
