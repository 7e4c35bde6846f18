import { useNavigation } from "@react-navigation/native";
import { Text, View } from "react-native";
import useDeferredRecord from "../../hooks/projects/useDeferredRecord";
import useIsFileMissing from "../../hooks/useIsFileMissing";
import { withErrorDialog, showDialog } from "../../stores/messages";
import { deleteProject } from "../../stores/library/projects";
import { coversOf } from "../../utils/library/projectRecord";
import { formatCount, formatDate } from "../../utils/text";
import IconButton from "../ui/IconButton";
import styles from "./ProjectCard.styles";
import FallbackImage from "./FallbackImage";
import Touchable from "../ui/Touchable";

function askToDelete({ project, captures }) {
  showDialog({
    title: `Delete “${project.name}”?`,
    message: `Its old photo and ${formatCount(captures.length, "capture")} will be removed from this device. This cannot be undone.`,
    actions: [
      {
        label: "Delete project",
        danger: true,
        run: () =>
          withErrorDialog("The project could not be deleted", () =>
            deleteProject(project.id),
          ),
      },
    ],
  });
}

function MissingOverlay({ project }) {
  const isMissing = useIsFileMissing(project.overlayUri);
  return isMissing && <Text style={styles.missing}>Old photo missing</Text>;
}

export default function ProjectCard({ projectId, width, coverAspect }) {
  const navigation = useNavigation();
  const record = useDeferredRecord(projectId);
  if (!record) return null;
  const { name, updatedAt } = record.project;
  const count = formatCount(record.captures.length, "capture");

  const showOptions = () =>
    showDialog({
      title: name,
      actions: [
        {
          label: "Rename",
          run: () => navigation.navigate("ProjectForm", { projectId }),
        },
        { label: "Delete", danger: true, run: () => askToDelete(record) },
      ],
    });

  return (
    <View style={[styles.cell, { width }]}>
      <Touchable
        testID="project-card"
        label={`${name}, ${count}, updated ${formatDate(updatedAt)}`}
        onPress={() => navigation.navigate("Project", { projectId })}
        onLongPress={showOptions}
      >
        <FallbackImage
          files={coversOf(record)}
          style={[styles.cover, { aspectRatio: coverAspect }]}
        />
        <Text style={styles.name}>{name}</Text>
        <MissingOverlay project={record.project} />
        <Text style={styles.facts}>{count}</Text>
        <Text style={styles.facts}>{formatDate(updatedAt)}</Text>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        size={18}
        label={`Rename or delete ${name}`}
        style={styles.options}
        onPress={showOptions}
      />
    </View>
  );
}
