import { View } from "react-native";
import styles from "./AdjustControls.styles";
import Caption from "./Caption";
import QuietButton from "./QuietButton";

// One for each number of pins.
const HINTS = [
  "Drag a spot of your shot onto its place in the old photo. Any shade is cut off.",
  "A second pin, far from the first, scales and turns.",
  "A third pin stretches, and a fourth gives perspective.",
  "A fourth pin gives perspective.",
  "Four pins are the most. Drag one to move it.",
];
const LOSES_PIN = "A pin lies in the shade, which is cut off.";
const SET_ASIDE = "As shot is in use. These pins count once you move one.";

export default function AdjustControls({ capture, edits, kept }) {
  const count = edits.pins.length;
  const isSetAside = count > 0 && !capture.registration.inUse;
  const warning = isSetAside ? SET_ASIDE : kept.losesPin && LOSES_PIN;
  return (
    <>
      <Caption style={warning && styles.warning}>
        {warning || HINTS[count]}
      </Caption>
      <View style={styles.row}>
        <QuietButton
          icon="arrow-undo-outline"
          label="Undo"
          repeatable
          disabled={!edits.canUndo}
          onPress={edits.undo}
        />
        <QuietButton
          icon="close-circle-outline"
          label="Remove pin"
          repeatable
          disabled={count === 0}
          onPress={edits.removeChosen}
        />
      </View>
    </>
  );
}
