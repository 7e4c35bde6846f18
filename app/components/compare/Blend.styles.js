import { StyleSheet } from "react-native";
import { layout } from "../../theme";

export default StyleSheet.create({
  blend: { ...layout.fill, pointerEvents: "none" },
  half: { ...layout.fill, opacity: 0.5 },
});
