import { StyleSheet } from "react-native";
import { layout } from "../../theme";

export default StyleSheet.create({
  layer: { ...layout.fill, pointerEvents: "none" },
});
