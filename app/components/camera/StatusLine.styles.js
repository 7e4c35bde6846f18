import { StyleSheet } from "react-native";
import { colors, space, type } from "../../theme";

const LINE = 16;

export default StyleSheet.create({
  slot: { height: 3 * LINE, justifyContent: "center" },
  text: {
    ...type.caption,
    fontSize: 12,
    lineHeight: LINE,
    paddingHorizontal: space.xs,
  },
  centred: { textAlign: "center" },
  alert: { color: colors.accent },
});
