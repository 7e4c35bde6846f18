import { StyleSheet } from "react-native";
import { layout } from "../../theme";
import { PAPER } from "../../utils/compare/pair";

export default StyleSheet.create({
  // Hidden under the screen, which is opaque and drawn after it.
  backstage: { ...layout.fill, overflow: "hidden", pointerEvents: "none" },
  sheet: { position: "absolute", top: 0, left: 0, backgroundColor: PAPER },
  layer: { position: "absolute" },
});
