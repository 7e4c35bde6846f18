import { StyleSheet } from "react-native";
import { colors, layout, radius, space, type } from "../../theme";

export default StyleSheet.create({
  box: { gap: space.m },
  picture: {
    height: 200,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.row,
  },
  actions: { ...layout.row, flexWrap: "wrap", gap: space.xs },
  rest: { ...layout.row, flexGrow: 1, maxWidth: "100%" },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.m },
  missing: type.warning,
  note: type.secondary,
});
