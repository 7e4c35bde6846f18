import { ActivityIndicator, Text, View } from "react-native";
import { pickFromFiles, pickFromGallery } from "../../services/import/pickers";
import { colors } from "../../theme";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import FallbackImage from "./FallbackImage";
import styles from "./OverlayPicker.styles";
import TrimButton from "./TrimButton";

function Preview({ draft, previews, isImporting }) {
  if (isImporting)
    return (
      <>
        <ActivityIndicator color={colors.accent} aria-label="Importing" />
        <Text style={styles.hint}>Preparing the picture…</Text>
      </>
    );
  if (previews)
    return (
      <FallbackImage
        testID={draft ? "overlay-preview" : undefined}
        files={previews}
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

export default function OverlayPicker({
  choose,
  trimming,
  isSaving,
  ...preview
}) {
  const source = {
    disabled: preview.isImporting || isSaving,
    style: styles.source,
  };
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
        {trimming && <TrimButton {...trimming} {...source} />}
      </View>
    </>
  );
}
