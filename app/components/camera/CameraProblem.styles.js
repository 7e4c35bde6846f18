import { StyleSheet } from "react-native";
import { colors, layout, radius } from "../../theme";

export default StyleSheet.create({
  cover: {
    ...layout.fill,
    borderRadius: radius.row,
    backgroundColor: colors.raised,
  },
  content: { flexGrow: 1 },
});
