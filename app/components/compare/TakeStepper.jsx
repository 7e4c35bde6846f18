import { Text, View } from "react-native";
import { TIGHT_TEXT_GROWTH } from "../../theme";
import IconButton from "../ui/IconButton";
import styles from "./TakeStepper.styles";

/** The number of the take that is shown, between the steps to its neighbours. */
export default function TakeStepper({ takes }) {
  const stepTo = (neighbour) => ({
    repeatable: true,
    disabled: !neighbour,
    onPress: () => takes.show(neighbour),
  });
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        size={22}
        label="Previous take"
        {...stepTo(takes.previous)}
      />
      <Text
        aria-live="polite"
        maxFontSizeMultiplier={TIGHT_TEXT_GROWTH}
        style={styles.number}
      >
        Take {takes.capture.take}
      </Text>
      <IconButton
        icon="chevron-forward"
        size={22}
        label="Next take"
        {...stepTo(takes.next)}
      />
    </View>
  );
}
