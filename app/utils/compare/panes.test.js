import { arrangementApart, layOutStage, paneAtPoint } from "./panes";

const pairShaped = (width, height) => ({
  then: { size: { width, height } },
  now: { size: { width, height } },
});
const UPRIGHT = { width: 390, height: 600 };
const LYING = { width: 560, height: 340 };

test.each([
  ["wide pictures, upright", pairShaped(4, 3), UPRIGHT, "stacked"],
  ["wide pictures, lying", pairShaped(4, 3), LYING, "abreast"],
  ["tall pictures, upright", pairShaped(1, 2), UPRIGHT, "abreast"],
  ["panoramas, lying", pairShaped(4, 1), LYING, "stacked"],
])("Side by side takes the larger arrangement: %s", (_, pair, room, best) => {
  expect(arrangementApart(pair, room)).toBe(best);
});

test("stacked, Then is on top, and a point is in the pane that it lies on", () => {
  const panes = layOutStage(pairShaped(4, 3), UPRIGHT, "stacked");
  expect(panes).toEqual({
    place: { left: 16, top: 29 },
    size: { width: 358, height: 542 },
    then: { left: 0, top: 0, width: 358, height: 269 },
    now: { left: 0, top: 273, width: 358, height: 269 },
  });
  expect(paneAtPoint(panes, { x: 300, y: 260 })).toBe(panes.then);
  expect(paneAtPoint(panes, { x: 10, y: 280 })).toBe(panes.now);
});
