import { StyleSheet } from "react-native";
import { colors, layout, space, type } from "../../theme";

export default StyleSheet.create({
  list: {
    ...layout.row,
    flex: 1,
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: space.m,
    rowGap: space.xs,
  },
  word: {
    ...type.small,
    maxWidth: "100%",
    lineHeight: 14,
    letterSpacing: -0.2,
    textAlign: "center",
    color: colors.accent,
  },
});
