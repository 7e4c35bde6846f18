import { StyleSheet } from "react-native";
import { layout } from "../../theme";
import { PAPER } from "../../utils/compare/pair";

export default StyleSheet.create({
  pictures: { ...layout.fill, overflow: "hidden", pointerEvents: "none" },
  now: { position: "absolute", bottom: 0, right: 0 },
  then: {
    position: "absolute",
    top: 0,
    left: 0,
    overflow: "hidden",
    backgroundColor: PAPER,
  },
});
