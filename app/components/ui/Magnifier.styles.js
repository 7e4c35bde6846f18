import { StyleSheet } from "react-native";
import { colors, layout, radius } from "../../theme";

export const SIDE = 112;

export default StyleSheet.create({
  glass: {
    position: "absolute",
    left: 0,
    width: SIDE,
    height: SIDE,
    borderRadius: radius.thumbnail,
    overflow: "hidden",
    backgroundColor: colors.ground,
    pointerEvents: "none",
  },
  rim: {
    ...layout.fill,
    ...layout.centred,
    borderRadius: radius.thumbnail,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  sight: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
});
