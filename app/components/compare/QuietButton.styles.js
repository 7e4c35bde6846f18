import { StyleSheet } from "react-native";
import { colors, layout, space, type } from "../../theme";

const underlined = {
  paddingVertical: 2,
  marginTop: 2,
  borderBottomWidth: 2,
  borderBottomColor: "transparent",
};

export default StyleSheet.create({
  button: { ...layout.row, gap: space.xs, paddingHorizontal: space.s },
  text: { ...type.body, fontSize: 14 },
  chosen: { ...underlined, borderBottomColor: colors.accent },
  other: { ...underlined, color: colors.secondary },
});
