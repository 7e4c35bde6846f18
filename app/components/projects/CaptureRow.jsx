import { Text, View } from "react-native";
import useOpenCapture from "../../hooks/projects/useOpenCapture";
import { shareFile } from "../../services/sharing/share";
import { withErrorDialog, showDialog } from "../../stores/messages";
import { deleteCapture } from "../../stores/library/projects";
import { colors } from "../../theme";
import { captureFileName } from "../../utils/fileNames";
import { formatDuration, formatDateTime } from "../../utils/text";
import styles from "./CaptureRow.styles";
import CoverButton from "./CoverButton";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";
import CaptureThumbnail from "./CaptureThumbnail";

export default function CaptureRow({ project, capture }) {
  const open = useOpenCapture(capture);
  const { id, kind, fileUri, takenAt, width, height, durationMs, lat } =
    capture;
  const isPhoto = kind === "photo";
  const facts = [
    `${width} × ${height}`,
    !isPhoto && formatDuration(durationMs),
    lat !== null && "GPS",
  ];

  const share = () =>
    withErrorDialog(`The ${kind} could not be shared`, () =>
      shareFile(fileUri, captureFileName(project.name, capture)),
    );
  const askToDelete = () =>
    showDialog({
      title: `Delete this ${kind}?`,
      message: "It will be removed from this device. This cannot be undone.",
      actions: [
        {
          label: `Delete ${kind}`,
          danger: true,
          run: () =>
            withErrorDialog(`The ${kind} could not be deleted`, () =>
              deleteCapture(project.id, id),
            ),
        },
      ],
    });

  return (
    <View testID="capture-item" style={styles.row}>
      <Touchable
        label={`Open the ${kind} of ${formatDateTime(takenAt)}`}
        onPress={open}
      >
        <CaptureThumbnail capture={capture} style={styles.thumbnail} />
      </Touchable>
      <View style={styles.body}>
        <Text style={styles.moment}>{formatDateTime(takenAt)}</Text>
        <Text style={styles.facts}>{facts.filter(Boolean).join(" · ")}</Text>
        <View style={styles.actions}>
          {isPhoto ? (
            <IconButton
              testID="capture-compare"
              icon="git-compare-outline"
              size={22}
              label="Compare"
              onPress={open}
            />
          ) : (
            <IconButton
              icon="play-outline"
              size={22}
              label="Play"
              onPress={open}
            />
          )}
          <IconButton
            testID="capture-share"
            icon="share-outline"
            size={22}
            label="Share"
            onPress={share}
          />
          <CoverButton project={project} captureId={id} />
          <IconButton
            icon="trash-outline"
            size={22}
            color={colors.danger}
            label="Delete"
            onPress={askToDelete}
          />
        </View>
      </View>
    </View>
  );
}
