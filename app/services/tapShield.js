/**
 * Keeps taps within `reach` of `spot` from the controls there, until the returned
 * function is called. On a phone, each control refuses them by itself.
 */
export const shieldControls = () => () => {};
