import { ActivityIndicator, Text, View } from "react-native";
import { colors, TIGHT_TEXT_GROWTH } from "../../theme";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import styles from "./ExportChoice.styles";

/** One picture that can be exported: its `title`, and a `note` on what comes out. */
export default function ExportChoice({ title, note, isBusy, ...props }) {
  return (
    <Touchable
      label={
        isBusy
          ? "Preparing the picture"
          : `Export ${title.toLowerCase()}, ${note}`
      }
      aria-busy={isBusy}
      style={styles.choice}
      {...props}
    >
      <View style={styles.sign}>
        {isBusy ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon name="share-outline" size={18} color={colors.accent} />
        )}
      </View>
      <Text maxFontSizeMultiplier={TIGHT_TEXT_GROWTH} style={styles.title}>
        {title}
      </Text>
      <Text maxFontSizeMultiplier={TIGHT_TEXT_GROWTH} style={styles.note}>
        {note}
      </Text>
    </Touchable>
  );
}
