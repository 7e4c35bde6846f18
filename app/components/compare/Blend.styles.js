import { StyleSheet } from "react-native";
import { layout } from "../../theme";
import { PAPER } from "../../utils/compare/pair";

export default StyleSheet.create({
  blend: { ...layout.fill, backgroundColor: PAPER, pointerEvents: "none" },
  half: { ...layout.fill, opacity: 0.5 },
});
