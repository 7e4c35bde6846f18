import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { compose, scaling, transformPoint } from "../../utils/geometry/matrix";
import { clamp } from "../../utils/numbers";
import styles from "./CutShade.styles";

/** Darkens all but the `kept` rectangle, as four borders around it. */
export default function CutShade({ kept, zoom, size }) {
  const { width, height } = size;
  const around = useAnimatedStyle(() => {
    const toStage = compose(zoom.get(), scaling(width, height));
    const first = transformPoint(toStage, { x: kept.left, y: kept.top });
    const last = transformPoint(toStage, { x: kept.right, y: kept.bottom });
    return {
      borderLeftWidth: clamp(Math.round(first.x), 0, width),
      borderTopWidth: clamp(Math.round(first.y), 0, height),
      borderRightWidth: clamp(Math.round(width - last.x), 0, width),
      borderBottomWidth: clamp(Math.round(height - last.y), 0, height),
    };
  });
  return (
    <Animated.View style={[styles.shade, around]}>
      <View testID="kept-part" style={styles.kept} />
    </Animated.View>
  );
}
