import { FlatList, useWindowDimensions, View } from "react-native";
import { useShallow } from "zustand/shallow";
import AdBanner from "../components/pro/AdBanner";
import Button from "../components/ui/Button";
import EmptyState from "../components/ui/EmptyState";
import IconButton from "../components/ui/IconButton";
import LibraryNotices from "../components/projects/LibraryNotices";
import ProjectCard from "../components/projects/ProjectCard";
import StorageNotice from "../components/projects/StorageNotice";
import ProgressCover from "../components/ui/ProgressCover";
import Screen from "../components/ui/Screen";
import useProjectImport from "../hooks/projects/useProjectImport";
import { hasFreeSlot } from "../stores/library/projects";
import { useRecords } from "../stores/library/records";
import { idsNewestFirst } from "../utils/library/projectRecord";
import styles from "./ProjectsScreen.styles";

const CARD_WIDTH = 160;
const CARD_TEXT_WIDTH = 105;
const COVER_ASPECT = 1.2;

/** Large text gets fewer columns, and a low window flatter covers, so that names stay in view. */
function gridFor({ width, height, fontScale }) {
  const cardWidth = Math.max(CARD_WIDTH, CARD_TEXT_WIDTH * fontScale);
  const columns = Math.max(1, Math.floor(width / cardWidth));
  const tallestCover = height / 3;
  return {
    columns,
    coverAspect: Math.max(COVER_ASPECT, width / columns / tallestCover),
  };
}

export default function ProjectsScreen({ navigation }) {
  const ids = useRecords(useShallow(({ records }) => idsNewestFirst(records)));
  const { columns, coverAspect } = gridFor(useWindowDimensions());
  const { progress, count, pickAndImport } = useProjectImport();
  const importing = {
    testID: "import-project",
    icon: "download-outline",
    label: "Import project",
    onPress: pickAndImport,
  };
  const newProject = (
    <Button
      testID="new-project"
      kind="primary"
      icon="add"
      label="New project"
      onPress={() =>
        hasFreeSlot()
          ? navigation.navigate("ProjectForm")
          : navigation.navigate("Upgrade", { reason: "projects" })
      }
    />
  );

  return (
    <Screen
      title="Projects"
      left={ids.length > 0 && <IconButton {...importing} />}
      right={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      <FlatList
        // An import may restore a picture that a card has found missing.
        key={`${columns} ${count}`}
        data={ids}
        numColumns={columns}
        initialNumToRender={5}
        windowSize={5}
        keyExtractor={(id) => id}
        renderItem={({ item }) => (
          <ProjectCard
            projectId={item}
            coverAspect={coverAspect}
            width={`${100 / columns}%`}
          />
        )}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={LibraryNotices}
        ListHeaderComponentStyle={styles.notices}
        ListFooterComponent={<StorageNotice isBelowList />}
        ListEmptyComponent={
          <EmptyState
            icon="images-outline"
            title="No projects yet"
            text="Choose an old photo, line it up on the live camera, and take the same view today."
          >
            <View style={styles.choices}>
              {newProject}
              <Button {...importing} />
            </View>
          </EmptyState>
        }
      />
      {ids.length > 0 && <View style={styles.footer}>{newProject}</View>}
      <AdBanner />
      {progress && <ProgressCover title="Importing" {...progress} />}
    </Screen>
  );
}
