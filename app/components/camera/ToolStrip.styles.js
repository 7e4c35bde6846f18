import { StyleSheet } from "react-native";
import { layout, type } from "../../theme";
import { CAMERA_CONTROLS } from "../../utils/geometry/layout";

export default StyleSheet.create({
  row: {
    ...layout.row,
    justifyContent: "space-around",
    height: CAMERA_CONTROLS.tools,
  },
  columns: { flexWrap: "wrap", alignSelf: "center", maxHeight: "100%" },
  reset: layout.centred,
  word: { ...type.strong, fontSize: 13 },
});
