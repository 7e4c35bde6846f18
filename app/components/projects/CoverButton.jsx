import { withErrorDialog } from "../../stores/messages";
import { setCover } from "../../stores/library/projects";
import { colors } from "../../theme";
import IconButton from "../ui/IconButton";

/** A null `captureId` stands for the overlay. */
export default function CoverButton({ project, captureId }) {
  const isCover = project.coverCaptureId === captureId;
  return (
    <IconButton
      icon={isCover ? "star" : "star-outline"}
      size={22}
      color={isCover ? colors.accent : colors.text}
      label={isCover ? "Current cover" : "Set cover"}
      onPress={() =>
        withErrorDialog("The cover could not be set", () =>
          setCover(project.id, captureId),
        )
      }
    />
  );
}
