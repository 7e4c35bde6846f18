import { useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { UNIT_CORNERS } from "../../utils/geometry/matrix";
import { tiltOf } from "../../utils/geometry/trim";
import {
  isSameCorners,
  trimAt,
  turnCorners,
} from "../../utils/geometry/trimCorners";

/**
 * A trim being set. The shared values `corners` and `hold` follow the finger, and `settled` is the
 * corners between drags. The photo is shown turned by `quarters`, so that the trim is upright.
 */
export default function useTrimCorners(photo, trim) {
  const initial = trim?.corners ?? UNIT_CORNERS;
  const corners = useSharedValue(initial);
  const hold = useSharedValue(null);
  const [settled, setSettled] = useState(initial);
  const [quarters, setQuarters] = useState(
    -Math.round(tiltOf(photo, trim) / 90),
  );

  /** Ends any drag, and leaves the corners there. */
  function place(next) {
    hold.set(null);
    corners.set(next);
    setSettled(next);
  }

  return {
    corners,
    hold,
    settled,
    quarters,
    isChanged: !isSameCorners(settled, initial),
    isWhole: isSameCorners(settled, UNIT_CORNERS),
    onSettle: setSettled,
    place,
    turn() {
      place(turnCorners(corners.get()));
      setQuarters((count) => count + 1);
    },
    reset() {
      place(UNIT_CORNERS);
      setQuarters(0);
    },
    /** The trim as it stands, which is `trim` itself if nothing has changed. */
    finish() {
      const last = corners.get();
      place(last);
      return isSameCorners(last, initial) ? trim : trimAt(last, photo);
    },
  };
}
