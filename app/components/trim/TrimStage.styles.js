import { StyleSheet } from "react-native";
import { layout, space } from "../../theme";
import { PAPER } from "../../utils/compare/pair";

export const INSET = space.s;

export default StyleSheet.create({
  stage: { ...layout.fill, userSelect: "none" },
  inset: { ...layout.fill, left: INSET, right: INSET, pointerEvents: "none" },
  photo: { position: "absolute", backgroundColor: PAPER },
});
