// Tells a finger that rests or taps from one that moves. Lengths are in points.
// Worklets are not hoisted: each stands above its callers.

/** A resting finger stays within this of where it landed. */
export const TREMBLE = 1.9;
/** A tapping finger may roll this far. Where a tap has a meaning, a drag starts beyond it. */
export const DRAG_SLOP = 10;
// Within the tremble, a nudge is at least this long, and this many times the finger's sway.
const MIN_NUDGE = 0.9;
const SWAYS_IN_NUDGE = 1.5;
// Less than half a step of the narrowest slider.
const SHAKE = 0.7;

/** A finger's trail: where it landed, its offset from there, its last `peak`, and the furthest that it has swayed back from one. */
export function startTrail({ x, y }) {
  "worklet";
  return { x, y, dx: 0, dy: 0, peak: { x, y }, sway: 0 };
}

export function extendTrail(trail, { x, y }) {
  "worklet";
  const dx = x - trail.x;
  const dy = y - trail.y;
  const turnsBack = (dx - trail.dx) * trail.dx + (dy - trail.dy) * trail.dy < 0;
  const peak = turnsBack ? trail.peak : { x, y };
  const sway = Math.max(trail.sway, Math.hypot(x - peak.x, y - peak.y));
  return { ...trail, dx, dy, peak, sway };
}

/**
 * Whether the finger has moved on purpose. While it is down, that takes more than a
 * tremble. Once it `isLifted`, a shorter way counts too, if it went there and stayed.
 */
export function isDeliberate({ dx, dy, sway }, isLifted) {
  "worklet";
  const way = Math.hypot(dx, dy);
  if (way > TREMBLE) return true;
  return Boolean(isLifted) && way >= Math.max(MIN_NUDGE, SWAYS_IN_NUDGE * sway);
}

/** Whether a finger that slides a value has only shaken since it last set it. */
export const isShake = (from, to) =>
  Math.hypot(to.x - from.x, to.y - from.y) < SHAKE;

/** Whether a finger has rolled further than a tap does, and is off the control. Points are from its top left. */
export const hasSlidAway = (from, { x, y }, { width, height }) =>
  Math.hypot(x - from.x, y - from.y) > DRAG_SLOP &&
  (x < 0 || y < 0 || x > width || y > height);
