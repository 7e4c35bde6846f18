/** Phones have no wheel. */
export const watchWheel = () => () => {};
