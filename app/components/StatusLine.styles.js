import { StyleSheet } from "react-native";
import { colors, TOUCH, type } from "../theme";

export default StyleSheet.create({
  slot: { height: TOUCH, justifyContent: "center" },
  text: {
    ...type.caption,
    fontSize: 12,
    lineHeight: 13,
    textAlign: "center",
    userSelect: "none",
  },
  alert: { color: colors.accent },
  timer: {
    ...type.number,
    fontSize: 15,
    color: colors.danger,
    textAlign: "center",
  },
});
