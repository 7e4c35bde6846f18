import { compose, invert, transformPoint } from "../geometry/matrix";
import { pairOf, wholeThen } from "./pair";
import { pinnedOf } from "./registration";

// In fractions: a pin on the very edge is kept.
const ROUNDING = 1e-6;

/**
 * The rectangle that the pair keeps of what Adjust shows, as `{ left, top, right, bottom }`
 * in fractions of the whole old photo, and whether it `losesPin`.
 */
export function keptPartOf(capture) {
  const { pins, matrix } = pinnedOf(capture);
  const { then } = pairOf({
    ...capture,
    registration: { matrix, inUse: true },
  });
  const toWhole = compose(invert(then.matrix), wholeThen(capture).matrix);
  const first = transformPoint(toWhole, { x: 0, y: 0 });
  const last = transformPoint(toWhole, { x: 1, y: 1 });
  const losesPin = pins.some(({ from }) =>
    Object.values(transformPoint(then.matrix, from)).some(
      (place) => place < -ROUNDING || place > 1 + ROUNDING,
    ),
  );
  return {
    left: first.x,
    top: first.y,
    right: last.x,
    bottom: last.y,
    losesPin,
  };
}
