import { Text, View } from "react-native";
import useOpenCapture from "../../hooks/projects/useOpenCapture";
import useExclusiveTask from "../../hooks/useExclusiveTask";
import useIsFileMissing from "../../hooks/useIsFileMissing";
import { shareFile } from "../../services/sharing/share";
import { withErrorDialog } from "../../stores/messages";
import { askToDeleteCapture } from "../../stores/library/deleteQuestion";
import { colors } from "../../theme";
import { measuredFit } from "../../utils/compare/registration";
import { captureFileName } from "../../utils/fileNames";
import { formatDuration, formatDateTime } from "../../utils/text";
import styles, { compact } from "./CaptureRow.styles";
import CoverButton from "./CoverButton";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";
import { shotVerdict } from "../verdict/verdictWords";
import CaptureRowFit from "./CaptureRowFit";
import CaptureThumbnail from "./CaptureThumbnail";

const BEST = "Best fit";
const OPEN_BUTTONS = {
  photo: { testID: "capture-compare", label: "Compare" },
  video: { label: "Play" },
};
const OPEN_ICONS = { photo: "images-outline", video: "play-outline" };

/** A recovered video may lack its size and length. */
const factsOf = ({ width, height, durationMs, lat }) =>
  [
    width !== null && `${width} × ${height}`,
    durationMs !== null && formatDuration(durationMs),
    lat !== null && "GPS",
  ]
    .filter(Boolean)
    .join(" · ");

/** A compact row has its actions in a square beside the words, for a low and narrow list. */
export default function CaptureRow({ project, capture, isBest, isCompact }) {
  const { id, take, kind, fileUri } = capture;
  const open = useOpenCapture(capture);
  const isMissing = useIsFileMissing(fileUri);
  const [sharing, startSharing] = useExclusiveTask();
  const moment = formatDateTime(capture.takenAt);
  const fit = !isMissing && measuredFit(capture.registration);
  const verdict = fit ? shotVerdict(fit) : null;
  const isMarked = isBest && !isMissing;
  const name = `Take ${take}, ${isMissing ? "missing " : ""}${kind} of ${moment}`;

  const share = () =>
    startSharing("share", () =>
      withErrorDialog(`The ${kind} could not be shared`, () =>
        shareFile(fileUri, captureFileName(project.name, capture), capture),
      ),
    );
  const askToDelete = () => askToDeleteCapture(capture, isMissing);

  return (
    <View testID="capture-item" style={[styles.row, isCompact && compact.row]}>
      <Touchable
        label={[name, isMarked && BEST, verdict?.words]
          .filter(Boolean)
          .join(". ")}
        style={[styles.summary, isCompact && compact.summary]}
        onPress={isMissing ? askToDelete : open}
      >
        <CaptureThumbnail
          capture={capture}
          style={[styles.thumbnail, isCompact && compact.thumbnail]}
        />
        <View style={styles.words}>
          <View style={styles.heading}>
            <Text style={styles.take}>Take {take}</Text>
            {isMarked && (
              <Text testID="best-take" style={styles.best}>
                {BEST}
              </Text>
            )}
          </View>
          <Text style={styles.facts}>{moment}</Text>
          {isMissing ? (
            <Text style={styles.missing}>File missing</Text>
          ) : (
            <>
              <Text style={styles.facts}>{factsOf(capture)}</Text>
              <CaptureRowFit capture={capture} verdict={verdict} />
            </>
          )}
        </View>
      </Touchable>
      <View style={isCompact ? null : styles.actions}>
        {!isMissing && !isCompact && (
          <Button {...OPEN_BUTTONS[kind]} style={styles.open} onPress={open} />
        )}
        <View style={[styles.icons, isCompact && compact.icons]}>
          {!isMissing && isCompact && (
            <IconButton
              {...OPEN_BUTTONS[kind]}
              icon={OPEN_ICONS[kind]}
              size={22}
              onPress={open}
            />
          )}
          {!isMissing && (
            <>
              <IconButton
                testID="capture-share"
                icon="share-outline"
                size={22}
                label="Share"
                disabled={sharing !== null}
                onPress={share}
              />
              <CoverButton project={project} captureId={id} />
            </>
          )}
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
