import { ActivityIndicator, View } from "react-native";
import usePicture from "../../hooks/usePicture";
import useLayoutSize from "../../hooks/ui/useLayoutSize";
import { colors } from "../../theme";
import { describeError } from "../../utils/errors";
import EmptyState from "../ui/EmptyState";
import styles from "./TrimRoom.styles";
import TrimStage from "./TrimStage";

/** Loads the old photo, and gives it all the room that the controls leave. */
export default function TrimRoom(props) {
  const [room, onLayout] = useLayoutSize();
  const { picture, error } = usePicture(props.photo.file);
  return (
    <View testID="trim-room" style={styles.room} onLayout={onLayout}>
      {error && (
        <EmptyState
          title="The old photo could not be loaded"
          text={describeError(error)}
        />
      )}
      {!error && !picture && (
        <ActivityIndicator
          color={colors.accent}
          aria-label="Loading the old photo"
        />
      )}
      {room && picture && (
        <TrimStage picture={picture} room={room} {...props} />
      )}
    </View>
  );
}
