import { useRecords } from "../../stores/library/records";
import { showDialog } from "../../stores/messages";
import IconButton from "../ui/IconButton";
import CameraButton from "./CameraButton";

/** Opens the project's note, if it has one. */
export default function NoteButton({ session, projectId }) {
  const project = useRecords(({ records }) => records[projectId]?.project);
  if (!project?.note) return null;
  return (
    <CameraButton
      as={IconButton}
      session={session}
      testID="show-note"
      icon="document-text-outline"
      label="Show the note"
      size={22}
      repeatable={false}
      onPress={() => showDialog({ title: project.name, message: project.note })}
    />
  );
}
