import { StyleSheet } from "react-native";
import { colors, layout, space, type } from "../../theme";

export default StyleSheet.create({
  switch: { ...layout.centred, width: 52, height: 56, gap: 2 },
  word: { ...type.strong, fontSize: 13, color: colors.secondary },
  chosen: { color: colors.accent },
  badge: {
    fontSize: 11,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    overflow: "hidden",
    color: colors.ground,
    backgroundColor: colors.text,
  },
});
