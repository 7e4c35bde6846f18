// From a way in steps to what may truthfully be said of it.
import { ADVICE } from "./tuning";

const toHalves = (steps) =>
  Math.abs(steps) < 5 ? Math.round(2 * steps) / 2 : Math.round(steps);

/** The way, with nothing for each part that cannot be told from nothing. */
export const partsTold = (way, deviations) =>
  way.map((steps, axis) =>
    Math.abs(steps) > ADVICE.deviations * deviations[axis] ? steps : 0,
  );

/** `way` and its `deviations` are right, down and ahead, in steps. */
export function adviceFor(way, deviations) {
  const [right, down, ahead] = partsTold(way, deviations);
  const far = Math.hypot(way[0], way[2]);
  const isHigh = Math.abs(down) > ADVICE.height + ADVICE.heightShare * far;
  const height = isHigh ? (down < 0 ? "higher" : "lower") : null;
  const steps = { right: toHalves(right), ahead: toHalves(ahead) };
  if (Math.hypot(right, ahead) > ADVICE.there && (steps.right || steps.ahead))
    return { kind: "way", steps, height };
  const doubt = Math.hypot(deviations[0], deviations[2]);
  return far + doubt < ADVICE.thereAtMost
    ? { kind: "here", isFlat: false, height }
    : { kind: "unsure", cause: "unclear" };
}
