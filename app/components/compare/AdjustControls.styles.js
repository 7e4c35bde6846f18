import { StyleSheet } from "react-native";
import { colors, layout, space } from "../../theme";

export default StyleSheet.create({
  warning: { color: colors.accent },
  row: {
    ...layout.row,
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: space.l,
  },
});
