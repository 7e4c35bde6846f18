import { StyleSheet } from "react-native";
import { layout, space } from "../../theme";

export default StyleSheet.create({
  choices: { flexDirection: "row", gap: space.xs, marginBottom: space.s },
  row: { ...layout.row, flexWrap: "wrap", gap: space.s },
  export: { flexGrow: 1, minWidth: 92 },
});
