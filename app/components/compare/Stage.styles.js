import { StyleSheet } from "react-native";
import { PAPER } from "../../utils/compare/pair";

export default StyleSheet.create({
  stage: { backgroundColor: PAPER },
});
