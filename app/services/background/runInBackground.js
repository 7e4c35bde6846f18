import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
} from "react-native-worklets";
import { abortable, throwIfAborted } from "../../utils/abort";
import jobs from "./jobs";

// A job never waits for another: it takes an idle thread, or a new one.
const idle = [];

/**
 * Runs the job of that name off the JavaScript and UI threads. When `signal`
 * aborts, the promise rejects at once and the job is stopped.
 */
export async function runInBackground(name, input, { signal } = {}) {
  throwIfAborted(signal);
  const job = jobs[name];
  const runtime =
    idle.pop() ??
    createWorkletRuntime({ name: "background", enableEventLoop: false });
  const isOver = createSynchronizable(false);
  const running = runOnRuntimeAsync(runtime, () => {
    "worklet";
    return job(input, () => isOver.getDirty());
  }).finally(() => idle.push(runtime));
  return abortable(running, signal).finally(() => isOver.setBlocking(true));
}
