import { StyleSheet } from "react-native";
import { layout } from "../../theme";

const GAP = 6;

export default StyleSheet.create({
  row: { ...layout.row, gap: GAP },
  apart: { marginTop: GAP },
});
