import Slider from "@react-native-community/slider";
import { useState } from "react";
import { Platform, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useStore } from "zustand";
import { preventFling } from "../../services/pointer";
import { changeOpacity, stepOpacity } from "../../stores/camera/opacity";
import { colors, TIGHT_TEXT_GROWTH } from "../../theme";
import AccessibleSlider from "../ui/AccessibleSlider";
import styles from "./OpacityRuler.styles";

const THUMB = 20;
// How far the thumb's centre stops short of each end.
const INSET = Platform.select({ android: 16, default: THUMB / 2 });
const useOpacity = (session) =>
  useStore(session, (state) => state.alignment.opacity);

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

function Thumb({ session }) {
  const [grabbedAt, setGrabbedAt] = useState(null);
  // A value sent back during the drag would arrive late and tug at the thumb.
  const value = useStore(
    session,
    (state) => grabbedAt ?? state.alignment.opacity,
  );
  return (
    <Slider
      maximumValue={100}
      step={1}
      value={value}
      tapToSeek
      thumbSize={THUMB}
      thumbTintColor={colors.accent}
      minimumTrackTintColor="transparent"
      maximumTrackTintColor="transparent"
      style={styles.slider}
      onSlidingStart={() => {
        setGrabbedAt(value);
        session.getState().showSteady();
      }}
      onValueChange={(opacity) => changeOpacity(session, opacity)}
      onSlidingComplete={(opacity) => {
        changeOpacity(session, opacity);
        setGrabbedAt(null);
      }}
    />
  );
}

export function OpacityValue({ session }) {
  return (
    <Text
      testID="opacity-value"
      aria-hidden
      style={styles.value}
      maxFontSizeMultiplier={TIGHT_TEXT_GROWTH}
    >
      {useOpacity(session)}%
    </Text>
  );
}

export default function OpacityRuler({ session }) {
  return (
    <AccessibleSlider
      testID="opacity-slider"
      label="Overlay opacity"
      percent={useOpacity(session)}
      spokenStep={1}
      onStep={(steps) => stepOpacity(session, steps)}
      style={styles.ruler}
    >
      <Ticks />
      <View ref={preventFling} aria-hidden>
        <Thumb session={session} />
      </View>
    </AccessibleSlider>
  );
}
