// One visit to the Camera: the alignment, its undo history, and how it is shown.
import { shallow } from "zustand/shallow";
import {
  clampOpacity,
  DEFAULT_PLACEMENT,
  flipOverlay,
  GRIDS,
} from "../../utils/geometry/alignment";
import { displayAfter } from "./overlayDisplay";
import { createThrottledStore } from "./throttledStore";

const UNDO_STEPS = 100;
// During a drag, hints and readouts are brought up to date this often.
const READOUT_MS = 150;

/** What gestures change and Undo restores; opacity, grid and outline are left alone. */
const placementOf = ({ projectId, opacity, grid, outline, ...placement }) =>
  placement;

/** Whether the overlay was moved or edited, or the camera zoomed, between two states. */
export const isRearranged = (now, before) =>
  now.lastEdit !== before.lastEdit ||
  !shallow(placementOf(now.alignment), placementOf(before.alignment));

/** A store of the visit's state, with its actions as methods. */
export function createAlignSession(alignment) {
  const store = createThrottledStore(
    {
      alignment,
      history: [],
      // The gesture owns the placement while fingers move. Any other change makes a new `lastEdit`.
      lastEdit: null,
      // Whether the fingers have moved since they landed, or since `lastEdit`.
      isDragged: false,
      mode: "overlay",
      fine: false,
      display: "shown",
      // New whenever a button or Guide changes the overlay, which must then be seen.
      lastChange: null,
      // What Guide says, or null while it is off.
      advice: null,
    },
    READOUT_MS,
  );
  const { getState: get, setState: set, setLive } = store;

  const align = (fields, more) =>
    set({ alignment: { ...get().alignment, ...fields }, ...more });
  const shownAfter = (event) => ({
    display: displayAfter(get().display, event),
  });
  const revealed = () => ({ lastChange: {}, ...shownAfter("reveal") });
  const edited = (lastEdit = {}) => ({ lastEdit, ...revealed() });

  function place(next, isNewStep, more) {
    const { alignment: current, history } = get();
    const before = placementOf(current);
    const after = { ...before, ...placementOf(next) };
    const remembers = isNewStep && !shallow(before, after);
    align(after, {
      isDragged: false,
      history: remembers ? [...history.slice(1 - UNDO_STEPS), before] : history,
      ...more,
    });
  }

  return {
    ...store,

    endTouch: () => set({ isDragged: false }),
    followTouch(next, isNewStep) {
      if (isNewStep) return place(next, true, { isDragged: true });
      // A move that the UI thread sent before it heard of an edit.
      if (!get().isDragged) return;
      const { opacity, grid, outline } = get().alignment;
      setLive({ alignment: { ...next, opacity, grid, outline } });
    },
    /** Fingers that have been dragging count as resting again. */
    settle: () => set({ lastEdit: {}, isDragged: false }),
    edit: (change, isNewStep) =>
      place(change(get().alignment), isNewStep, {
        lastEdit: {},
      }),
    glideTo: (next, isNewStep) =>
      place(next, isNewStep, edited({ glides: true })),
    /** Gives a glide whose moves are all one step of Undo, with whatever came between them. It leaves Hide on. */
    glidesAsOneStep() {
      let step;
      return (next, isNewStep) => {
        const { history } = get();
        const glide = {
          lastEdit: { glides: true },
          ...(isNewStep && { lastChange: {} }),
        };
        const at = history.indexOf(step);
        if (at >= 0)
          return place(next, false, {
            history: history.slice(0, at + 1),
            ...glide,
          });
        place(next, isNewStep, glide);
        if (get().history !== history) step = get().history.at(-1);
      };
    },
    flip: (axis) => place(flipOverlay(get().alignment, axis), true, edited()),
    reset: () => place(DEFAULT_PLACEMENT, true, edited()),
    undo() {
      const { history } = get();
      align(history.at(-1), {
        history: history.slice(0, -1),
        isDragged: false,
        ...edited({ isUndo: true }),
      });
    },

    changeDisplay: (event) => set(shownAfter(event)),
    setOpacity: (opacity) =>
      align({ opacity: clampOpacity(opacity) }, shownAfter("steady")),
    dragOpacity(percent) {
      const { alignment } = get();
      const opacity = clampOpacity(percent);
      if (opacity !== alignment.opacity)
        setLive({ alignment: { ...alignment, opacity } });
    },
    setOutline: (outline) => align({ outline }, revealed()),
    nextGrid: () =>
      align({
        grid: GRIDS[(GRIDS.indexOf(get().alignment.grid) + 1) % GRIDS.length],
      }),
    setAdvice: (advice) => set({ advice }),
    setMode: (mode) => set({ mode }),
    toggleFine: () =>
      set({ fine: !get().fine, mode: "overlay", ...shownAfter("reveal") }),
  };
}
