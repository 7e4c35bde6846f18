import { StyleSheet } from "react-native";
import { footer, layout, space, type } from "../theme";

export default StyleSheet.create({
  body: { flex: 1 },
  wide: { flexDirection: "row" },
  below: { flexGrow: 0, maxHeight: "50%" },
  beside: { flexGrow: 0, width: 168 },
  controls: { ...footer, flexGrow: 1, justifyContent: "center", gap: space.s },
  hint: { ...type.caption, textAlign: "center" },
  row: { ...layout.row, flexWrap: "wrap", gap: space.s },
  button: { flexGrow: 1, paddingHorizontal: space.m },
});
