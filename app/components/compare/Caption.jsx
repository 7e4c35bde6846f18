import { Text, View } from "react-native";
import styles from "./Caption.styles";

/** It has room for two lines, so that new words do not shift the picture. */
export default function Caption({ style, ...props }) {
  return (
    <View style={styles.box}>
      <Text aria-live="polite" style={[styles.text, style]} {...props} />
    </View>
  );
}
