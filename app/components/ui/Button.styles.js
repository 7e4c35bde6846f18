import { StyleSheet } from "react-native";
import { colors, layout, radius, space, type } from "../../theme";

export default StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: "center",
    gap: space.s,
    maxWidth: "100%",
    minHeight: 48,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  text: { ...type.strong, flexShrink: 1, textAlign: "center" },
  hidden: { opacity: 0 },
  spinner: layout.fill,
  plainText: { color: colors.text },
  primaryText: { color: colors.ground },
  dangerText: { color: colors.danger },
});
