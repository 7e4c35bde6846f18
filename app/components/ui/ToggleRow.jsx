import { Text, View } from "react-native";
import { withHaptic } from "../../services/haptics";
import Touchable from "./Touchable";
import styles from "./ToggleRow.styles";

export default function ToggleRow({ label, detail, on, onChange }) {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={detail}
      aria-checked={on}
      style={styles.row}
      onPress={withHaptic(() => onChange(!on))}
    >
      <View style={styles.words}>
        <Text style={styles.label}>{label}</Text>
        <Text style={styles.detail}>{detail}</Text>
      </View>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}
