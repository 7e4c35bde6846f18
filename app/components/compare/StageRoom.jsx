import { ActivityIndicator, View } from "react-native";
import usePicture from "../../hooks/usePicture";
import { colors } from "../../theme";
import { describeError } from "../../utils/errors";
import EmptyState from "../ui/EmptyState";
import styles from "./StageRoom.styles";

/** Loads the pair's pictures once for every stage, and calls `children(pictures)`. */
export default function StageRoom({ pair, onLayout, children }) {
  const then = usePicture(pair.then.file);
  const now = usePicture(pair.now.file);
  const pictures = { then: then.picture, now: now.picture };
  const error = then.error ?? now.error;
  const isLoaded = pictures.then && pictures.now;
  return (
    <View testID="compare-room" style={styles.room} onLayout={onLayout}>
      {error && (
        <EmptyState
          title={`${then.error ? "The old photo" : "The shot"} could not be loaded`}
          text={describeError(error)}
        />
      )}
      {!error && !isLoaded && (
        <ActivityIndicator
          color={colors.accent}
          aria-label="Loading the pictures"
        />
      )}
      {isLoaded && children(pictures)}
    </View>
  );
}
