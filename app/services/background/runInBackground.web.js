import { abortable, throwIfAborted } from "../../utils/abort";
import { connectWorker } from "./connectWorker.web";

const startJobWorker = () =>
  connectWorker(new Worker(new URL("./jobs.worker", window.location.href)));
const startSkiaWorker = () =>
  connectWorker(new Worker(new URL("./skia.worker", window.location.href)));

const idle = [];

export async function runInBackground(name, input, { signal } = {}) {
  throwIfAborted(signal);
  // WebAssembly never gives memory back, so Skia's worker lives for one job.
  const needsSkia = name === "warp";
  const worker = needsSkia
    ? startSkiaWorker()
    : (idle.pop() ?? startJobWorker());
  let isReusable = false;
  try {
    const result = await abortable(worker.call(name, input), signal);
    isReusable = !needsSkia;
    return result;
  } finally {
    if (isReusable) idle.push(worker);
    else worker.terminate();
  }
}
