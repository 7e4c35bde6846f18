import { StyleSheet } from "react-native";
import { colors, TOUCH, type } from "../../theme";

export default StyleSheet.create({
  slot: { height: TOUCH, justifyContent: "center" },
  text: {
    ...type.caption,
    lineHeight: 14,
    textAlign: "center",
    userSelect: "none",
  },
  alert: { color: colors.accent },
});
