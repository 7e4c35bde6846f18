import { StyleSheet } from "react-native";
import { layout, space } from "../../theme";

export default StyleSheet.create({
  fitting: {
    ...layout.row,
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: space.s,
  },
  fits: layout.row,
});
