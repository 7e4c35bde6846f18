import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
} from "react-native-worklets";
import { abortable, throwIfAborted } from "../../utils/abort";
import jobs from "./jobs";

// One runtime, which takes jobs in turn. Worklets and Skia both keep a cache for
// other runtimes with no lock (Serializable.h, RuntimeAwareCache.h).
let runtime;

/**
 * Runs the job of that name off the JavaScript and UI threads. When `signal`
 * aborts, the promise rejects at once and the job is stopped.
 */
export async function runInBackground(name, input, { signal } = {}) {
  throwIfAborted(signal);
  runtime ??= createWorkletRuntime({
    name: "background",
    enableEventLoop: false,
  });
  const job = jobs[name];
  const isOver = createSynchronizable(false);
  const running = runOnRuntimeAsync(runtime, () => {
    "worklet";
    const isCancelled = () => isOver.getDirty();
    return isCancelled() ? null : job(input, isCancelled);
  });
  return abortable(running, signal, () => isOver.setBlocking(true));
}
