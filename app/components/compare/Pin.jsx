import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { colors } from "../../theme";
import { transformPoint } from "../../utils/geometry/matrix";
import styles from "./Pin.styles";

/** A ring, so that the spot stays in sight. The last pin is the chosen one. */
export default function Pin({ index, pinned, toStage }) {
  const placed = useAnimatedStyle(() => {
    const { pins, folds } = pinned.get();
    if (index >= pins.length) return { opacity: 0 };
    const { x, y } = transformPoint(toStage.get(), pins[index].from);
    const chosen = folds ? colors.danger : colors.accent;
    return {
      opacity: 1,
      borderColor: index === pins.length - 1 ? chosen : colors.text,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  return <Animated.View style={[styles.ring, placed]} />;
}
