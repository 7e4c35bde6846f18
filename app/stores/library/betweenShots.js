import { create } from "zustand";
import { sleep } from "../../utils/timeout";
import { useCaptureQueue } from "./captureQueue";

// The next shot of a burst comes within this, and a phone cannot stop a decode midway.
const BURST_GAP_MS = 800;

const useUrgentWork = create(() => ({ waiting: 0 }));
const QUEUES = [useCaptureQueue, useUrgentWork];

const isBusy = () => QUEUES.some((queue) => queue.getState().waiting > 0);

function watchQueues(listener) {
  const watches = QUEUES.map((queue) => queue.subscribe(listener));
  return () => watches.forEach((unsubscribe) => unsubscribe());
}

const queueChange = () =>
  new Promise((resolve) => {
    const unsubscribe = watchQueues(() => resolve(unsubscribe()));
  });

export async function burstOver() {
  while (isBusy()) await queueChange();
  const isQuiet = await Promise.race([
    sleep(BURST_GAP_MS).then(() => true),
    queueChange().then(() => false),
  ]);
  if (!isQuiet) await burstOver();
}

/**
 * Runs `work({ signal })` while no capture is being stored and nothing is urgent.
 * Either aborts it, and it starts over afterwards.
 */
export async function betweenShots(work) {
  while (isBusy()) await burstOver();
  const control = new AbortController();
  const unsubscribe = watchQueues(() => {
    if (isBusy()) control.abort();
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

/** For work that the user waits for. A phone has one background thread, so the rest gives way. */
export function urgently(work) {
  const count = (change) =>
    useUrgentWork.setState(({ waiting }) => ({ waiting: waiting + change }));
  count(1);
  return work().finally(() => count(-1));
}
