import { savePins } from "../../stores/library/matching";
import { withErrorDialog } from "../../stores/messages";
import { pinnedOf } from "../../utils/compare/registration";
import Button from "../ui/Button";
import styles from "./AdjustControls.styles";
import Caption from "./Caption";
import { View } from "react-native";

// One for each number of pins.
const HINTS = [
  "Drag a spot of your shot onto its place in the old photo.",
  "A second pin, far from the first, scales and turns.",
  "A third pin stretches, and a fourth gives perspective.",
  "A fourth pin gives perspective.",
  "Four pins are the most. Drag one to move it.",
];

export default function AdjustControls({ capture, onDone }) {
  const { pins } = pinnedOf(capture);
  const removeChosen = () =>
    withErrorDialog("The pin could not be removed", () =>
      savePins(capture, pins.slice(0, -1)),
    );
  return (
    <>
      <Caption>{HINTS[pins.length]}</Caption>
      <View style={styles.row}>
        <Button
          label="Remove pin"
          repeatable
          disabled={pins.length === 0}
          style={styles.button}
          onPress={removeChosen}
        />
        <Button
          label="Done"
          kind="primary"
          style={styles.button}
          onPress={onDone}
        />
      </View>
    </>
  );
}
