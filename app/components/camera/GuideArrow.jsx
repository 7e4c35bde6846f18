import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useStore } from "zustand";
import { colors } from "../../theme";
import { shortSide } from "../../utils/geometry/alignment";
import styles from "./GuideArrow.styles";

const AHEAD = "M0-44L32-6H13V44H-13V-6H-32z";
const TO_EITHER_SIDE = "M-46 0L-20-24V-9H20V-24L46 0L20 24V9H-20V24z";
const SHARE_OF_FRAME = 0.4;

/** The way to walk, as on a map, with forward up. It lies on the ground, where little is to be lined up. */
export default function GuideArrow({ session, frame }) {
  const { kind, steps } = useStore(session, (state) => state.advice) ?? {};
  if (kind !== "way" && kind !== "step") return null;
  const side = SHARE_OF_FRAME * shortSide(frame);
  const degrees = steps
    ? (Math.atan2(steps.right, steps.ahead) * 180) / Math.PI
    : 0;
  return (
    <View aria-hidden style={styles.layer}>
      <View
        testID="walk-arrow"
        style={{ transform: [{ rotate: `${degrees}deg` }] }}
      >
        <Svg width={side} height={side} viewBox="-50 -50 100 100">
          <Path
            d={steps ? AHEAD : TO_EITHER_SIDE}
            fill={colors.accent}
            stroke={colors.ground}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}
