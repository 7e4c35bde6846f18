// Each camera maps the stored 0–1 zoom to magnification its own way. Phones do
// not tell their maximum, so theirs are typical values: they set only how fast
// a pinch zooms, never what is cropped.
import { clamp } from "../numbers";

export const ZOOM_CURVES = {
  ios: { linear: false, max: 100 },
  android: { linear: true, max: 10 },
  web: { linear: false, max: 8 },
};

export function magnificationAt(zoom, curve) {
  "worklet";
  return curve.linear
    ? Math.max(1, zoom * curve.max)
    : Math.pow(curve.max, zoom);
}

/** The alignment with the scene magnified `factor` times more. */
export function zoomCamera(alignment, factor, curve) {
  "worklet";
  if (factor === 1 || !Number.isFinite(factor)) return alignment;
  const wanted = clamp(
    magnificationAt(alignment.cameraZoom, curve) * factor,
    1,
    curve.max,
  );
  const zoom = curve.linear
    ? wanted / curve.max
    : Math.log(wanted) / Math.log(curve.max);
  return { ...alignment, cameraZoom: wanted === 1 ? 0 : zoom };
}
