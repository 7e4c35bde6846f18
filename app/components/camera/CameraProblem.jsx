import { ScrollView } from "react-native";
import { openSystemSettings } from "../../services/permissions";
import { withErrorDialog } from "../../stores/messages";
import Button from "../ui/Button";
import styles from "./CameraProblem.styles";
import EmptyState from "../ui/EmptyState";

/** Stands in the viewfinder's place when the camera is denied or has failed. */
export default function CameraProblem({ feed }) {
  const retry = <Button label="Try again" onPress={feed.retry} />;
  return (
    <ScrollView style={styles.cover} contentContainerStyle={styles.content}>
      {feed.status === "denied" ? (
        <EmptyState
          title="Camera access is denied"
          text="The app needs the camera to show today's view under your old photo."
        >
          <Button
            kind="primary"
            label="Open settings"
            onPress={() =>
              withErrorDialog(
                "Settings could not be opened",
                openSystemSettings,
              )
            }
          />
          {retry}
        </EmptyState>
      ) : (
        <EmptyState title="The camera is not available" text={feed.message}>
          {retry}
        </EmptyState>
      )}
    </ScrollView>
  );
}
