import Slider from "@react-native-community/slider";
import { Platform, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";
import { useStore } from "zustand";
import useOpacitySlide from "../../hooks/camera/useOpacitySlide";
import { keepTouches, SLIDER_POINTER_EVENTS } from "../../services/pointer";
import { stepOpacity } from "../../stores/camera/opacity";
import { colors } from "../../theme";
import AccessibleSlider from "../ui/AccessibleSlider";
import styles from "./OpacityRuler.styles";

const THUMB = 20;
// How far the thumb's centre stops short of each end.
const INSET = Platform.select({ android: 16, default: THUMB / 2 });

const ticks = (every, reach) =>
  Array.from(
    { length: 100 / every + 1 },
    (_, at) => `M${at * every} ${22 - reach}v${2 * reach}`,
  ).join("");

function Ticks() {
  const line = { stroke: colors.text, vectorEffect: "non-scaling-stroke" };
  return (
    <View style={[styles.ticks, { left: INSET, right: INSET }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-0.4 0 100.8 44"
        preserveAspectRatio="none"
      >
        <Path d={ticks(2.5, 5)} strokeOpacity={0.3} {...line} />
        <Path
          d={ticks(10, 10)}
          strokeOpacity={0.7}
          strokeWidth={1.5}
          {...line}
        />
      </Svg>
    </View>
  );
}

export default function OpacityRuler({ session, disabled }) {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { sliderKey, grabbedAt, shifted, sliderProps, roomProps } =
    useOpacitySlide(session, {
      disabled,
      inset: INSET,
      place: [width, left, right].join(),
    });
  // A value sent back during the drag would arrive late and tug at the thumb.
  const percent = useStore(
    session,
    (state) => grabbedAt ?? state.alignment.opacity,
  );

  return (
    <AccessibleSlider
      ref={keepTouches}
      testID="opacity-slider"
      label="Overlay opacity"
      percent={percent}
      spokenStep={1}
      aria-disabled={disabled}
      onStep={(steps) => disabled || stepOpacity(session, steps)}
      style={styles.ruler}
    >
      <Ticks />
      <View aria-hidden style={styles.room} {...roomProps}>
        <Animated.View
          style={[shifted, { pointerEvents: SLIDER_POINTER_EVENTS }]}
        >
          <Slider
            key={sliderKey}
            maximumValue={100}
            step={1}
            value={percent}
            disabled={disabled}
            tapToSeek
            thumbSize={THUMB}
            thumbTintColor={colors.accent}
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            style={styles.slider}
            {...sliderProps}
          />
        </Animated.View>
      </View>
    </AccessibleSlider>
  );
}
