import { StyleSheet } from "react-native";
import { type } from "../../theme";

export default StyleSheet.create({
  box: { minHeight: 40, justifyContent: "center" },
  text: { ...type.caption, textAlign: "center" },
});
