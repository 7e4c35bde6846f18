import { Modal } from "react-native";
import { closeDialog, useMessages } from "../../stores/messages";
import Dialog from "./Dialog";

const ORIENTATIONS = ["portrait", "landscape"];

/** Shows the oldest dialog. `Alert` would do nothing in the browser. */
export default function DialogHost() {
  const dialog = useMessages((messages) => messages.dialogs[0]);
  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={closeDialog}
    >
      <Dialog key={`${dialog.title} ${dialog.message}`} {...dialog} />
    </Modal>
  );
}
