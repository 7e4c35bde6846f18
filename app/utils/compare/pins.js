// A pin is `{ from, to }`: one spot, in fractions of the whole old photo and of the shot.
import {
  areaScaleAt,
  compose,
  fitAffine,
  fitHomography,
  fitSimilarity,
  fitTranslation,
  IDENTITY,
  invert,
  scaling,
  transformPoint,
} from "../geometry/matrix";

// Each holds that many pins exactly. No fit could hold a fifth.
const FITS = [fitTranslation, fitSimilarity, fitAffine, fitHomography];
export const MAX_PINS = FITS.length;

// Beyond five times larger or smaller at a corner, the picture is about to fold.
const MAX_AREA_SCALE = 25;

function folds(correction, { width, height }) {
  "worklet";
  return [0, 1, 2, 3].some((corner) => {
    const scale = areaScaleAt(correction, {
      x: (corner % 2) * width,
      y: (corner >> 1) * height,
    });
    return !(scale > 1 / MAX_AREA_SCALE && scale < MAX_AREA_SCALE);
  });
}

/** `base`, corrected so that every pin holds. Null if that would fold or mirror the picture. */
export function fitPins(base, photo, pins) {
  "worklet";
  // In the trimmed picture's pixels, where a turn keeps right angles.
  const toPixels = compose(
    photo.fromWhole ?? IDENTITY,
    scaling(photo.width, photo.height),
  );
  const shotToPixels = compose(invert(base), toPixels);
  const correction = FITS[pins.length - 1](
    pins.map(({ from, to }) => ({
      from: transformPoint(toPixels, from),
      to: transformPoint(shotToPixels, to),
    })),
  );
  return correction && !folds(correction, photo)
    ? compose(toPixels, correction, invert(shotToPixels))
    : null;
}
