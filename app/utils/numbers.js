export function clamp(value, low, high) {
  "worklet";
  return Math.min(high, Math.max(low, value));
}

/** The same angle within ±180°. */
export function wrapDegrees(degrees) {
  "worklet";
  return degrees - 360 * Math.round(degrees / 360);
}

/** Turns a point clockwise about the origin (y runs down). */
export function turnPoint(point, degrees) {
  "worklet";
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return { x: point.x * cos - point.y * sin, y: point.x * sin + point.y * cos };
}
