import { StyleSheet } from "react-native";
import { colors, layout, radius, space, type } from "../../theme";

export default StyleSheet.create({
  row: { ...layout.row, justifyContent: "center", gap: space.xs },
  wrapping: { flexShrink: 1, flexWrap: "wrap", justifyContent: "flex-start" },
  target: { justifyContent: "center" },
  pill: {
    ...layout.centred,
    minWidth: 64,
    minHeight: 34,
    paddingVertical: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  text: { ...type.strong, fontSize: 14 },
  chosenText: { color: colors.accent },
});
