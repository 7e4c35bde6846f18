// A browser clicks and focuses controls by itself, wherever a finger lifts.
const CONTROLS =
  "button, input, textarea, [role=switch], [role=radio], video[controls]";

const isNear = ({ x, y }, reach, { left, right, top, bottom }) =>
  Math.max(left - x, x - right, top - y, y - bottom) < reach;

function preventClick({ target, touches }, isGuarded) {
  const [{ clientX: x, clientY: y }] = touches;
  if (
    touches.length > 1 ||
    !isGuarded({ left: x, right: x, top: y, bottom: y })
  )
    return;
  const prevent = (event) => event.cancelable && event.preventDefault();
  target.addEventListener("touchend", prevent, { once: true });
}

export function shieldControls(spot, reach) {
  const isGuarded = (box) => isNear(spot, reach, box);
  const onTouchStart = (event) => preventClick(event, isGuarded);
  const shielded = new Set();
  let frame;
  // At each frame, since the tap may still be bringing controls there.
  function shield() {
    for (const control of document.querySelectorAll(CONTROLS))
      if (control.offsetWidth && isGuarded(control.getBoundingClientRect())) {
        control.style.setProperty("pointer-events", "none", "important");
        shielded.add(control);
      }
    frame = requestAnimationFrame(shield);
  }
  shield();
  document.addEventListener("touchstart", onTouchStart, true);
  return () => {
    cancelAnimationFrame(frame);
    document.removeEventListener("touchstart", onTouchStart, true);
    shielded.forEach(({ style }) => style.removeProperty("pointer-events"));
  };
}
