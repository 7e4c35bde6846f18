import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { transformPoint } from "../../utils/geometry/matrix";
import styles from "./TrimCorner.styles";

const NAMES = ["Top left", "Top right", "Bottom right", "Bottom left"];
const WAYS = [
  { name: "ArrowLeft", label: "Move left", x: -1, y: 0 },
  { name: "ArrowRight", label: "Move right", x: 1, y: 0 },
  { name: "ArrowUp", label: "Move up", x: 0, y: -1 },
  { name: "ArrowDown", label: "Move down", x: 0, y: 1 },
];
const ACTIONS = WAYS.map(({ name, label }) => ({ name, label }));
// In points: for a screen reader, and for an arrow key with Shift.
const LONG_STEP = 5;

const percent = (fraction) => `${Math.round(fraction * 100)}%`;

/** A ring, so that the corner stays in sight. Screen readers and the arrow keys move it in steps. */
export default function TrimCorner({
  index,
  corners,
  toRoom,
  shownAt,
  onNudge,
}) {
  const placed = useAnimatedStyle(() => {
    const { x, y } = transformPoint(toRoom, corners.get()[index]);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  function step(name, length) {
    const way = WAYS.find((each) => each.name === name);
    if (way) onNudge({ x: way.x * length, y: way.y * length });
    return Boolean(way);
  }

  return (
    <Animated.View
      testID="trim-corner"
      accessible
      tabIndex={0}
      role="button"
      aria-label={`${NAMES[index]} corner, ${percent(shownAt.x)} across, ${percent(shownAt.y)} down`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        step(nativeEvent.actionName, LONG_STEP)
      }
      onKeyDown={(event) =>
        step(event.key, event.shiftKey ? LONG_STEP : 1) &&
        event.preventDefault()
      }
      style={[styles.target, placed]}
    >
      <View style={styles.ring} />
    </Animated.View>
  );
}
