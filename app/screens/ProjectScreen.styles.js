import { StyleSheet } from "react-native";
import { footer, layout, space } from "../theme";

export default StyleSheet.create({
  body: { flex: 1 },
  captures: { minWidth: 320 },
  wide: { flexDirection: "row" },
  list: { ...layout.column, flexGrow: 1, paddingVertical: space.s },
  footer,
});
