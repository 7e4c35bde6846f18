import { StyleSheet } from "react-native";
import { layout, TOUCH } from "../../theme";
import { CAMERA_CONTROLS } from "../../utils/geometry/layout";

export default StyleSheet.create({
  row: { ...layout.row, height: CAMERA_CONTROLS.tools, paddingHorizontal: 6 },
  end: { ...layout.row, width: 2 * TOUCH },
  middle: { ...layout.row, flex: 1, justifyContent: "space-evenly" },
  columns: {
    alignSelf: "center",
    justifyContent: "space-between",
    height: "100%",
    maxHeight: CAMERA_CONTROLS.tallest,
  },
  wrapping: { ...layout.row, flexWrap: "wrap" },
});
