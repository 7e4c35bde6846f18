import { Text, View } from "react-native";
import { withHaptic } from "../../services/haptics";
import { TIGHT_TEXT_GROWTH } from "../../theme";
import styles from "./Pills.styles";
import Touchable from "./Touchable";

/** One of several `choices`, each `{ value, label, testID }`. It `wraps` where its room can grow with the text. */
export default function Pills({ label, choices, value, onChange, wraps }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, wraps && styles.wrapping]}
    >
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            testID={choice.testID}
            role="radio"
            label={choice.label}
            aria-checked={isChosen}
            style={styles.target}
            onPress={withHaptic(() => onChange(choice.value))}
          >
            <View style={[styles.pill, isChosen && styles.chosen]}>
              <Text
                style={[styles.text, isChosen && styles.chosenText]}
                numberOfLines={1}
                maxFontSizeMultiplier={wraps ? undefined : TIGHT_TEXT_GROWTH}
              >
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
