import { createStore } from "zustand";

/**
 * A store with `setLive`, for changes that come with every frame of a drag.
 * `getState` and the few listeners of `live` have each at once; the store's own
 * listeners hear within `delayMs`.
 */
export function createThrottledStore(initialState, delayMs) {
  const live = createStore(() => initialState);
  const throttled = createStore(() => initialState);
  let timer = null;

  function flush() {
    clearTimeout(timer);
    timer = null;
    throttled.setState(live.getState(), true);
  }

  return {
    ...throttled,
    live,
    getState: live.getState,
    setState(change) {
      live.setState(change);
      flush();
    },
    setLive(change) {
      live.setState(change);
      timer ??= setTimeout(flush, delayMs);
    },
  };
}
