import { StyleSheet } from "react-native";
import { colors, layout, radius, space, type } from "../../theme";

export default StyleSheet.create({
  box: { gap: space.m },
  picture: {
    borderRadius: radius.thumbnail,
    backgroundColor: colors.row,
  },
  column: { flexGrow: 1, gap: space.s },
  fixed: { height: 200 },
  filling: { flexGrow: 1, minHeight: 64 },
  actions: { ...layout.row, flexWrap: "wrap", gap: space.xs },
  rest: { ...layout.row, flexGrow: 1, maxWidth: "100%" },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.m },
  missing: type.warning,
  note: type.secondary,
});
