export function clamp(value, low, high) {
  "worklet";
  return Math.min(high, Math.max(low, value));
}

/** The same angle within ±180°. */
export function wrapDegrees(degrees) {
  "worklet";
  return degrees - 360 * Math.round(degrees / 360);
}

/** The value that this `share` of `values` lie below. */
export function quantileOf(values, share) {
  "worklet";
  return new Float64Array(values).sort()[Math.floor(share * values.length)];
}
