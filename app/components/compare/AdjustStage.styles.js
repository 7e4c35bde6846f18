import { StyleSheet } from "react-native";
import { layout } from "../../theme";

export default StyleSheet.create({
  pins: { ...layout.fill, overflow: "hidden", pointerEvents: "none" },
});
