import { useRecords } from "../../stores/library/records";
import { showDialog } from "../../stores/messages";
import AidButton from "./AidButton";

/** Opens the project's note, if it has one. */
export default function NoteButton({ projectId, ...props }) {
  const project = useRecords(({ records }) => records[projectId]?.project);
  if (!project?.note) return null;
  return (
    <AidButton
      {...props}
      testID="show-note"
      icon="document-text-outline"
      label="Show the note"
      word="Note"
      repeatable={false}
      onPress={() => showDialog({ title: project.name, message: project.note })}
    />
  );
}
