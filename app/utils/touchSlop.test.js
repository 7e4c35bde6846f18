import { trembles } from "../../test/tremble";
import { extendTrail, isDeliberate, startTrail } from "./touchSlop";

const ORIGIN = { x: 0, y: 0 };
const along = (...xs) => xs.map((x) => ({ x, y: 0 }));

/** Whether it is a move while the finger is down, and as it lifts. */
function judge(points) {
  const trail = points.reduce(extendTrail, startTrail(ORIGIN));
  return [isDeliberate(trail, false), isDeliberate(trail, true)];
}

test("a tremble is no move, however long it lasts and wherever it ends", () => {
  for (let seed = 1; seed <= 200; seed++) {
    const shake = trembles(seed);
    const points = Array.from({ length: seed }, () => shake(ORIGIN));
    expect(judge(points)).toEqual([false, false]);
  }
});

test.each([
  ["a wide tremble", along(1, -1, 1, -1, 1), [false, false]],
  ["a slow sway", along(0.5, 1, 0.5, 0, 0.5, 1), [false, false]],
  ["a nudge of 1", along(0.25, 0.5, 0.75, 1), [false, true]],
  ["a nudge of 1 between trembles", along(0.5, 0, 1, 1.5, 1), [false, true]],
  ["a nudge of 2", along(2), [true, true]],
])("%s", (_, points, verdicts) => expect(judge(points)).toEqual(verdicts));
