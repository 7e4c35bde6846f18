import { View } from "react-native";
import { useStore } from "zustand";
import { withHaptic } from "../../services/haptics";
import AidButton from "./AidButton";
import styles from "./OverlayAids.styles";

/** What helps most in lining up. Snap and Guide each end the other, since both move the overlay and speak in one line. */
export default function OverlayAids({ session, snap, guide, panel, disabled }) {
  const aid = { disabled, isMain: true, isTile: panel.isNarrow };
  const outline = useStore(session, (state) => state.alignment.outline);

  function startSnap() {
    guide.end();
    snap.start();
  }

  function startGuide() {
    snap.clear();
    guide.start();
  }

  return (
    <View style={[styles.row, panel.hasSpareRow && styles.apart]}>
      <AidButton
        {...aid}
        testID="overlay-outline"
        icon="shapes-outline"
        word="Outline"
        on={outline}
        onPress={withHaptic(() => session.setOutline(!outline))}
      />
      <AidButton
        {...aid}
        testID="snap"
        icon="magnet-outline"
        word="Snap"
        isLit={snap.isSearching}
        aria-busy={snap.isSearching}
        disabled={!snap.isAvailable}
        onPress={withHaptic(startSnap)}
      />
      <AidButton
        {...aid}
        testID="guide"
        icon="footsteps-outline"
        word="Guide"
        on={guide.isOn}
        disabled={!guide.isAvailable}
        repeatable={false}
        onPress={withHaptic(guide.isOn ? guide.end : startGuide)}
      />
    </View>
  );
}
