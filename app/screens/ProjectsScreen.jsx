import { FlatList, useWindowDimensions, View } from "react-native";
import { useShallow } from "zustand/shallow";
import AdBanner from "../components/pro/AdBanner";
import Button from "../components/ui/Button";
import EmptyState from "../components/ui/EmptyState";
import IconButton from "../components/ui/IconButton";
import LibraryNotices from "../components/projects/LibraryNotices";
import ProjectCard from "../components/projects/ProjectCard";
import Screen from "../components/ui/Screen";
import { hasFreeSlot } from "../stores/library/projects";
import { useRecords } from "../stores/library/records";
import styles from "./ProjectsScreen.styles";

const CARD_WIDTH = 160;

const idsNewestFirst = ({ records }) =>
  Object.keys(records).sort((a, b) =>
    records[a].project.updatedAt < records[b].project.updatedAt ? 1 : -1,
  );

export default function ProjectsScreen({ navigation }) {
  const ids = useRecords(useShallow(idsNewestFirst));
  const columns = Math.max(
    2,
    Math.floor(useWindowDimensions().width / CARD_WIDTH),
  );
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
      left={null}
      right={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      <LibraryNotices />
      <FlatList
        key={columns}
        data={ids}
        numColumns={columns}
        initialNumToRender={5}
        windowSize={5}
        keyExtractor={(id) => id}
        renderItem={({ item }) => (
          <ProjectCard projectId={item} width={`${100 / columns}%`} />
        )}
        contentContainerStyle={styles.grid}
        ListEmptyComponent={
          <EmptyState
            icon="images-outline"
            title="No projects yet"
            text="Choose an old photo, line it up on the live camera, and take the same view today."
          >
            {newProject}
          </EmptyState>
        }
      />
      {ids.length > 0 && <View style={styles.footer}>{newProject}</View>}
      <AdBanner />
    </Screen>
  );
}
