import { firmTap, lightTap } from "../../services/haptics";

const opacityOf = (session) => session.getState().alignment.opacity;

/** Runs `change`, with a tick on reaching or passing each 10 and a firmer one at the ends. */
function withTicks(session, change) {
  const from = opacityOf(session);
  change(from);
  const to = opacityOf(session);
  if (to === from) return;
  const mark = to > from ? Math.floor : Math.ceil;
  if (to === 0 || to === 100) firmTap();
  else if (mark(to / 10) !== mark(from / 10)) lightTap();
}

export const changeOpacity = (session, opacity) =>
  withTicks(session, () => session.setOpacity(opacity));
export const dragOpacity = (session, opacity) =>
  withTicks(session, () => session.dragOpacity(opacity));
export const stepOpacity = (session, steps) =>
  withTicks(session, (from) => session.setOpacity(from + steps));
