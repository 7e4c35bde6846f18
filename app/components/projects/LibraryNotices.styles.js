import { StyleSheet } from "react-native";
import { colors, layout, radius, space, type } from "../../theme";

export default StyleSheet.create({
  notice: {
    ...layout.row,
    marginHorizontal: space.l,
    marginTop: space.xs,
    borderRadius: radius.row,
    backgroundColor: colors.accentWash,
  },
  text: { ...type.caption, flex: 1, color: colors.accent, padding: space.m },
});
