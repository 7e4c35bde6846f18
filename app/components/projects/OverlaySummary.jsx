import { useNavigation } from "@react-navigation/native";
import { Text, View } from "react-native";
import useIsFileMissing from "../../hooks/useIsFileMissing";
import { setTrim } from "../../stores/library/projects";
import {
  overlayOf,
  overlayPreviewsOf,
  photoOf,
  trimOf,
} from "../../utils/library/projectRecord";
import Button from "../ui/Button";
import CoverButton from "./CoverButton";
import styles from "./OverlaySummary.styles";
import FallbackImage from "./FallbackImage";
import TrimButton from "./TrimButton";

/** The head of Project detail: the old photo, its actions and the note. In a column of its own, the photo takes what room is left. */
export default function OverlaySummary({ project, isColumn }) {
  const navigation = useNavigation();
  const isMissing = useIsFileMissing(project.overlayUri);
  return (
    <View style={[styles.box, isColumn && styles.column]}>
      <FallbackImage
        files={overlayPreviewsOf(project)}
        label="The old photo"
        contentFit="contain"
        style={[styles.picture, isColumn ? styles.filling : styles.fixed]}
      />
      {isMissing && (
        <Text style={styles.missing}>
          The old photo is missing. Choose it again with Replace overlay.
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          label="Replace overlay"
          style={styles.button}
          onPress={() =>
            navigation.navigate("ProjectForm", { projectId: project.id })
          }
        />
        <View style={styles.rest}>
          {!isMissing && (
            <TrimButton
              photo={photoOf(overlayOf(project))}
              trim={trimOf(project)}
              save={(trim) => setTrim(project.id, trim)}
              style={styles.button}
            />
          )}
          <CoverButton project={project} captureId={null} />
        </View>
      </View>
      {project.note && <Text style={styles.note}>{project.note}</Text>}
    </View>
  );
}
