import Slider from "@react-native-community/slider";
import { useState } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";
import { useStore } from "zustand";
import useSecondTapWatch from "../../hooks/ui/useSecondTapWatch";
import { keepToSlider } from "../../services/pointer";
import {
  changeOpacity,
  dragOpacity,
  stepOpacity,
} from "../../stores/camera/opacity";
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
  const [grabbedAt, setGrabbedAt] = useState(null);
  // A value sent back during the drag would arrive late and tug at the thumb.
  const value = useStore(
    session,
    (state) => grabbedAt ?? state.alignment.opacity,
  );
  const release = () => setGrabbedAt(null);
  const secondTap = useSecondTapWatch();
  // The thumb has jumped to an ignored tap, and goes back by being mounted anew.
  const [ignoredTaps, setIgnoredTaps] = useState(0);

  // The browser's slider keeps its first position when insets move it, so it is mounted anew.
  const { left, right } = useSafeAreaInsets();
  const [place, setPlace] = useState(`${left} ${right}`);
  if (place !== `${left} ${right}`) {
    setPlace(`${left} ${right}`);
    release();
  }

  return (
    <AccessibleSlider
      testID="opacity-slider"
      label="Overlay opacity"
      percent={value}
      spokenStep={1}
      aria-disabled={disabled}
      onStep={(steps) => disabled || stepOpacity(session, steps)}
      style={styles.ruler}
    >
      <Ticks />
      <View ref={keepToSlider} aria-hidden {...secondTap.props}>
        <Slider
          key={`${place} ${ignoredTaps}`}
          maximumValue={100}
          step={1}
          value={value}
          disabled={disabled}
          tapToSeek
          thumbSize={THUMB}
          thumbTintColor={colors.accent}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={styles.slider}
          onSlidingStart={() => {
            setGrabbedAt(value);
            session.changeDisplay("steady");
          }}
          onValueChange={(opacity) =>
            secondTap.isIgnored() || dragOpacity(session, opacity)
          }
          onSlidingComplete={(opacity) => {
            if (secondTap.isIgnored()) setIgnoredTaps(ignoredTaps + 1);
            else changeOpacity(session, opacity);
            release();
          }}
          // In the browser a cancelled touch never completes.
          onResponderTerminate={release}
        />
      </View>
    </AccessibleSlider>
  );
}
