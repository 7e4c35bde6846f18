import { Text, View } from "react-native";
import { felt } from "../../services/haptics";
import Tappable from "./Touchable";
import styles from "./ToggleRow.styles";

export default function ToggleRow({ label, detail, on, onChange }) {
  return (
    <Tappable
      role="switch"
      label={label}
      accessibilityHint={detail}
      aria-checked={on}
      style={styles.row}
      onPress={felt(() => onChange(!on))}
    >
      <View style={styles.words}>
        <Text style={styles.label}>{label}</Text>
        <Text style={styles.detail}>{detail}</Text>
      </View>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}
