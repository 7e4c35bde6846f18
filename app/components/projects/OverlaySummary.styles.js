import { StyleSheet } from "react-native";
import { colors, layout, radius, space, type } from "../../theme";

export default StyleSheet.create({
  box: { gap: space.m },
  picture: {
    height: 200,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.row,
  },
  actions: { ...layout.row, flexWrap: "wrap", justifyContent: "space-between" },
  note: type.secondary,
});
