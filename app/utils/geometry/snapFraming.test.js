import { newAlignment } from "./alignment";
import { framingOf } from "./snapFraming";

const PHOTO = { width: 1200, height: 900 };
const aside = (...aim) => ({ fault: "aside", aim });

test.each([
  ["filling the frame", {}, null],
  ["a little aside", { offsetX: 0.1, offsetY: -0.05 }, null],
  ["a little large", { scale: 1.1 }, null],
  ["at two thirds, in a corner", { scale: 0.66, offsetX: 0.17 }, null],
  ["over the right edge", { offsetX: 0.3 }, aside("right")],
  ["over the top", { offsetX: 0.02, offsetY: -0.3 }, aside("up")],
  ["over a corner", { offsetX: -0.2, offsetY: 0.2 }, aside("down", "left")],
  ["flipped", { offsetX: 0.3, flipH: true }, aside("right")],
  ["small and half out", { scale: 0.4, offsetX: -0.5 }, aside("left")],
  ["small", { scale: 0.4, offsetX: 0.2 }, { fault: "small" }],
  ["small at the end of the zoom", { scale: 0.4, cameraZoom: 1 }, null],
  ["in an upright frame", { orientation: "portrait" }, { fault: "turned" }],
  ["zoomed in too far", { scale: 1.5, cameraZoom: 0.2 }, { fault: "zoomed" }],
  ["wider than the lens", { scale: 1.5, offsetX: 0.2 }, { fault: "wide" }],
])("an old photo %s", (_, placement, framing) => {
  const alignment = { ...newAlignment("id", "off"), orientation: "landscape" };
  expect(framingOf({ ...alignment, ...placement }, PHOTO)).toEqual(framing);
});
