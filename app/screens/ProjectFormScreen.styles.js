import { StyleSheet } from "react-native";
import { colors, layout, space, type } from "../theme";

export default StyleSheet.create({
  body: { flex: 1 },
  form: layout.column,
  footer: { ...layout.column, paddingVertical: space.s },
  error: { ...type.secondary, color: colors.danger },
});
