import { Text, View } from "react-native";
import { useStore } from "zustand";
import { isOverlaySeen } from "../../stores/camera/overlayDisplay";
import { nudgeOverlay } from "../../utils/geometry/alignment";
import { formatTenths } from "../../utils/text";
import styles from "./FineAdjust.styles";
import StepButton from "./StepButton";

function Nudge({ session, frame, overlay, by, disabled, ...props }) {
  const isSeen = useStore(session, isOverlaySeen);
  const step = (isFirst) =>
    session.edit(
      (alignment) => nudgeOverlay(alignment, by, frame, overlay),
      isFirst,
    );
  return (
    <StepButton
      slotStyle={styles.slot}
      disabled={disabled || !isSeen}
      onStep={step}
      {...props}
    />
  );
}

function Stepper({ read, less, more, ...scene }) {
  const text = useStore(scene.session, (state) => read(state.alignment));
  return (
    <View style={styles.group}>
      <View style={styles.well} />
      <Nudge size={17} style={styles.less} {...less} {...scene} />
      <Nudge size={17} style={styles.more} {...more} {...scene} />
      <View style={styles.readout}>
        <Text style={styles.number} allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </View>
  );
}

export function FineMove(scene) {
  return (
    <View style={styles.group}>
      <View style={styles.well} />
      <Nudge
        icon="arrow-back-outline"
        label="Move left"
        by={{ dx: -1 }}
        {...scene}
      />
      <Nudge
        icon="arrow-up-outline"
        label="Move up"
        by={{ dy: -1 }}
        {...scene}
      />
      <Nudge
        icon="arrow-down-outline"
        label="Move down"
        by={{ dy: 1 }}
        {...scene}
      />
      <Nudge
        icon="arrow-forward-outline"
        label="Move right"
        by={{ dx: 1 }}
        {...scene}
      />
    </View>
  );
}

export function FineTurn(scene) {
  return (
    <Stepper
      read={({ rotationDeg }) => `${formatTenths(rotationDeg)}°`}
      less={{
        icon: "reload-outline",
        style: styles.anticlockwise,
        label: "Turn anticlockwise",
        by: { turnDeg: -0.1 },
      }}
      more={{
        icon: "reload-outline",
        label: "Turn clockwise",
        by: { turnDeg: 0.1 },
      }}
      {...scene}
    />
  );
}

export function FineScale(scene) {
  return (
    <Stepper
      read={({ scale }) => `${formatTenths(scale * 100)}%`}
      less={{ icon: "remove", label: "Make smaller", by: { dScale: -0.001 } }}
      more={{ icon: "add", label: "Make larger", by: { dScale: 0.001 } }}
      {...scene}
    />
  );
}
