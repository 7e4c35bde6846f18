import { StyleSheet } from "react-native";
import { colors, layout, radius, TOUCH } from "../../theme";
import { PAPER } from "../../utils/compare/pair";

export default StyleSheet.create({
  carriage: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -TOUCH / 2,
    width: TOUCH,
  },
  divider: { ...layout.centred, flex: 1 },
  line: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: PAPER,
  },
  handle: {
    ...layout.centred,
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
