import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import { space } from "../../theme";
import { CENTRE, compose, similarity } from "../../utils/geometry/matrix";
import styles, { SIDE } from "./Magnifier.styles";

const POWER = 3;
const SIZE = { width: SIDE, height: SIDE };

/**
 * Enlarges a `spot` of the `stage` while there is a `hold`, on the side of the `room` away from the
 * finger. `toStage` carries a picture's fractions to the stage; those three are shared values.
 * `children(placement, size)` draws that picture in the glass.
 */
export default function Magnifier({
  spot,
  hold,
  toStage,
  stage,
  room,
  children,
}) {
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
      {children(placement, SIZE)}
      <View style={styles.rim}>
        <View style={styles.sight} />
      </View>
    </Animated.View>
  );
}
