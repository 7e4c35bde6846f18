/** `work`, where calls that have the same key share one run for as long as it lasts. */
export function singleFlight(keyOf, work) {
  const running = new Map();
  return (...args) => {
    const key = keyOf(...args);
    if (!running.has(key))
      running.set(
        key,
        work(...args).finally(() => running.delete(key)),
      );
    return running.get(key);
  };
}
