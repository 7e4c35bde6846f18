import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import {
  ActivityIndicator,
  PixelRatio,
  ScrollView,
  useWindowDimensions,
  View,
} from "react-native";
import { useSharedValue } from "react-native-reanimated";
import useExport from "../../hooks/compare/useExport";
import useMatch from "../../hooks/compare/useMatch";
import useBlink from "../../hooks/ui/useBlink";
import { PRIORITY } from "../../stores/backgroundQueue";
import { colors } from "../../theme";
import { compositeOf } from "../../utils/compare/composite";
import { pairOf } from "../../utils/compare/pair";
import { orientationOf } from "../../utils/geometry/alignment";
import { IDENTITY } from "../../utils/geometry/matrix";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import AdjustControls from "./AdjustControls";
import AdjustStage from "./AdjustStage";
import CompareControls from "./CompareControls";
import styles from "./Comparison.styles";
import Composite from "./Composite";
import PairStage from "./PairStage";
import StageRoom from "./StageRoom";

export default function Comparison({ capture, projectName }) {
  const isLandscape = orientationOf(useWindowDimensions()) === "landscape";
  const [chosenView, setView] = useState("slider");
  const [isAdjusting, setAdjusting] = useState(false);
  usePreventRemove(isAdjusting, () => setAdjusting(false));
  const match = useMatch(capture, PRIORITY.awaited);
  const exports = useExport(projectName, capture);
  const pair = pairOf(capture);
  const view = pair.overlaps ? chosenView : "side-by-side";
  const zoom = useSharedValue(IDENTITY);
  const split = useSharedValue(0.5);
  const thenOpacity = useBlink(view === "blink" && !isAdjusting);

  const shareWhatIsSeen = () =>
    exports.shareComposite(view, {
      ...compositeOf(pair, {
        zoom: zoom.get(),
        sideBySide: view === "side-by-side",
        pixelRatio: PixelRatio.get(),
      }),
      split: view === "slider" ? split.get() : 1,
      thenOpacity: thenOpacity.get(),
    });

  const share = exports.exporting ? (
    <ActivityIndicator
      color={colors.accent}
      aria-label="Preparing the picture"
    />
  ) : (
    <IconButton
      testID="compare-share"
      icon="share-outline"
      label="Share comparison"
      onPress={shareWhatIsSeen}
    />
  );
  const title = exports.exporting ? "Preparing…" : "Compare";

  return (
    <View style={styles.root}>
      {exports.composite && <Composite {...exports.composite} />}
      <Screen
        title={isAdjusting ? "Adjust" : title}
        right={!isAdjusting && share}
      >
        <View style={[styles.root, isLandscape && styles.across]}>
          <StageRoom pair={pair}>
            {(pictures, room) =>
              isAdjusting ? (
                <AdjustStage {...{ capture, pictures, room }} />
              ) : (
                <PairStage
                  {...{ pair, pictures, room, view, zoom, split, thenOpacity }}
                />
              )
            }
          </StageRoom>
          <ScrollView
            style={isLandscape ? styles.beside : styles.below}
            contentContainerStyle={styles.controls}
            alwaysBounceVertical={false}
          >
            {isAdjusting ? (
              <AdjustControls
                capture={capture}
                onDone={() => setAdjusting(false)}
              />
            ) : (
              <CompareControls
                {...{ capture, pair, match, exports, view }}
                onView={setView}
                onAdjust={() => setAdjusting(true)}
              />
            )}
          </ScrollView>
        </View>
      </Screen>
    </View>
  );
}
