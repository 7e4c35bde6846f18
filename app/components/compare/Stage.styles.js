import { StyleSheet } from "react-native";
import { layout } from "../../theme";
import { PAPER } from "../../utils/compare/pair";

export default StyleSheet.create({
  room: layout.fill,
  stage: { position: "absolute", backgroundColor: PAPER },
});
