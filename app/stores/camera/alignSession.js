// One visit to the Camera: the alignment, its undo history, and how it is shown.
import { createStore } from "zustand";
import { shallow } from "zustand/shallow";
import {
  clampOpacity,
  GRIDS,
  DEFAULT_PLACEMENT,
} from "../../utils/geometry/alignment";

const UNDO_STEPS = 100;

/** What gestures change and Undo restores; opacity and grid are left alone. */
const placementOf = ({ projectId, opacity, grid, ...placement }) => placement;

export const isOverlaySeen = ({ alignment, hidden, held, blinking }) =>
  !hidden && !held && (blinking || alignment.opacity > 0);

export function createAlignSession(alignment) {
  return createStore((set, get) => {
    const align = (fields, more) =>
      set({ alignment: { ...get().alignment, ...fields }, ...more });

    function place(next, isNewStep, more) {
      const { alignment: current, history } = get();
      const before = placementOf(current);
      const after = { ...before, ...placementOf(next) };
      const remembers = isNewStep && !shallow(before, after);
      align(after, {
        history: remembers
          ? [...history.slice(1 - UNDO_STEPS), before]
          : history,
        ...more,
      });
    }

    // The touch handler owns the placement while fingers move; `edits` tells it of any other change.
    const edited = () => ({ edits: get().edits + 1, hidden: false });

    return {
      alignment,
      history: [],
      edits: 0,
      mode: "overlay",
      fine: false,
      hidden: false,
      held: false,
      blinking: false,

      followTouch: (next, isNewStep) => place(next, isNewStep),
      edit: (change, isNewStep = true) =>
        place(change(get().alignment), isNewStep, { edits: get().edits + 1 }),
      flip: (axis) => place({ [axis]: !get().alignment[axis] }, true, edited()),
      reset: () => place(DEFAULT_PLACEMENT, true, edited()),
      undo() {
        const { history } = get();
        align(history.at(-1), { history: history.slice(0, -1), ...edited() });
      },

      setOpacity: (opacity) =>
        align(
          { opacity: clampOpacity(opacity) },
          { hidden: false, blinking: false },
        ),
      showSteady: () => set({ hidden: false, blinking: false }),
      nextGrid: () =>
        align({
          grid: GRIDS[(GRIDS.indexOf(get().alignment.grid) + 1) % GRIDS.length],
        }),
      toggleHidden: () => set({ hidden: !get().hidden, blinking: false }),
      hold: (held) => set({ held }),
      toggleBlink: () => set({ blinking: !get().blinking, hidden: false }),
      setMode: (mode) => set({ mode }),
      toggleFine: () => set({ fine: !get().fine, mode: "overlay" }),
    };
  });
}
