import { StyleSheet } from "react-native";
import { colors, layout, radius, space, TOUCH, type } from "../../theme";

export default StyleSheet.create({
  thumbnail: { width: TOUCH, height: TOUCH, borderRadius: radius.row },
  toast: {
    ...layout.row,
    gap: 6,
    paddingLeft: 3,
    paddingRight: space.s,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
  small: { width: 36, height: 36, borderRadius: 9 },
  saved: type.small,
  action: { ...type.small, color: colors.accent },
});
