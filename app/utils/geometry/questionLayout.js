/**
 * Where a question's card goes, so that its destructive answer is at least `reach`
 * from the height `pressY`. That answer is the first of the two at the card's foot,
 * unless `isSwapped`. The card moves as little as it can, and off the screen's foot,
 * where it scrolls, only if nothing else will do.
 */
export function placeQuestion({ pressY, reach, room, margin, card }) {
  const { height, padding, answersHeight, confirmHeight } = card;
  const lowest = Math.max(margin, room - margin - height);
  const centred = (margin + lowest) / 2;
  const places = [false, true].map((isSwapped) => {
    const offset =
      height - padding - (isSwapped ? confirmHeight : answersHeight);
    const above = pressY - reach - confirmHeight - offset;
    const below = pressY + reach - offset;
    const [top] = [Math.min(centred, above), Math.max(centred, below)]
      .filter((each) => each >= margin)
      .sort(
        (a, b) =>
          (a > lowest) - (b > lowest) ||
          Math.abs(a - centred) - Math.abs(b - centred),
      );
    return { top, isSwapped };
  });
  const [plain, swapped] = places;
  return plain.top > lowest + margin && swapped.top < plain.top
    ? swapped
    : plain;
}
