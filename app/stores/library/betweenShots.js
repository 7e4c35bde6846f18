import { sleep } from "../../utils/timeout";
import { useCaptureQueue } from "./captureQueue";

// The next shot of a burst comes within this, and a phone cannot stop a decode midway.
const BURST_GAP_MS = 800;

const isStoring = () => useCaptureQueue.getState().waiting > 0;

const queueChange = () =>
  new Promise((resolve) => {
    const unsubscribe = useCaptureQueue.subscribe(() => resolve(unsubscribe()));
  });

async function burstOver() {
  while (isStoring()) await queueChange();
  const isQuiet = await Promise.race([
    sleep(BURST_GAP_MS).then(() => true),
    queueChange().then(() => false),
  ]);
  if (!isQuiet) await burstOver();
}

/**
 * Runs `work({ signal })` while no capture is being stored. One that arrives
 * aborts it, and it starts over afterwards.
 */
export async function betweenShots(work) {
  while (isStoring()) await burstOver();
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
