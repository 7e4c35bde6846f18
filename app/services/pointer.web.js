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

const preventDefault = (event) => event.preventDefault();

/** A ref for views that are dragged. Chromium takes a quick drag for a fling, and drops the tap after it. */
export function keepTouches(view) {
  view?.addEventListener("touchmove", preventDefault, { passive: false });
}
