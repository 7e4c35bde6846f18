import { StyleSheet } from "react-native";
import { colors, layout, radius, space, type } from "../../theme";

export default StyleSheet.create({
  stage: {
    ...layout.centred,
    gap: space.s,
    minHeight: 160,
    padding: space.s,
    overflow: "hidden",
    borderRadius: radius.thumbnail,
    backgroundColor: colors.row,
  },
  picture: layout.fill,
  hint: { ...type.secondary, textAlign: "center" },
  sources: { ...layout.row, flexWrap: "wrap", gap: space.s },
  source: { flexGrow: 1, paddingHorizontal: space.m },
});
