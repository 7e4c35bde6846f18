// What the user is told of a fit. The Camera's status line has room for about 70 letters.

const PARTIAL = { testID: "fit-partial", icon: "contrast-outline" };

// `onSite` is said on the Camera, `ofShot` in a list, and Compare adds `inCompare`.
// `briefly` leaves room for a word on the framing.
const FITS = {
  whole: {
    testID: "fit-whole",
    icon: "checkmark-circle",
    isGood: true,
    onSite: "Fits throughout.",
    ofShot: "Fits throughout.",
  },
  parallax: {
    ...PARTIAL,
    onSite: "Fits in part: near and far disagree. Wrong spot: tap Guide.",
    briefly: "Fits in part: wrong spot, tap Guide.",
    ofShot: "Fits in part: near and far disagree, so the spot is wrong.",
  },
  sparse: {
    ...PARTIAL,
    onSite: "Fits in part: too little survives to tell. Try Guide or Blink.",
    briefly: "Fits in part: too little survives.",
    ofShot: "Fits in part: too little survives to tell.",
    inCompare: "Check it with Blink.",
  },
  none: {
    testID: "fit-none",
    icon: "close-circle-outline",
    onSite: "Not found. Aim at the scene, include what has lasted, check Flip.",
    ofShot: "Not found, so this is as shot.",
    inCompare: "Adjust lets you fit it yourself.",
  },
};

const OUTSIDE = {
  long: "much is outside the frame.",
  short: "Much is outside:",
};

// Each fault of `framingOf`.
const FRAMINGS = {
  aside: { ...OUTSIDE, remedy: ({ aim }) => `aim ${aim.join(" and ")}` },
  turned: { ...OUTSIDE, remedy: () => "turn the phone" },
  zoomed: { ...OUTSIDE, remedy: () => "zoom out" },
  wide: { ...OUTSIDE, remedy: () => "its lens was wider" },
  small: {
    long: "it is small in the frame.",
    short: "It is small:",
    remedy: () => "centre it and zoom in",
  },
};

const capitalised = (words) => words[0].toUpperCase() + words.slice(1);

/** What is wrong with a frame and what to do, in few words. */
export function framingWords(framing) {
  const { short, remedy } = FRAMINGS[framing.fault];
  return `${short} ${remedy(framing)}.`;
}

/** Snap's verdict, as the props of a `Verdict`. A good fit in a bad frame is not shown as good. */
export function snapVerdict({ fit, framing }) {
  const { testID, icon, isGood, onSite, briefly } = FITS[fit];
  if (!framing) return { testID, icon, isGood, words: onSite };
  const { long, remedy } = FRAMINGS[framing.fault];
  return isGood
    ? {
        testID,
        icon: "scan-outline",
        words: `Fits, but ${long} ${capitalised(remedy(framing))}.`,
      }
    : { testID, icon, words: `${briefly} ${framingWords(framing)}` };
}

/** A shot's verdict, as the props of a `Verdict`. */
export function shotVerdict(fit) {
  const { testID, icon, isGood, ofShot } = FITS[fit];
  return { testID, icon, isGood, words: ofShot };
}

/** What Compare says after a shot's verdict, if anything. */
export const compareAdvice = (fit) => FITS[fit].inCompare;
