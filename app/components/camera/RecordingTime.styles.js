import { StyleSheet } from "react-native";
import { colors, type } from "../../theme";

export default StyleSheet.create({
  time: { ...type.number, fontSize: 16, color: colors.danger },
  finishing: type.caption,
});
