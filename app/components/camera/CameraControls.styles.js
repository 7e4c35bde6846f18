import { StyleSheet } from "react-native";
import { layout, space, TOUCH } from "../../theme";
import { CAMERA_CONTROLS } from "../../utils/geometry/layout";

export default StyleSheet.create({
  below: {
    flex: 1,
    width: "100%",
    maxWidth: 520,
    minHeight: CAMERA_CONTROLS.below,
    alignSelf: "center",
    justifyContent: "space-evenly",
    paddingHorizontal: space.xs,
  },
  beside: {
    flex: 1,
    maxWidth: 340,
    maxHeight: 460,
    height: "100%",
    alignSelf: "center",
    justifyContent: "space-evenly",
    paddingHorizontal: 5,
  },
  toastSlot: { ...layout.centred, height: TOUCH },
  row: { ...layout.row, justifyContent: "space-between" },
  shutterRow: { ...layout.row, height: 72 },
  wing: { flex: 1, alignItems: "center" },
});
