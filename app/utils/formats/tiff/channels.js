/** Sample `at` of each pixel, in a row that has `step` samples a pixel. */
export const channel = (levels, at = 0, step = 1) => ({ levels, at, step });

/** A new level for each of the 256. */
export const levelTable = (change) =>
  Uint8ClampedArray.from({ length: 256 }, (_, level) => change(level));

const UNCHANGED = levelTable((level) => level);

/** Fills the channel `to`, through a table of levels. */
export function copyChannel(from, to, table = UNCHANGED) {
  const { levels: source, step: sourceStep } = from;
  const { levels: target, step } = to;
  for (
    let read = from.at, at = to.at, { length } = target;
    at < length;
    at += step, read += sourceStep
  )
    target[at] = table[source[read]];
}
