import { StyleSheet } from "react-native";
import { layout } from "../../theme";
import { CAMERA_CONTROLS } from "../../utils/geometry/layout";

export default StyleSheet.create({
  panel: {
    flex: 1,
    maxHeight: CAMERA_CONTROLS.tallest,
    justifyContent: "space-evenly",
  },
  status: { flex: 1, justifyContent: "center" },
  pair: layout.row,
  share: { flex: 1 },
  aside: { width: "38%", minWidth: 128 },
});
