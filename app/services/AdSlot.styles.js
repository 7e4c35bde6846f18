import { StyleSheet } from "react-native";
import { colors, type } from "../theme";

export default StyleSheet.create({
  banner: {
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.row,
  },
  text: type.caption,
});
