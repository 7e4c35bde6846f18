import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import useSecondFingerPress from "../../hooks/camera/useSecondFingerPress";
import Touchable from "../ui/Touchable";
import touchableStyles from "../ui/Touchable.styles";

/** A Touchable, or a control built on one (`as`), that also works while a finger holds the overlay. */
export default function CameraButton({
  as: Control = Touchable,
  session,
  slotStyle,
  ...props
}) {
  const button = { repeatable: true, ...props };
  const { gesture, isPressed } = useSecondFingerPress(session, button);
  return (
    <GestureDetector gesture={gesture}>
      <View
        style={[slotStyle, isPressed && touchableStyles.pressed]}
        // iOS would give that finger to the control too, and press it twice.
        onStartShouldSetResponderCapture={() => session.getState().isTouched}
      >
        <Control {...button} />
      </View>
    </GestureDetector>
  );
}
