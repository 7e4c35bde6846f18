import { Text, View } from "react-native";
import { dismissRecovered, useRecovery } from "../../stores/library/recovery";
import { formatCount } from "../../utils/text";
import IconButton from "../ui/IconButton";
import styles from "./LibraryNotices.styles";
import StorageNotice from "./StorageNotice";

/** What this launch recovered, what it cannot open, and what may be lost. */
export default function LibraryNotices() {
  const { projects, captures, newer } = useRecovery();
  const recovered = [
    projects > 0 && formatCount(projects, "project"),
    captures > 0 && formatCount(captures, "capture"),
  ].filter(Boolean);
  return (
    <>
      {recovered.length > 0 && (
        <View style={styles.notice}>
          <Text role="alert" style={styles.text}>
            Recovered {recovered.join(" and ")} from the files on this device.
          </Text>
          <IconButton
            icon="close"
            size={20}
            label="Dismiss"
            onPress={dismissRecovered}
          />
        </View>
      )}
      {newer > 0 && (
        <View style={styles.notice}>
          <Text role="alert" style={styles.text}>
            Update the app to open {formatCount(newer, "project")} that a newer
            version saved.
          </Text>
        </View>
      )}
      <StorageNotice />
    </>
  );
}
