import { StyleSheet } from "react-native";
import { colors, layout, radius, TOUCH } from "../../theme";

const SIDE = 26;

export default StyleSheet.create({
  target: {
    ...layout.centred,
    position: "absolute",
    top: -TOUCH / 2,
    left: -TOUCH / 2,
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.pill,
  },
  ring: {
    width: SIDE,
    height: SIDE,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    boxShadow: `0 0 0 1.5px ${colors.scrim}`,
  },
});
