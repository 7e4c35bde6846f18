import { paint, town, warped } from "../../../test/scenes";
import { distance, IDENTITY, translation } from "../geometry/matrix";
import { correspond, levelsFor } from "./correspond";
import { describe as describeScene } from "./describe";
import { prepare } from "./prepare";

const SIZE = { width: 320, height: 240 };

function correspondencesOf(sought, searched) {
  const checkpoint = () => {};
  const pair = {
    sought: prepare(sought, checkpoint),
    searched: describeScene(searched, checkpoint),
    checkpoint,
  };
  const levels = levelsFor(pair, { radius: 160, enlargement: 1 }, 320);
  const range = { across: 32, down: 32, peaks: 8 };
  return correspond(pair, levels, IDENTITY, range).correspondences;
}

test("each patch finds its own place, far from where it was laid", () => {
  const picture = town(1, SIZE);
  const found = correspondencesOf(
    picture,
    warped(picture, translation(21, -9)),
  );
  const right = found.filter(({ patch, peaks }) =>
    peaks.some(
      (peak) => distance(peak, { x: patch.x + 21, y: patch.y - 9 }) < 1,
    ),
  );
  expect(right.length / found.length).toBeGreaterThan(0.7);
});

test("a patch on a straight edge is unsure along it, and sure across it", () => {
  const bar = paint(SIZE, (x, y) => (y > 118 && y < 124 ? 40 : 200));
  const peaks = correspondencesOf(bar, bar).map(({ peaks: [best] }) => best);
  expect(peaks.length).toBeGreaterThan(10);
  peaks.forEach(({ xx, yy, share }) => {
    expect(xx).toBeGreaterThan(4 * yy);
    expect(share).toBeLessThan(0.3);
  });
});
