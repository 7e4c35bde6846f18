import { View } from "react-native";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import usePinDrag from "../../hooks/compare/usePinDrag";
import { wholeThen } from "../../utils/compare/pair";
import { layOutStage } from "../../utils/compare/panes";
import { MAX_PINS } from "../../utils/compare/pins";
import { compose, IDENTITY, scaling } from "../../utils/geometry/matrix";
import styles from "./AdjustStage.styles";
import Blend from "./Blend";
import CutShade from "./CutShade";
import Magnifier from "./Magnifier";
import Pin from "./Pin";
import Stage from "./Stage";

/** The whole old photo holds still, and the shot is pinned onto it. */
export default function AdjustStage({
  capture,
  edits,
  kept,
  pictures,
  room,
  isCrowded,
}) {
  const then = wholeThen(capture);
  const panes = layOutStage({ then, now: then }, room);
  const { size } = panes;
  const zoom = useSharedValue(IDENTITY);
  const placement = useDerivedValue(() => compose(then.matrix, zoom.get()));
  const toStage = useDerivedValue(() =>
    compose(placement.get(), scaling(size.width, size.height)),
  );
  const { drag, pinned, hold } = usePinDrag(capture, edits, toStage, size);

  return (
    <>
      <Stage {...{ panes, zoom, drag, isCrowded }}>
        <Blend
          pictures={pictures}
          pinned={pinned}
          placement={placement}
          size={size}
        />
        <View style={styles.marks}>
          <CutShade kept={kept} zoom={zoom} size={size} />
          {Array.from({ length: MAX_PINS }, (_, index) => (
            <Pin key={index} index={index} pinned={pinned} toStage={toStage} />
          ))}
        </View>
      </Stage>
      <Magnifier
        pictures={pictures}
        pinned={pinned}
        hold={hold}
        toStage={toStage}
        stage={size}
        room={room}
      />
    </>
  );
}
