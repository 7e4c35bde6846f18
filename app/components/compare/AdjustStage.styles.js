import { StyleSheet } from "react-native";
import { layout } from "../../theme";

export default StyleSheet.create({
  marks: { ...layout.fill, overflow: "hidden", pointerEvents: "none" },
});
