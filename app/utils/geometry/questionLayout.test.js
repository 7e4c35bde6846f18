import * as fc from "fast-check";
import { placeQuestion } from "./questionLayout";

const card = {
  height: 268,
  padding: 24,
  answersHeight: 108,
  confirmHeight: 48,
};
const place = (question) =>
  placeQuestion({ reach: 40, margin: 16, card, ...question });

test("wherever the press was, and whatever the sizes, the answer is clear of it", () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 200, max: 1400 }),
      fc.integer({ min: 40, max: 900 }),
      fc.integer({ min: 48, max: 160 }),
      fc.nat(100),
      (room, textHeight, confirmHeight, percent) => {
        const pressY = (room * percent) / 100;
        const answersHeight = confirmHeight + 60;
        const height = textHeight + answersHeight + 48;
        const { top, isSwapped } = place({
          room,
          pressY,
          card: { ...card, height, answersHeight, confirmHeight },
        });
        const start = top + 24 + textHeight + (isSwapped ? 60 : 0);
        expect(top).toBeGreaterThanOrEqual(16);
        expect(
          Math.max(start - pressY, pressY - start - confirmHeight),
        ).toBeGreaterThan(39.99);
      },
    ),
    { numRuns: 3000 },
  ));

test("a card stays centred when it can, and whole on an upright phone", () => {
  expect(place({ room: 844, pressY: 100 })).toEqual({
    top: 288,
    isSwapped: false,
  });
  for (let pressY = 0; pressY < 568; pressY++) {
    const { top, isSwapped } = place({ room: 568, pressY });
    expect([top + card.height <= 552, isSwapped]).toEqual([true, false]);
  }
});
