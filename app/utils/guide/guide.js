// Guide from look to look: when to think, what is remembered, and how long a step is.
import { clamp } from "../numbers";
import { adviceFor } from "./advice";
import { ADVICE, STILLNESS } from "./tuning";

const LOOKS_KEPT = 2;

const lengthOf = (vector) => Math.hypot(...vector);

/**
 * How many of the user's steps lie between this look and the `earlier` one. The way from there
 * to the old camera was known in steps, and is now known in lengths of the walk.
 * Where it was short or unknown, they are taken to have gone as far as they were asked.
 */
function stepsWalked(earlier, { way, step }) {
  const { distance, asked = 1 } = earlier;
  return distance >= ADVICE.leastYardstick
    ? clamp(
        distance / lengthOf(way.map((each, axis) => each - step[axis])),
        ADVICE.leastWalked * asked,
        ADVICE.mostWalked * asked,
      )
    : asked;
}

/**
 * One guided walk, in one view: make another when the zoom or the orientation changes.
 * `reference` is the old photo in grey, `focal` the lens in long sides of the frame, and
 * `run(name, input, options)` runs a background job.
 *
 * Call `look(grey, start, options)` over and over, each once the last has settled. `start` is
 * the overlay's matrix. If a look rejects, as when it is aborted, the next one makes up for it.
 *
 * `onAdvice` hears each change. An advice's `kind` is one of:
 * - "step": take one step to the side.
 * - "moving": what was said before no longer holds. "thinking": at rest, and the answer is coming.
 * - "way": go so many `steps`, `{ right, ahead }`, in halves. A part that cannot be told is 0.
 * - "here": no step would improve the fit. With `isFlat`, any spot nearby would do as well.
 * - "unsure", for a `cause`, each of which a step to the side may mend:
 *   - "notFound": the old photo is not in view.
 *   - "noDepth": nothing near moved against anything far, as after a turn in place.
 *   - "flat": the same, and the photo fits throughout. If they did step, any spot nearby will do.
 *   - "unclear": the looks do not settle a way.
 *
 * "way" and "here" have a `height`: "higher" or "lower" if the old camera clearly was, or null.
 * Where the old photo was found, an advice has a `placement`: the matrix to lay the overlay by.
 */
export function createGuide({
  reference,
  focal,
  run,
  onAdvice,
  clock = Date.now,
}) {
  // Looks from other spots, newest first, each with what was known there.
  let earlier = [];
  let lastGrey;
  let answered;
  let shown;
  let hasSeenDepth = false;

  function show(advice) {
    if (
      advice.placement ||
      advice.kind !== shown?.kind ||
      advice.cause !== shown.cause
    )
      onAdvice(advice);
    shown = advice;
  }

  function remember(look, isNewSpot) {
    earlier = [look, ...earlier.slice(isNewSpot ? 0 : 1)].slice(0, LOOKS_KEPT);
  }

  function adviceOnWay(grey, reading) {
    hasSeenDepth = true;
    const walked = stepsWalked(earlier[reading.from], reading);
    const inSteps = (vector) => vector.map((each) => each * walked);
    const way = inSteps(reading.way);
    const advice = adviceFor(way, inSteps(reading.deviations));
    const { right, ahead } = advice.steps ?? {};
    remember(
      {
        grey,
        distance: advice.steps && lengthOf(way),
        asked: advice.steps && Math.hypot(right, ahead),
        // Seen from the next spot, this one lies the other way.
        expected: advice.steps && Math.atan2(-right, -ahead),
      },
      reading.from === 0,
    );
    return advice;
  }

  function adviceWithoutWay(grey, { cause, isWhole }) {
    // Where the old photo is out of sight, a look that knew the way is worth more.
    if (cause !== "notFound" || !earlier[0].distance) earlier = [{ grey }];
    if (cause !== "noDepth" || !isWhole || hasSeenDepth)
      return { kind: "unsure", cause };
    const hasSteppedAgain =
      answered.advice.cause === "flat" || answered.advice.isFlat;
    return hasSteppedAgain
      ? { kind: "here", isFlat: true, height: null }
      : { kind: "unsure", cause: "flat" };
  }

  async function think(here, start, options) {
    show({ kind: "thinking" });
    const input = { reference, here, earlier: [...earlier], start, focal };
    const reading = await run("readLook", input, options);
    const advice = reading.way
      ? adviceOnWay(here, reading)
      : adviceWithoutWay(here, reading);
    answered = { advice, grey: here };
    show({ ...advice, placement: reading.placement });
  }

  async function look(here, start, options) {
    if (!answered) {
      earlier = [{ grey: here }];
      answered = { advice: { kind: "step" }, grey: here, at: clock() };
      lastGrey = here;
      return show({ kind: "step" });
    }
    const others = [...new Set([answered.grey, lastGrey])];
    const same = await run("compareLooks", { here, others, focal }, options);
    lastGrey = here;
    // A far scene looks the same after a step, so a step is not waited on for ever.
    const isOverdue = clock() - answered.at > STILLNESS.patienceMs;
    if (same[0] && !isOverdue) return show(answered.advice);
    return same.at(-1) ? think(here, start, options) : show({ kind: "moving" });
  }

  return { look };
}
