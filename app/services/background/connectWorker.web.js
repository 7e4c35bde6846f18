import { wrap } from "comlink";
import { explainedError } from "../../utils/errors";

const notLoadedError = () =>
  explainedError(
    "A part of the app did not load. Check the connection, or reload the page.",
  );

/** `call(name, ...args)` runs what the worker exposes, and rejects if the worker could not load. */
export function connectWorker(worker) {
  const exposed = wrap(worker);
  const waiting = new Set();
  let fault;
  worker.onerror = () => {
    fault = notLoadedError();
    waiting.forEach((reject) => reject(fault));
  };
  return {
    call: (name, ...args) =>
      new Promise((resolve, reject) => {
        if (fault) throw fault;
        waiting.add(reject);
        exposed[name](...args)
          .then(resolve, reject)
          .finally(() => waiting.delete(reject));
      }),
  };
}
