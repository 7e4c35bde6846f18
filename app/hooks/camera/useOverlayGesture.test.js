// Jest and the browser call worklets as plain functions. A phone's UI thread has
// only their copied code and closure, so this runs them from those alone.
import vm from "node:vm";
import { newAlignment, overlayTransform } from "../../utils/geometry/alignment";
import { motionSince, takeGrip } from "../../utils/geometry/grip";
import { glideStep } from "../../utils/geometry/snap";
import { applyMotion } from "./useOverlayGesture";

function onUiThread(value) {
  if (typeof value !== "function") return structuredClone(value);
  const __closure = Object.fromEntries(
    Object.entries(value.__closure).map(([name, held]) => [
      name,
      onUiThread(held),
    ]),
  );
  return vm.runInNewContext(`(${value.__initData.code})`).bind({ __closure });
}

test.each(["overlay", "camera"])(
  "a pinch on the %s gives the same on the UI thread",
  (target) => {
    const [frame, photo] = [
      { width: 300, height: 400 },
      { width: 900, height: 600 },
    ];
    const fingers = (x, y) => [
      { id: 0, x: 10, y: 10 },
      { id: 1, x, y },
    ];
    function pinch(run) {
      const grip = run(takeGrip)(
        null,
        fingers(60, 10),
        newAlignment("p", "off"),
      );
      const next = run(applyMotion)(
        target,
        grip.start,
        run(motionSince)(grip, fingers(10, 110)),
        frame,
        photo,
      );
      return JSON.stringify([
        next,
        run(overlayTransform)(
          run(glideStep)(grip.start, next, 0.5),
          frame,
          photo,
          frame,
        ),
      ]);
    }
    expect(pinch(onUiThread)).toBe(pinch((plain) => plain));
  },
);
