const abortError = () =>
  Object.assign(new Error("The work was cancelled."), { name: "AbortError" });

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal) {
  if (signal?.aborted) throw abortError();
}

/** Settles as `promise` does, or calls `stop` and rejects as soon as `signal` aborts. */
export function abortable(promise, signal, stop) {
  return new Promise((resolve, reject) => {
    function onAbort() {
      stop?.();
      reject(abortError());
    }
    signal?.addEventListener("abort", onAbort);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener("abort", onAbort));
    throwIfAborted(signal);
  });
}
