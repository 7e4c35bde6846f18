"worklet";
// An outline is one sheet of drawings, each half the size of the last and all with
// the same pen. Showing the one that suits the overlay's scale keeps lines readable.

/** The sheet is as high as the first drawing, and this many times as wide. */
export const SHEET_WIDENING = 1.6;

const drawing = (size, x, y) => ({
  size,
  x,
  y,
  width: size / SHEET_WIDENING,
  height: size,
});

/** Each drawing's `size` beside the first, and its place in fractions of the sheet. */
export const DRAWINGS = [
  drawing(1, 0, 0),
  drawing(1 / 2, 0.66, 0),
  drawing(1 / 4, 0.66, 0.55),
  drawing(1 / 8, 0.66, 0.85),
];

// A drawing gives way to the next once it is shrunk this far.
const LEAST_SHRINKING = 0.7;

/** Which of the drawings suits an overlay at `scale`. */
export function drawingFor(scale) {
  const at = DRAWINGS.findIndex(({ size }) => scale >= size * LEAST_SHRINKING);
  return at < 0 ? DRAWINGS.length - 1 : at;
}

/** The transform that makes a sheet, stretched over `box`, fill it with one drawing. */
export function drawingTransform(at, box) {
  const { x, y, width, height } = DRAWINGS[at];
  return [
    { scaleX: 1 / width },
    { scaleY: 1 / height },
    { translateX: (0.5 - x - width / 2) * box.width },
    { translateY: (0.5 - y - height / 2) * box.height },
  ];
}

/** Whether a picture of that size is a sheet for the photo, and not a lone drawing. */
export function isSheetOf(photo, { width, height }) {
  const widening = (width / height) * (photo.height / photo.width);
  return widening > Math.sqrt(SHEET_WIDENING);
}
