import { View } from "react-native";
import { thumbnailOf } from "../../utils/library/projectRecord";
import Icon from "../ui/Icon";
import StoredImage from "../ui/StoredImage";
import styles from "./CaptureThumbnail.styles";

export default function CaptureThumbnail({ capture, style }) {
  return (
    <View style={[styles.box, style]}>
      <StoredImage file={thumbnailOf(capture)} style={styles.picture} />
      {capture.kind === "video" && (
        <View style={styles.play}>
          <Icon name="play" size={16} />
        </View>
      )}
    </View>
  );
}
