// Files that a record names a moment before they are there.

const pending = new Map();

/** Runs `work`, which writes `path`. Views of that path wait for its end. */
export function whilePending(path, work) {
  const working = work().finally(() => pending.delete(path));
  pending.set(path, Promise.allSettled([working]));
  return working;
}

/** Calls `start` once `source` is not pending. The returned function cancels that, or ends what `start` began. */
export function whenWritten(source, start) {
  if (!pending.has(source)) return start();
  let isWanted = true;
  const started = pending.get(source).then(() => (isWanted ? start() : null));
  return () => {
    isWanted = false;
    started.then((stop) => stop?.());
  };
}
