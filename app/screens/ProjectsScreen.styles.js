import { StyleSheet } from "react-native";
import { colors, footer, space, type } from "../theme";

export default StyleSheet.create({
  grid: { flexGrow: 1, padding: 10 },
  footer,
  warning: {
    ...type.caption,
    color: colors.accent,
    padding: space.s,
    textAlign: "center",
  },
});
