import { Text } from "react-native";
import { TIGHT_TEXT_GROWTH } from "../../theme";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import styles from "./QuietButton.styles";

/** A word with no outline, for what is needed now and then. With `isChosen` true or false it is one of a choice. */
export default function QuietButton({ icon, label, isChosen, ...props }) {
  const choice =
    isChosen === undefined ? null : { role: "radio", "aria-checked": isChosen };
  return (
    <Touchable label={label} style={styles.button} {...choice} {...props}>
      {icon && <Icon name={icon} size={18} />}
      <Text
        maxFontSizeMultiplier={TIGHT_TEXT_GROWTH}
        style={[
          styles.text,
          choice && (isChosen ? styles.chosen : styles.other),
        ]}
      >
        {label}
      </Text>
    </Touchable>
  );
}
