import { View } from "react-native";

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const KEY_STEPS = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -100,
  End: 100,
};

/** Makes its children one percentage control for screen readers and the keyboard. */
export default function AccessibleSlider({
  label,
  percent,
  spokenStep,
  onStep,
  children,
  ...props
}) {
  function onKeyDown(event) {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    onStep(KEY_STEPS[event.key]);
  }
  return (
    <View
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={`${percent}%`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(
          nativeEvent.actionName === "increment" ? spokenStep : -spokenStep,
        )
      }
      onKeyDown={onKeyDown}
      {...props}
    >
      {children}
    </View>
  );
}
