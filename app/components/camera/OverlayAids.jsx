import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { withHaptic } from "../../services/haptics";
import { isBlinking, isHidden } from "../../stores/camera/overlayDisplay";
import AidButton from "./AidButton";
import styles from "./OverlayAids.styles";

const PEEK_AFTER_MS = 250;

/** Snap and Guide each end the other, since both move the overlay and speak in one line. */
export function GuideButton({ guide, snap, ...shared }) {
  function start() {
    snap.clear();
    guide.start();
  }
  return (
    <AidButton
      {...shared}
      isMain
      testID="guide"
      icon="footsteps-outline"
      word="Guide"
      on={guide.isOn}
      disabled={!guide.isAvailable}
      repeatable={false}
      onPress={withHaptic(guide.isOn ? guide.end : start)}
    />
  );
}

/** What helps in lining up: Outline, Snap and Guide stand out, between Hide and Blink. */
export default function OverlayAids({ snap, guide, panel, ...control }) {
  const shared = { ...control, isTile: !panel.hasPills };
  const { session } = shared;
  const hidden = useStore(session, isHidden);
  const blinking = useStore(session, isBlinking);
  const outline = useStore(session, (state) => state.alignment.outline);
  // An eye that is gone never hears the finger lift.
  useEffect(() => () => session.changeDisplay("release"), [session]);

  function startSnap() {
    guide.end();
    snap.start();
  }

  return (
    <View style={[styles.row, !panel.isNarrow && styles.spaced]}>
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
        onPress={withHaptic(startSnap)}
      />
      {panel.hasFiveAbreast && (
        <GuideButton {...shared} guide={guide} snap={snap} />
      )}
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
