import { firmTap, lightTap } from "../../services/haptics";

const opacityOf = (session) => session.getState().alignment.opacity;

/** Sets the opacity, with a tick on reaching or passing each 10 and a firmer one at the ends. */
export function changeOpacity(session, wanted) {
  const from = opacityOf(session);
  session.setOpacity(wanted);
  const to = opacityOf(session);
  if (to === from) return;
  const mark = to > from ? Math.floor : Math.ceil;
  if (to === 0 || to === 100) firmTap();
  else if (mark(to / 10) !== mark(from / 10)) lightTap();
}

export const stepOpacity = (session, steps) =>
  changeOpacity(session, opacityOf(session) + steps);
