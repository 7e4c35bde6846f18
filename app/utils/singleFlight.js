/** `work`, where calls with the same first argument share one run for as long as it lasts. */
export function singleFlight(work) {
  const running = new Map();
  return (key, ...more) => {
    if (!running.has(key))
      running.set(
        key,
        work(key, ...more).finally(() => running.delete(key)),
      );
    return running.get(key);
  };
}
