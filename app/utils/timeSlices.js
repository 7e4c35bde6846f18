import { throwIfAborted } from "./abort";
import { sleep } from "./timeout";

// A phone's timer waits for the next frame, so shorter slices would mostly wait.
const SLICE_MS = 30;

/**
 * For long work on the JavaScript thread, which awaits `pause()` often: whenever
 * a slice is used up, that lets touches through. It rejects once `signal` aborts.
 */
export function createPause(signal) {
  let sliceEnd = performance.now() + SLICE_MS;
  return async () => {
    throwIfAborted(signal);
    if (performance.now() < sliceEnd) return;
    await sleep(0);
    sliceEnd = performance.now() + SLICE_MS;
  };
}
