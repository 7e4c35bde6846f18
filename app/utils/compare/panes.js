// Of the pictures' height.
const GUTTER = 0.012;

const aspectOf = ({ size }) => size.width / size.height;
const whole = (length) => Math.max(1, Math.round(length));

/**
 * The largest stage that fits `room`, with a pane `{ left, width, height }` for
 * each side: one on the other, or Then to the left of Now.
 */
export function layOutPanes({ then, now }, room, sideBySide = false) {
  const aspect = aspectOf(now) + (sideBySide ? aspectOf(then) + GUTTER : 0);
  const height = whole(Math.floor(Math.min(room.height, room.width / aspect)));
  const paneAt = (left, side) => ({
    left,
    width: whole(aspectOf(side) * height),
    height,
  });
  const first = paneAt(0, then);
  const second = paneAt(
    sideBySide ? first.width + whole(GUTTER * height) : 0,
    now,
  );
  return {
    size: { width: second.left + second.width, height },
    then: first,
    now: second,
  };
}

export function paneAtPoint(panes, point) {
  "worklet";
  return point.x < panes.now.left ? panes.then : panes.now;
}

export function fractionsOf(pane, point) {
  "worklet";
  return { x: (point.x - pane.left) / pane.width, y: point.y / pane.height };
}
