import { StyleSheet } from "react-native";
import { layout, space } from "../../theme";

export default StyleSheet.create({
  row: { ...layout.row, justifyContent: "space-between" },
  spaced: { gap: space.xs },
});
