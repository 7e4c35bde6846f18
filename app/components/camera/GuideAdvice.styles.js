import { StyleSheet } from "react-native";
import { colors, layout, radius, space, type } from "../../theme";

export default StyleSheet.create({
  card: {
    ...layout.centred,
    flex: 1,
    marginHorizontal: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.row,
  },
  call: { backgroundColor: colors.accent },
  headline: { ...type.strong, lineHeight: 17, textAlign: "center" },
  alone: { fontSize: 20, lineHeight: 23 },
  detail: { ...type.body, fontSize: 11, lineHeight: 13, textAlign: "center" },
  onCall: { color: colors.ground },
});
