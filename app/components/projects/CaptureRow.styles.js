import { StyleSheet } from "react-native";
import { colors, layout, radius, space, TOUCH, type } from "../../theme";

export default StyleSheet.create({
  // The actions stand beside the summary where there is room, and else below it.
  row: {
    ...layout.panel,
    ...layout.row,
    flexWrap: "wrap",
    gap: space.s,
    padding: space.s,
  },
  summary: { ...layout.row, flexGrow: 100, maxWidth: "100%", gap: space.m },
  thumbnail: { width: 80, height: 80, borderRadius: radius.thumbnail },
  words: { flexShrink: 1, gap: 2 },
  heading: { ...layout.row, flexWrap: "wrap", columnGap: space.s },
  take: type.strong,
  best: {
    ...type.small,
    color: colors.accent,
    backgroundColor: colors.accentWash,
    borderRadius: radius.row,
    overflow: "hidden",
    paddingHorizontal: space.s,
    paddingVertical: 2,
  },
  facts: { ...type.caption, fontVariant: ["tabular-nums"] },
  fit: { ...type.caption, maxWidth: 240 },
  missing: type.warning,
  actions: {
    ...layout.row,
    flexGrow: 1,
    flexWrap: "wrap",
    maxWidth: "100%",
  },
  icons: { ...layout.row, marginLeft: "auto" },
  open: {
    minWidth: 112,
    minHeight: TOUCH,
    paddingHorizontal: space.m,
  },
});

export const compact = StyleSheet.create({
  row: {
    flexWrap: "nowrap",
    gap: 0,
    paddingRight: 0,
    paddingVertical: space.xs,
  },
  summary: { flex: 1, gap: space.s },
  thumbnail: { width: 64, height: 64 },
  icons: { flexWrap: "wrap", width: 2 * TOUCH },
});
