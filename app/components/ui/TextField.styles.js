import { StyleSheet } from "react-native";
import { colors, layout, space, type } from "../../theme";

export default StyleSheet.create({
  box: { gap: space.xs },
  label: type.caption,
  input: {
    ...type.body,
    ...layout.panel,
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  tall: { minHeight: 80, textAlignVertical: "top" },
  invalid: { borderColor: colors.danger },
});
