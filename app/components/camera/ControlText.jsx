import { Text } from "react-native";
import { TIGHT_TEXT_GROWTH } from "../../theme";

/** Text in the Camera's fixed room, which grows only a little with the system's text size. */
export default function ControlText(props) {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={TIGHT_TEXT_GROWTH}
      {...props}
    />
  );
}
