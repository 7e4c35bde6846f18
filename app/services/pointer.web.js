const PIXELS_PER_LINE = 33;

export function watchWheel(view, onWheel) {
  function listener(event) {
    event.preventDefault();
    const box = view.getBoundingClientRect();
    onWheel({
      at: { x: event.clientX - box.left, y: event.clientY - box.top },
      // Shift makes most systems scroll sideways.
      pixels:
        (event.deltaY || event.deltaX) *
        (event.deltaMode ? PIXELS_PER_LINE : 1),
      turning: event.shiftKey,
    });
  }
  view.addEventListener("wheel", listener, { passive: false });
  return () => view.removeEventListener("wheel", listener);
}

/** A ref for a view with a gesture, whose moves React need not hear of at all. */
export function keepTouches(view) {
  view?.addEventListener("pointermove", (event) => event.stopPropagation());
  view?.addEventListener(
    "touchmove",
    (event) => {
      // Chromium takes a quick drag for a fling, and drops the tap after it.
      event.preventDefault();
      event.stopPropagation();
    },
    { passive: false },
  );
}

/** A ref for a view whose gesture presses the button in it, so that no finger or mouse clicks it as well. */
export function keepPresses(view) {
  keepTouches(view);
  view?.addEventListener(
    "touchend",
    (event) => event.cancelable && event.preventDefault(),
  );
  // The keyboard's clicks have no count.
  view?.addEventListener(
    "click",
    (event) => event.detail > 0 && event.stopPropagation(),
    { capture: true },
  );
}

/** The browser's slider cannot tell one finger from another, so `watchSlide` feeds it. */
export const SLIDER_POINTER_EVENTS = "none";

/**
 * Follows the first pointer that lands on `view`, wherever it strays, until it lifts or
 * the view moves from under it. Each place is `{ x, y }` in the view, with its `width`.
 */
export function watchSlide(view, { onLand, onMove, onEnd }) {
  const watching = new AbortController();
  let held = null;

  const layoutNow = () => {
    const { x, y, width } = view.getBoundingClientRect();
    return { x, y, width, key: [x, y, width, innerWidth].join() };
  };
  const placeOf = ({ clientX, clientY, pageX, pageY }, { x, y, width }) => ({
    x: clientX - x,
    y: clientY - y,
    width,
    pageX,
    pageY,
  });

  function land(event) {
    if (held || event.button !== 0) return;
    view.setPointerCapture(event.pointerId);
    held = { id: event.pointerId, layout: layoutNow() };
    onLand(placeOf(event, held.layout));
  }
  function end(event) {
    if (event.pointerId !== held?.id) return;
    held = null;
    onEnd();
  }
  function move(event) {
    if (event.pointerId !== held?.id) return;
    if (layoutNow().key === held.layout.key)
      onMove(placeOf(event, held.layout));
    else end(event);
  }

  const { signal } = watching;
  view.addEventListener("pointerdown", land, { signal });
  view.addEventListener("pointermove", move, { signal });
  for (const type of ["pointerup", "pointercancel"])
    view.addEventListener(type, end, { signal });
  return () => {
    watching.abort();
    if (held) onEnd();
  };
}
