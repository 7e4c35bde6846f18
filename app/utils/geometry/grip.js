// A grip is where the fingers were, and the `start` of what they move, when the set
// of fingers last changed. Every move is solved from it, so no error builds up.
import { extendTrail, isDeliberate, startTrail } from "../touchSlop";

// Closer fingers than this give no trustworthy angle or distance.
const MIN_SPAN = 4;

/** The two oldest fingers steer; a third takes over when one of them lifts. */
export function takeGrip(previous, touches, start) {
  "worklet";
  const steering = previous ? previous.fingers.map((finger) => finger.id) : [];
  const fingers = touches
    .filter((touch) => steering.includes(touch.id))
    .concat(touches.filter((touch) => !steering.includes(touch.id)))
    .slice(0, 2)
    .map((touch) => ({ id: touch.id, ...startTrail(touch) }));
  return fingers.length > 0 ? { fingers, start } : null;
}

function spanOf(fingers) {
  "worklet";
  const first = fingers[0];
  const last = fingers[fingers.length - 1];
  return {
    middle: { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 },
    length: Math.hypot(last.x - first.x, last.y - first.y),
    degrees: (Math.atan2(last.y - first.y, last.x - first.x) * 180) / Math.PI,
  };
}

/** How the fingers have moved since the grip, or null if one of them is gone. */
export function motionSince(grip, touches) {
  "worklet";
  const fingers = grip.fingers.map((finger) =>
    touches.find((touch) => touch.id === finger.id),
  );
  if (fingers.includes(undefined)) return null;
  const before = spanOf(grip.fingers);
  const now = spanOf(fingers);
  const spread = before.length >= MIN_SPAN;
  return {
    from: before.middle,
    to: now.middle,
    factor: spread ? now.length / before.length : 1,
    turnDeg: spread ? now.degrees - before.degrees : 0,
  };
}

/** The grip, with each finger's trail brought up to `touches`, which hold them all. */
export function trailGrip(grip, touches) {
  "worklet";
  const fingers = grip.fingers.map((finger) =>
    extendTrail(
      finger,
      touches.find((touch) => touch.id === finger.id),
    ),
  );
  return { ...grip, fingers };
}

/** Whether a finger's trail is more than a tremble. */
export function isGripMoved({ fingers }, isLifted) {
  "worklet";
  return fingers.some((finger) => isDeliberate(finger, isLifted));
}
