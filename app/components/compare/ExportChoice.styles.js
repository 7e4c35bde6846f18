import { StyleSheet } from "react-native";
import { colors, layout, radius, space, type } from "../../theme";

export default StyleSheet.create({
  choice: {
    alignItems: "center",
    flex: 1,
    paddingVertical: space.s,
    borderRadius: radius.row,
    backgroundColor: colors.raised,
  },
  sign: { ...layout.centred, height: 20 },
  title: { ...type.strong, fontSize: 14, textAlign: "center" },
  note: { ...type.caption, fontSize: 11, textAlign: "center" },
});
