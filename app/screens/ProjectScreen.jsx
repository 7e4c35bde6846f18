import { FlatList, ScrollView, useWindowDimensions, View } from "react-native";
import AdBanner from "../components/pro/AdBanner";
import Button from "../components/ui/Button";
import CaptureRow from "../components/projects/CaptureRow";
import EmptyState from "../components/ui/EmptyState";
import IconButton from "../components/ui/IconButton";
import OverlaySummary from "../components/projects/OverlaySummary";
import ProgressCover from "../components/ui/ProgressCover";
import Screen from "../components/ui/Screen";
import useDeferredRecord from "../hooks/projects/useDeferredRecord";
import useProjectExport from "../hooks/projects/useProjectExport";
import useFileUri from "../hooks/useFileUri";
import { bestTakeOf } from "../utils/compare/bestTake";
import { orientationOf } from "../utils/geometry/alignment";
import { trimmedOverlayOf } from "../utils/library/projectRecord";
import styles from "./ProjectScreen.styles";

// From this width of a screen on its side, a row holds its buttons in one line.
const ROOMY_WIDTH = 900;

export default function ProjectScreen({ navigation, route }) {
  const { projectId } = route.params;
  const { project, captures } = useDeferredRecord(projectId) ?? {};
  const window = useWindowDimensions();
  const isWide = orientationOf(window) === "landscape";
  const [progress, askToExport] = useProjectExport(projectId);
  // Held here, so that each visit to the Camera finds the overlay decoded.
  useFileUri(project && trimmedOverlayOf(project).uri);
  if (!project) return <Screen title="This project was deleted" />;

  const summary = <OverlaySummary project={project} isColumn={isWide} />;
  const best = bestTakeOf(project, captures);
  const footer = (
    <View style={styles.footer}>
      <Button
        testID="open-camera"
        kind="primary"
        icon="camera-outline"
        label="Open camera"
        onPress={() => navigation.navigate("Camera", { projectId })}
      />
    </View>
  );
  return (
    <Screen
      title={project.name}
      extra={
        <IconButton
          testID="export-project"
          icon="share-outline"
          label="Export project"
          onPress={askToExport}
        />
      }
      right={
        <IconButton
          icon="create-outline"
          label="Edit project"
          onPress={() => navigation.navigate("ProjectForm", { projectId })}
        />
      }
    >
      <View style={[styles.body, isWide && styles.wide]}>
        {isWide && (
          <View style={styles.side}>
            <ScrollView contentContainerStyle={styles.list}>
              {summary}
            </ScrollView>
            {footer}
          </View>
        )}
        <View style={styles.body}>
          <FlatList
            data={captures}
            initialNumToRender={6}
            windowSize={5}
            renderItem={({ item }) => (
              <CaptureRow
                project={project}
                capture={item}
                isBest={item === best}
                isCompact={isWide && window.width < ROOMY_WIDTH}
              />
            )}
            contentContainerStyle={styles.list}
            ListHeaderComponent={isWide ? null : summary}
            ListEmptyComponent={
              <EmptyState
                title="Take your first matching shot"
                text="Go to where the old photo was taken, and open the camera."
              />
            }
          />
          {!isWide && footer}
          <AdBanner />
        </View>
      </View>
      {progress && <ProgressCover title="Exporting" {...progress} />}
    </Screen>
  );
}
