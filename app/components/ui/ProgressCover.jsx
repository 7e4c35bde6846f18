import { ScrollView, Text, View } from "react-native";
import Button from "./Button";
import dialog from "./Dialog.styles";
import styles from "./ProgressCover.styles";

/** Covers its screen during long work. It is no Modal, since iOS closes a share sheet with the Modal under it. */
export default function ProgressCover({ title, percent, cancel }) {
  return (
    <ScrollView
      aria-modal
      testID="progress"
      style={[dialog.scrim, styles.cover]}
      contentContainerStyle={dialog.centre}
    >
      <View style={[dialog.card, styles.card]}>
        <Text role="heading" style={dialog.title}>
          {title}
        </Text>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        <Text style={[dialog.message, styles.number]}>{percent}%</Text>
        <Button label="Cancel" onPress={cancel} />
      </View>
    </ScrollView>
  );
}
