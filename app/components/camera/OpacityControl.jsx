import { View } from "react-native";
import { useStore } from "zustand";
import { stepOpacity } from "../../stores/camera/opacity";
import touchableStyles from "../ui/Touchable.styles";
import ControlText from "./ControlText";
import styles from "./OpacityControl.styles";
import OpacityRuler from "./OpacityRuler";
import StepButton from "./StepButton";

function Percent({ session }) {
  return `${useStore(session.live, (state) => state.alignment.opacity)}%`;
}

/** The ruler under its number, with − and + at its ends, or above them if it `isStacked`. */
export default function OpacityControl({ session, disabled, isStacked }) {
  return (
    <View style={styles.well}>
      <View
        style={[
          !isStacked && styles.betweenSteps,
          disabled && touchableStyles.disabled,
        ]}
      >
        <View
          aria-hidden
          style={isStacked ? styles.heading : styles.lowHeading}
        >
          <ControlText allowFontScaling={false} style={styles.name}>
            Opacity
          </ControlText>
          <ControlText testID="opacity-value" style={styles.value}>
            <Percent session={session} />
          </ControlText>
        </View>
        <OpacityRuler session={session} disabled={disabled} />
      </View>
      <StepButton
        testID="opacity-down"
        icon="remove"
        label="Less opaque"
        slotStyle={[styles.less, !isStacked && styles.lowered]}
        onStep={() => stepOpacity(session, -1)}
        disabled={disabled}
      />
      <StepButton
        testID="opacity-up"
        icon="add"
        label="More opaque"
        slotStyle={[styles.more, !isStacked && styles.lowered]}
        onStep={() => stepOpacity(session, 1)}
        disabled={disabled}
      />
    </View>
  );
}
