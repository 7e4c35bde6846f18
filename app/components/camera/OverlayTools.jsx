import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { withHaptic } from "../../services/haptics";
import { isHidden } from "../../stores/camera/overlayDisplay";
import AidButton from "./AidButton";
import FlipIcon from "./FlipIcon";
import styles from "./OverlayTools.styles";

const PEEK_AFTER_MS = 250;

function FlipButton({ session, axis, ...props }) {
  return (
    <AidButton
      iconAs={FlipIcon}
      icon={axis}
      on={useStore(session, (state) => state.alignment[axis])}
      onPress={withHaptic(() => session.flip(axis))}
      {...props}
    />
  );
}

/** The row that Tools opens in the panel: Hide, the grid and the flips. */
export default function OverlayTools({ session, disabled, isTerse }) {
  const tool = { disabled, slotStyle: styles.slot };
  const hidden = useStore(session, isHidden);
  const grid = useStore(session, (state) => state.alignment.grid);
  // An eye that is gone never hears the finger lift.
  useEffect(() => () => session.changeDisplay("release"), [session]);

  return (
    <View style={styles.row}>
      <View style={styles.well} />
      <AidButton
        {...tool}
        icon={hidden ? "eye-off-outline" : "eye-outline"}
        word="Hide"
        label="Hide overlay"
        on={hidden}
        delayLongPress={PEEK_AFTER_MS}
        onPress={withHaptic(() => session.changeDisplay("eye"))}
        onLongPress={() => session.changeDisplay("hold")}
        onPressOut={() => session.changeDisplay("release")}
      />
      <AidButton
        {...tool}
        icon={grid === "fine" ? "apps-outline" : "grid-outline"}
        word="Grid"
        label={`Grid: ${grid}`}
        isLit={grid !== "off"}
        onPress={withHaptic(session.nextGrid)}
      />
      <FlipButton
        {...tool}
        session={session}
        axis="flipH"
        word={isTerse ? "Flip H" : "Flip horizontal"}
        label="Flip horizontal"
      />
      <FlipButton
        {...tool}
        session={session}
        axis="flipV"
        word={isTerse ? "Flip V" : "Flip vertical"}
        label="Flip vertical"
      />
    </View>
  );
}
