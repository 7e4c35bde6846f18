import { StyleSheet } from "react-native";
import { footer, space } from "../theme";

const GUTTER = 10;

export default StyleSheet.create({
  grid: { flexGrow: 1, padding: GUTTER },
  notices: { margin: -GUTTER, marginBottom: GUTTER },
  choices: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: space.s,
    maxWidth: "100%",
  },
  footer,
});
