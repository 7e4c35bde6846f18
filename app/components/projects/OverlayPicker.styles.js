import { StyleSheet } from "react-native";
import { colors, layout, radius, space, type } from "../../theme";

export default StyleSheet.create({
  stage: {
    ...layout.centred,
    gap: space.s,
    height: 160,
    overflow: "hidden",
    borderRadius: radius.thumbnail,
    backgroundColor: colors.row,
  },
  picture: layout.fill,
  hint: { ...type.secondary, textAlign: "center" },
  sources: { ...layout.row, gap: space.m },
  source: { flex: 1 },
});
