import { useCaptureQueue } from "./captureQueue";

const isStoring = () => useCaptureQueue.getState().waiting > 0;

const queueChange = () =>
  new Promise((resolve) => {
    const unsubscribe = useCaptureQueue.subscribe(() => resolve(unsubscribe()));
  });

/**
 * Runs `work({ signal })` while no capture is being stored. One that arrives
 * aborts it, and it starts over afterwards.
 */
export async function betweenShots(work) {
  while (isStoring()) await queueChange();
  const control = new AbortController();
  const unsubscribe = useCaptureQueue.subscribe(() => {
    if (isStoring()) control.abort();
  });
  try {
    return await work({ signal: control.signal });
  } catch (error) {
    if (!control.signal.aborted) throw error;
  } finally {
    unsubscribe();
  }
  return betweenShots(work);
}
