import { StyleSheet } from "react-native";
import { footer } from "../theme";

const GUTTER = 10;

export default StyleSheet.create({
  grid: { flexGrow: 1, padding: GUTTER },
  notices: { margin: -GUTTER, marginBottom: GUTTER },
  footer,
});
