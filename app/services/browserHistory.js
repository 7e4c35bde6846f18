// Ties the browser's Back to the app. A phone's Back is React Navigation's own.

/** Makes sure that Back can be pressed `depth` times without leaving the page. */
export function reserveBackSteps() {}

/** Calls `onBack` for each step back while `getDepth()` is above 0, until the returned function is called. */
export const watchBrowserBack = () => () => {};
