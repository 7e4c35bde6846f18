import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import styles from "./Comparison.styles";
import OverlayImage from "../camera/OverlayImage";
import StoredImage from "../ui/StoredImage";

/**
 * Then on the left and now on the right, each seen through `pane`: side by side,
 * or stacked and cut at `split` (a shared value from 0 to 1). `events` hear both pictures.
 */
export default function Comparison({
  capture,
  pane,
  sideBySide,
  split,
  ...events
}) {
  const { frame, left, top, width, height } = pane;
  const liveAlignment = useSharedValue(capture.alignmentSnapshot);
  const size = { width, height };
  const wholeFrame = [styles.placed, frame, { left: -left, top: -top }];
  // The cut slides one way and its content the other, so dragging lays nothing out.
  const cut = useAnimatedStyle(() => ({
    transform: [{ translateX: sideBySide ? 0 : (split.get() - 1) * width }],
  }));
  const steady = useAnimatedStyle(() => ({
    transform: [{ translateX: sideBySide ? 0 : (1 - split.get()) * width }],
  }));

  return (
    <View
      style={[styles.stage, { width: sideBySide ? 2 * width : width, height }]}
    >
      <View style={[styles.window, size, sideBySide && { left: width }]}>
        <StoredImage file={capture.fileUri} style={wholeFrame} {...events} />
      </View>
      <Animated.View style={[styles.placed, size, cut]}>
        {/* A view of its own, since the browser's export clips a view before it moves it. */}
        <View style={[styles.window, styles.backing, size]}>
          <Animated.View style={[wholeFrame, steady]}>
            <OverlayImage
              overlay={capture.alignmentSnapshot.overlay}
              frame={frame}
              liveAlignment={liveAlignment}
              {...events}
            />
          </Animated.View>
        </View>
      </Animated.View>
    </View>
  );
}
