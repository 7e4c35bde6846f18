import { IDENTITY, scaling } from "../geometry/matrix";
import { isUnfolded } from "./confidence";
import { corrected, termsOf } from "./correction";
import { overlapOf } from "./levels";

const PICTURE = { width: 800, height: 600 };

test.each([
  ["fills the frame", IDENTITY, true],
  ["spills far over it", scaling(8), false],
  ["covers little of it", scaling(1 / 8), false],
])(
  "a tilt is judged over both whole pictures when the old photo %s",
  (_, start, isSafe) => {
    const overlap = overlapOf(PICTURE, PICTURE, start);
    const verdicts = [-0.1, 0.1].map((tilt) =>
      isUnfolded(overlap, corrected(overlap, termsOf({ tilt }))),
    );
    expect(verdicts.every(Boolean)).toBe(isSafe);
  },
);
