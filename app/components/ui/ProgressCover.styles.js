import { StyleSheet } from "react-native";
import { colors, layout, radius } from "../../theme";

export default StyleSheet.create({
  cover: { ...layout.fill, zIndex: 2 },
  card: { maxWidth: 360 },
  track: {
    height: 6,
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  bar: { height: "100%", backgroundColor: colors.accent },
  number: { fontVariant: ["tabular-nums"] },
});
