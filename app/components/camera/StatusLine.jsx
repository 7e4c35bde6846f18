import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useStore } from "zustand";
import useWayToLastTake from "../../hooks/camera/useWayToLastTake";
import useIsRecent from "../../hooks/ui/useIsRecent";
import useNotice from "../../hooks/ui/useNotice";
import { isOverlaySeen } from "../../stores/camera/overlayDisplay";
import {
  FEED_STATUS,
  hintFor,
  SEARCHING,
  warningFor,
} from "../../stores/camera/status";
import Verdict from "../verdict/Verdict";
import { snapVerdict } from "../verdict/verdictWords";
import ControlText from "./ControlText";
import GuideAdvice from "./GuideAdvice";
import { guideWords } from "./guideWords";
import styles from "./StatusLine.styles";

// More letters than this may take three lines, which leave no room to grow.
const TWO_LINES = 40;
// How long a new answer keeps a notice waiting.
const ANSWER_MS = 3000;

/** One slot off the picture for what matters most now: Snap's or Guide's answer, a notice, a warning or a hint. */
export default function StatusLine({
  projectId,
  session,
  camera,
  snap,
  isCentred,
  ...scene
}) {
  const verdict = snap.verdict && snapVerdict(snap.verdict);
  const advice = useStore(session, (state) => state.advice);
  const guiding = advice && guideWords(advice);
  const said =
    guiding && [guiding.headline, guiding.detail].filter(Boolean).join(". ");
  const answer = said ?? (snap.isSearching ? SEARCHING : verdict?.words);
  const isAnswerNew = useIsRecent(answer, ANSWER_MS);
  const notice = useNotice({ isCovered: snap.isSearching || isAnswerNew });
  const isSeen = useStore(session, isOverlaySeen);
  const warning = useStore(session, (state) => warningFor(state, camera));
  const wayToLastTake = useWayToLastTake(projectId, camera.locationTracker);
  const hint = useStore(session, (state) =>
    hintFor(state, { ...scene, wayToLastTake }, camera),
  );
  const feed = FEED_STATUS[camera.feed.status];
  const isAnswerCovered = !isSeen && verdict && !isAnswerNew;
  const alert =
    notice ?? (isAnswerCovered ? null : answer) ?? (feed ? null : warning);
  const text = alert ?? feed ?? hint;

  useEffect(() => {
    if (answer) AccessibilityInfo.announceForAccessibility(answer);
  }, [answer]);

  const line = {
    role: alert ? "alert" : undefined,
    numberOfLines: 3,
    allowFontScaling: text.length <= TWO_LINES,
    style: [styles.text, isCentred && styles.centred, alert && styles.alert],
  };
  return (
    <View testID="camera-status" style={styles.slot}>
      {text === said ? (
        <GuideAdvice key={said} {...guiding} />
      ) : text === verdict?.words ? (
        <Verdict as={ControlText} {...verdict} {...line} />
      ) : (
        <ControlText {...line}>{text}</ControlText>
      )}
    </View>
  );
}
