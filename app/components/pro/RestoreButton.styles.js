import { StyleSheet } from "react-native";
import { colors, type } from "../../theme";

export default StyleSheet.create({
  line: { ...type.secondary, color: colors.accent, textAlign: "center" },
});
