import { StyleSheet } from "react-native";
import { colors, layout, radius } from "../../theme";

export default StyleSheet.create({
  row: layout.row,
  well: {
    ...layout.fill,
    borderRadius: radius.row,
    backgroundColor: colors.raised,
  },
  slot: { flexGrow: 1 },
});
