import { StyleSheet } from "react-native";
import { layout, space, TOUCH } from "../../theme";

export default StyleSheet.create({
  row: {
    ...layout.row,
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: space.s,
  },
  adjust: {
    minHeight: TOUCH,
    borderWidth: 0,
    paddingHorizontal: space.xs,
    gap: space.xs,
  },
  share: { flexGrow: 1, marginTop: space.xs },
});
