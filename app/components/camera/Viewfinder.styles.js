import { StyleSheet } from "react-native";
import { colors, layout, radius } from "../../theme";

export default StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderRadius: radius.row,
    backgroundColor: colors.raised,
  },
  layer: { ...layout.fill, pointerEvents: "none" },
  flash: { backgroundColor: colors.ground },
});
