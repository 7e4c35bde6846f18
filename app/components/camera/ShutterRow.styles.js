import { StyleSheet } from "react-native";
import { layout } from "../../theme";

export default StyleSheet.create({
  row: layout.row,
  wing: { flex: 1, alignItems: "center" },
});
