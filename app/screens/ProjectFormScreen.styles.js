import { StyleSheet } from "react-native";
import { colors, footer, layout, space, type } from "../theme";

export default StyleSheet.create({
  body: { flex: 1 },
  form: {
    ...layout.column,
    maxWidth: 860,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.xl,
    paddingVertical: space.s,
  },
  // Two columns where there is room.
  half: { flexGrow: 1, flexBasis: 250, gap: space.m },
  footer,
  error: { ...type.secondary, color: colors.danger },
});
