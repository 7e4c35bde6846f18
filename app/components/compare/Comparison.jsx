import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import useCrowdWatch from "../../hooks/compare/useCrowdWatch";
import useExport from "../../hooks/compare/useExport";
import useMatch from "../../hooks/compare/useMatch";
import usePairViewing from "../../hooks/compare/usePairViewing";
import usePinEdits from "../../hooks/compare/usePinEdits";
import useLayoutSize from "../../hooks/ui/useLayoutSize";
import useIsFileMissing from "../../hooks/useIsFileMissing";
import { PRIORITY } from "../../stores/backgroundQueue";
import { askToDeleteCapture } from "../../stores/library/deleteQuestion";
import { keptPartOf } from "../../utils/compare/keptPart";
import { pairOf } from "../../utils/compare/pair";
import { orientationOf } from "../../utils/geometry/alignment";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import AdjustControls from "./AdjustControls";
import AdjustStage from "./AdjustStage";
import CompareControls from "./CompareControls";
import styles from "./Comparison.styles";
import Composite from "./Composite";
import PairStage from "./PairStage";
import StageRoom from "./StageRoom";
import TakeBar from "./TakeBar";

/** `takes` is from useTakes. It stays mounted from one take to the next. */
export default function Comparison({ takes }) {
  const { capture, projectName } = takes;
  const isLandscape = orientationOf(useWindowDimensions()) === "landscape";
  const [isAdjusting, setAdjusting] = useState(false);
  usePreventRemove(isAdjusting, () => setAdjusting(false));
  const [room, onRoomLayout] = useLayoutSize();
  const { isCrowded, props: crowdProps } = useCrowdWatch();
  const match = useMatch(capture, PRIORITY.awaited);
  const isMissing = useIsFileMissing(capture.fileUri);
  const exports = useExport(projectName, capture);
  const edits = usePinEdits(capture);
  const pair = pairOf(capture);
  const viewing = usePairViewing(pair, room, !isAdjusting);
  const kept = isAdjusting ? keptPartOf(capture) : null;

  const stage = (pictures) =>
    isAdjusting ? (
      <AdjustStage {...{ capture, edits, kept, pictures, room, isCrowded }} />
    ) : (
      <PairStage {...{ pair, viewing, pictures, room, isCrowded }} />
    );
  const deleteButton = (
    <IconButton
      icon="trash-outline"
      size={22}
      label="Delete take"
      disabled={exports.exporting !== null}
      onPress={() => askToDeleteCapture(capture, isMissing)}
    />
  );

  return (
    <View style={styles.root} {...crowdProps}>
      {exports.composite && <Composite {...exports.composite} />}
      <Screen
        title={isAdjusting ? "Adjust" : "Compare"}
        right={!isAdjusting && deleteButton}
      >
        <View style={[styles.root, isLandscape && styles.across]}>
          <StageRoom pair={pair} onLayout={onRoomLayout}>
            {(pictures) => room && stage(pictures)}
          </StageRoom>
          <View style={isLandscape ? styles.beside : styles.below}>
            <ScrollView
              style={styles.scroller}
              contentContainerStyle={[styles.column, styles.controls]}
              alwaysBounceVertical={false}
            >
              {isAdjusting ? (
                <AdjustControls {...{ capture, edits, kept }} />
              ) : (
                <CompareControls
                  {...{ capture, pair, match, isMissing, viewing }}
                  onAdjust={() => setAdjusting(true)}
                />
              )}
            </ScrollView>
            <View style={[styles.column, styles.foot]}>
              {isAdjusting ? (
                <Button
                  label="Done"
                  kind="primary"
                  onPress={() => setAdjusting(false)}
                />
              ) : (
                <TakeBar
                  {...{ takes, pair, viewing, exports, isMissing }}
                  isSearching={match.isSearching}
                />
              )}
            </View>
          </View>
        </View>
      </Screen>
    </View>
  );
}
