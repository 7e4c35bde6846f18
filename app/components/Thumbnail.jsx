import { View } from "react-native";
import { thumbnailOf } from "../utils/records";
import Icon from "./Icon";
import StoredImage from "./StoredImage";
import styles from "./Thumbnail.styles";

export default function Thumbnail({ capture, style }) {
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
