import { StyleSheet } from "react-native";
import { footer, layout, space } from "../theme";

export default StyleSheet.create({
  body: { flex: 1 },
  side: { width: "38%", minWidth: 220, maxWidth: 420 },
  wide: { flexDirection: "row" },
  list: { ...layout.column, flexGrow: 1, paddingVertical: space.s },
  footer,
});
