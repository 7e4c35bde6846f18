const MIRRORED = [2, 4, 5, 7];
const DEGREES = { 3: 180, 4: 180, 5: 270, 6: 90, 7: 90, 8: 270 };

/** What sets a picture in an EXIF orientation upright: a mirror, then a clockwise turn. */
export const uprightTurn = (orientation) => ({
  isMirrored: MIRRORED.includes(orientation),
  degrees: DEGREES[orientation] ?? 0,
});
