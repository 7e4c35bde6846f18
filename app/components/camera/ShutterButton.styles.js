import { StyleSheet } from "react-native";
import { colors, layout } from "../../theme";

export default StyleSheet.create({
  shutter: {
    ...layout.centred,
    width: 66,
    height: 66,
    borderRadius: 25,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.ground,
    boxShadow: `0 0 14px ${colors.accent}b3`,
  },
  small: { width: 58, height: 58, borderRadius: 22 },
  dot: {
    width: 30,
    height: 30,
    borderRadius: 15,
    backgroundColor: colors.danger,
  },
  stop: { width: 24, height: 24, borderRadius: 5 },
});
