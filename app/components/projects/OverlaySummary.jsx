import { useNavigation } from "@react-navigation/native";
import { Text, View } from "react-native";
import { overlayThumbnail } from "../../utils/library/paths";
import Button from "../ui/Button";
import CoverButton from "./CoverButton";
import styles from "./OverlaySummary.styles";
import StoredImage from "../ui/StoredImage";

/** The head of Project detail: the old photo, its actions and the note. */
export default function OverlaySummary({ project }) {
  const navigation = useNavigation();
  return (
    <View style={styles.box}>
      <StoredImage
        file={overlayThumbnail(project.overlayUri)}
        label="The old photo"
        contentFit="contain"
        style={styles.picture}
      />
      <View style={styles.actions}>
        <Button
          label="Replace overlay"
          icon="image-outline"
          onPress={() =>
            navigation.navigate("ProjectForm", { projectId: project.id })
          }
        />
        <CoverButton project={project} captureId={null} />
      </View>
      {project.note && <Text style={styles.note}>{project.note}</Text>}
    </View>
  );
}
