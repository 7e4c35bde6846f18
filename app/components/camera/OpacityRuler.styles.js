import { StyleSheet } from "react-native";
import { layout, TOUCH } from "../../theme";

export default StyleSheet.create({
  ruler: { height: TOUCH, justifyContent: "center", touchAction: "none" },
  ticks: { ...layout.fill, pointerEvents: "none" },
  room: { overflow: "hidden" },
  slider: { height: TOUCH },
});
