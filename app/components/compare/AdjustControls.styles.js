import { StyleSheet } from "react-native";
import { layout, space } from "../../theme";

export default StyleSheet.create({
  row: { ...layout.row, flexWrap: "wrap", gap: space.s },
  button: { flexGrow: 1 },
});
