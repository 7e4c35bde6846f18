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

const keepMoves = (isForReact) => (view) => {
  view?.addEventListener("pointermove", (event) => event.stopPropagation());
  view?.addEventListener(
    "touchmove",
    (event) => {
      // Chromium takes a quick drag for a fling, and drops the tap after it.
      event.preventDefault();
      if (!isForReact(event, view)) event.stopPropagation();
    },
    { passive: false },
  );
};

/** A ref for a view with a gesture, whose moves React need not hear of at all. */
export const keepTouches = keepMoves(() => false);

/** A ref for a view around a slider, which would take any finger that moves for its own. */
export const keepToSlider = keepMoves((event, view) =>
  view.contains(event.changedTouches[0].target),
);
