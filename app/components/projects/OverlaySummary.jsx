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

/** The head of Project detail: the old photo, its actions and the note. */
export default function OverlaySummary({ project }) {
  const navigation = useNavigation();
  const isMissing = useIsFileMissing(project.overlayUri);
  return (
    <View style={styles.box}>
      <FallbackImage
        files={overlayPreviewsOf(project)}
        label="The old photo"
        contentFit="contain"
        style={styles.picture}
      />
      {isMissing && (
        <Text style={styles.missing}>
          The old photo is missing. Choose it again with Replace overlay.
        </Text>
      )}
      <View style={styles.actions}>
        {!isMissing && (
          <TrimButton
            photo={photoOf(overlayOf(project))}
            trim={trimOf(project)}
            save={(trim) => setTrim(project.id, trim)}
            style={styles.button}
          />
        )}
        <View style={styles.rest}>
          <Button
            label="Replace overlay"
            style={styles.button}
            onPress={() =>
              navigation.navigate("ProjectForm", { projectId: project.id })
            }
          />
          <CoverButton project={project} captureId={null} />
        </View>
      </View>
      {project.note && <Text style={styles.note}>{project.note}</Text>}
    </View>
  );
}
