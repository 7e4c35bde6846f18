// How the overlay is shown: each state, and where each event takes it.
// "reveal" is any act on the overlay itself, and "steady" any touch of its opacity.
const NEXT = {
  shown: { eye: "hidden", hold: "peeking", blink: "blinking" },
  hidden: {
    eye: "shown",
    // A slow tap is heard as a hold.
    hold: "shown",
    blink: "blinking",
    reveal: "shown",
    steady: "shown",
  },
  blinking: {
    eye: "hidden",
    hold: "peekingMidBlink",
    blink: "shown",
    steady: "shown",
  },
  peeking: { release: "shown" },
  peekingMidBlink: { release: "blinking", steady: "peeking" },
};

export const displayAfter = (display, event) => NEXT[display][event] ?? display;

export const isPeeking = ({ display }) =>
  display === "peeking" || display === "peekingMidBlink";
export const isHidden = (state) =>
  state.display === "hidden" || isPeeking(state);
export const isBlinking = ({ display }) => display === "blinking";

export const isOverlaySeen = (state) =>
  !isHidden(state) && (isBlinking(state) || state.alignment.opacity > 0);
