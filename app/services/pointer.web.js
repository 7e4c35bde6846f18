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

const onTouchMove = (listener) => (view) =>
  view?.addEventListener("touchmove", listener, { passive: false });

/** A ref for a view that is dragged. Chromium takes a quick drag for a fling, and drops the tap after it. */
export const preventFling = onTouchMove((event) => event.preventDefault());

/** The same for a view with a gesture, whose moves React need not hear of at all. */
export const keepTouches = onTouchMove((event) => {
  event.preventDefault();
  event.stopPropagation();
});
