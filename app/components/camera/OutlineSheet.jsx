import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import { drawingFor, drawingTransform } from "../../utils/outline/sheet";
import styles from "./OutlineSheet.styles";

/** Shows, of the outline's sheet (its child), the drawing that suits the overlay's scale. */
export default function OutlineSheet({ box, liveAlignment, children }) {
  const drawing = useDerivedValue(() => drawingFor(liveAlignment.get().scale));
  const chosen = useAnimatedStyle(() => ({
    transform: drawingTransform(drawing.get(), box),
  }));
  return (
    <View style={[styles.window, box]}>
      <Animated.View style={chosen}>{children}</Animated.View>
    </View>
  );
}
