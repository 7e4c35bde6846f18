import { StyleSheet } from "react-native";
import { colors, type } from "../../theme";

export default StyleSheet.create({
  text: { ...type.secondary, color: colors.accent },
});
