import { useMemo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue } from "react-native-reanimated";
import useCornerDrag from "../../hooks/trim/useCornerDrag";
import { keepTouches } from "../../services/pointer";
import { TOUCH } from "../../theme";
import {
  compose,
  invert,
  quarterTurns,
  scaling,
  transformPoint,
  translation,
  turnedSize,
} from "../../utils/geometry/matrix";
import { moveCorner } from "../../utils/geometry/trimCorners";
import Magnifier from "../ui/Magnifier";
import MarkedPhoto from "./MarkedPhoto";
import TrimCorner from "./TrimCorner";
import styles, { INSET } from "./TrimStage.styles";

// Keeps a corner whole and within reach at the photo's very edge.
const MARGIN = TOUCH / 2 + 2;

function layOut(photo, quarters, room) {
  const turned = turnedSize(photo, quarters);
  const fit = Math.min(
    (room.width - 2 * MARGIN) / turned.width,
    (room.height - 2 * MARGIN) / turned.height,
  );
  const width = Math.max(1, Math.round(turned.width * fit));
  const height = Math.max(1, Math.round(turned.height * fit));
  const left = Math.round((room.width - width) / 2);
  const top = Math.round((room.height - height) / 2);
  const turn = quarterTurns(quarters);
  return {
    size: { width, height },
    origin: { left, top },
    turn,
    toRoom: compose(turn, scaling(width, height), translation(left, top)),
  };
}

/** The whole old photo with the trim's corners on it. It takes touches all over the `room`. */
export default function TrimStage({ photo, picture, room, editing, disabled }) {
  const { corners, hold, settled, quarters } = editing;
  const { size, origin, turn, toRoom } = useMemo(
    () => layOut(photo, quarters, room),
    [photo, quarters, room],
  );
  const gesture = useCornerDrag(editing, toRoom, disabled);
  const placement = useDerivedValue(() => turn);
  const toStage = useDerivedValue(() =>
    compose(turn, scaling(size.width, size.height)),
  );
  const spot = useDerivedValue(() =>
    transformPoint(toStage.get(), corners.get()[hold.get()?.index ?? 0]),
  );

  function nudge(index, by) {
    if (disabled) return;
    const { x, y } = transformPoint(toRoom, settled[index]);
    const goal = transformPoint(invert(toRoom), { x: x + by.x, y: y + by.y });
    editing.place(moveCorner(settled, index, goal));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View ref={keepTouches} collapsable={false} style={styles.stage}>
        <View testID="trim-picture" style={[styles.photo, size, origin]}>
          <MarkedPhoto {...{ picture, corners, placement, size }} />
        </View>
        {settled.map((corner, index) => (
          <TrimCorner
            key={index}
            {...{ index, corners, toRoom }}
            shownAt={transformPoint(turn, corner)}
            onNudge={(by) => nudge(index, by)}
          />
        ))}
        <View style={styles.inset}>
          <Magnifier
            {...{ spot, hold, toStage }}
            stage={size}
            room={{ ...room, width: room.width - 2 * INSET }}
          >
            {(enlarged, glass) => (
              <MarkedPhoto
                {...{ picture, corners }}
                placement={enlarged}
                size={glass}
              />
            )}
          </Magnifier>
        </View>
      </View>
    </GestureDetector>
  );
}
