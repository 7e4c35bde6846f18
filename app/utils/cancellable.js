/** Runs `work(checkpoint)`, and gives null in place of its result from the first checkpoint after `isCancelled()`. */
export function cancellable(isCancelled, work) {
  "worklet";
  const cancelled = {};
  try {
    return work(() => {
      if (isCancelled()) throw cancelled;
    });
  } catch (thrown) {
    if (thrown === cancelled) return null;
    throw thrown;
  }
}
