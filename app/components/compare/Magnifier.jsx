import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import { space } from "../../theme";
import {
  CENTRE,
  compose,
  similarity,
  transformPoint,
} from "../../utils/geometry/matrix";
import Blend from "./Blend";
import styles, { SIDE } from "./Magnifier.styles";

const POWER = 3;
const SIZE = { width: SIDE, height: SIDE };

/** The blend around the pin in hand, enlarged, on the side of the room away from the finger. */
export default function Magnifier({
  pictures,
  pinned,
  hold,
  toStage,
  stage,
  room,
}) {
  const spot = useDerivedValue(() =>
    transformPoint(toStage.get(), pinned.get().pins.at(-1)?.from ?? CENTRE),
  );
  const placement = useDerivedValue(() =>
    compose(
      toStage.get(),
      similarity({ from: spot.get(), to: CENTRE, factor: POWER / SIDE }),
    ),
  );
  const placed = useAnimatedStyle(() => ({
    opacity: hold.get() ? 1 : 0,
    transform: [
      { translateX: spot.get().x < stage.width / 2 ? room.width - SIDE : 0 },
    ],
  }));
  const top = Math.max(0, (room.height - stage.height) / 2 - SIDE - space.s);

  return (
    <Animated.View testID="magnifier" style={[styles.glass, { top }, placed]}>
      <Blend
        pictures={pictures}
        pinned={pinned}
        placement={placement}
        size={SIZE}
      />
      <View style={styles.rim}>
        <View style={styles.sight} />
      </View>
    </Animated.View>
  );
}
