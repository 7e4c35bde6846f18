import { StyleSheet } from "react-native";
import { layout, radius, space, type } from "../../theme";

export default StyleSheet.create({
  row: { ...layout.panel, ...layout.row, gap: space.xs, padding: space.s },
  thumbnail: { width: 88, height: 88, borderRadius: radius.thumbnail },
  body: { flex: 1 },
  moment: { ...type.strong, marginLeft: 10, marginTop: space.xs },
  facts: { ...type.caption, marginLeft: 10 },
  actions: { ...layout.row, justifyContent: "space-between", maxWidth: 260 },
});
