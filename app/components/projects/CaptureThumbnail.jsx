import { View } from "react-native";
import { previewsOf } from "../../utils/library/projectRecord";
import Icon from "../ui/Icon";
import FallbackImage from "./FallbackImage";
import styles from "./CaptureThumbnail.styles";

export default function CaptureThumbnail({ capture, style }) {
  return (
    <View style={[styles.box, style]}>
      <FallbackImage files={previewsOf(capture)} style={styles.picture} />
      {capture.kind === "video" && (
        <View style={styles.play}>
          <Icon name="play" size={16} />
        </View>
      )}
    </View>
  );
}
