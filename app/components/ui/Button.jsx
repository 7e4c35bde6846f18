import { ActivityIndicator, Text } from "react-native";
import styles from "./Button.styles";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `kind` is "plain", "primary" or "danger". A `busy` button keeps its size. */
export default function Button({
  label,
  icon,
  kind = "plain",
  busy = false,
  style,
  ...props
}) {
  const text = styles[`${kind}Text`];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      style={[styles.button, kind === "primary" && styles.primary, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={text.color} />}
      <Text style={[styles.text, text, busy && styles.hidden]}>{label}</Text>
      {busy && <ActivityIndicator color={text.color} style={styles.spinner} />}
    </Touchable>
  );
}
