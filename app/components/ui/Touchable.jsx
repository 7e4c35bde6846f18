import { Pressable } from "react-native";
import useGuardedPress from "../../hooks/ui/useGuardedPress";
import styles from "./Touchable.styles";

const TOGGLES = ["switch", "radio"];

/**
 * The base of every control: thumb-sized, labelled, and dimmed when pressed or
 * disabled. A double tap counts once, unless it is `repeatable`, as toggles are.
 */
export default function Touchable({
  label,
  role = "button",
  repeatable,
  style,
  disabled,
  onPress,
  onLongPress,
  ...props
}) {
  const handlers = useGuardedPress({
    onPress,
    onLongPress,
    repeatable: repeatable ?? TOGGLES.includes(role),
  });
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...handlers}
      {...props}
    />
  );
}
