import { StyleSheet } from "react-native";
import { colors, space, type } from "../../theme";

export default StyleSheet.create({
  switch: { width: 58, height: 58 },
  corner: { position: "absolute", top: -10, right: 0 },
  badge: {
    paddingHorizontal: 2,
    borderRadius: space.xs,
    backgroundColor: colors.secondary,
  },
  pro: { ...type.small, letterSpacing: -0.3, color: colors.ground },
});
