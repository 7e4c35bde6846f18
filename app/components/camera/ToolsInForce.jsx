import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import ControlText from "./ControlText";
import styles from "./ToolsInForce.styles";
import { toolsInForce } from "./toolWords";

/** Says what the closed tools still do, so that it is no surprise. */
export default function ToolsInForce({ session, zoomInfo }) {
  const words = useStore(
    session,
    useShallow((state) => toolsInForce(state, zoomInfo)),
  );
  if (words.length === 0) return null;
  return (
    <View testID="tools-in-force" style={styles.list}>
      {words.map((word) => (
        <ControlText
          key={word}
          numberOfLines={2}
          allowFontScaling={false}
          style={styles.word}
        >
          {word}
        </ControlText>
      ))}
    </View>
  );
}
