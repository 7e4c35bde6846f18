import { useEffect, useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { savePins } from "../../stores/library/matching";
import { showError, showNotice } from "../../stores/messages";
import { TOUCH } from "../../theme";
import { fitPins, MAX_PINS } from "../../utils/compare/pins";
import {
  matrixBeforePins,
  pinnedOf,
  pinnedPhotoOf,
} from "../../utils/compare/registration";
import { distance, invert, transformPoint } from "../../utils/geometry/matrix";
import { clamp } from "../../utils/numbers";

const FOLDS = "That would fold the picture, so the pin went back.";

function pinDrag({ pinned, hold, toStage }, capture) {
  const base = matrixBeforePins(capture);
  const photo = pinnedPhotoOf(capture);

  const keep = (pins) =>
    savePins(capture, pins).catch((error) => {
      pinned.set(pinnedOf(capture));
      showError(error, "The pin could not be saved");
    });

  function move(point) {
    "worklet";
    const { pin, others, offset } = hold.get();
    const { x, y } = transformPoint(invert(toStage.get()), {
      x: point.x + offset.x,
      y: point.y + offset.y,
    });
    const from = { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
    const pins = others.concat({ from, to: pin.to });
    const matrix = fitPins(base, photo, pins);
    pinned.set({ pins, matrix: matrix ?? pinned.get().matrix, folds: !matrix });
  }

  function begin(point) {
    "worklet";
    const before = pinned.get();
    const placeOf = ({ from }) => transformPoint(toStage.get(), from);
    const gapTo = (each) => distance(placeOf(each), point);
    const touched = before.pins
      .filter((each) => gapTo(each) < TOUCH * 0.6)
      .sort((a, b) => gapTo(a) - gapTo(b))[0];
    if (!touched && before.pins.length === MAX_PINS) return false;
    const from = transformPoint(invert(toStage.get()), point);
    const pin = touched ?? { from, to: transformPoint(before.matrix, from) };
    hold.set({
      before,
      pin,
      others: before.pins.filter((each) => each !== touched),
      // A pin that is taken by its rim must not jump to the finger.
      offset: { x: placeOf(pin).x - point.x, y: placeOf(pin).y - point.y },
    });
    move(point);
    return true;
  }

  function end(how) {
    "worklet";
    const { before, pin, others } = hold.get();
    const { pins, folds } = pinned.get();
    hold.set(null);
    if (how === "dragged" && !folds) return scheduleOnRN(keep, pins);
    pinned.set(before);
    if (how === "dragged") scheduleOnRN(showNotice, FOLDS);
    // The last pin is the chosen one.
    else if (how === "tapped" && others.length < before.pins.length)
      scheduleOnRN(keep, others.concat(pin));
  }

  return { begin, move, end };
}

/**
 * A finger pins the spot of the shot that it lands on, or takes hold of a pin.
 * The shared value `pinned` is `{ pins, matrix, folds }` as it goes, and `hold` is
 * null between drags. `toStage` carries fractions of the old photo to the stage.
 */
export default function usePinDrag(capture, toStage) {
  const pinned = useSharedValue(pinnedOf(capture));
  const hold = useSharedValue(null);
  useEffect(() => pinned.set(pinnedOf(capture)), [pinned, capture]);
  const drag = useMemo(
    () => pinDrag({ pinned, hold, toStage }, capture),
    [pinned, hold, toStage, capture],
  );
  return { drag, pinned, hold };
}
