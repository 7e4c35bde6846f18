import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useStore } from "zustand";
import useIsRecent from "../../hooks/ui/useIsRecent";
import useNotice from "../../hooks/ui/useNotice";
import {
  FEED_STATUS,
  hintFor,
  SNAP_STATUS,
  warningFor,
} from "../../stores/camera/status";
import ControlText from "./ControlText";
import styles from "./StatusLine.styles";

// More letters than this may take three lines, which leave no room to grow.
const TWO_LINES = 40;
// How long Snap's answer keeps a notice waiting.
const ANSWER_MS = 3000;

/** One slot off the picture for what matters most now: Snap's answer, a notice, a warning or a hint. */
export default function StatusLine({
  session,
  camera,
  snapStatus,
  isCentred,
  ...scene
}) {
  const snap = SNAP_STATUS[snapStatus];
  const isSnapNew = useIsRecent(snap, ANSWER_MS);
  const notice = useNotice({
    isCovered: snapStatus === "searching" || isSnapNew,
  });
  const warning = useStore(session, (state) => warningFor(state, camera));
  const hint = useStore(session, (state) => hintFor(state, scene, camera));
  const feed = FEED_STATUS[camera.feed.status];
  const alert = notice ?? snap ?? (feed ? null : warning);
  const text = alert ?? feed ?? hint;

  useEffect(() => {
    if (snap) AccessibilityInfo.announceForAccessibility(snap);
  }, [snap]);

  return (
    <View style={styles.slot}>
      <ControlText
        testID="camera-status"
        role={alert ? "alert" : undefined}
        numberOfLines={3}
        allowFontScaling={text.length <= TWO_LINES}
        style={[
          styles.text,
          isCentred && styles.centred,
          alert && styles.alert,
        ]}
      >
        {text}
      </ControlText>
    </View>
  );
}
