import { useEffect, useState } from "react";
import { View } from "react-native";
import { DOUBLE_TAP_MS, forgetTap, useLastTap } from "../../stores/lastTap";
import styles from "./DoubleTapGuard.styles";

/**
 * An unseen patch over the last tap's spot, which takes the second tap. It leaves
 * a repeatable control free, unless a dialog has come over it (`inDialog`).
 */
export default function DoubleTapGuard({ inDialog = false }) {
  const tap = useLastTap((state) => state.tap);
  const [heldTap, setHeldTap] = useState(null);
  // Timed from the render, so that a slow screen does not use the time up.
  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => forgetTap(tap), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  const guarded = heldTap ?? tap;
  if (!guarded || (guarded.repeatable && !inDialog)) return null;

  // A browser clicks whatever lies under a finger when it lifts, so the patch stays to stop that.
  function release(event) {
    if (event.cancelable) event.preventDefault();
    setHeldTap(null);
  }
  return (
    <View
      testID="double-tap-guard"
      aria-hidden
      style={[styles.patch, { left: guarded.x, top: guarded.y }]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setHeldTap(guarded)}
      onResponderRelease={release}
      onResponderTerminate={release}
    />
  );
}
