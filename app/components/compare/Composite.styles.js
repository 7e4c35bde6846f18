import { StyleSheet } from "react-native";
import { layout } from "../../theme";
import { PAPER } from "../../utils/compare/pair";

const placed = { position: "absolute", top: 0, bottom: 0, left: 0 };

export default StyleSheet.create({
  // Hidden under the screen, which is opaque and drawn after it.
  backstage: { ...layout.fill, overflow: "hidden", pointerEvents: "none" },
  sheet: { position: "absolute", top: 0, left: 0, backgroundColor: PAPER },
  placed: { ...placed, overflow: "hidden" },
  line: { ...placed, backgroundColor: PAPER },
});
