import { ActivityIndicator, Text, View } from "react-native";
import { pickFromFiles, pickFromGallery } from "../../services/import/pickers";
import { colors } from "../../theme";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import styles from "./OverlayPicker.styles";
import StoredImage from "../ui/StoredImage";

function Preview({ draft, current, isImporting }) {
  if (isImporting)
    return (
      <>
        <ActivityIndicator color={colors.accent} aria-label="Importing" />
        <Text style={styles.hint}>Preparing the picture…</Text>
      </>
    );
  if (draft || current)
    return (
      <StoredImage
        testID={draft ? "overlay-preview" : undefined}
        file={draft?.thumb ?? current}
        label="The old photo"
        contentFit="contain"
        style={styles.picture}
      />
    );
  return (
    <>
      <Icon name="image-outline" size={36} color={colors.secondary} />
      <Text style={styles.hint}>Choose the old photo to retake</Text>
    </>
  );
}

export default function OverlayPicker({ choose, ...preview }) {
  const source = { disabled: preview.isImporting, style: styles.source };
  return (
    <>
      <View style={styles.stage}>
        <Preview {...preview} />
      </View>
      <View style={styles.sources}>
        <Button
          testID="pick-from-gallery"
          icon="images-outline"
          label="Gallery"
          onPress={() => choose(pickFromGallery)}
          {...source}
        />
        <Button
          testID="pick-from-files"
          icon="folder-outline"
          label="Files"
          onPress={() => choose(pickFromFiles)}
          {...source}
        />
      </View>
    </>
  );
}
