import { StyleSheet } from "react-native";
import { layout } from "../../theme";
import { CAMERA_CONTROLS } from "../../utils/geometry/layout";

export default StyleSheet.create({
  row: {
    ...layout.row,
    justifyContent: "space-around",
    height: CAMERA_CONTROLS.tools,
  },
  column: { justifyContent: "space-around", width: CAMERA_CONTROLS.tools },
});
