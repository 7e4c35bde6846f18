import { turnedSize } from "../geometry/matrix";

// Of the side that the two pictures share.
const GUTTER = 0.012;
// In points. At the sides it keeps the divider's handle whole at both ends.
const MARGIN = { across: 16, down: 2 };

const aspectOf = ({ size }) => size.width / size.height;
const whole = (length) => Math.max(1, Math.round(length));
const areaOf = ({ width, height }) => width * height;
const turned = (size) => turnedSize(size, 1);

function abreast({ then, now }, room, isApart) {
  const aspect = aspectOf(now) + (isApart ? aspectOf(then) + GUTTER : 0);
  const height = whole(Math.floor(Math.min(room.height, room.width / aspect)));
  const paneAt = (left, side) => ({
    left,
    top: 0,
    width: whole(aspectOf(side) * height),
    height,
  });
  const first = paneAt(0, then);
  const second = paneAt(
    isApart ? first.width + whole(GUTTER * height) : 0,
    now,
  );
  return {
    size: { width: second.left + second.width, height },
    then: first,
    now: second,
  };
}

function stacked(pair, room) {
  const onItsSide = ({ size }) => ({ size: turned(size) });
  const { size, then, now } = abreast(
    { then: onItsSide(pair.then), now: onItsSide(pair.now) },
    turned(room),
    true,
  );
  const upright = (pane) => ({ left: 0, top: pane.left, ...turned(pane) });
  return { size: turned(size), then: upright(then), now: upright(now) };
}

/**
 * The largest stage that fits `room`, with a pane `{ left, top, width, height }` for each side.
 * The `arrangement` is "overlaid", "abreast" with Then on the left, or "stacked" with Then on top.
 */
export const layOutPanes = (pair, room, arrangement) =>
  arrangement === "stacked"
    ? stacked(pair, room)
    : abreast(pair, room, arrangement === "abreast");

const withinMargins = ({ width, height }) => ({
  width: width - 2 * MARGIN.across,
  height: height - 2 * MARGIN.down,
});

/** The arrangement that shows the two apart, and the larger, in the screen's `room`. */
export function arrangementApart(pair, room) {
  const areaIf = (arrangement) =>
    areaOf(layOutPanes(pair, withinMargins(room), arrangement).size);
  return areaIf("stacked") > areaIf("abreast") ? "stacked" : "abreast";
}

/** The panes, and the `place` of their stage in the middle of the screen's `room`. */
export function layOutStage(pair, room, arrangement = "overlaid") {
  const panes = layOutPanes(pair, withinMargins(room), arrangement);
  const place = {
    left: Math.round((room.width - panes.size.width) / 2),
    top: Math.round((room.height - panes.size.height) / 2),
  };
  return { ...panes, place };
}

/** A point of the room, or a touch, as one of the stage. */
export function onStage({ place }, point) {
  "worklet";
  return { ...point, x: point.x - place.left, y: point.y - place.top };
}

export function paneAtPoint({ then, now }, point) {
  "worklet";
  const isThen = now.top > 0 ? point.y < now.top : point.x < now.left;
  return isThen ? then : now;
}

export function fractionsOf(pane, point) {
  "worklet";
  return {
    x: (point.x - pane.left) / pane.width,
    y: (point.y - pane.top) / pane.height,
  };
}
