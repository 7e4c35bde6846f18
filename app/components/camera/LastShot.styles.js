import { StyleSheet } from "react-native";
import { colors, layout, radius, space, TOUCH, type } from "../../theme";

export default StyleSheet.create({
  thumbnail: { width: TOUCH, height: TOUCH, borderRadius: radius.row },
  toast: {
    overflow: "hidden",
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
  abreast: { ...layout.row, gap: 6, paddingLeft: 3, paddingRight: space.s },
  stacked: { width: 57, height: 56, gap: 1 },
  centred: layout.centred,
  strip: { width: "100%", height: 24, borderRadius: 0 },
  small: { width: 36, height: 36, borderRadius: 9 },
  saved: type.small,
  action: { ...type.small, color: colors.accent },
});
