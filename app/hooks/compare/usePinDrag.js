import { useEffect, useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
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
// A quick touch that goes further than this is a nudge, not a tap.
const TAP_REACH = 3;

function pinDrag(
  { pinned, hold, toStage, stage },
  capture,
  { save, choose, chosen },
) {
  const base = matrixBeforePins(capture);
  const photo = pinnedPhotoOf(capture);

  const keep = (pins) =>
    save(pins).catch((error) => {
      pinned.set({ ...pinnedOf(capture), chosen });
      showError(error, "The pin could not be saved");
    });

  function move(point) {
    "worklet";
    const { pin, others, offset } = hold.get();
    const from = transformPoint(invert(toStage.get()), {
      x: clamp(point.x + offset.x, 0, stage.width),
      y: clamp(point.y + offset.y, 0, stage.height),
    });
    const pins = others.concat({ from, to: pin.to });
    const matrix = fitPins(base, photo, pins);
    pinned.set({
      pins,
      chosen: others.length,
      matrix: matrix ?? pinned.get().matrix,
      folds: !matrix,
    });
  }

  function begin(point) {
    "worklet";
    const before = pinned.get();
    const placeOf = ({ from }) => transformPoint(toStage.get(), from);
    const gapTo = (each) => distance(placeOf(each), point);
    const touched = before.pins
      .filter((each) => gapTo(each) < TOUCH * 0.6)
      .sort((a, b) => gapTo(a) - gapTo(b))[0];
    const from = transformPoint(invert(toStage.get()), point);
    const isOnPicture =
      Math.min(point.x, point.y) >= 0 &&
      point.x <= stage.width &&
      point.y <= stage.height;
    if (!touched && (!isOnPicture || before.pins.length === MAX_PINS))
      return false;
    const pin = touched ?? { from, to: transformPoint(before.matrix, from) };
    hold.set({
      before,
      pin,
      index: before.pins.indexOf(touched),
      others: before.pins.filter((each) => each !== touched),
      // A pin that is taken by its rim must not jump to the finger.
      offset: { x: placeOf(pin).x - point.x, y: placeOf(pin).y - point.y },
    });
    move(point);
    return true;
  }

  function end(how) {
    "worklet";
    const { before, index } = hold.get();
    const { pins, folds } = pinned.get();
    hold.set(null);
    if (how === "dragged" && !folds) return scheduleOnRN(keep, pins);
    pinned.set(before);
    if (how === "dragged") scheduleOnRN(showNotice, FOLDS);
    else if (how === "rested" && index >= 0) scheduleOnRN(choose, index);
  }

  return { begin, move, end, tapReach: TAP_REACH };
}

/**
 * A finger pins the spot of the shot that it lands on, or takes hold of a pin.
 * The shared value `pinned` is `{ pins, chosen, matrix, folds }` as it goes, and `hold` is
 * null between drags. `toStage` carries fractions of the old photo to the stage,
 * whose size is `stage`, and `edits` is from usePinEdits.
 */
export default function usePinDrag(capture, edits, toStage, stage) {
  const { chosen } = edits;
  const pinned = useSharedValue({ ...pinnedOf(capture), chosen });
  const hold = useSharedValue(null);
  useEffect(
    () => pinned.set({ ...pinnedOf(capture), chosen }),
    [pinned, capture, chosen],
  );
  const drag = useMemo(
    () => pinDrag({ pinned, hold, toStage, stage }, capture, edits),
    [pinned, hold, toStage, stage, capture, edits],
  );
  return { drag, pinned, hold };
}
