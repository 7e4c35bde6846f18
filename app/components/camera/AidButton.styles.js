import { StyleSheet } from "react-native";
import { colors, layout, radius, TOUCH, type } from "../../theme";

export default StyleSheet.create({
  mainSlot: { flex: 1 },
  target: { justifyContent: "center" },
  stack: layout.centred,
  icon: { ...layout.centred, height: 21 },
  tile: { height: TOUCH, borderRadius: radius.row },
  pill: {
    ...layout.row,
    justifyContent: "center",
    gap: 6,
    height: 40,
    borderRadius: radius.pill,
  },
  main: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  word: type.strong,
  caption: { ...type.small, lineHeight: 14, letterSpacing: -0.2 },
  quiet: { color: colors.secondary },
  activeText: { color: colors.accent },
});
