import { useMemo, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { keepTouches } from "../../services/pointer";
import { showNotice } from "../../stores/messages";
import { colors } from "../../theme";
import { clamp } from "../../utils/numbers";
import AccessibleSlider from "../ui/AccessibleSlider";
import styles from "./CompareStage.styles";
import Comparison from "./Comparison";
import Icon from "../ui/Icon";

const tellPictureIsMissing = () =>
  showNotice("One of the pictures could not be loaded.");

function dragGesture(split, width, enabled, onSettle) {
  const follow = (event) => {
    "worklet";
    split.set(clamp(event.x / width, 0, 1));
  };
  return Gesture.Pan()
    .withTestId("compare-stage")
    .enabled(enabled)
    .minDistance(0)
    .onBegin(follow)
    .onStart(follow)
    .onUpdate(follow)
    .onFinalize(() => {
      "worklet";
      scheduleOnRN(onSettle, Math.round(split.get() * 100));
    });
}

/** The comparison on screen, with a divider that follows a finger anywhere on it. */
export default function CompareStage({ capture, pane, sideBySide, split }) {
  const { width } = pane;
  const [percent, setPercent] = useState(50);
  const gesture = useMemo(
    () => dragGesture(split, width, !sideBySide, setPercent),
    [split, width, sideBySide],
  );
  const atSplit = useAnimatedStyle(() => ({
    transform: [{ translateX: split.get() * width }],
  }));

  function step(steps) {
    const next = clamp(percent + steps, 0, 100);
    split.set(next / 100);
    setPercent(next);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View ref={keepTouches} testID="compare-stage" collapsable={false}>
        <Comparison
          capture={capture}
          pane={pane}
          sideBySide={sideBySide}
          split={split}
          onError={tellPictureIsMissing}
        />
        {!sideBySide && (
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
        )}
      </View>
    </GestureDetector>
  );
}
