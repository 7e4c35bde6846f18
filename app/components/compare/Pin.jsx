import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { colors } from "../../theme";
import { transformPoint } from "../../utils/geometry/matrix";
import styles from "./Pin.styles";

/** A ring, so that the spot stays in sight. */
export default function Pin({ index, pinned, toStage }) {
  const placed = useAnimatedStyle(() => {
    const { pins, chosen, folds } = pinned.get();
    if (index >= pins.length) return { opacity: 0 };
    const { x, y } = transformPoint(toStage.get(), pins[index].from);
    const marked = folds ? colors.danger : colors.accent;
    return {
      opacity: 1,
      borderColor: index === chosen ? marked : colors.text,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  return <Animated.View style={[styles.ring, placed]} />;
}
