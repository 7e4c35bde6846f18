import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { withHaptic } from "../../services/haptics";
import { isBlinking, isHidden } from "../../stores/camera/overlayDisplay";
import AidButton from "./AidButton";
import styles from "./OverlayAids.styles";

const PEEK_AFTER_MS = 250;

/** What helps in lining up: Outline and Snap stand out, between Hide and Blink. */
export default function OverlayAids({ snap, ...shared }) {
  const { session } = shared;
  const hidden = useStore(session, isHidden);
  const blinking = useStore(session, isBlinking);
  const outline = useStore(session, (state) => state.alignment.outline);
  // An eye that is gone never hears the finger lift.
  useEffect(() => () => session.changeDisplay("release"), [session]);

  return (
    <View style={[styles.row, !shared.isNarrow && styles.spaced]}>
      <AidButton
        {...shared}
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
        {...shared}
        isMain
        testID="overlay-outline"
        icon="shapes-outline"
        word="Outline"
        on={outline}
        onPress={withHaptic(() => session.setOutline(!outline))}
      />
      <AidButton
        {...shared}
        isMain
        testID="snap"
        icon="magnet-outline"
        word="Snap"
        isBusy={snap.isSearching}
        disabled={!snap.isAvailable}
        onPress={withHaptic(snap.start)}
      />
      <AidButton
        {...shared}
        icon="pulse-outline"
        word="Blink"
        on={blinking}
        onPress={withHaptic(() => session.changeDisplay("blink"))}
      />
    </View>
  );
}
