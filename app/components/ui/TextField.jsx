import { Text, TextInput, View } from "react-native";
import { colors } from "../../theme";
import styles from "./TextField.styles";

export default function TextField({ label, invalid, onLayout, ...props }) {
  return (
    <View style={styles.box} onLayout={onLayout}>
      <Text style={styles.label}>{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        keyboardAppearance="dark"
        disableFullscreenUI
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        style={[
          styles.input,
          props.multiline && styles.tall,
          invalid && styles.invalid,
        ]}
        {...props}
      />
    </View>
  );
}
