import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import useOwnFingerPress from "../../hooks/camera/useOwnFingerPress";
import { keepPresses } from "../../services/pointer";
import Touchable from "../ui/Touchable";
import touchableStyles from "../ui/Touchable.styles";

/**
 * A Touchable, or a control built on one (`as`), that works while other fingers are down.
 * A gesture takes fingers and the mouse, which leaves it the keyboard and screen readers.
 */
export default function CameraButton({
  as: Control = Touchable,
  slotStyle,
  ...props
}) {
  const button = { repeatable: true, ...props };
  const { gesture, isPressed, onLayout } = useOwnFingerPress(button);
  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={keepPresses}
        collapsable={false}
        style={[slotStyle, isPressed && touchableStyles.pressed]}
        onLayout={onLayout}
        onStartShouldSetResponderCapture={() => true}
      >
        <Control
          onAccessibilityTap={() => button.disabled || button.onPress()}
          {...button}
        />
      </View>
    </GestureDetector>
  );
}
