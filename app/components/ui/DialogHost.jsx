import {
  Modal,
  ScrollView,
  Text,
  useWindowDimensions,
  View,
} from "react-native";
import { closeDialog, useMessages } from "../../stores/messages";
import Button from "./Button";
import styles from "./DialogHost.styles";
import DoubleTapGuard from "./DoubleTapGuard";

const CARD_WIDTH = 360;
const ORIENTATIONS = ["portrait", "landscape"];

/** Shows the oldest dialog. `Alert` would do nothing in the browser. */
export default function DialogHost() {
  const dialog = useMessages((messages) => messages.dialogs[0]);
  const { fontScale } = useWindowDimensions();
  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={closeDialog}
    >
      <ScrollView
        key={dialog.title}
        style={styles.scrim}
        contentContainerStyle={styles.centre}
      >
        <View style={[styles.card, { maxWidth: CARD_WIDTH * fontScale }]}>
          <Text role="heading" style={styles.title}>
            {dialog.title}
          </Text>
          {dialog.message && (
            <Text style={styles.message}>{dialog.message}</Text>
          )}
          {dialog.actions.map(({ label, danger, run }) => (
            <Button
              key={label}
              label={label}
              kind={danger ? "danger" : "plain"}
              onPress={() => {
                closeDialog();
                run();
              }}
            />
          ))}
          <Button label={dialog.dismiss} onPress={closeDialog} />
        </View>
      </ScrollView>
      <DoubleTapGuard inDialog />
    </Modal>
  );
}
