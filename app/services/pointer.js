/** Phones have no wheel. */
export const watchWheel = () => () => {};

/** A phone's gestures keep their touches to themselves. */
export const keepToSlider = undefined;
export const keepTouches = undefined;
