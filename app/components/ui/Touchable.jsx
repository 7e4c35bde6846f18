import { Pressable } from "react-native";
import styles from "./Touchable.styles";

/** The base of every control: thumb-sized, labelled, and dimmed when pressed or disabled. */
export default function Touchable({ label, style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
