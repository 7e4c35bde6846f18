import { Text, useWindowDimensions, View } from "react-native";
import { useStorageRisk } from "../../stores/storageRisk";
import styles from "./LibraryNotices.styles";

const LOW_WINDOW = 480;

/** Stands above the list, or below it where it would push the first row out of a low window. */
export default function StorageNotice({ isBelowList = false }) {
  const { risk } = useStorageRisk();
  const isLow = useWindowDimensions().height < LOW_WINDOW;
  if (!risk || isLow !== isBelowList) return null;
  return (
    <View testID="storage-notice" style={styles.notice}>
      <Text style={styles.text}>{risk}</Text>
    </View>
  );
}
