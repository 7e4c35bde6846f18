import { useState } from "react";
import { ActivityIndicator, Text, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import CompareExport from "../components/compare/CompareExport";
import CompareStage from "../components/compare/CompareStage";
import IconButton from "../components/ui/IconButton";
import Pills from "../components/ui/Pills";
import Screen from "../components/ui/Screen";
import useCapture from "../hooks/projects/useCapture";
import useLayoutSize from "../hooks/ui/useLayoutSize";
import { colors } from "../theme";
import { comparisonPane } from "../utils/geometry/layout";
import { sharedFileName } from "../utils/fileNames";
import styles from "./CompareScreen.styles";

const VIEWS = [
  { value: false, label: "Slider" },
  { value: true, label: "Side by side" },
];

export default function CompareScreen({ route }) {
  const { capture, projectName } = useCapture(route.params);
  const [room, onLayout] = useLayoutSize();
  const [sideBySide, setSideBySide] = useState(false);
  const [exporting, setExporting] = useState(null);
  const split = useSharedValue(0.5);
  if (!capture) return <Screen title="This photo was deleted" />;

  const share = exporting ? (
    <ActivityIndicator
      color={colors.accent}
      aria-label="Preparing the picture"
    />
  ) : (
    <IconButton
      testID="compare-share"
      icon="share-outline"
      label="Share comparison"
      onPress={() => setExporting({ capture, sideBySide })}
    />
  );

  return (
    <View style={styles.root}>
      {exporting && (
        <CompareExport
          {...exporting}
          split={split}
          fileName={sharedFileName(
            projectName,
            capture.takenAt,
            " then and now.jpg",
          )}
          onDone={() => setExporting(null)}
        />
      )}
      <Screen title="Compare" right={share}>
        <View style={styles.room} onLayout={onLayout}>
          {room && (
            <CompareStage
              capture={capture}
              pane={comparisonPane(capture, room, sideBySide)}
              sideBySide={sideBySide}
              split={split}
            />
          )}
        </View>
        <View style={styles.footer}>
          <Text style={styles.era}>Then</Text>
          <Pills
            label="View"
            choices={VIEWS}
            value={sideBySide}
            onChange={setSideBySide}
          />
          <Text style={styles.era}>Now</Text>
        </View>
      </Screen>
    </View>
  );
}
