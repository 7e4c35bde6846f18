/** Phones have no wheel. */
export const watchWheel = () => () => {};

/** A phone's gestures keep their touches to themselves. */
export const preventFling = undefined;
export const keepTouches = undefined;
