import { abortable, throwIfAborted } from "../../utils/abort";
import { connectWorker, notLoadedError } from "./connectWorker.web";

// Started with the page and never ended, so that jobs run when the network does not.
const jobWorker = connectWorker(
  new Worker(new URL("./jobs.worker", window.location.href)),
);

/** WebAssembly never gives memory back, so Skia's worker lives for one job. */
async function runWithSkia(name, input, signal) {
  const worker = connectWorker(
    new Worker(new URL("./skia.worker", window.location.href)),
  );
  const running = worker.call("load").then(
    () => worker.call(name, input),
    () => Promise.reject(notLoadedError()),
  );
  return abortable(running, signal).finally(worker.terminate);
}

export async function runInBackground(name, input, { signal } = {}) {
  throwIfAborted(signal);
  return name === "warp" || name === "straighten"
    ? runWithSkia(name, input, signal)
    : abortable(jobWorker.call(name, input), signal);
}
