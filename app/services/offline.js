// A phone's app is whole on the device, and its store updates it.

/** Has the app kept for launches with no network. */
export function keepAppOffline() {}

/** Restarts the app if a newer version waits. Call it before any work begins. */
export async function takeWaitingUpdate() {}
