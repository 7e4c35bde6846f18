import { StyleSheet } from "react-native";
import { colors, layout, space, TOUCH, type } from "../../theme";

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  bar: { ...layout.row, minHeight: 48, paddingHorizontal: space.xs },
  side: { width: TOUCH },
  title: { ...type.title, flex: 1, textAlign: "center" },
  notice: { ...type.caption, color: colors.accent },
});
