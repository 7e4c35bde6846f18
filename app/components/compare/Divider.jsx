import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { colors } from "../../theme";
import { clamp } from "../../utils/numbers";
import AccessibleSlider from "../ui/AccessibleSlider";
import Icon from "../ui/Icon";
import styles from "./Divider.styles";

/** `percent` is where `split` last came to rest, for screen readers and the keyboard. */
export default function Divider({ split, width, percent, onChange }) {
  const atSplit = useAnimatedStyle(() => ({
    transform: [{ translateX: split.get() * width }],
  }));

  function step(steps) {
    const next = clamp(Math.round(split.get() * 100) + steps, 0, 100);
    split.set(next / 100);
    onChange(next);
  }

  return (
    <Animated.View style={[styles.carriage, atSplit]}>
      <AccessibleSlider
        testID="compare-divider"
        label="Share of the old photo"
        percent={percent}
        spokenStep={10}
        onStep={step}
        style={styles.divider}
      >
        <View style={styles.line} />
        <View style={styles.handle}>
          <Icon name="code-outline" size={18} color={colors.ground} />
        </View>
      </AccessibleSlider>
    </Animated.View>
  );
}
