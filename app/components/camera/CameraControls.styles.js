import { StyleSheet } from "react-native";
import { layout, TOUCH } from "../../theme";

export default StyleSheet.create({
  panel: { flex: 1, maxHeight: 460, justifyContent: "space-evenly" },
  pair: layout.row,
  share: { flex: 1 },
  guide: { width: TOUCH + 4 },
  aside: { width: "38%", minWidth: 128 },
});
