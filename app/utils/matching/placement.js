// How likely a hand is to have left the overlay so far from its true place.
"worklet";
import { distance, enlargementAt, transformPoint } from "../geometry/matrix";
import { HANDS } from "./tuning";

function sideOf({ searched }) {
  return Math.max(searched.width, searched.height);
}

/** The density, over the scene's pixels, of a patch's being at a place. */
export function placeDensityFor(pair) {
  const hands = HANDS.map(({ share, move }) => ({
    variance: (move * sideOf(pair)) ** 2,
    share,
  }));
  return (patch, place) => {
    const laid = transformPoint(pair.start, patch);
    const square = (laid.x - place.x) ** 2 + (laid.y - place.y) ** 2;
    let density = 0;
    for (let at = 0; at < hands.length; at++) {
      const { variance, share } = hands[at];
      density += (share * Math.exp(-square / 2 / variance)) / variance;
    }
    return density / (2 * Math.PI);
  };
}

/** The log of how much rarer a hand's error is than none, were `matrix` right about the old photo's `point`. */
export function placementCost(pair, matrix, point) {
  const { start } = pair;
  const away = distance(
    transformPoint(start, point),
    transformPoint(matrix, point),
  );
  const growth = enlargementAt(matrix, point) / enlargementAt(start, point);
  const densityOf = (moved, grown) =>
    HANDS.reduce(
      (sum, { share, move, size }) =>
        sum +
        (share * Math.exp(-((moved / move) ** 2 + (grown / size) ** 2) / 2)) /
          (move * move * size),
      Number.MIN_VALUE,
    );
  return Math.log(
    densityOf(0, 0) / densityOf(away / sideOf(pair), Math.log(growth)),
  );
}
