/** Phones have no wheel. */
export const watchWheel = () => () => {};

/** A phone's slider follows its own finger. */
export const watchSlide = () => () => {};
export const SLIDER_POINTER_EVENTS = "auto";

/** A phone's gestures keep their touches to themselves. */
export const keepPresses = undefined;
export const keepTouches = undefined;
