// Walks someone down the street by Guide's words, with no screens between.
import { compose, scaling, translation } from "../app/utils/geometry/matrix";
import { createGuide } from "../app/utils/guide/guide";
import { readLook } from "../app/utils/guide/readLook";
import { compareLooks } from "../app/utils/guide/stillness";
import { FOCAL, lookAt, oldPhotoOf, passersBy } from "./street";

const JOBS = { compareLooks, readLook };
// Half the frame's size, in a corner: no placing at all.
const UNPLACED = compose(scaling(0.5), translation(0.05, 0.05));
const MOST_LOOKS = 8;

/**
 * Guide, for an `oldPhoto` in a `street`. `adviceAt(spotOf)` looks from `spotOf()` until it has
 * answered, and gives that advice. `people` pass by, and `focal` is what the app believes of the lens.
 */
export function guideIn(
  street,
  {
    oldPhoto = oldPhotoOf(street),
    people = 0,
    focal = FOCAL,
    onJob,
    onAdvice,
  } = {},
) {
  let advice;
  let start = UNPLACED;
  let looks = 0;
  const guide = createGuide({
    reference: oldPhoto,
    focal,
    clock: () => 1000 * looks,
    run(name, input) {
      onJob?.(name, input);
      return JOBS[name](input, () => false);
    },
    onAdvice(heard) {
      onAdvice?.(heard);
      advice = heard;
      start = heard.placement ?? start;
    },
  });
  return async function adviceAt(spotOf, others = []) {
    for (let tries = 0; tries < MOST_LOOKS; tries++) {
      const seed = 100 * street.seed + looks++;
      const walls = [...street.walls, ...passersBy(seed, people), ...others];
      await guide.look(lookAt(walls, spotOf(), seed), start);
      if (advice.kind !== "moving") break;
    }
    return advice;
  };
}

/**
 * Follows the advice for at most `moves`, and steps aside whenever there is none. Gives each
 * `advice` with the `spot` and `distance` at which it was heard, and the moves made before it.
 */
export async function walk(
  adviceAt,
  walker,
  { moves = 3, asides = 3, tremble = 0 } = {},
) {
  const heard = [];
  let [moved, stepped] = [0, 0];
  for (;;) {
    const advice = await adviceAt(() => walker.trembling(tremble));
    heard.push({
      advice,
      spot: walker.spot,
      distance: walker.distance(),
      moved,
    });
    if (advice.kind === "here" || moved === moves) return heard;
    if (advice.kind === "way") moved++;
    else if (stepped++ > asides) return heard;
    walker.walk(advice.steps ?? { right: stepped % 2 ? 1 : -1 });
  }
}
